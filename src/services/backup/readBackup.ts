import { readZipDirectory, type ZipEntry } from './zipDirectory';
import { readEntryText } from './zipEntrySource';
import type { FileReadHandle } from '../../adapters/fileStore';
import { BackupError } from '../../domain/backup/backupError';
import {
  assertEntryPath,
  assertEntrySize,
  getDealEntryPath,
  MANIFEST_PATH,
} from '../../domain/backup/backupFormat';
import { parseDealEntry, parseManifest } from '../../domain/backup/parseBackup';
import type { BackupContents } from '../../domain/backup/planRestore';
import { listDealFilePaths } from '../../domain/deal/dealFiles';
import type { Deal } from '../../domain/deal/types';
import type { TaskMonitor } from '../export/taskMonitor';

export interface Backup extends BackupContents {
  handle: FileReadHandle;
  entries: Map<string, ZipEntry>;
}

function requireEntry(entries: Map<string, ZipEntry>, path: string): ZipEntry {
  const entry = entries.get(path);
  if (!entry) throw new BackupError('damaged', `The backup has no entry ${path}`);
  return entry;
}

/** Validates everything except the content of the photos and PDFs, which extraction verifies. */
export async function readBackup(handle: FileReadHandle, monitor: TaskMonitor): Promise<Backup> {
  const entries = await readZipDirectory(handle);
  const manifestEntry = entries.get(MANIFEST_PATH);
  if (!manifestEntry) throw new BackupError('notBackup', `The archive has no ${MANIFEST_PATH}`);
  assertEntrySize(MANIFEST_PATH, manifestEntry.byteCount);
  const manifest = parseManifest(await readEntryText(handle, manifestEntry));

  for (const { path, byteCount } of entries.values()) {
    assertEntryPath(path);
    assertEntrySize(path, byteCount);
  }

  const { createdAt, profile, dealIds } = manifest;
  const missingPaths = new Set(manifest.missingPaths);
  const deals: Deal[] = [];
  for (const [completedCount, dealId] of dealIds.entries()) {
    monitor.setProgress({ stage: 'checking', completedCount, totalCount: dealIds.length });
    await monitor.yieldControl();
    const json = await readEntryText(handle, requireEntry(entries, getDealEntryPath(dealId)));
    const deal = parseDealEntry(json, dealId);
    for (const path of listDealFilePaths(deal)) {
      if (!missingPaths.has(path)) requireEntry(entries, path);
    }
    deals.push(deal);
  }
  return { createdAt, profile, deals, handle, entries };
}

/** Returns the entries of the photos, signatures and PDF that `backup` holds for `deal`. */
export function listFileEntries(backup: Backup, deal: Deal): ZipEntry[] {
  return listDealFilePaths(deal).flatMap((path) => backup.entries.get(path) ?? []);
}
