import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceToSaleDetails, getLastSharedPdfText, skipScan } from '../dealFlow';
import { drawSignature } from '../drawSignature';
import { TEXAS_LICENSE_BARCODE } from '../fixtures/licenseBarcodes';
import { advanceTime, expectScreenTitle, fillField, pressButton } from '../interactions';
import { renderApp } from '../renderApp';

/** Reports the barcode twice, as a camera does in consecutive frames. */
async function showBarcode(data: string) {
  const { onScan } = screen.getByTestId('barcode-camera').props;
  act(() => {
    onScan(data);
    onScan(data);
  });
  await advanceTime();
}

it('completes a deal in at most 15 taps, typing only the mileage and the price', async () => {
  const dependencies = await renderApp();
  const pressSpy = jest.spyOn(fireEvent, 'press');
  const typingSpy = jest.spyOn(fireEvent, 'changeText');

  await pressButton('Scan a title');
  await pressButton('Take photo');
  await fillField('Odometer', '148220');
  await pressButton('Next');
  await pressButton('Scan license');
  await showBarcode(TEXAS_LICENSE_BARCODE);
  await fillField('Price', '3850');
  await pressButton('Next');
  await pressButton('Use this signature');
  drawSignature(20);
  await pressButton('Accept');
  await pressButton('Create PDF');
  await pressButton('Share');

  // Focusing a field is a tap too.
  expect(pressSpy.mock.calls.length + typingSpy.mock.calls.length).toBeLessThanOrEqual(15);
  for (const expectedText of [
    'Accord',
    'DANA WHITLOCK',
    '1420 ALDER ST',
    'MARCUS BELL',
    '88 LARKSPUR CT',
  ]) {
    expect(getLastSharedPdfText(dependencies)).toContain(expectedText);
  }
});

it('keeps scanning after a barcode that is not a license', async () => {
  await renderApp();
  await advanceToSaleDetails();
  await pressButton('Scan license');

  await showBarcode('0123456789');

  expect(screen.getByText(/That isn't a license barcode/)).toBeOnTheScreen();
  expect(screen.getByTestId('barcode-camera')).toBeOnTheScreen();
});

it('reads a door-jamb barcode with an import prefix', async () => {
  await renderApp();
  await skipScan();
  await pressButton('Scan VIN');

  await showBarcode('IJHLRD77814C000001');

  expect(screen.getByLabelText('VIN')).toHaveDisplayValue('JHLRD77814C000001');
  expect(screen.getByLabelText('Make')).toHaveDisplayValue('Honda');
});

it('turns on the torch', async () => {
  await renderApp();
  await skipScan();
  await pressButton('Scan VIN');

  await pressButton('Turn light on');

  expect(screen.getByTestId('barcode-camera')).toHaveProp('isTorchOn', true);
});

it('explains a denied camera and leads back to typing', async () => {
  const { barcodeScanner } = await renderApp();
  jest.spyOn(barcodeScanner, 'requestPermission').mockResolvedValue(false);
  await skipScan();
  await pressButton('Scan VIN');
  expect(screen.getByText(/needs the camera to read the barcode/)).toBeOnTheScreen();

  await pressButton('Type instead');

  expectScreenTitle('Review fields');
});
