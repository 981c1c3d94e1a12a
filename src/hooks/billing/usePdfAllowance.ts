import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDependencies } from '../../contexts/DependenciesContext';
import type { PdfAllowance } from '../../domain/billing/freeTier';
import { getPdfAllowance } from '../../services/billing/pdfAllowance';

export const PDF_ALLOWANCE_QUERY_KEY = ['pdfAllowance'];

export function usePdfAllowanceQuery(): UseQueryResult<PdfAllowance> {
  const dependencies = useDependencies();
  return useQuery({
    queryKey: PDF_ALLOWANCE_QUERY_KEY,
    queryFn: () => getPdfAllowance(dependencies),
  });
}

/** Returns undefined until the key-value store has been read. */
export function usePdfAllowance(): PdfAllowance | undefined {
  return usePdfAllowanceQuery().data;
}
