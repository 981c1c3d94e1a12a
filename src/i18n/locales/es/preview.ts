import type { preview as englishPreview } from '../en/preview';

export const preview: typeof englishPreview = {
  title: 'Carta de venta',
  savedTitle: 'Firmada y guardada',
  savedMessage: 'Envíe una copia al comprador. El PDF está en inglés.',
  pageNumber: (pageNumber, pageCount) => `Página ${pageNumber} de ${pageCount}`,
  zoomHint: 'Pellizque para ampliar',
  previousPage: 'Página anterior',
  nextPage: 'Página siguiente',
  share: 'Compartir',
  print: 'Imprimir',
  displayFailed: 'No se puede mostrar la vista previa. Aun así puede compartir o imprimir el PDF.',
  buildFailedTitle: 'El PDF no está listo',
};
