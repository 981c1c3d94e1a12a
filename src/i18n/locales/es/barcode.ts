import type { barcode as englishBarcode } from '../en/barcode';

export const barcode: typeof englishBarcode = {
  titles: { license: 'Escanear licencia', vin: 'Escanear VIN' },
  instructions: {
    license: 'Apunte al código de barras grande del reverso de la licencia.',
    vin: 'Apunte al código de la etiqueta en el marco de la puerta del conductor.',
  },
  unrecognized: {
    license: 'Ese no es el código de una licencia. Use el grande del reverso.',
    vin: 'Ese código no es un VIN. Pruebe con otro de la etiqueta.',
  },
  licensePrivacy: 'Solo se guardan el nombre, la dirección y el número de licencia.',
  torchOn: 'Encender luz',
  torchOff: 'Apagar luz',
  deniedMessage:
    'Signover necesita la cámara para leer el código. Permítalo en los ajustes o escriba los datos.',
  cameraFailedTitle: 'La cámara no se inició',
  cameraFailedMessage:
    'Cierre otras apps que usen la cámara y vuelva a intentarlo, o escriba los datos.',
  typeInstead: 'Escribir los datos',
};
