import { fireEvent, render, screen } from '@testing-library/react-native';

import { deviceBarcodeScanner } from './BarcodeScanner';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

const PAYLOAD = '@\nANSI 636045100001DL';

function renderCamera() {
  const { Camera } = deviceBarcodeScanner;
  const onScan = jest.fn();
  render(<Camera barcodeKind="license" isTorchOn={false} onScan={onScan} onError={jest.fn()} />);
  return onScan;
}

it("reports the raw payload instead of Android's display value", () => {
  const onScan = renderCamera();

  fireEvent(screen.root, 'barcodeScanned', { raw: PAYLOAD, data: 'MARCUS BELL' });

  expect(onScan).toHaveBeenCalledWith(PAYLOAD);
});

it('reports data when the result has no raw payload', () => {
  const onScan = renderCamera();

  fireEvent(screen.root, 'barcodeScanned', { data: PAYLOAD });

  expect(onScan).toHaveBeenCalledWith(PAYLOAD);
});
