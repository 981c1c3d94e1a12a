import { useQueryClient } from '@tanstack/react-query';

import type { Entitlement } from '../../domain/billing/entitlement';
import {
  getStoreOutcome,
  raceStoreTimeout,
  type StoreOutcome,
} from '../../services/billing/storeRequest';
import { type Action, useAction } from '../useAction';
import { useTranslations } from '../useTranslations';
import { PDF_ALLOWANCE_QUERY_KEY } from './usePdfAllowance';

/**
 * Runs a purchase or a restore. The action ends at the timeout, but the store's sheet may still be
 * open, so `onOutcome` receives `timeout` first and the real outcome whenever it arrives.
 */
export function useStoreRequest(
  sendRequest: () => Promise<Entitlement>,
  onOutcome: (outcome: StoreOutcome) => void,
): Action {
  const queryClient = useQueryClient();
  const t = useTranslations();

  async function completeRequest(): Promise<void> {
    const outcome = await getStoreOutcome(sendRequest());
    await queryClient.invalidateQueries({ queryKey: PDF_ALLOWANCE_QUERY_KEY });
    onOutcome(outcome);
  }

  return useAction(async () => {
    if ((await raceStoreTimeout(completeRequest())) === 'timeout') onOutcome('timeout');
  }, t.paywall.notices.failed.title);
}
