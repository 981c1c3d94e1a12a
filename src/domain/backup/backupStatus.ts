export interface BackupStatus {
  /** ISO 8601 timestamp; null before the first backup. */
  lastBackupAt: string | null;
  dealCount: number;
  /** Deals created or edited after `lastBackupAt`. */
  changedCount: number;
}

export type BackupState = 'noDeals' | 'neverBackedUp' | 'outdated' | 'current';

export function getBackupState(status: BackupStatus): BackupState {
  if (status.dealCount === 0) return 'noDeals';
  if (status.lastBackupAt === null) return 'neverBackedUp';
  return status.changedCount > 0 ? 'outdated' : 'current';
}
