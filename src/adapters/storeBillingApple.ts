import type { Billing } from './billing';
import type { StoreKitModule, StoreKitTransaction } from '../../modules/store-billing/storeKit';
import { BillingError, type BillingErrorReason } from '../domain/billing/billingError';
import { DAY_MS, type Entitlement, NO_ENTITLEMENT } from '../domain/billing/entitlement';
import { findPlanId, PLAN_IDS, PRODUCT_IDS } from '../domain/billing/plans';

/** The longest billing grace period that App Store Connect offers. */
const MAX_BILLING_GRACE_MS = 28 * DAY_MS;

const REASONS_BY_ERROR_CODE: Partial<Record<string, BillingErrorReason>> = {
  ERR_NETWORK: 'unreachable',
  ERR_USER_CANCELED: 'canceled',
};

const REASONS_BY_PURCHASE_STATUS = {
  pending: 'pending',
  userCanceled: 'canceled',
  productNotFound: 'refused',
  unknown: 'refused',
} as const;

function throwBillingError(cause: unknown): never {
  const code = cause instanceof Error && 'code' in cause ? String(cause.code) : 'none';
  const reason = REASONS_BY_ERROR_CODE[code] ?? 'refused';
  throw new BillingError(reason, `StoreKit rejected with code ${code}`, { cause });
}

function isVerifiedPlan({ isVerified, productId }: StoreKitTransaction): boolean {
  return isVerified && findPlanId(productId) !== undefined;
}

/** Returns the latest expiration among the valid `transactions`, or -Infinity if there is none. */
function getPaidThroughTime(transactions: StoreKitTransaction[]): number {
  const expirationTimes = transactions
    .filter(
      (transaction) => isVerifiedPlan(transaction) && transaction.revocationTime === undefined,
    )
    .map(({ expirationTime }) => expirationTime ?? -Infinity);
  return Math.max(...expirationTimes);
}

function createEntitlement(isPro: boolean, endTime: number): Entitlement {
  return { isPro, expiresAt: new Date(endTime).toISOString() };
}

export function createAppleBilling(storeKit: StoreKitModule): Billing {
  async function finishTransactions(): Promise<void> {
    const transactions = await storeKit.getUnfinishedTransactions();
    for (const { transactionId } of transactions.filter(isVerifiedPlan)) {
      await storeKit.finishTransaction(transactionId);
    }
  }

  /** Reports an end only for a refund or a cancellation: any other may be a missed renewal. */
  async function getEndedEntitlement(): Promise<Entitlement> {
    const statuses = await Promise.all(
      Object.values(PRODUCT_IDS).map((productId) => storeKit.getRenewalStatus(productId)),
    );
    const [latest] = statuses
      .flatMap(({ latestTransaction, willAutoRenew }) =>
        latestTransaction?.isVerified ? [{ ...latestTransaction, willAutoRenew }] : [],
      )
      .sort((first, second) => (second.expirationTime ?? 0) - (first.expirationTime ?? 0));

    const canceledEndTime = latest?.willAutoRenew === false ? latest.expirationTime : undefined;
    const endTime = latest?.revocationTime ?? canceledEndTime;
    return endTime === undefined ? NO_ENTITLEMENT : createEntitlement(false, endTime);
  }

  async function getEntitlement(): Promise<Entitlement> {
    await finishTransactions();
    const paidThroughTime = getPaidThroughTime(await storeKit.getCurrentEntitlements());
    const now = Date.now();
    if (now >= paidThroughTime + MAX_BILLING_GRACE_MS) return getEndedEntitlement();
    // An expired transaction that is still listed is in Apple's billing grace period.
    return createEntitlement(true, Math.max(paidThroughTime, now));
  }

  return {
    manageSubscriptionUrl: 'https://apps.apple.com/account/subscriptions',
    getEntitlement,

    async getProducts() {
      const products = await storeKit
        .getProducts(Object.values(PRODUCT_IDS))
        .catch(throwBillingError);
      return PLAN_IDS.map((planId) => {
        const product = products.find(({ productId }) => productId === PRODUCT_IDS[planId]);
        if (!product) {
          throw new BillingError('refused', `StoreKit has no product ${PRODUCT_IDS[planId]}`);
        }
        const priceMicros = Math.round(product.price * 1_000_000);
        return { planId, priceText: product.displayPrice, priceMicros };
      });
    },

    async purchase(planId) {
      const result = await storeKit.purchase(PRODUCT_IDS[planId]).catch(throwBillingError);
      if (result.status !== 'success') {
        const reason = REASONS_BY_PURCHASE_STATUS[result.status];
        throw new BillingError(reason, `StoreKit purchase ended with status ${result.status}`);
      }
      const { transaction } = result;
      if (!transaction.isVerified) {
        throw new BillingError('refused', `Transaction ${transaction.transactionId} is unverified`);
      }
      await storeKit.finishTransaction(transaction.transactionId);
      const paidThroughTime = getPaidThroughTime([transaction]);
      // StoreKit can answer with an earlier, unfinished transaction that has since expired.
      if (paidThroughTime <= Date.now()) return getEntitlement();
      return createEntitlement(true, paidThroughTime);
    },

    async restore() {
      await storeKit.sync().catch(throwBillingError);
      return getEntitlement();
    },

    addChangeListener(listener) {
      const subscription = storeKit.addListener('onTransactionUpdated', listener);
      return () => subscription.remove();
    },
  };
}
