import { BackupCreationSteps } from '../components/records/BackupCreationSteps';
import { BackupOverview } from '../components/records/BackupOverview';
import { ProgressDialog } from '../components/records/ProgressDialog';
import { RestoreSteps } from '../components/records/RestoreSteps';
import { useBackupCreation } from '../hooks/records/useBackupCreation';
import { useRestore } from '../hooks/records/useRestore';
import { useTranslations } from '../hooks/useTranslations';

export function BackupScreen() {
  const t = useTranslations();
  const creation = useBackupCreation();
  const restore = useRestore();

  function renderContent() {
    if (restore.step) return <RestoreSteps restore={restore} />;
    if (creation.step) return <BackupCreationSteps creation={creation} />;
    return <BackupOverview createAction={creation.createAction} pickAction={restore.pickAction} />;
  }

  return (
    <>
      {renderContent()}
      <ProgressDialog title={t.backup.creating} task={creation.task} />
      <ProgressDialog
        title={restore.restoreAction.isRunning ? t.backup.restoring : t.backup.checking}
        task={restore.task}
      />
    </>
  );
}
