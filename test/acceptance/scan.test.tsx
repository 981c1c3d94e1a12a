import { screen } from '@testing-library/react-native';

import { scanTitlePhoto, skipScan, startDeal } from '../dealFlow';
import { readAllDeals } from '../faultInjection';
import {
  advanceTime,
  delayMethod,
  expectScreenTitle,
  fillField,
  getFieldFrame,
  pressButton,
} from '../interactions';
import { renderApp, restartApp } from '../renderApp';

const VIN = '1HGCM82633A004352';

it('check 1: a fresh install shows "No deals yet" and the Scan button', async () => {
  await renderApp();

  expect(screen.getByText('No deals yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Scan a title' })).toBeOnTheScreen();
});

it('check 2: a clear title fills the VIN, tagged "from scan", without a warning', async () => {
  await renderApp();

  await scanTitlePhoto();

  expect(screen.getByLabelText('VIN')).toHaveDisplayValue(VIN);
  expect(getFieldFrame('vin')).toHaveTextContent(/from scan/);
  expect(screen.queryByText(/check digit/)).toBeNull();
});

it('check 10: a denied camera is explained, and the library still works', async () => {
  const { photoPicker } = await renderApp();
  jest.spyOn(photoPicker, 'takePhoto').mockResolvedValue({ kind: 'permissionDenied' });
  await startDeal();

  await pressButton('Take photo');
  expect(screen.getByText(/needs the camera to photograph the title/)).toBeOnTheScreen();

  await pressButton('Choose photo');
  expect(screen.getByLabelText('VIN')).toHaveDisplayValue(VIN);
});

it('links to the system settings after a denial', async () => {
  const { photoPicker, systemLinks } = await renderApp();
  jest.spyOn(photoPicker, 'takePhoto').mockResolvedValue({ kind: 'permissionDenied' });
  const openAppSettings = jest.spyOn(systemLinks, 'openAppSettings');
  await startDeal();
  await pressButton('Take photo');

  await pressButton('Open Settings');

  expect(openAppSettings).toHaveBeenCalledTimes(1);
});

it('removes the tag from a scanned field that is edited', async () => {
  await renderApp();
  await scanTitlePhoto();
  expect(getFieldFrame('color')).toHaveTextContent(/from scan/);

  await fillField('Color', 'Gray');

  expect(getFieldFrame('color')).not.toHaveTextContent(/from scan/);
});

it('keeps only the normalized copy of the photo', async () => {
  const { fileStore } = await renderApp();

  await scanTitlePhoto();

  const contents = [...fileStore.files.values()].map((bytes) => Buffer.from(bytes).toString());
  expect(contents).toEqual(['normalized photo']);
});

it('opens the title photo from Review', async () => {
  await renderApp();
  await scanTitlePhoto();

  await pressButton(/Compare with the title photo/);

  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

it('stays on Scan and stores nothing when the picker is canceled', async () => {
  const dependencies = await renderApp();
  jest.spyOn(dependencies.photoPicker, 'choosePhoto').mockResolvedValue({ kind: 'canceled' });

  await scanTitlePhoto();

  expectScreenTitle('Scan title');
  expect(await readAllDeals(dependencies)).toEqual([]);
});

it('asks for better light when the photo has no text', async () => {
  const { titleReader } = await renderApp();
  titleReader.textBlocks = [];

  await scanTitlePhoto();

  expect(screen.getByText("Couldn't read title, try better light")).toBeOnTheScreen();
});

it('offers typing, with the photo kept, when the reader throws', async () => {
  const { titleReader } = await renderApp();
  jest.spyOn(titleReader, 'recognizeText').mockRejectedValue(new Error('Model not loaded'));
  await scanTitlePhoto();

  await pressButton('Type the fields');

  expect(screen.getByText('Compare with the title photo')).toBeOnTheScreen();
});

it('shows a toast and keeps the scanned values when the photo cannot be stored', async () => {
  const { fileStore } = await renderApp();
  jest.spyOn(fileStore, 'moveFile').mockRejectedValue(new Error('Disk full'));

  await scanTitlePhoto();

  expect(screen.getByText(/Couldn't save the photo/)).toBeOnTheScreen();
  expect(screen.getByLabelText('VIN')).toHaveDisplayValue(VIN);
});

it('resumes in Review after Android destroys the activity behind the camera', async () => {
  const dependencies = await renderApp();
  const { photoPicker } = dependencies;
  jest.spyOn(photoPicker, 'takePhoto').mockReturnValue(new Promise(() => {}));
  await startDeal();
  await pressButton('Take photo');
  jest
    .spyOn(photoPicker, 'getPendingPhotoUri')
    .mockResolvedValueOnce('file:///cache/ImagePicker/a');

  await restartApp(dependencies);

  expect(screen.getByLabelText('VIN')).toHaveDisplayValue(VIN);
});

it('opens an empty Review after "Skip scan"', async () => {
  await renderApp();

  await skipScan();

  expectScreenTitle('Review fields');
  expect(screen.queryByDisplayValue(/./)).toBeNull();
});

it('keeps the first photo when a retake is unreadable', async () => {
  const dependencies = await renderApp();
  await scanTitlePhoto();
  const [{ titlePhotoPath }] = await readAllDeals(dependencies);
  await pressButton('Back');
  dependencies.titleReader.textBlocks = [];
  await pressButton('Take photo');

  await pressButton('Type the fields');

  expect(await readAllDeals(dependencies)).toMatchObject([{ titlePhotoPath }]);
});

it('stores no draft when Scan is closed while the title is being read', async () => {
  const dependencies = await renderApp();
  delayMethod(dependencies.titleReader, 'recognizeText', 2000);
  await scanTitlePhoto();

  await pressButton('Close');
  await advanceTime(2000);

  expect(await readAllDeals(dependencies)).toEqual([]);
});
