import { useDependencies } from '../../contexts/DependenciesContext';
import { type Action, useAction } from '../useAction';
import { useTranslations } from '../useTranslations';

export function useManageSubscription(): Action {
  const { billing, systemLinks } = useDependencies();
  const t = useTranslations();
  return useAction(
    () => systemLinks.openUrl(billing.manageSubscriptionUrl),
    t.paywall.manageFailed,
  );
}
