import { formatInteger } from '../../../domain/text';

export const home = {
  title: 'Deals',
  newDeal: 'New deal',
  emptyTitle: 'No deals yet',
  emptyMessage: 'Take a photo of the title and get a signed bill of sale, right at the car.',
  scanTitle: 'Scan a title',
  offlineNote: 'Works offline. Everything stays on this phone.',
  search: 'Search VIN, buyer or make',
  clearSearch: 'Clear search',
  yearFilter: 'Year of sale',
  allYears: 'All years',
  total: 'Total',
  totalInYear: (year: number) => `Total in ${year}`,
  totalOfMatches: 'Total of matches',
  dealCount: (count: number) => (count === 1 ? '1 deal' : `${formatInteger(count)} deals`),
  notCompletedCount: (count: number) => `${formatInteger(count)} not completed`,
  noMatchTitle: 'No matching deals',
  noMatchMessage: "Try part of the VIN, the buyer's name or the make.",
  showAllDeals: 'Show all deals',
  taxReport: 'Tax report',
};
