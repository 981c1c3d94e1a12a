import { previewRestore } from './restoreBackup';
import type { RestoreSummary } from '../../domain/backup/planRestore';
import type { Dependencies } from '../dependencies';
import type { TaskMonitor } from '../export/taskMonitor';
import { logHandledError } from '../logHandledError';

export interface PickedBackup {
  /** The caller passes it to `releasePickedFile` when it no longer needs the file. */
  uri: string;
  summary: RestoreSummary;
}

/** Lets the user choose a backup and validates it. Returns null when they close the picker. */
export async function pickBackup(
  dependencies: Dependencies,
  monitor: TaskMonitor,
): Promise<PickedBackup | null> {
  const { filePicker } = dependencies;
  const uri = await filePicker.pickZipFile();
  if (uri === null) return null;
  try {
    return { uri, summary: await previewRestore(dependencies, uri, monitor) };
  } catch (error) {
    await filePicker.releasePickedFile(uri).catch(logHandledError);
    throw error;
  }
}
