import { formatInteger } from '../../../domain/text';
import type { report as englishReport } from '../en/report';

export const report: typeof englishReport = {
  title: 'Informe fiscal',
  year: 'Año fiscal',
  emptyTitle: 'Aún no hay ventas completadas',
  emptyMessage:
    'Una venta cuenta aquí cuando se crea su carta de venta. Verá los ingresos, los costos y la ganancia de cada año.',
  salesFrom: (count) =>
    count === 1
      ? 'Ingresos de 1 venta completada'
      : `Ingresos de ${formatInteger(count)} ventas completadas`,
  chart: 'Ingresos por mes',
  previousMonth: 'Mes anterior',
  nextMonth: 'Mes siguiente',
  costedSales: 'Ventas con costo',
  purchaseCost: 'Costo de compra',
  repairsAndFees: 'Reparaciones y cargos',
  profit: 'Ganancia',
  loss: 'Pérdida',
  noProfitTitle: 'Vea su ganancia',
  noProfitMessage: 'Agregue lo que pagó por cada vehículo y aquí verá sus costos y su ganancia.',
  uncostedCount: (count) =>
    count === 1
      ? '1 venta aún no tiene costo de compra'
      : `${formatInteger(count)} ventas aún no tienen costo de compra`,
  uncostedTitle: 'Costos por agregar',
  uncostedIntro: (year) =>
    `Estas ventas cuentan en sus ingresos de ${year}, pero no en su ganancia hasta que tengan un costo de compra.`,
  allCostedTitle: 'Todas las ventas tienen costo',
  allCostedMessage: (year) => `Su ganancia de ${year} incluye todas sus ventas completadas.`,
  backToReport: 'Volver al informe',
  disclaimer: 'Es un resumen de sus registros, no asesoría fiscal.',
  exportYear: (year) => `Exportar registros de ${year}`,
  exportingYear: (year) => `Exportando los registros de ${year}`,
  exportCsv: 'Exportar todas las ventas en CSV',
  exportingCsv: 'Exportando sus ventas',
  nothingToExport: 'Aún no hay ventas para exportar',
  exportCanceled: 'Se canceló la exportación',
  exportFailed: 'No se pudo exportar. Libere espacio e intente de nuevo.',
  progress: {
    checking: (dealNumber, total) => `Revisando la venta ${dealNumber} de ${total}`,
    copying: (dealNumber, total) => `Copiando la venta ${dealNumber} de ${total}`,
    saving: (dealNumber, total) => `Guardando la venta ${dealNumber} de ${total}`,
  },
  costsTitle: 'Costos y ganancia',
  costsPrivate: 'Privado. No aparece en la carta de venta.',
  costsEmpty: 'Agregue lo que pagó para ver su ganancia aquí y en el informe fiscal.',
  salePrice: 'Precio de venta',
  costHints: {
    purchaseCost: 'Lo que pagó por el vehículo. Escriba 0 si fue gratis.',
    repairsAndFees: 'El total de piezas, mano de obra, grúa y cargos de subasta y de título.',
  },
  profitNeedsCost: 'Falta el costo de compra',
  profitNeedsPrice: 'Falta el precio de venta',
};
