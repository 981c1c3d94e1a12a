import { Divider } from 'react-native-paper';

import { BackupRefusal } from './BackupRefusal';
import { BackupStep } from './BackupStep';
import { formatFileSize } from './backupText';
import { formatInteger } from '../../domain/text';
import type { BackupCreation } from '../../hooks/records/useBackupCreation';
import { useTranslations } from '../../hooks/useTranslations';
import { Button, Card, DetailRow, Notice } from '../ui';

/** The current step of making a backup. Renders nothing before the first. */
export function BackupCreationSteps({ creation }: { creation: BackupCreation }) {
  const t = useTranslations();
  const { step, createAction, shareAction, clearStep } = creation;
  if (!step) return null;
  if (step.kind === 'refused') {
    return (
      <BackupRefusal
        problem={step.problem}
        retryLabel={t.common.retry}
        retryAction={createAction}
        onClose={clearStep}
      />
    );
  }

  const shareProps = {
    isLoading: shareAction.isRunning,
    onPress: () => shareAction.start(step.file),
  };
  if (step.kind === 'shared') {
    return (
      <BackupStep
        icon="folder-open-outline"
        title={t.backup.sharedTitle}
        message={t.backup.sharedMessage}
        onClose={clearStep}
        footer={<Button label={t.common.done} onPress={clearStep} />}
      >
        <Button label={t.backup.shareAgain} variant="tonal" icon="share-outline" {...shareProps} />
      </BackupStep>
    );
  }

  return (
    <BackupStep
      icon="archive-outline"
      title={t.backup.readyTitle}
      message={t.backup.readyMessage}
      onClose={clearStep}
      footer={<Button label={t.backup.share} icon="share-outline" {...shareProps} />}
    >
      <Notice
        tone="warning"
        icon="lock-open-outline"
        title={t.backup.unencryptedTitle}
        message={t.backup.unencryptedMessage}
      />
      <Card>
        <DetailRow label={t.backup.dealCount} value={formatInteger(step.file.dealCount)} />
        <Divider bold />
        <DetailRow label={t.backup.fileSize} value={formatFileSize(step.file.byteCount)} />
      </Card>
    </BackupStep>
  );
}
