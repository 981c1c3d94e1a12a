import type { FileStore } from '../../adapters/fileStore';
import { BackupError } from '../../domain/backup/backupError';

/** Left free, so that the app can still save a deal afterwards. */
const RESERVED_BYTES = 20_000_000;
/** Covers a deal's JSON entry and ZIP headers, or its rows and their write-ahead log. */
const ROW_BYTES_PER_DEAL = 16_000;

/** `fileByteCount` is the size of the photos, signatures and PDFs of `dealCount` deals. */
export async function assertDiskSpace(
  fileStore: FileStore,
  dealCount: number,
  fileByteCount: number,
): Promise<void> {
  const requiredByteCount = fileByteCount + dealCount * ROW_BYTES_PER_DEAL + RESERVED_BYTES;
  const availableByteCount = await fileStore.getAvailableByteCount();
  if (availableByteCount >= requiredByteCount) return;
  throw new BackupError(
    'diskFull',
    `${requiredByteCount} bytes are required, and ${availableByteCount} are available`,
  );
}

/** Runs `task`, and reports a failure on a full disk as such. Native errors have no code for it. */
export async function detectFullDisk<Result>(
  fileStore: FileStore,
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    return await task();
  } catch (error) {
    if ((await fileStore.getAvailableByteCount()) >= RESERVED_BYTES) throw error;
    throw new BackupError('diskFull', 'The disk filled up during a write', { cause: error });
  }
}
