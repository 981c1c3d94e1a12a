import type { DirectoryEntry, FileStore } from '../../src/adapters/fileStore';

const CACHE_NAME = 'files';
const ROOT_URI = `${location.origin}/files`;

/** Resolves once the service worker that serves the stored files controls this page. */
export async function startFileStoreWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/fileStoreWorker.js');
  const registration = await serviceWorker.ready;
  if (serviceWorker.controller) return;

  // After the first visit or a hard reload, the worker has to claim the page.
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    registration.active?.postMessage('claim');
  });
}

/** Reads a stored file, or a `blob:` or `data:` URI from the picker or the image manipulator. */
export async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`File does not exist: ${uri}`);
  return response.blob();
}

async function writeBlob(uri: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(uri, new Response(blob));
}

async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

async function copyFile(sourceUri: string, destinationUri: string): Promise<void> {
  await writeBlob(destinationUri, await readBlob(sourceUri));
}

async function deleteFile(uri: string): Promise<void> {
  if (uri.startsWith(ROOT_URI)) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(uri);
  } else {
    URL.revokeObjectURL(uri);
  }
}

/** Lists the files below `directoryUri`, at any depth. */
async function listFiles(directoryUri: string): Promise<{ uri: string; relativePath: string }[]> {
  const prefix = directoryUri.endsWith('/') ? directoryUri : `${directoryUri}/`;
  const cache = await caches.open(CACHE_NAME);
  const requests = await cache.keys();
  return requests
    .filter(({ url }) => url.startsWith(prefix))
    .map(({ url }) => ({ uri: url, relativePath: decodeURI(url.slice(prefix.length)) }));
}

/** Keeps files in Cache Storage, which persists and is private to the browser profile. */
export const browserFileStore: FileStore = {
  getDocumentUri: (relativePath) => `${ROOT_URI}/documents/${encodeURI(relativePath)}`,
  getCacheUri: (relativePath) => `${ROOT_URI}/cache/${encodeURI(relativePath)}`,
  readBytes: async (uri) => readBlobBytes(await readBlob(uri)),
  copyFile,
  deleteFile,

  async getAvailableByteCount() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  async hasFile(uri) {
    if (uri.startsWith(ROOT_URI)) return (await caches.match(uri)) !== undefined;
    return fetch(uri).then(
      () => true,
      () => false,
    );
  },

  async listDirectory(uri) {
    const entriesByName = new Map<string, DirectoryEntry>();
    for (const { relativePath } of await listFiles(uri)) {
      const [name = ''] = relativePath.split('/');
      entriesByName.set(name, { name, isDirectory: name !== relativePath });
    }
    return [...entriesByName.values()];
  },

  async readBase64(uri) {
    const bytes = await readBlobBytes(await readBlob(uri));
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },

  async writeFile(uri, content) {
    await writeBlob(uri, new Blob([content.slice()]));
  },

  async moveFile(sourceUri, destinationUri) {
    await copyFile(sourceUri, destinationUri);
    await deleteFile(sourceUri);
  },

  async deleteDirectory(uri) {
    const files = await listFiles(uri);
    await Promise.all(files.map((file) => deleteFile(file.uri)));
  },

  async openForReading(uri) {
    const blob = await readBlob(uri);
    return {
      byteCount: blob.size,
      readBytes: (offset, length) => readBlobBytes(blob.slice(offset, offset + length)),
      closeFile: () => Promise.resolve(),
    };
  },

  async openForWriting(uri) {
    const chunks: BlobPart[] = [];
    return {
      async appendBytes(bytes) {
        chunks.push(bytes.slice());
      },
      closeFile: () => writeBlob(uri, new Blob(chunks)),
    };
  },
};
