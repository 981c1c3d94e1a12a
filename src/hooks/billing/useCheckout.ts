import { useState } from 'react';

import { PURCHASE_NOTICE_IDS, RESTORE_NOTICE_IDS, type StoreNoticeId } from './storeNotices';
import { useProducts } from './useProducts';
import { useStoreRequest } from './useStoreRequest';
import { useDependencies } from '../../contexts/DependenciesContext';
import type { PlanId } from '../../domain/billing/plans';
import { purchasePlan, restoreEntitlement } from '../../services/billing/subscription';

export type Checkout = ReturnType<typeof useCheckout>;

/** The state and actions of the Paywall for a user who is not Pro. */
export function useCheckout() {
  const dependencies = useDependencies();
  const { products, isLoadingProducts, reloadProducts } = useProducts();
  const [selectedPlanId, selectPlan] = useState<PlanId>('yearly');
  const [requestNoticeId, setRequestNoticeId] = useState<StoreNoticeId | null>(null);

  const purchase = useStoreRequest(
    () => purchasePlan(dependencies, selectedPlanId),
    (outcome) => setRequestNoticeId(PURCHASE_NOTICE_IDS[outcome]),
  );
  const restore = useStoreRequest(
    () => restoreEntitlement(dependencies),
    (outcome) => setRequestNoticeId(RESTORE_NOTICE_IDS[outcome]),
  );

  const isBusy = isLoadingProducts || purchase.isRunning || restore.isRunning;
  const hasLoadFailed = !isLoadingProducts && products.length === 0;
  const noticeId = requestNoticeId ?? (hasLoadFailed ? 'unreachable' : null);

  return {
    products,
    selectedProduct: products.find(({ planId }) => planId === selectedPlanId),
    noticeId: isBusy ? null : noticeId,
    isLoadingProducts,
    hasLoadFailed,
    isBusy,
    selectPlan,
    purchase,
    restore,
    retryLoad: () => {
      setRequestNoticeId(null);
      reloadProducts();
    },
  };
}
