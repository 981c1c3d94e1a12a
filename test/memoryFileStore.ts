import type { DirectoryEntry, FileStore } from '../src/adapters/fileStore';

export const DOCUMENTS_URI = 'file:///documents/';
export const CACHE_URI = 'file:///cache/';

export interface MemoryFileStore extends FileStore {
  /** File contents by URI. */
  files: Map<string, Uint8Array>;
}

export function createMemoryFileStore(): MemoryFileStore {
  const files = new Map<string, Uint8Array>();

  function getBytes(uri: string): Uint8Array {
    const bytes = files.get(uri);
    if (!bytes) throw new Error(`No file exists at uri ${uri}`);
    return bytes;
  }

  function listDescendants(directoryUri: string): string[] {
    return [...files.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
  }

  return {
    files,
    getDocumentUri: (relativePath) => DOCUMENTS_URI + relativePath,
    getCacheUri: (relativePath) => CACHE_URI + relativePath,
    getAvailableByteCount: async () => Number.MAX_SAFE_INTEGER,
    hasFile: async (uri) => files.has(uri),
    async listDirectory(directoryUri) {
      const entries = new Map<string, DirectoryEntry>();
      for (const uri of listDescendants(directoryUri)) {
        const [name = '', ...innerSegments] = uri.slice(directoryUri.length + 1).split('/');
        entries.set(name, { name, isDirectory: innerSegments.length > 0 });
      }
      return [...entries.values()];
    },
    readBytes: async (uri) => getBytes(uri),
    readBase64: async (uri) => Buffer.from(getBytes(uri)).toString('base64'),
    async writeFile(uri, content) {
      files.set(uri, new Uint8Array(typeof content === 'string' ? Buffer.from(content) : content));
    },
    async copyFile(sourceUri, destinationUri) {
      files.set(destinationUri, getBytes(sourceUri));
    },
    async moveFile(sourceUri, destinationUri) {
      files.set(destinationUri, getBytes(sourceUri));
      files.delete(sourceUri);
    },
    async deleteFile(uri) {
      files.delete(uri);
    },
    async deleteDirectory(directoryUri) {
      for (const uri of listDescendants(directoryUri)) files.delete(uri);
    },
    async openForReading(uri) {
      const bytes = getBytes(uri);
      return {
        byteCount: bytes.length,
        readBytes: async (offset, length) => bytes.slice(offset, offset + length),
        async closeFile() {},
      };
    },
    async openForWriting(uri) {
      files.set(uri, new Uint8Array());
      return {
        async appendBytes(bytes) {
          files.set(uri, new Uint8Array(Buffer.concat([getBytes(uri), bytes])));
        },
        async closeFile() {},
      };
    },
  };
}
