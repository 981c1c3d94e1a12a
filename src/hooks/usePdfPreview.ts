import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { getEditorPath } from './navigation';
import { useAction } from './useAction';
import { useTranslations } from './useTranslations';
import { useDependencies } from '../contexts/DependenciesContext';
import { ensureCurrentPdf, markPdfOutdated } from '../services/createDealPdf';

export function usePdfPreview(dealId: string) {
  const t = useTranslations();
  const dependencies = useDependencies();
  const queryClient = useQueryClient();

  // Runs once a visit: a refetch after Edit would rebuild the PDF that Edit marked outdated.
  const pdfQuery = useQuery({
    queryKey: ['currentPdf', dealId],
    queryFn: () => ensureCurrentPdf(dependencies, dealId),
    staleTime: 'static',
  });

  // A rebuild clears the outdated mark that the screens below this one show.
  useEffect(() => {
    if (pdfQuery.isSuccess) void queryClient.invalidateQueries();
  }, [pdfQuery.isSuccess, queryClient]);

  const editAction = useAction(async () => {
    await markPdfOutdated(dependencies, dealId);
    router.replace(getEditorPath(dealId, 'review'));
  }, t.errors.saveFailed);

  return { pdfQuery, editAction };
}
