import { useState } from 'react';

import { useLongTask } from './useLongTask';
import { useDependencies } from '../../contexts/DependenciesContext';
import { BackupError, type BackupProblem } from '../../domain/backup/backupError';
import { createBackup, type BackupFile } from '../../services/backup/createBackup';
import { shareBackup } from '../../services/backup/lastBackup';
import { logHandledError } from '../../services/logHandledError';
import { useAction } from '../useAction';
import { useTranslations } from '../useTranslations';

/** The other problems describe a chosen file, and their advice does not apply to a new backup. */
const CREATION_PROBLEMS: BackupProblem[] = ['diskFull', 'tooLarge'];

type CreationStep =
  | { kind: 'ready'; file: BackupFile }
  | { kind: 'shared'; file: BackupFile }
  | { kind: 'refused'; problem: BackupProblem };

export type BackupCreation = ReturnType<typeof useBackupCreation>;

export function useBackupCreation() {
  const t = useTranslations();
  const dependencies = useDependencies();
  const task = useLongTask(t.backup.createCanceled);
  const [step, setStep] = useState<CreationStep | null>(null);

  const createAction = useAction(async () => {
    try {
      const file = await task.runTask((monitor) => createBackup(dependencies, monitor));
      setStep(file && { kind: 'ready', file });
    } catch (error) {
      if (!(error instanceof BackupError && CREATION_PROBLEMS.includes(error.problem))) throw error;
      logHandledError(error);
      setStep({ kind: 'refused', problem: error.problem });
    }
  }, t.backup.createFailed);

  const shareAction = useAction(async (file: BackupFile) => {
    await shareBackup(dependencies, file);
    setStep({ kind: 'shared', file });
  }, t.backup.shareFailed);

  return { step, task, createAction, shareAction, clearStep: () => setStep(null) };
}
