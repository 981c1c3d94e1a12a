import type { common as englishCommon } from '../en/common';

export const common: typeof englishCommon = {
  locale: 'es-US',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  done: 'Listo',
  edit: 'Editar',
  loading: 'Cargando',
  next: 'Siguiente',
  retry: 'Reintentar',
  save: 'Guardar',
  optional: (label) => `${label} (opcional)`,
  unsavedTitle: '¿Guardar los cambios?',
  unsavedMessage: 'Sus últimos cambios aún no se han guardado.',
  saveChanges: 'Guardar cambios',
  discardChanges: 'Descartar cambios',
  keepEditing: 'Seguir editando',
};
