import { Inflate, ZipPassThrough } from 'fflate';

import { readContentOffset, readRange, type ZipEntry } from './zipDirectory';
import type { FileReadHandle } from '../../adapters/fileStore';
import { BackupError } from '../../domain/backup/backupError';
import { CHUNK_BYTES, type ChunkSource } from '../export/fileStreams';

const DEFLATE_METHOD = 8;
/** DEFLATE expands at most 1,032 times, so one chunk inflates to less than 9 MB. */
const DEFLATED_CHUNK_BYTES = 8 * 1024;

/** fflate exposes its CRC-32 only as a property of a ZIP stream. */
export async function calculateCrc32(source: ChunkSource): Promise<number> {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  await source(async (chunk) => stream.push(chunk));
  stream.push(new Uint8Array(), true);
  return stream.crc >>> 0;
}

function createRawSource(handle: FileReadHandle, entry: ZipEntry, chunkBytes: number): ChunkSource {
  return async (writeChunk) => {
    const contentOffset = await readContentOffset(handle, entry);
    for (let offset = 0; offset < entry.compressedByteCount; offset += chunkBytes) {
      const length = Math.min(chunkBytes, entry.compressedByteCount - offset);
      await writeChunk(await readRange(handle, contentOffset + offset, length));
    }
  };
}

/** The app writes no deflated entry, but a backup that was extracted and zipped again has them. */
function createInflatedSource(handle: FileReadHandle, entry: ZipEntry): ChunkSource {
  const deflatedSource = createRawSource(handle, entry, DEFLATED_CHUNK_BYTES);
  return (writeChunk) => {
    const inflatedChunks: Uint8Array[] = [];
    const inflate = new Inflate((chunk) => inflatedChunks.push(chunk));
    return deflatedSource(async (deflatedChunk) => {
      try {
        inflate.push(deflatedChunk);
      } catch (error) {
        throw new BackupError('damaged', `Entry ${entry.path} does not inflate`, { cause: error });
      }
      for (const chunk of inflatedChunks.splice(0)) await writeChunk(chunk);
    });
  };
}

/** The source rejects, possibly after its last chunk, unless size and CRC-32 match `entry`. */
export function createEntrySource(handle: FileReadHandle, entry: ZipEntry): ChunkSource {
  const contentSource =
    entry.compressionMethod === DEFLATE_METHOD
      ? createInflatedSource(handle, entry)
      : createRawSource(handle, entry, CHUNK_BYTES);

  return async (writeChunk) => {
    let byteCount = 0;
    const crc32 = await calculateCrc32((updateCrc32) =>
      contentSource(async (chunk) => {
        byteCount += chunk.length;
        if (byteCount > entry.byteCount) {
          throw new BackupError('damaged', `Entry ${entry.path} exceeds ${entry.byteCount} bytes`);
        }
        await updateCrc32(chunk);
        await writeChunk(chunk);
      }),
    );
    if (byteCount !== entry.byteCount || crc32 !== entry.crc32) {
      throw new BackupError('damaged', `Entry ${entry.path} fails its size or CRC-32 check`);
    }
  };
}

export async function readEntryText(handle: FileReadHandle, entry: ZipEntry): Promise<string> {
  const source = createEntrySource(handle, entry);
  const decoder = new TextDecoder();
  let text = '';
  await source(async (chunk) => {
    text += decoder.decode(chunk, { stream: true });
  });
  return text + decoder.decode();
}
