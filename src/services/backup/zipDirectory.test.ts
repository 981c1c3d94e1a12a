import { Zip } from 'fflate';

import { readContentOffset, readZipDirectory } from './zipDirectory';
import type { FileReadHandle } from '../../adapters/fileStore';
import { createTaskMonitor } from '../export/taskMonitor';
import { createZipSource } from '../export/zipWriter';

/** Reads the concatenation of `chunks` without building it, so that a chunk can repeat for free. */
function createChunkHandle(chunks: Uint8Array[]): FileReadHandle {
  return {
    byteCount: chunks.reduce((sum, chunk) => sum + chunk.length, 0),
    async readBytes(offset, length) {
      const parts: Uint8Array[] = [];
      let start = offset;
      for (const chunk of chunks) {
        const isOverlapping = start < chunk.length && start + length > 0;
        if (isOverlapping) parts.push(chunk.subarray(Math.max(start, 0), start + length));
        start -= chunk.length;
      }
      return Buffer.concat(parts);
    },
    async closeFile() {},
  };
}

describe('readZipDirectory on a ZIP64 archive', () => {
  it('lists more than 65,535 entries', async () => {
    const entryCount = 65_600;
    const chunks: Uint8Array[] = [];
    const source = createZipSource(createTaskMonitor(), async (addEntry) => {
      for (let index = 0; index < entryCount; index++) await addEntry(`${index}`, async () => {});
    });
    await source(async (chunk) => void chunks.push(chunk));

    const entries = await readZipDirectory(createChunkHandle(chunks));

    expect(entries.size).toBe(entryCount);
  });

  it('locates an entry that starts past 4 GiB', async () => {
    const chunks: Uint8Array[] = [];
    const zip = new Zip((_, chunk) => chunks.push(chunk));
    // A plain `ZipInputFile` spares the test the CRC-32 of 4.5 GB.
    function addFile(filename: string, bytes: Uint8Array) {
      const file = { filename, size: bytes.length, crc: 0, compression: 0 };
      zip.add(file);
      file.ondata(null, bytes, true);
    }
    const padding = new Uint8Array(45_000_000);
    for (let index = 0; index < 100; index++) addFile(`${index}`, padding);
    addFile('last', Buffer.from('content'));
    zip.end();
    const handle = createChunkHandle(chunks);

    const entry = (await readZipDirectory(handle)).get('last');

    const content = await handle.readBytes(await readContentOffset(handle, entry), entry.byteCount);
    expect(content.toString()).toBe('content');
  });
});
