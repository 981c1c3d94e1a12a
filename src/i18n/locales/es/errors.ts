import type { errors as englishErrors } from '../en/errors';

export const errors: typeof englishErrors = {
  saveFailed:
    'No se pudo guardar. Lo que escribió sigue aquí. Libere espacio y vuelva a intentarlo.',
  photoFailed: 'No se pudo guardar la foto. Libere espacio o pruebe con otra.',
  pdfFailed:
    'No se pudo crear el PDF. Su venta está guardada. Libere espacio y vuelva a intentarlo.',
  shareFailed: 'No se pudo compartir el PDF. Libere espacio y vuelva a intentarlo.',
  printFailed: 'No se pudo imprimir el PDF. Vuelva a intentarlo o compártalo.',
  deleteFailed: 'No se pudo terminar de eliminar. Cierre y abra la app, y vuelva a revisar.',
  settingsFailed: 'No se pudieron abrir los ajustes. Ábralos desde la pantalla de inicio.',
  loadTitle: 'No se pudo cargar',
  loadMessage: 'No se cambió nada. Vuelva a intentarlo.',
  databaseTitle: 'No se pudieron abrir sus ventas',
  databaseMessage:
    'No se borró nada. Compruebe que el teléfono tenga espacio y que Signover esté al día, y vuelva a intentarlo. No desinstale la app: se borrarían sus ventas.',
  crashTitle: 'Algo salió mal',
  crashMessage: 'Sus ventas guardadas están a salvo. Vuelva a intentarlo, o cierre y abra la app.',
  crashDetails: 'Detalles técnicos',
  notFoundTitle: 'Aquí no hay nada',
  notFoundMessage: 'Esta página no existe o la venta se eliminó.',
  goToDeals: 'Ir a ventas',
};
