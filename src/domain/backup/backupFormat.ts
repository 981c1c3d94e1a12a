import { BackupError } from './backupError';
import { getDealDirectory, listDealFilePaths } from '../deal/dealFiles';
import type { Deal, SellerProfile } from '../deal/types';

export const FORMAT_NAME = 'signover-backup';
export const FORMAT_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';

export const MAX_ENTRY_MEGABYTES = 50;
export const MAX_ENTRY_BYTES = MAX_ENTRY_MEGABYTES * 1_000_000;
/** The ZIP directory and the deals' rows are held in memory, unlike the photos and PDFs. */
export const MAX_DEAL_COUNT = 20_000;

const ESCAPING_PATH_PATTERN = /^\/|^[A-Za-z]:|\\|(?:^|\/)\.\.(?:\/|$)/;
const DEAL_FILE_NAME_PATTERN = /^[\w-]+\.(?:jpg|png|pdf)$/;

export interface BackupManifest {
  format: typeof FORMAT_NAME;
  formatVersion: typeof FORMAT_VERSION;
  createdAt: string;
  profile: SellerProfile | null;
  dealIds: string[];
  /** Paths that a deal references, but that had no file when the backup was made. */
  missingPaths: string[];
}

export function getDealEntryPath(dealId: string): string {
  return `${getDealDirectory(dealId)}/deal.json`;
}

export function assertEntrySize(path: string, byteCount: number): void {
  if (byteCount <= MAX_ENTRY_BYTES) return;
  throw new BackupError(
    'tooLarge',
    `${path} must have at most ${MAX_ENTRY_BYTES} bytes, received ${byteCount}`,
  );
}

export function assertDealCount(dealCount: number): void {
  if (dealCount <= MAX_DEAL_COUNT) return;
  throw new BackupError(
    'tooLarge',
    `dealCount must be at most ${MAX_DEAL_COUNT}, received ${dealCount}`,
  );
}

export function assertEntryPath(path: string): void {
  if (!ESCAPING_PATH_PATTERN.test(path)) return;
  throw new BackupError('unsafePath', `Entry path ${path} leaves the archive's root`);
}

/** A restore writes to these paths, so each must name a file directly in the deal's directory. */
export function assertDealFilePaths(deal: Deal): void {
  const prefix = `${getDealDirectory(deal.id)}/`;
  for (const path of listDealFilePaths(deal)) {
    if (!path.startsWith(prefix) || !DEAL_FILE_NAME_PATTERN.test(path.slice(prefix.length))) {
      throw new BackupError('unsafePath', `File path ${path} must name a file in ${prefix}`);
    }
  }
}
