export interface FilePicker {
  /** Returns a URI for `FileStore.openForReading`, or null when the user cancels. */
  pickZipFile(): Promise<string | null>;
  /** Deletes the app's temporary copy of a picked file, if any, and never the user's original. */
  releasePickedFile(uri: string): Promise<void>;
}
