import { Directory, File, FileMode, Paths } from 'expo-file-system';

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

function prepareDestination(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const deviceFileStore: FileStore = {
  getDocumentUri: (relativePath) => Paths.join(Paths.document, relativePath),
  getCacheUri: (relativePath) => Paths.join(Paths.cache, relativePath),
  getAvailableByteCount: async () => Paths.availableDiskSpace,
  hasFile: async (uri) => new File(uri).exists,
  readBytes: async (uri) => new File(uri).bytes(),
  readBase64: async (uri) => new File(uri).base64(),
  writeFile: async (uri, content) => prepareDestination(uri).write(content),
  deleteFile: async (uri) => deleteIfExists(new File(uri)),
  deleteDirectory: async (uri) => deleteIfExists(new Directory(uri)),

  async listDirectory(uri) {
    const directory = new Directory(uri);
    const entries = directory.exists ? directory.list() : [];
    return entries.map((entry) => ({ name: entry.name, isDirectory: entry instanceof Directory }));
  },

  async copyFile(sourceUri, destinationUri) {
    await new File(sourceUri).copy(prepareDestination(destinationUri), { overwrite: true });
  },

  async moveFile(sourceUri, destinationUri) {
    await new File(sourceUri).move(prepareDestination(destinationUri), { overwrite: true });
  },

  async openForReading(uri) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      byteCount: file.size,
      async readBytes(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      closeFile: async () => handle.close(),
    };
  },

  async openForWriting(uri) {
    const file = new File(uri);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      appendBytes: async (bytes) => handle.writeBytes(bytes),
      closeFile: async () => handle.close(),
    };
  },
};
