import { randomUUID } from 'expo-crypto';

import { BrowserBarcodeCamera } from './BarcodeCamera';
import { BrowserDatePicker } from './DatePicker';
import { useDevSettings } from './devSettings';
import { browserFilePicker } from './filePicker';
import { browserFileStore } from './fileStore';
import { browserPdfPrinter } from './pdfPrinter';
import { BrowserPdfView } from './PdfView';
import { browserShareSheet } from './shareSheet';
import { browserSystemLinks } from './systemLinks';
import { browserTitleReader } from './titleReader';
import type { Adapters } from '../../src/adapters/adapters';
import type { Billing } from '../../src/adapters/billing';
import { openDeviceDatabase } from '../../src/adapters/database';
import { deviceImageEditor } from '../../src/adapters/imageEditor';
import { deviceKeyValueStore } from '../../src/adapters/keyValueStore';
import { devicePhotoPicker } from '../../src/adapters/photoPicker';
import { createFakeBilling } from '../fakeBilling';

function createControlledBilling(): Billing {
  const billing = createFakeBilling();
  billing.setOutcome(useDevSettings.getState().billingOutcome);
  useDevSettings.subscribe(({ billingOutcome }) => billing.setOutcome(billingOutcome));
  return billing;
}

function isCameraGranted(): boolean {
  return !useDevSettings.getState().isCameraDenied;
}

/** Uses the device implementation of each adapter whose library also runs in a browser. */
export function createBrowserAdapters(): Adapters {
  return {
    openDatabase: openDeviceDatabase,
    createUuid: randomUUID,
    setNativeAppearance(appearance) {
      document.body.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
    },
    barcodeScanner: {
      requestPermission: async () => isCameraGranted(),
      Camera: BrowserBarcodeCamera,
    },
    billing: createControlledBilling(),
    filePicker: browserFilePicker,
    fileStore: browserFileStore,
    imageEditor: deviceImageEditor,
    keyValueStore: deviceKeyValueStore,
    pdfPrinter: browserPdfPrinter,
    photoPicker: {
      ...devicePhotoPicker,
      takePhoto: async () =>
        isCameraGranted() ? devicePhotoPicker.takePhoto() : { kind: 'permissionDenied' },
    },
    shareSheet: browserShareSheet,
    systemLinks: browserSystemLinks,
    titleReader: browserTitleReader,
    DatePicker: BrowserDatePicker,
    PdfView: BrowserPdfView,
  };
}
