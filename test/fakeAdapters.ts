import { randomUUID } from 'node:crypto';
import { createElement } from 'react';

import { createFakeReader } from './fakeReader';
import { createMemoryFileStore } from './memoryFileStore';
import { SIGNATURE_PNG } from './signatureImages';
import { createSqlJsDatabase } from './sqlJsDatabase';
import { createFakeBilling } from '../dev/fakeBilling';
import type { Adapters } from '../src/adapters/adapters';
import type { BarcodeCameraProps } from '../src/adapters/BarcodeScanner';
import type { DatePickerProps } from '../src/adapters/DatePicker';
import type { PdfViewProps } from '../src/adapters/PdfView';
import type { PhotoPickResult } from '../src/adapters/photoPicker';
import type { SharedFileType } from '../src/adapters/shareSheet';

export interface SharedFile {
  fileName: string;
  fileType: SharedFileType;
  bytes: Uint8Array;
  text: string;
}

function createMemoryKeyValueStore() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}

/**
 * In-memory adapters with real SQL. Their state survives opening the app again.
 * A rendered "PDF" is the HTML that was printed. Native views become host elements with a testID.
 */
export async function createFakeAdapters(databaseFileBytes?: Uint8Array) {
  const database = await createSqlJsDatabase(databaseFileBytes);
  const fileStore = createMemoryFileStore();
  const sharedFiles: SharedFile[] = [];
  const printedUris: string[] = [];

  async function writeCacheFile(directory: string, content: Uint8Array | string) {
    const uri = fileStore.getCacheUri(`${directory}/${randomUUID()}`);
    await fileStore.writeFile(uri, content);
    return uri;
  }

  async function pickPhoto(): Promise<PhotoPickResult> {
    return { kind: 'picked', uri: await writeCacheFile('ImagePicker', 'original photo') };
  }

  const adapters = {
    openDatabase: async () => database,
    createUuid: (): string => randomUUID(),
    setNativeAppearance() {},
    fileStore,
    keyValueStore: createMemoryKeyValueStore(),
    billing: createFakeBilling(),
    titleReader: createFakeReader(),
    photoPicker: {
      takePhoto: pickPhoto,
      choosePhoto: pickPhoto,
      getPendingPhotoUri: async (): Promise<string | null> => null,
    },
    imageEditor: {
      getImageSize: async () => ({ width: 1500, height: 1721 }),
      normalizePhoto: () => writeCacheFile('ImageManipulator', 'normalized photo'),
      cropToPng: () => writeCacheFile('ImageManipulator', SIGNATURE_PNG),
    },
    pdfPrinter: {
      renderPdf: (html: string) => writeCacheFile('Print', html),
      printPdf: async (uri: string) => void printedUris.push(uri),
    },
    shareSheet: {
      async shareFile(uri: string, fileType: SharedFileType) {
        const bytes = await fileStore.readBytes(uri);
        const fileName = uri.slice(uri.lastIndexOf('/') + 1);
        sharedFiles.push({ fileName, fileType, bytes, text: Buffer.from(bytes).toString() });
      },
    },
    filePicker: {
      pickZipFile: async (): Promise<string | null> => null,
      async releasePickedFile() {},
    },
    systemLinks: { async openAppSettings() {}, async openUrl(_url: string) {} },
    barcodeScanner: {
      requestPermission: async (): Promise<boolean> => true,
      Camera: (props: BarcodeCameraProps) =>
        createElement('Camera', { testID: 'barcode-camera', ...props }),
    },
    DatePicker: (props: DatePickerProps) =>
      createElement('DatePicker', { testID: 'date-picker', ...props }),
    PdfView: (props: PdfViewProps) => createElement('PdfView', { testID: 'pdf-view', ...props }),
  } satisfies Adapters;

  return { ...adapters, database, sharedFiles, printedUris };
}

export type FakeAdapters = Awaited<ReturnType<typeof createFakeAdapters>>;
