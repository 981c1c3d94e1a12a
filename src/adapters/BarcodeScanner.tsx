import type { ComponentType } from 'react';

/** `license` is a PDF417 barcode; `vin` is any symbology that door-jamb labels use. */
export type BarcodeKind = 'license' | 'vin';

export interface BarcodeCameraProps {
  barcodeKind: BarcodeKind;
  isTorchOn: boolean;
  /** Called with the raw payload for each frame that contains a barcode. */
  onScan(data: string): void;
  onError(error: unknown): void;
}

export interface BarcodeScanner {
  /** Resolves to true when the camera permission is granted. */
  requestPermission(): Promise<boolean>;
  /** A live camera view that fills its parent. */
  Camera: ComponentType<BarcodeCameraProps>;
}
