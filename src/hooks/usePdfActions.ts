import { useAction } from './useAction';
import { useTranslations } from './useTranslations';
import { useDependencies } from '../contexts/DependenciesContext';
import { printDealPdf, shareDealPdf } from '../services/shareDealPdf';

export function usePdfActions(dealId: string) {
  const t = useTranslations();
  const dependencies = useDependencies();
  return {
    shareAction: useAction(() => shareDealPdf(dependencies, dealId), t.errors.shareFailed),
    printAction: useAction(() => printDealPdf(dependencies, dealId), t.errors.printFailed),
  };
}
