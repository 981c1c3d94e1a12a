import { BackupRefusal } from './BackupRefusal';
import { BackupStep } from './BackupStep';
import { formatBackupDate } from './backupText';
import { RestoreSummaryCard } from './RestoreSummaryCard';
import { hasRestoreChanges } from '../../domain/backup/planRestore';
import { navigateHome } from '../../hooks/navigation';
import type { Restore } from '../../hooks/records/useRestore';
import { useTranslations } from '../../hooks/useTranslations';
import { Button } from '../ui';

/** The current step of a restore. Renders nothing before the first. */
export function RestoreSteps({ restore }: { restore: Restore }) {
  const t = useTranslations();
  const { step, pickAction, restoreAction, clearStep } = restore;
  if (!step) return null;
  if (step.kind === 'refused') {
    return (
      <BackupRefusal
        problem={step.problem}
        retryLabel={step.problem === 'diskFull' ? t.common.retry : t.backup.chooseAnotherFile}
        retryAction={pickAction}
        onClose={clearStep}
      />
    );
  }

  const summaryCard = <RestoreSummaryCard summary={step.summary} />;
  if (step.kind === 'restored') {
    return (
      <BackupStep
        icon="checkmark-circle-outline"
        tone="success"
        title={t.backup.restoredTitle}
        message={t.backup.restoredMessage}
        onClose={clearStep}
        footer={<Button label={t.errors.goToDeals} onPress={navigateHome} />}
      >
        {summaryCard}
      </BackupStep>
    );
  }

  const backupDate = formatBackupDate(t, step.summary.createdAt);
  if (!hasRestoreChanges(step.summary)) {
    return (
      <BackupStep
        icon="checkmark-done-outline"
        tone="success"
        title={t.backup.nothingNewTitle}
        message={t.backup.nothingNewMessage(backupDate)}
        onClose={clearStep}
        footer={<Button label={t.common.done} onPress={clearStep} />}
      >
        {summaryCard}
      </BackupStep>
    );
  }

  return (
    <BackupStep
      icon="download-outline"
      title={t.backup.previewTitle}
      message={t.backup.previewMessage(backupDate)}
      onClose={clearStep}
      footer={
        <Button
          label={t.backup.confirmRestore}
          isLoading={restoreAction.isRunning}
          onPress={() => restoreAction.start(step.uri)}
        />
      }
    >
      {summaryCard}
    </BackupStep>
  );
}
