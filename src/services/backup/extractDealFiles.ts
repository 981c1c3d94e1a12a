import { listFileEntries, type Backup } from './readBackup';
import { calculateCrc32, createEntrySource } from './zipEntrySource';
import { replaceFilePath } from '../../domain/backup/replaceFilePath';
import { getDealDirectory } from '../../domain/deal/dealFiles';
import type { Deal } from '../../domain/deal/types';
import type { Dependencies } from '../dependencies';
import { createFileSource, writeFileChunks, type ChunkSource } from '../export/fileStreams';
import type { TaskMonitor } from '../export/taskMonitor';

/** A stored row may reference `path` while its file is missing, so no partial file may appear there. */
async function writeVerifiedFile(
  { fileStore }: Dependencies,
  path: string,
  source: ChunkSource,
  monitor: TaskMonitor,
): Promise<void> {
  const partialUri = fileStore.getDocumentUri(`${path}.partial`);
  await writeFileChunks(fileStore, partialUri, (writeChunk) =>
    source(async (chunk) => {
      await writeChunk(chunk);
      await monitor.yieldControl();
    }),
  );
  await fileStore.moveFile(partialUri, fileStore.getDocumentUri(path));
}

/**
 * Extracts the files of `deal` without replacing any, and returns the deal to commit. That is
 * `deal` itself, unless one of its paths already holds other bytes and the file needs a new name.
 */
export async function extractDealFiles(
  dependencies: Dependencies,
  backup: Backup,
  deal: Deal,
  monitor: TaskMonitor,
): Promise<Deal> {
  const { fileStore, createUuid } = dependencies;
  let restoredDeal = deal;
  for (const entry of listFileEntries(backup, deal)) {
    let { path } = entry;
    const storedUri = fileStore.getDocumentUri(path);
    if (await fileStore.hasFile(storedUri)) {
      await monitor.yieldControl();
      if ((await calculateCrc32(createFileSource(fileStore, storedUri))) === entry.crc32) continue;
      const extension = path.slice(path.lastIndexOf('.'));
      path = `${getDealDirectory(deal.id)}/restored-${createUuid()}${extension}`;
      restoredDeal = replaceFilePath(restoredDeal, entry.path, path);
    }
    await writeVerifiedFile(dependencies, path, createEntrySource(backup.handle, entry), monitor);
  }
  return restoredDeal;
}
