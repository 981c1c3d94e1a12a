import { Zip, ZipPassThrough } from 'fflate';

import type { ChunkSource } from './fileStreams';
import type { TaskMonitor } from './taskMonitor';

export type AddZipEntry = (path: string, source: ChunkSource) => Promise<void>;

/**
 * Returns the source of a ZIP archive whose entries `addEntries` adds, one at a time.
 * Entries are stored, because photos and PDFs are already compressed.
 */
export function createZipSource(
  monitor: TaskMonitor,
  addEntries: (addEntry: AddZipEntry) => Promise<void>,
): ChunkSource {
  return async (writeChunk) => {
    const pendingChunks: Uint8Array[] = [];
    const zip = new Zip((error, chunk) => {
      if (error) throw error;
      pendingChunks.push(chunk);
    });

    async function flushChunks() {
      for (const chunk of pendingChunks.splice(0)) {
        if (chunk.length > 0) await writeChunk(chunk);
      }
      await monitor.yieldControl();
    }

    await addEntries(async (path, source) => {
      const entry = new ZipPassThrough(path);
      zip.add(entry);
      await source((chunk) => {
        entry.push(chunk);
        return flushChunks();
      });
      entry.push(new Uint8Array(), true);
    });
    zip.end();
    await flushChunks();
  };
}
