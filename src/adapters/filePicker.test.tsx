import { deviceFilePicker } from './filePicker';

const mockDeleteFile = jest.fn();

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((...segments: string[]) => ({ uri: `${segments.join('/')}/` })),
  File: jest.fn((uri: string) => ({ exists: true, delete: () => mockDeleteFile(uri) })),
}));

afterEach(() => mockDeleteFile.mockClear());

describe('releasePickedFile', () => {
  it("deletes the app's copy", async () => {
    await deviceFilePicker.releasePickedFile('file:///cache/FilePicker/backup.zip');

    expect(mockDeleteFile).toHaveBeenCalledWith('file:///cache/FilePicker/backup.zip');
  });

  it("keeps the user's original", async () => {
    await deviceFilePicker.releasePickedFile('content://downloads/document/backup.zip');

    expect(mockDeleteFile).not.toHaveBeenCalled();
  });
});
