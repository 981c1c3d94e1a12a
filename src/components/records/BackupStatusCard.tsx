import { StyleSheet } from 'react-native';

import { formatBackupDate, formatBackupStatus } from './backupText';
import {
  getBackupState,
  type BackupState,
  type BackupStatus,
} from '../../domain/backup/backupStatus';
import { useTranslations } from '../../hooks/useTranslations';
import type { Translations } from '../../i18n';
import { spacing } from '../../theme/spacing';
import type { Tone } from '../../theme/tones';
import { Card, IconTile, Text, type IconName } from '../ui';

const STATE_GRAPHICS: Record<BackupState, { icon: IconName; tone: Tone }> = {
  noDeals: { icon: 'archive-outline', tone: 'info' },
  neverBackedUp: { icon: 'phone-portrait-outline', tone: 'warning' },
  outdated: { icon: 'time-outline', tone: 'warning' },
  current: { icon: 'shield-checkmark-outline', tone: 'success' },
};

function formatMessage(t: Translations, { dealCount, lastBackupAt }: BackupStatus): string {
  if (dealCount === 0) return t.backup.newPhone;
  if (lastBackupAt === null) return t.backup.onlyCopy;
  return t.backup.lastBackup(formatBackupDate(t, lastBackupAt));
}

export function BackupStatusCard({ status }: { status: BackupStatus }) {
  const t = useTranslations();
  return (
    <Card accessible style={styles.card}>
      <IconTile {...STATE_GRAPHICS[getBackupState(status)]} size={56} />
      <Text variant="title" align="center" style={styles.title}>
        {formatBackupStatus(t, status)}
      </Text>
      <Text variant="detail" color="onSurfaceVariant" align="center">
        {formatMessage(t, status)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
  title: { marginTop: spacing.sm },
});
