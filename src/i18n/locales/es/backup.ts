import { MAX_DEAL_COUNT, MAX_ENTRY_MEGABYTES } from '../../../domain/backup/backupFormat';
import { formatInteger } from '../../../domain/text';
import type { backup as englishBackup } from '../en/backup';

export const backup: typeof englishBackup = {
  title: 'Respaldar y restaurar',
  states: {
    noDeals: 'Aún no hay ventas que respaldar',
    neverBackedUp: 'Aún no hay respaldo',
    current: 'Sin cambios desde su último respaldo',
  },
  changedCount: (count) =>
    count === 1
      ? '1 venta cambió desde su último respaldo'
      : `${formatInteger(count)} ventas cambiaron desde su último respaldo`,
  lastBackup: (date) => `Último respaldo: ${date}`,
  onlyCopy: 'Este teléfono tiene la única copia de sus ventas.',
  newPhone: '¿Teléfono nuevo? Restaure su respaldo para traer sus ventas.',
  facts: {
    contents: {
      title: 'Todo en un archivo',
      message: 'Cada venta con sus fotos, firmas y PDF, y su perfil de vendedor.',
    },
    storage: {
      title: 'Guárdelo fuera del teléfono',
      message: 'En la nube o en una computadora estará a salvo si pierde el teléfono.',
    },
    merge: {
      title: 'Restaurar es seguro',
      message: 'Agrega lo que falta y conserva la versión más reciente de cada venta.',
    },
  },
  create: 'Respaldar ahora',
  creating: 'Creando su respaldo',
  createCanceled: 'Se canceló el respaldo',
  createFailed: 'No se pudo crear el respaldo. Libere espacio e intente de nuevo.',
  readyTitle: 'Su respaldo está listo',
  readyMessage:
    'Contiene datos personales de sus compradores. Guárdelo en un lugar privado, fuera de este teléfono.',
  dealCount: 'Ventas',
  fileSize: 'Tamaño del archivo',
  unencryptedTitle: 'El archivo no tiene contraseña',
  unencryptedMessage:
    'Quien lo tenga puede ver los nombres, direcciones, números de licencia y firmas.',
  share: 'Guardar o enviar respaldo',
  shareAgain: 'Guardar o enviar otra vez',
  shareFailed: 'No se pudo compartir el respaldo. Intente de nuevo.',
  sharedTitle: 'Confirme que llegó',
  sharedMessage:
    'Signover no puede ver adónde fue el archivo. Búsquelo donde lo guardó. Si no está, envíelo otra vez.',
  restore: 'Restaurar un respaldo',
  restoreHint: 'Elija un archivo de respaldo de Signover',
  checking: 'Revisando el respaldo',
  previewTitle: 'Listo para restaurar',
  previewMessage: (date) => `Este respaldo es del ${date}. No se eliminará ninguna venta.`,
  nothingNewTitle: 'No hay nada que restaurar',
  nothingNewMessage: (date) => `Este teléfono ya tiene todo lo del respaldo del ${date}.`,
  addedCount: 'Ventas nuevas',
  updatedCount: 'Ventas con versión más reciente',
  keptCount: 'Ya están en este teléfono',
  profileIncluded: 'Incluido',
  confirmRestore: 'Restaurar',
  restoring: 'Restaurando sus ventas',
  restoreCanceled: 'Se canceló la restauración. No se cambió nada.',
  restoreFailed: 'No se pudo restaurar el respaldo. No se cambió nada. Intente de nuevo.',
  openFailed: 'No se pudo abrir ese archivo. Descárguelo a este teléfono e intente de nuevo.',
  restoredTitle: 'Respaldo restaurado',
  restoredMessage: 'Sus registros están en este teléfono, con sus fotos, firmas y PDF.',
  chooseAnotherFile: 'Elegir otro archivo',
  dataUntouched: 'No se cambió nada en este teléfono.',
  problems: {
    notBackup: {
      title: 'No es un respaldo de Signover',
      message: 'Busque un archivo ZIP cuyo nombre empiece con “Signover-backup”.',
    },
    damaged: {
      title: 'Este respaldo está dañado',
      message:
        'Falta una parte del archivo o fue alterada. Descárguelo o cópielo de nuevo, o use otro respaldo.',
    },
    newerVersion: {
      title: 'Primero actualice Signover',
      message:
        'Una versión más reciente de Signover creó este respaldo. Actualice la app y luego restáurelo.',
    },
    unsafePath: {
      title: 'No es seguro restaurar este archivo',
      message:
        'Fue alterado para poner archivos donde no corresponden. Use un respaldo tal como lo creó Signover.',
    },
    tooLarge: {
      title: 'Este respaldo es demasiado grande',
      message: `Un respaldo admite hasta ${formatInteger(MAX_DEAL_COUNT)} ventas, y ningún archivo dentro de él puede superar ${MAX_ENTRY_MEGABYTES} MB.`,
    },
    diskFull: {
      title: 'No hay espacio suficiente',
      message:
        'Este teléfono necesita espacio para una copia de las fotos y los PDF. Libere espacio e intente de nuevo.',
    },
  },
};
