import { readSellerProfile } from './profileRepository';
import type { Database } from '../adapters/database';
import type { BackupStatus } from '../domain/backup/backupStatus';
import type { StoredVersions } from '../domain/backup/planRestore';

export async function readBackupStatus(database: Database): Promise<BackupStatus> {
  const [status] = await database.selectRows<BackupStatus>(
    `SELECT (SELECT createdAt FROM lastBackup) AS lastBackupAt,
       count(*) AS dealCount,
       count(*) FILTER (WHERE updatedAt > coalesce((SELECT createdAt FROM lastBackup), ''))
         AS changedCount
     FROM deals`,
  );
  if (!status) throw new Error('The backup status query returned no row');
  return status;
}

export function writeLastBackup(database: Database, createdAt: string): Promise<void> {
  return database.runStatement('REPLACE INTO lastBackup (id, createdAt) VALUES (1, ?)', [
    createdAt,
  ]);
}

export function deleteLastBackup(database: Database): Promise<void> {
  return database.runStatement('DELETE FROM lastBackup');
}

export async function readStoredVersions(database: Database): Promise<StoredVersions> {
  const rows = await database.selectRows<{ id: string; updatedAt: string }>(
    'SELECT id, updatedAt FROM deals',
  );
  return {
    updatedAtByDealId: new Map(rows.map((row) => [row.id, row.updatedAt])),
    hasProfile: (await readSellerProfile(database)) !== null,
  };
}
