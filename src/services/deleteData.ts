import type { Dependencies } from './dependencies';
import { removeTemporaryFiles, removeAllUnreferencedFiles } from './fileCleanup';
import { deleteLastBackup } from '../db/backupRepository';
import { deleteAllDealRows, deleteDealRows } from '../db/dealRepository';
import { deleteSellerProfile } from '../db/profileRepository';
import { truncateWriteAheadLog } from '../db/statements';
import { DEALS_DIRECTORY, getDealDirectory } from '../domain/deal/dealFiles';

/** Removes the copies of deleted data that stay in the cache and in the write-ahead log. */
async function removeResidualData(dependencies: Dependencies): Promise<void> {
  await removeTemporaryFiles(dependencies);
  await dependencies.databaseQueue.runExclusive(truncateWriteAheadLog);
}

/** Deletes the rows first, so that an interruption never leaves a row without its file. */
export function deleteDeal(dependencies: Dependencies, dealId: string): Promise<void> {
  const { databaseQueue, fileMutex, fileStore } = dependencies;
  return fileMutex.runExclusive(async () => {
    await databaseQueue.runTransaction((database) => deleteDealRows(database, dealId));
    await fileStore.deleteDirectory(fileStore.getDocumentUri(getDealDirectory(dealId)));
    await removeResidualData(dependencies);
  });
}

/** Keeps the preferences, the free PDF counter and the entitlement. */
export function deleteAllData(dependencies: Dependencies): Promise<void> {
  const { databaseQueue, fileMutex, fileStore } = dependencies;
  return fileMutex.runExclusive(async () => {
    await databaseQueue.runTransaction(async (database) => {
      await deleteAllDealRows(database);
      await deleteSellerProfile(database);
      await deleteLastBackup(database);
    });
    await fileStore.deleteDirectory(fileStore.getDocumentUri(DEALS_DIRECTORY));
    await removeResidualData(dependencies);
  });
}

/** Runs at launch: finishes any deletion or replacement that the previous run did not. */
export async function cleanUpStorage(dependencies: Dependencies): Promise<void> {
  await removeResidualData(dependencies);
  await removeAllUnreferencedFiles(dependencies);
}
