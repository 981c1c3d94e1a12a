import { useDependencies } from '../../contexts/DependenciesContext';
import { useToast } from '../../contexts/ToastContext';
import type { StoreOutcome } from '../../services/billing/storeRequest';
import { restoreEntitlement } from '../../services/billing/subscription';
import { useTranslations } from '../useTranslations';
import { RESTORE_NOTICE_IDS } from './storeNotices';
import { useStoreRequest } from './useStoreRequest';

/** Restores from outside the Paywall, and reports the outcome as a toast. */
export function useRestorePurchases(): { restorePurchases: () => void; isRestoring: boolean } {
  const dependencies = useDependencies();
  const showToast = useToast();
  const t = useTranslations();

  function showOutcome(outcome: StoreOutcome) {
    const noticeId = RESTORE_NOTICE_IDS[outcome];
    if (outcome === 'pro') {
      showToast(t.paywall.restored);
    } else if (noticeId) {
      const { title, message } = t.paywall.notices[noticeId];
      showToast(`${title}. ${message}`);
    }
  }

  const restore = useStoreRequest(() => restoreEntitlement(dependencies), showOutcome);
  return { restorePurchases: restore.start, isRestoring: restore.isRunning };
}
