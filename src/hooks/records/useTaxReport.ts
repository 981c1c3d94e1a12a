import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useLongTask } from './useLongTask';
import { useDependencies } from '../../contexts/DependenciesContext';
import { findDefaultReport } from '../../domain/report/taxReport';
import { exportYearRecords } from '../../services/export/exportYearRecords';
import { loadTaxReports } from '../../services/report/taxReport';
import { useAction } from '../useAction';
import { useTranslations } from '../useTranslations';

export function useTaxReport() {
  const t = useTranslations();
  const dependencies = useDependencies();
  const task = useLongTask(t.report.exportCanceled);
  const [today] = useState(() => new Date());
  const [selectedYear, selectYear] = useState<number | null>(null);
  const query = useQuery({ queryKey: ['taxReports'], queryFn: () => loadTaxReports(dependencies) });
  const reports = query.data ?? [];

  const exportAction = useAction(async (year: number) => {
    const uri = await task.runTask((monitor) => exportYearRecords(dependencies, year, monitor));
    if (uri !== null) await dependencies.shareSheet.shareFile(uri, 'zip');
  }, t.report.exportFailed);

  return {
    query,
    years: reports.map(({ year }) => year),
    /** Undefined while loading, and when no deal is completed. */
    report: reports.find(({ year }) => year === selectedYear) ?? findDefaultReport(reports, today),
    selectYear,
    exportAction,
    task,
  };
}
