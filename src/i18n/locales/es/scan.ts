import type { scan as englishScan } from '../en/scan';

export const scan: typeof englishScan = {
  title: 'Escanear título',
  heading: 'Fotografíe el frente',
  tipFlat: 'Extienda el título, con las cuatro esquinas a la vista',
  tipLight: 'Use luz pareja, sin reflejos',
  tipPrivate: 'La foto se lee en este teléfono',
  takePhoto: 'Tomar foto',
  choosePhoto: 'Elegir foto',
  skipScan: 'Omitir escaneo',
  typeFields: 'Escribir los datos',
  reading: 'Leyendo el título…',
  unreadable: 'No se pudo leer el título, pruebe con más luz',
  readerFailed: 'El reconocimiento de texto falló esta vez',
  retryOrType: 'Pruebe con otra foto o escriba los datos.',
  cameraDeniedTitle: 'No hay acceso a la cámara',
  cameraDeniedMessage:
    'Signover necesita la cámara para fotografiar el título. Permítalo en los ajustes o elija una foto de su galería.',
  openSettings: 'Abrir ajustes',
  photoNames: { title: 'Foto del título', signature: 'Segunda foto' },
};
