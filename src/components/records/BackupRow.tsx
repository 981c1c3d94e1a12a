import { router } from 'expo-router';

import { formatBackupStatus } from './backupText';
import { useBackupStatus } from '../../hooks/records/useBackupStatus';
import { useTranslations } from '../../hooks/useTranslations';
import { ListRow } from '../ui';

export function BackupRow() {
  const t = useTranslations();
  const { data: status } = useBackupStatus();
  return (
    <ListRow
      icon="archive-outline"
      title={t.backup.title}
      subtitle={status && formatBackupStatus(t, status)}
      hasChevron
      onPress={() => router.navigate('/settings/backup')}
    />
  );
}
