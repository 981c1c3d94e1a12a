import { ProgressDialog } from './ProgressDialog';
import { useCsvExport } from '../../hooks/records/useCsvExport';
import { useTranslations } from '../../hooks/useTranslations';
import { ListRow } from '../ui';

export function CsvExportRow() {
  const t = useTranslations();
  const { exportAction, task } = useCsvExport();
  return (
    <>
      <ListRow
        icon="grid-outline"
        title={t.report.exportCsv}
        isLoading={exportAction.isRunning}
        onPress={exportAction.start}
      />
      <ProgressDialog title={t.report.exportingCsv} task={task} />
    </>
  );
}
