export const barcode = {
  titles: { license: 'Scan license', vin: 'Scan VIN' },
  instructions: {
    license: 'Point at the large barcode on the back of the license.',
    vin: "Point at the barcode on the label in the driver's door jamb.",
  },
  unrecognized: {
    license: "That isn't a license barcode. Use the large one on the back.",
    vin: "That barcode isn't a VIN. Try another one on the label.",
  },
  licensePrivacy: 'Only the name, address and license number are kept.',
  torchOn: 'Turn light on',
  torchOff: 'Turn light off',
  deniedMessage:
    'Signover needs the camera to read the barcode. Allow it in Settings, or type the details.',
  cameraFailedTitle: "The camera didn't start",
  cameraFailedMessage: 'Close other apps that use the camera and try again, or type the details.',
  typeInstead: 'Type instead',
};
