import type { BackupFile } from './createBackup';
import { readBackupStatus, writeLastBackup } from '../../db/backupRepository';
import type { BackupStatus } from '../../domain/backup/backupStatus';
import type { Dependencies } from '../dependencies';

export function loadBackupStatus({ databaseQueue }: Dependencies): Promise<BackupStatus> {
  return databaseQueue.runExclusive(readBackupStatus);
}

/** The share sheet does not report a cancellation, so the backup counts once the sheet closes. */
export async function shareBackup(
  { databaseQueue, shareSheet }: Dependencies,
  backupFile: BackupFile,
): Promise<void> {
  await shareSheet.shareFile(backupFile.uri, 'zip');
  await databaseQueue.runExclusive((database) => writeLastBackup(database, backupFile.createdAt));
}
