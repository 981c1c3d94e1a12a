import { strToU8 } from 'fflate';

import { assertDiskSpace, detectFullDisk } from './diskSpace';
import { readBackup } from './readBackup';
import { readSellerProfile } from '../../db/profileRepository';
import { readAllDealIds } from '../../db/reportQueries';
import {
  assertDealCount,
  assertEntrySize,
  FORMAT_NAME,
  FORMAT_VERSION,
  getDealEntryPath,
  MANIFEST_PATH,
  type BackupManifest,
} from '../../domain/backup/backupFormat';
import { formatIsoDate } from '../../domain/calendarDate';
import { listDealFilePaths } from '../../domain/deal/dealFiles';
import type { Dependencies } from '../dependencies';
import { forEachDeal } from '../export/dealBatches';
import {
  createExportFile,
  createFileSource,
  readFileByteCount,
  runWithReadHandle,
  writeFileChunks,
  type ChunkSource,
} from '../export/fileStreams';
import type { TaskMonitor } from '../export/taskMonitor';
import { createZipSource } from '../export/zipWriter';

export interface BackupFile {
  uri: string;
  createdAt: string;
  dealCount: number;
  byteCount: number;
}

/** Reads only the sizes of the files, so that a backup that cannot succeed is refused quickly. */
async function prepareManifest(
  dependencies: Dependencies,
  monitor: TaskMonitor,
): Promise<BackupManifest> {
  const { databaseQueue, fileStore } = dependencies;
  const createdAt = new Date().toISOString();
  const profile = await databaseQueue.runExclusive(readSellerProfile);
  const dealIds = await databaseQueue.runExclusive(readAllDealIds);
  assertDealCount(dealIds.length);

  const missingPaths: string[] = [];
  let fileByteCount = 0;
  await forEachDeal(dependencies, dealIds, async (deal, completedCount) => {
    monitor.setProgress({ stage: 'checking', completedCount, totalCount: dealIds.length });
    await monitor.yieldControl();
    for (const path of listDealFilePaths(deal)) {
      const uri = fileStore.getDocumentUri(path);
      if (!(await fileStore.hasFile(uri))) {
        missingPaths.push(path);
        continue;
      }
      const byteCount = await readFileByteCount(fileStore, uri);
      assertEntrySize(path, byteCount);
      fileByteCount += byteCount;
    }
  });
  await assertDiskSpace(fileStore, dealIds.length, fileByteCount);

  const header = { format: FORMAT_NAME, formatVersion: FORMAT_VERSION } as const;
  return { ...header, createdAt, profile, dealIds, missingPaths };
}

function createJsonSource(value: object): ChunkSource {
  return (writeChunk) => writeChunk(strToU8(JSON.stringify(value)));
}

function createBackupSource(
  dependencies: Dependencies,
  manifest: BackupManifest,
  monitor: TaskMonitor,
): ChunkSource {
  const { fileStore } = dependencies;
  const { dealIds } = manifest;
  const missingPaths = new Set(manifest.missingPaths);
  return createZipSource(monitor, async (addEntry) => {
    await addEntry(MANIFEST_PATH, createJsonSource(manifest));
    await forEachDeal(dependencies, dealIds, async (deal, completedCount) => {
      monitor.setProgress({ stage: 'copying', completedCount, totalCount: dealIds.length });
      await addEntry(getDealEntryPath(deal.id), createJsonSource(deal));
      for (const path of listDealFilePaths(deal)) {
        if (missingPaths.has(path)) continue;
        await addEntry(path, createFileSource(fileStore, fileStore.getDocumentUri(path)));
      }
    });
  });
}

/** Holds `fileMutex`, so that no file is replaced between reading its row and copying it. */
export function createBackup(
  dependencies: Dependencies,
  monitor: TaskMonitor,
): Promise<BackupFile> {
  const { fileMutex, fileStore } = dependencies;
  return fileMutex.runExclusive(async () => {
    const manifest = await prepareManifest(dependencies, monitor);
    const source = createBackupSource(dependencies, manifest, monitor);
    const fileName = `Signover-backup-${formatIsoDate(new Date(manifest.createdAt))}.zip`;

    const uri = await createExportFile(dependencies, fileName, async (fileUri) => {
      await detectFullDisk(fileStore, () => writeFileChunks(fileStore, fileUri, source));
      // A file that a restore would refuse must fail now, while the phone still has the data.
      await runWithReadHandle(fileStore, fileUri, (handle) => readBackup(handle, monitor));
    });
    const byteCount = await readFileByteCount(fileStore, uri);
    return { uri, createdAt: manifest.createdAt, dealCount: manifest.dealIds.length, byteCount };
  });
}
