import { randomUUID } from 'expo-crypto';

import type { Adapters } from './adapters';
import { deviceBarcodeScanner } from './BarcodeScanner';
import { openDeviceDatabase } from './database';
import { DeviceDatePicker } from './DatePicker';
import { deviceFilePicker } from './filePicker';
import { deviceFileStore } from './fileStore';
import { deviceImageEditor } from './imageEditor';
import { deviceKeyValueStore } from './keyValueStore';
import { setDeviceAppearance } from './nativeAppearance';
import { devicePdfPrinter } from './pdfPrinter';
import { DevicePdfView } from './PdfView';
import { devicePhotoPicker } from './photoPicker';
import { deviceShareSheet } from './shareSheet';
import { createStoreBilling } from './storeBilling';
import { deviceSystemLinks } from './systemLinks';
import { deviceTitleReader } from './titleReader';

export function createDeviceAdapters(): Adapters {
  return {
    openDatabase: openDeviceDatabase,
    createUuid: randomUUID,
    setNativeAppearance: setDeviceAppearance,
    barcodeScanner: deviceBarcodeScanner,
    billing: createStoreBilling(),
    filePicker: deviceFilePicker,
    fileStore: deviceFileStore,
    imageEditor: deviceImageEditor,
    keyValueStore: deviceKeyValueStore,
    pdfPrinter: devicePdfPrinter,
    photoPicker: devicePhotoPicker,
    shareSheet: deviceShareSheet,
    systemLinks: deviceSystemLinks,
    titleReader: deviceTitleReader,
    DatePicker: DeviceDatePicker,
    PdfView: DevicePdfView,
  };
}
