import { BackupStep } from './BackupStep';
import type { BackupProblem } from '../../domain/backup/backupError';
import type { Action } from '../../hooks/useAction';
import { useTranslations } from '../../hooks/useTranslations';
import { Button, Notice, type IconName } from '../ui';

const PROBLEM_ICONS: Record<BackupProblem, IconName> = {
  notBackup: 'help-circle-outline',
  damaged: 'alert-circle-outline',
  newerVersion: 'arrow-up-circle-outline',
  unsafePath: 'warning-outline',
  tooLarge: 'expand-outline',
  diskFull: 'pie-chart-outline',
};

interface BackupRefusalProps {
  problem: BackupProblem;
  retryLabel: string;
  retryAction: Action;
  onClose: () => void;
}

export function BackupRefusal({ problem, retryLabel, retryAction, onClose }: BackupRefusalProps) {
  const t = useTranslations();
  return (
    <BackupStep
      {...t.backup.problems[problem]}
      icon={PROBLEM_ICONS[problem]}
      tone="error"
      footer={
        <Button label={retryLabel} isLoading={retryAction.isRunning} onPress={retryAction.start} />
      }
      onClose={onClose}
    >
      <Notice tone="neutral" icon="shield-checkmark-outline" message={t.backup.dataUntouched} />
    </BackupStep>
  );
}
