import { File, Paths } from 'expo-file-system';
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

function getCachedCopy(): File {
  return new File(Paths.cache, 'FilePicker', 'picked.zip');
}

export const deviceFilePicker: FilePicker = {
  async pickZipFile() {
    const { result: pickedFile } = await File.pickFileAsync({ mimeTypes: ZIP_MIME_TYPES });
    if (!pickedFile) return null;

    const cachedCopy = getCachedCopy();
    cachedCopy.parentDirectory.create({ idempotent: true });
    if (Platform.OS === 'ios') {
      // iOS returns its own copy in tmp/, where clearing the cache would not reach it.
      await pickedFile.move(cachedCopy, { overwrite: true });
    } else {
      // Android returns the original as a content URI, which need not support seeking.
      await pickedFile.copy(cachedCopy, { overwrite: true });
    }
    return cachedCopy.uri;
  },

  async releasePickedFile() {
    const cachedCopy = getCachedCopy();
    if (cachedCopy.exists) cachedCopy.delete();
  },
};
