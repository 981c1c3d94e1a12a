import { formatInteger } from '../../../domain/text';
import type { home as englishHome } from '../en/home';

export const home: typeof englishHome = {
  title: 'Ventas',
  newDeal: 'Nueva venta',
  emptyTitle: 'Aún no hay ventas',
  emptyMessage: 'Tome una foto del título y obtenga una carta de venta firmada, junto al auto.',
  scanTitle: 'Escanear un título',
  offlineNote: 'Funciona sin señal. Todo queda en este teléfono.',
  search: 'VIN, comprador o marca',
  clearSearch: 'Borrar búsqueda',
  yearFilter: 'Año de venta',
  allYears: 'Todos',
  total: 'Total',
  totalInYear: (year) => `Total en ${year}`,
  totalOfMatches: 'Total encontrado',
  dealCount: (count) => (count === 1 ? '1 venta' : `${formatInteger(count)} ventas`),
  notCompletedCount: (count) => `${formatInteger(count)} sin completar`,
  noMatchTitle: 'Ninguna venta coincide',
  noMatchMessage: 'Pruebe con parte del VIN, el nombre del comprador o la marca.',
  showAllDeals: 'Ver todas las ventas',
  taxReport: 'Informe fiscal',
};
