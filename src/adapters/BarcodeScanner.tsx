import { Camera, CameraView, type BarcodeType } from 'expo-camera';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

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

const BARCODE_TYPES: Record<BarcodeKind, BarcodeType[]> = {
  license: ['pdf417'],
  vin: ['code39', 'code128', 'datamatrix', 'qr', 'pdf417'],
};

function BarcodeCamera({ barcodeKind, isTorchOn, onScan, onError }: BarcodeCameraProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES[barcodeKind] }}
      // On Android `data` is a display value, which for a license can be only the name.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

export const deviceBarcodeScanner: BarcodeScanner = {
  async requestPermission() {
    const permission = await Camera.requestCameraPermissionsAsync();
    return permission.granted;
  },
  Camera: BarcodeCamera,
};
