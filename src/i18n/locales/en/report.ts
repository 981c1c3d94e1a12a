import { formatInteger } from '../../../domain/text';

export const report = {
  title: 'Tax report',
  year: 'Tax year',
  emptyTitle: 'No completed deals yet',
  emptyMessage:
    "A deal counts here once its bill of sale is created. You'll see each year's sales, costs and profit.",
  salesFrom: (count: number) =>
    count === 1
      ? 'Sales from 1 completed deal'
      : `Sales from ${formatInteger(count)} completed deals`,
  chart: 'Sales by month',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  costedSales: 'Sales with a recorded cost',
  purchaseCost: 'Purchase cost',
  repairsAndFees: 'Repairs and fees',
  profit: 'Profit',
  loss: 'Loss',
  noProfitTitle: 'See your profit',
  noProfitMessage: 'Add what you paid for each vehicle, and your costs and profit appear here.',
  uncostedCount: (count: number) =>
    count === 1
      ? '1 deal has no purchase cost yet'
      : `${formatInteger(count)} deals have no purchase cost yet`,
  uncostedTitle: 'Costs to add',
  uncostedIntro: (year: number) =>
    `These deals count in your ${year} sales, but not in your profit until they have a purchase cost.`,
  allCostedTitle: 'Every deal has a cost',
  allCostedMessage: (year: number) => `Your ${year} profit covers all of its completed deals.`,
  backToReport: 'Back to the report',
  disclaimer: 'A summary of your own records, not tax advice.',
  exportYear: (year: number) => `Export ${year} records`,
  exportingYear: (year: number) => `Exporting ${year} records`,
  exportCsv: 'Export all deals as CSV',
  exportingCsv: 'Exporting your deals',
  nothingToExport: 'There are no deals to export yet',
  exportCanceled: 'Export canceled',
  exportFailed: "Couldn't export. Free up some space and try again.",
  progress: {
    checking: (dealNumber: string, total: string) => `Checking deal ${dealNumber} of ${total}`,
    copying: (dealNumber: string, total: string) => `Copying deal ${dealNumber} of ${total}`,
    saving: (dealNumber: string, total: string) => `Saving deal ${dealNumber} of ${total}`,
  },
  costsTitle: 'Costs and profit',
  costsPrivate: 'Private. Never on the bill of sale.',
  costsEmpty: 'Add what you paid to see your profit here and in the tax report.',
  salePrice: 'Sale price',
  costHints: {
    purchaseCost: 'What you paid for the vehicle. Enter 0 if it was free.',
    repairsAndFees: 'The total of parts, labor, towing, and auction and title fees.',
  },
  profitNeedsCost: 'Needs a purchase cost',
  profitNeedsPrice: 'Needs a sale price',
};
