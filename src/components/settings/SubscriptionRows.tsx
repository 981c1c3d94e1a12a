import { router } from 'expo-router';

import { FREE_PDF_LIMIT } from '../../domain/billing/freeTier';
import { usePdfAllowance } from '../../hooks/billing/usePdfAllowance';
import { useRestorePurchases } from '../../hooks/billing/useRestorePurchases';
import { useTranslations } from '../../hooks/useTranslations';
import { ListRow } from '../ui';

export function SubscriptionRow() {
  const t = useTranslations();
  const allowance = usePdfAllowance();
  const subtitle =
    allowance &&
    (allowance.isPro
      ? t.settings.proActive
      : t.paywall.freePdfsLeft(allowance.freePdfsLeft, FREE_PDF_LIMIT));
  return (
    <ListRow
      icon="sparkles-outline"
      title={t.paywall.title}
      subtitle={subtitle}
      hasChevron
      onPress={() => router.navigate('/paywall')}
    />
  );
}

export function RestorePurchasesRow() {
  const t = useTranslations();
  const { restorePurchases, isRestoring } = useRestorePurchases();
  return (
    <ListRow
      icon="refresh-outline"
      title={t.settings.restorePurchases}
      isLoading={isRestoring}
      onPress={restorePurchases}
    />
  );
}
