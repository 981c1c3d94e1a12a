import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import { DOCUMENTS_URI } from './memoryFileStore';
import { createTestDependencies, type TestDependencies } from './testDependencies';
import type { Deal } from '../src/domain/deal/types';
import { createBackup } from '../src/services/backup/createBackup';
import { restoreBackup } from '../src/services/backup/restoreBackup';
import {
  createTaskMonitor,
  type TaskMonitor,
  type TaskProgress,
} from '../src/services/export/taskMonitor';

export const PICKED_FILE_URI = 'file:///downloads/backup.zip';

const TABLE_ORDERS = {
  deals: 'id',
  vehicles: 'dealId',
  parties: 'dealId, role',
  signatures: 'dealId, role',
  sellerProfile: 'id',
};

/** Returns the raw rows of the user's data, and the content of each document as base64. */
export async function readStoredData({ database, fileStore }: TestDependencies) {
  const rows: Record<string, unknown[]> = {};
  for (const [tableName, order] of Object.entries(TABLE_ORDERS)) {
    rows[tableName] = await database.selectRows(`SELECT * FROM ${tableName} ORDER BY ${order}`);
  }
  const files: Record<string, string> = {};
  for (const uri of fileStore.files.keys()) {
    if (uri.startsWith(DOCUMENTS_URI)) files[uri] = await fileStore.readBase64(uri);
  }
  return { rows, files };
}

export async function createBackupBytes(dependencies: TestDependencies): Promise<Uint8Array> {
  const { uri } = await createBackup(dependencies, createTaskMonitor());
  return dependencies.fileStore.readBytes(uri);
}

/** Returns the backup of another phone that holds `deals`. */
export async function buildBackup(deals: Deal[]): Promise<Uint8Array> {
  return createBackupBytes(await createTestDependencies(deals));
}

/** Makes the file picker return a temporary copy of `archive`, as it does on iOS. */
export function offerArchive({ fileStore, filePicker }: TestDependencies, archive: Uint8Array) {
  fileStore.files.set(PICKED_FILE_URI, archive);
  filePicker.pickZipFile = async () => PICKED_FILE_URI;
  filePicker.releasePickedFile = fileStore.deleteFile;
}

export function restoreBytes(
  dependencies: TestDependencies,
  archive: Uint8Array,
  monitor = createTaskMonitor(),
) {
  dependencies.fileStore.files.set(PICKED_FILE_URI, archive);
  return restoreBackup(dependencies, PICKED_FILE_URI, monitor).finally(() =>
    dependencies.fileStore.files.delete(PICKED_FILE_URI),
  );
}

/** Extracts `archive`, lets `editEntries` change it, and zips it again with DEFLATE. */
export function editArchive(archive: Uint8Array, editEntries: (entries: Unzipped) => void) {
  const entries = unzipSync(archive);
  editEntries(entries);
  return zipSync(entries, { level: 1 });
}

export function editJsonEntry(archive: Uint8Array, path: string, changes: object) {
  return editArchive(archive, (entries) => {
    const value = JSON.parse(strFromU8(entries[path]));
    entries[path] = strToU8(JSON.stringify({ ...value, ...changes }));
  });
}

/** Returns a monitor that cancels its task once that has completed part of `stage`. */
export function createCancelingMonitor(stage: TaskProgress['stage']): TaskMonitor {
  const controller = new AbortController();
  return {
    ...createTaskMonitor(controller.signal),
    setProgress(progress) {
      if (progress.stage === stage && progress.completedCount > 0) controller.abort();
    },
  };
}
