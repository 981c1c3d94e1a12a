import type { detail as englishDetail } from '../en/detail';

export const detail: typeof englishDetail = {
  title: 'Venta',
  moreActions: 'Más acciones',
  continue: 'Continuar',
  viewPdf: 'Ver PDF',
  sharePdf: 'Compartir PDF',
  updateAndShare: 'Actualizar y compartir PDF',
  editSection: (section) => `Editar ${section.toLowerCase()}`,
  notEntered: 'Aún sin datos',
  outdatedMessage: 'Se creará de nuevo la próxima vez que lo vea, comparta o imprima.',
  outdatedAfterSigningMessage:
    'La venta cambió después de firmar. El próximo PDF tendrá los datos nuevos y lo indicará.',
  unsignedTitle: (role) => `El ${role.toLowerCase()} no ha firmado`,
  unsignedMessage: 'Hasta que firme, el PDF tiene una línea en blanco para su firma.',
  changedTitle: 'Cambió después de firmar',
  changedMessage: 'El PDF indica qué cambió. Con firmas nuevas se quita ese aviso.',
  signatureSources: {
    drawn: (date) => `Firmó en la pantalla, ${date}`,
    title_crop: (date) => `Adoptada del título, ${date}`,
  },
  photos: 'Fotos',
  openPhoto: 'Toque para ampliar',
  notaryPage: 'Página notarial',
  included: 'Incluida',
  duplicate: 'Duplicar como venta nueva',
  duplicateHint: 'Solo copia el vehículo',
  delete: 'Eliminar venta',
  deleteTitle: '¿Eliminar esta venta?',
  deleteMessage:
    'Sus datos, fotos, firmas y PDF se borran de este teléfono. No se puede deshacer, no devuelve un PDF gratis ni cambia su suscripción.',
  confirmDelete: 'Eliminar',
  deleted: 'Venta eliminada',
};
