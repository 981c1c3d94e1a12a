import { StyleSheet, View } from 'react-native';

import { BackupStatusCard } from './BackupStatusCard';
import { IconMessage } from './IconMessage';
import { useBackupStatus } from '../../hooks/records/useBackupStatus';
import type { Action } from '../../hooks/useAction';
import { useTranslations } from '../../hooks/useTranslations';
import { spacing } from '../../theme/spacing';
import { Button, ListGroup, ListRow, QueryFallback, ScreenHeader, ScrollScreen } from '../ui';

interface BackupOverviewProps {
  createAction: Action;
  pickAction: Action;
}

/** Without a deal there is nothing to back up, so restoring becomes the primary action. */
export function BackupOverview({ createAction, pickAction }: BackupOverviewProps) {
  const t = useTranslations();
  const query = useBackupStatus();
  const header = <ScreenHeader title={t.backup.title} />;
  if (!query.data) {
    return (
      <ScrollScreen header={header}>
        <QueryFallback query={query} />
      </ScrollScreen>
    );
  }

  const hasDeals = query.data.dealCount > 0;
  const primaryAction = hasDeals ? createAction : pickAction;
  return (
    <ScrollScreen
      header={header}
      footer={
        <Button
          label={hasDeals ? t.backup.create : t.backup.restore}
          icon={hasDeals ? 'archive-outline' : 'download-outline'}
          isLoading={primaryAction.isRunning}
          onPress={primaryAction.start}
        />
      }
    >
      <BackupStatusCard status={query.data} />
      {hasDeals && (
        <ListGroup>
          <ListRow
            icon="download-outline"
            title={t.backup.restore}
            subtitle={t.backup.restoreHint}
            hasChevron
            isLoading={pickAction.isRunning}
            onPress={pickAction.start}
          />
        </ListGroup>
      )}
      <View style={styles.facts}>
        <IconMessage icon="documents-outline" tone="neutral" {...t.backup.facts.contents} />
        <IconMessage icon="laptop-outline" tone="neutral" {...t.backup.facts.storage} />
        <IconMessage icon="add-circle-outline" tone="neutral" {...t.backup.facts.merge} />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
