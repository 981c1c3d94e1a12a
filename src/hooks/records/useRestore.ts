import { useEffect, useState } from 'react';

import { useLongTask } from './useLongTask';
import { useDependencies } from '../../contexts/DependenciesContext';
import { BackupError, type BackupProblem } from '../../domain/backup/backupError';
import type { RestoreSummary } from '../../domain/backup/planRestore';
import { pickBackup, type PickedBackup } from '../../services/backup/pickBackup';
import { restoreBackup } from '../../services/backup/restoreBackup';
import type { TaskMonitor } from '../../services/export/taskMonitor';
import { logHandledError } from '../../services/logHandledError';
import { useAction } from '../useAction';
import { useTranslations } from '../useTranslations';

type RestoreStep =
  | ({ kind: 'preview' } & PickedBackup)
  | { kind: 'restored'; summary: RestoreSummary }
  | { kind: 'refused'; problem: BackupProblem };

export type Restore = ReturnType<typeof useRestore>;

export function useRestore() {
  const t = useTranslations();
  const dependencies = useDependencies();
  const task = useLongTask(t.backup.restoreCanceled);
  const [step, setStep] = useState<RestoreStep | null>(null);

  const previewedUri = step?.kind === 'preview' ? step.uri : null;
  useEffect(() => {
    if (previewedUri === null) return;
    return () => {
      dependencies.filePicker.releasePickedFile(previewedUri).catch(logHandledError);
    };
  }, [dependencies, previewedUri]);

  /** Keeps the current step when the user cancels. */
  async function advanceStep(getNextStep: (monitor: TaskMonitor) => Promise<RestoreStep | null>) {
    try {
      const nextStep = await task.runTask(getNextStep);
      if (nextStep) setStep(nextStep);
    } catch (error) {
      if (!(error instanceof BackupError)) throw error;
      logHandledError(error);
      setStep({ kind: 'refused', problem: error.problem });
    }
  }

  const pickAction = useAction(
    () =>
      advanceStep(async (monitor) => {
        const pickedBackup = await pickBackup(dependencies, monitor);
        return pickedBackup && { kind: 'preview', ...pickedBackup };
      }),
    t.backup.openFailed,
  );

  const restoreAction = useAction(
    (uri: string) =>
      advanceStep(async (monitor) => ({
        kind: 'restored',
        summary: await restoreBackup(dependencies, uri, monitor),
      })),
    t.backup.restoreFailed,
  );

  return { step, task, pickAction, restoreAction, clearStep: () => setStep(null) };
}
