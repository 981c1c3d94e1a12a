import { Platform } from 'react-native';

import { deviceFilePicker } from './filePicker';

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: Object.assign(
    jest.fn((...segments: string[]) => ({
      uri: segments.join('/'),
      parentDirectory: { create: jest.fn() },
    })),
    { pickFileAsync: jest.fn() },
  ),
}));

const { File } = jest.requireMock('expo-file-system');

function mockPickedFile() {
  const pickedFile = { copy: jest.fn(), move: jest.fn() };
  File.pickFileAsync.mockResolvedValue({ canceled: false, result: pickedFile });
  return pickedFile;
}

it('returns null when the user cancels', async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });

  expect(await deviceFilePicker.pickZipFile()).toBeNull();
});

it("moves the system's temporary copy into the cache on iOS", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const pickedFile = mockPickedFile();

  const uri = await deviceFilePicker.pickZipFile();

  expect(pickedFile.move).toHaveBeenCalledWith(expect.objectContaining({ uri }), {
    overwrite: true,
  });
});

it("copies the user's original without moving it on Android", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const pickedFile = mockPickedFile();

  const uri = await deviceFilePicker.pickZipFile();

  expect(pickedFile.copy).toHaveBeenCalledWith(expect.objectContaining({ uri }), {
    overwrite: true,
  });
  expect(pickedFile.move).not.toHaveBeenCalled();
});
