import { NotFoundScreen } from './NotFoundScreen';
import { PendingScreen } from './PendingScreen';
import { CostsForm } from '../components/records/CostsForm';
import { useDeal, useRouteDealId } from '../hooks/useDeal';
import { useTranslations } from '../hooks/useTranslations';

export function DealCostsScreen() {
  const t = useTranslations();
  const dealQuery = useDeal(useRouteDealId());
  const deal = dealQuery.data;
  if (deal === undefined) return <PendingScreen title={t.report.costsTitle} query={dealQuery} />;
  if (deal === null) return <NotFoundScreen />;
  return <CostsForm deal={deal} />;
}
