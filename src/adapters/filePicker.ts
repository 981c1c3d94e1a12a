import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export interface FilePicker {
  /** Returns a URI for `FileStore.openForReading`, or null when the user cancels. */
  pickZipFile(): Promise<string | null>;
  /** Deletes the app's temporary copy of a picked file, if any, and never the user's original. */
  releasePickedFile(uri: string): Promise<void>;
}

// Mail and messaging apps on Android often save a ZIP file under one of the last two types.
const ZIP_MIME_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

function getCopyDirectory(): Directory {
  return new Directory(Paths.cache, 'FilePicker');
}

export const deviceFilePicker: FilePicker = {
  async pickZipFile() {
    const { result: file } = await File.pickFileAsync({ mimeTypes: ZIP_MIME_TYPES });
    if (!file) return null;
    // Android returns the content URI of the original.
    if (Platform.OS === 'android') return file.uri;

    // iOS returns a copy in tmp/, where clearing the cache would not reach it.
    const copyDirectory = getCopyDirectory();
    copyDirectory.create({ idempotent: true });
    await file.move(copyDirectory, { overwrite: true });
    return file.uri;
  },

  async releasePickedFile(uri) {
    const file = new File(uri);
    if (uri.startsWith(getCopyDirectory().uri) && file.exists) file.delete();
  },
};
