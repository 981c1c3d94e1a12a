import type { ComponentType } from 'react';

import type { BarcodeScanner } from './BarcodeScanner';
import type { Billing } from './billing';
import type { Database } from './database';
import type { DatePickerProps } from './DatePicker';
import type { FilePicker } from './filePicker';
import type { FileStore } from './fileStore';
import type { ImageEditor } from './imageEditor';
import type { KeyValueStore } from './keyValueStore';
import type { NativeAppearance } from './nativeAppearance';
import type { PdfPrinter } from './pdfPrinter';
import type { PdfViewProps } from './PdfView';
import type { PhotoPicker } from './photoPicker';
import type { ShareSheet } from './shareSheet';
import type { SystemLinks } from './systemLinks';
import type { TitleReader } from './titleReader';

/** Everything that the app needs from the platform. An entry point passes it to `App`. */
export interface Adapters {
  openDatabase(): Promise<Database>;
  createUuid(): string;
  /** Sets the appearance of the system's own controls, such as the keyboard and pickers. */
  setNativeAppearance(appearance: NativeAppearance): void;
  barcodeScanner: BarcodeScanner;
  billing: Billing;
  filePicker: FilePicker;
  fileStore: FileStore;
  imageEditor: ImageEditor;
  keyValueStore: KeyValueStore;
  pdfPrinter: PdfPrinter;
  photoPicker: PhotoPicker;
  shareSheet: ShareSheet;
  systemLinks: SystemLinks;
  titleReader: TitleReader;
  DatePicker: ComponentType<DatePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
}
