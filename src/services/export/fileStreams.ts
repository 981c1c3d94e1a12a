import type { FileReadHandle, FileStore } from '../../adapters/fileStore';
import type { Dependencies } from '../dependencies';
import { logHandledError } from '../logHandledError';
import { createSharedFileUri } from '../sharedFiles';

/** An interpreter computes the CRC-32 of one chunk within a frame or two. */
export const CHUNK_BYTES = 256 * 1024;

export type WriteChunk = (chunk: Uint8Array) => Promise<void>;
/** Produces content by calling `writeChunk` for each part of it, in order. */
export type ChunkSource = (writeChunk: WriteChunk) => Promise<void>;

export async function runWithReadHandle<Result>(
  fileStore: FileStore,
  uri: string,
  task: (handle: FileReadHandle) => Promise<Result>,
): Promise<Result> {
  const handle = await fileStore.openForReading(uri);
  try {
    return await task(handle);
  } finally {
    await handle.closeFile();
  }
}

export function readFileByteCount(fileStore: FileStore, uri: string): Promise<number> {
  return runWithReadHandle(fileStore, uri, async (handle) => handle.byteCount);
}

export function createFileSource(fileStore: FileStore, uri: string): ChunkSource {
  return (writeChunk) =>
    runWithReadHandle(fileStore, uri, async (handle) => {
      for (let offset = 0; offset < handle.byteCount; offset += CHUNK_BYTES) {
        const length = Math.min(CHUNK_BYTES, handle.byteCount - offset);
        const chunk = await handle.readBytes(offset, length);
        if (chunk.length !== length) {
          throw new Error(`Expected ${length} bytes at ${offset} of ${uri}, read ${chunk.length}`);
        }
        await writeChunk(chunk);
      }
    });
}

export async function writeFileChunks(
  fileStore: FileStore,
  uri: string,
  source: ChunkSource,
): Promise<void> {
  const handle = await fileStore.openForWriting(uri);
  try {
    await source((chunk) => handle.appendBytes(chunk));
  } finally {
    await handle.closeFile();
  }
}

/** Returns the URI that `writeFile` filled. If `writeFile` rejects, its partial file is deleted. */
export async function createExportFile(
  dependencies: Dependencies,
  fileName: string,
  writeFile: (uri: string) => Promise<void>,
): Promise<string> {
  const uri = createSharedFileUri(dependencies, fileName);
  try {
    await writeFile(uri);
    return uri;
  } catch (error) {
    // The next launch repeats this deletion, so its failure must not hide `error`.
    await dependencies.fileStore.deleteFile(uri).catch(logHandledError);
    throw error;
  }
}
