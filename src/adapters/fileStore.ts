export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
}

export interface FileReadHandle {
  byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  closeFile(): Promise<void>;
}

export interface FileWriteHandle {
  appendBytes(bytes: Uint8Array): Promise<void>;
  closeFile(): Promise<void>;
}

/**
 * Methods that write create the parent directories and replace an existing file.
 * Methods that delete or list accept a URI that does not exist.
 */
export interface FileStore {
  /** Resolves a path that is relative to the documents directory. `Image` can load the result. */
  getDocumentUri(relativePath: string): string;
  /** Resolves a path that is relative to the cache directory. */
  getCacheUri(relativePath: string): string;
  getAvailableByteCount(): Promise<number>;
  hasFile(uri: string): Promise<boolean>;
  listDirectory(uri: string): Promise<DirectoryEntry[]>;
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  /** Writes a string as UTF-8. */
  writeFile(uri: string, content: Uint8Array | string): Promise<void>;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  deleteFile(uri: string): Promise<void>;
  deleteDirectory(uri: string): Promise<void>;
  openForReading(uri: string): Promise<FileReadHandle>;
  openForWriting(uri: string): Promise<FileWriteHandle>;
}
