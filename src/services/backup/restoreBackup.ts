import { assertDiskSpace, detectFullDisk } from './diskSpace';
import { extractDealFiles } from './extractDealFiles';
import { listFileEntries, readBackup, type Backup } from './readBackup';
import { readStoredVersions, writeLastBackup } from '../../db/backupRepository';
import { writeDeal } from '../../db/dealRepository';
import { writeSellerProfile } from '../../db/profileRepository';
import {
  planRestore,
  type BackupContents,
  type RestorePlan,
  type RestoreSummary,
} from '../../domain/backup/planRestore';
import type { Deal } from '../../domain/deal/types';
import type { Dependencies } from '../dependencies';
import { runWithReadHandle } from '../export/fileStreams';
import type { TaskMonitor } from '../export/taskMonitor';
import { removeAllUnreferencedFiles } from '../fileCleanup';
import { logHandledError } from '../logHandledError';

/** Plans the restore, and refuses it when the disk cannot hold what it writes. */
async function prepareRestore(
  { databaseQueue, fileStore }: Dependencies,
  backup: Backup,
): Promise<RestorePlan> {
  const plan = planRestore(backup, await databaseQueue.runExclusive(readStoredVersions));
  const fileByteCount = plan.deals
    .flatMap((deal) => listFileEntries(backup, deal))
    .reduce((sum, entry) => sum + entry.byteCount, 0);
  await assertDiskSpace(fileStore, plan.deals.length, fileByteCount);
  return plan;
}

function commitRestore(
  { databaseQueue }: Dependencies,
  contents: BackupContents,
  monitor: TaskMonitor,
): Promise<void> {
  return databaseQueue.runTransaction(async (database) => {
    // Planned again, because an edit that writes no file does not wait for `fileMutex`.
    const storedVersions = await readStoredVersions(database);
    const { deals, profile } = planRestore(contents, storedVersions);
    for (const [completedCount, deal] of deals.entries()) {
      monitor.setProgress({ stage: 'saving', completedCount, totalCount: deals.length });
      await monitor.yieldControl();
      await writeDeal(database, deal);
    }
    if (profile) await writeSellerProfile(database, profile);

    const isEveryDealInBackup = storedVersions.updatedAtByDealId.size === 0;
    if (isEveryDealInBackup) await writeLastBackup(database, contents.createdAt);
  });
}

async function applyBackup(
  dependencies: Dependencies,
  backup: Backup,
  monitor: TaskMonitor,
): Promise<RestoreSummary> {
  const plan = await prepareRestore(dependencies, backup);
  await detectFullDisk(dependencies.fileStore, async () => {
    const deals: Deal[] = [];
    for (const [completedCount, deal] of plan.deals.entries()) {
      monitor.setProgress({ stage: 'copying', completedCount, totalCount: plan.deals.length });
      deals.push(await extractDealFiles(dependencies, backup, deal, monitor));
    }
    await commitRestore(dependencies, { ...backup, deals }, monitor);
  });
  return plan.summary;
}

/** Validates the backup at `uri` and returns what restoring it would do. Writes nothing. */
export function previewRestore(
  dependencies: Dependencies,
  uri: string,
  monitor: TaskMonitor,
): Promise<RestoreSummary> {
  return runWithReadHandle(dependencies.fileStore, uri, async (handle) => {
    const { summary } = await prepareRestore(dependencies, await readBackup(handle, monitor));
    return summary;
  });
}

/** Extracts the files, then commits every row at once: an interruption changes no stored deal. */
export async function restoreBackup(
  dependencies: Dependencies,
  uri: string,
  monitor: TaskMonitor,
): Promise<RestoreSummary> {
  const { fileMutex, fileStore } = dependencies;
  try {
    return await runWithReadHandle(fileStore, uri, async (handle) => {
      const backup = await readBackup(handle, monitor);
      return fileMutex.runExclusive(() => applyBackup(dependencies, backup, monitor));
    });
  } finally {
    // Removes the replaced files, or the extracted ones after a failure. Each launch repeats it.
    await removeAllUnreferencedFiles(dependencies).catch(logHandledError);
  }
}
