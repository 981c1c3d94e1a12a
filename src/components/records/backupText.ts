import { getBackupState, type BackupStatus } from '../../domain/backup/backupStatus';
import { formatIsoDate } from '../../domain/calendarDate';
import type { Translations } from '../../i18n';
import { formatDate } from '../../i18n/formatDate';

export function formatBackupStatus(t: Translations, status: BackupStatus): string {
  const state = getBackupState(status);
  return state === 'outdated' ? t.backup.changedCount(status.changedCount) : t.backup.states[state];
}

/** Formats the local date of the ISO 8601 `timestamp`. */
export function formatBackupDate(t: Translations, timestamp: string): string {
  return formatDate(t, formatIsoDate(new Date(timestamp)));
}

/** Uses decimal units, as the file managers of iOS and Android do. */
export function formatFileSize(byteCount: number): string {
  if (byteCount >= 1e9) return `${(byteCount / 1e9).toFixed(1)} GB`;
  if (byteCount >= 1e6) return `${(byteCount / 1e6).toFixed(1)} MB`;
  return `${Math.ceil(byteCount / 1e3)} KB`;
}
