import type { signing as englishSigning } from '../en/signing';

export const signing: typeof englishSigning = {
  title: 'Firmas',
  createPdf: 'Crear PDF',
  states: { unsigned: 'Sin firmar', signed: 'Firmado', outdated: 'Hubo cambios' },
  outdatedMessage:
    'Los datos cambiaron después de una firma. Si esa persona no firma de nuevo y toca Aceptar, el PDF conserva la firma anterior e indica qué cambió.',
  createAnyway: 'Crear el PDF así',
  signNow: 'Firmar ahora',
  signAgain: 'Firmar de nuevo',
  signatureRequired: (role) => `El ${role.toLowerCase()} primero debe firmar y confirmarlo abajo`,
  padInstructions: 'Revise los datos y firme.',
  padLabel: (name) => `Espacio para la firma de ${name}`,
  clear: 'Borrar',
  accept: 'Aceptar',
  tooShort: 'La firma es muy corta',
  terms: 'Términos',
  asIs: 'Tal cual, sin garantía',
  brandedTitle: (brand) => `Título con anotación: ${brand}`,
  cropInstructions: 'Arrastre el recuadro sobre su firma en el título.',
  cropPreview: 'En la carta de venta',
  cropEmpty: 'Sin firma',
  cropErrors: {
    noInk: 'No hay ninguna firma en el recuadro. Póngalo sobre su firma.',
    tooSmall: 'El recuadro es muy pequeño. Arrastre una esquina para agrandarlo.',
  },
  cropFailed:
    'No se pudo recortar la foto. Mueva el recuadro para reintentar o firme en la pantalla.',
  adoption: (name) =>
    `Al tocar abajo, yo, ${name}, confirmo que esta es mi firma y firmo con ella esta carta de venta.`,
  useSignature: 'Usar esta firma',
  signOnScreen: 'Firmar en la pantalla',
  useTitle: 'Usar la firma del título',
  addPhoto: '¿Firmó atrás? Agregue una foto',
  replacePhoto: 'Cambiar la segunda foto',
  addPhotoTitle: 'Fotografíe su firma',
  signatureOf: (name) => `Firma de ${name}`,
};
