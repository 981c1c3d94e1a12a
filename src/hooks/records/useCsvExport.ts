import { useLongTask } from './useLongTask';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useToast } from '../../contexts/ToastContext';
import { exportDealsCsv } from '../../services/export/exportDealsCsv';
import { useAction } from '../useAction';
import { useTranslations } from '../useTranslations';

export function useCsvExport() {
  const t = useTranslations();
  const dependencies = useDependencies();
  const showToast = useToast();
  const task = useLongTask(t.report.exportCanceled);

  const exportAction = useAction(async () => {
    const result = await task.runTask((monitor) => exportDealsCsv(dependencies, monitor));
    if (result?.kind === 'noDeals') showToast(t.report.nothingToExport);
    if (result?.kind === 'exported') await dependencies.shareSheet.shareFile(result.uri, 'csv');
  }, t.report.exportFailed);

  return { exportAction, task };
}
