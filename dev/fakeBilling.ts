import type { Billing } from '../src/adapters/billing';
import { BillingError } from '../src/domain/billing/billingError';
import { DAY_MS, type Entitlement, NO_ENTITLEMENT } from '../src/domain/billing/entitlement';
import type { PlanId, Product } from '../src/domain/billing/plans';
import { getNextRenewalDate } from '../src/domain/billing/renewalDate';

/** docs/billing.md describes each outcome. */
export const FAKE_BILLING_OUTCOMES = [
  'succeed',
  'fail',
  'cancel',
  'timeout',
  'expired',
  'pending',
  'restorable',
  'subscribed',
  'unreachable',
  'unresponsive',
] as const;

export type FakeBillingOutcome = (typeof FAKE_BILLING_OUTCOMES)[number];

export interface FakeBilling extends Billing {
  /** `succeed` also completes a purchase that `timeout` or `pending` left open. */
  setOutcome(outcome: FakeBillingOutcome): void;
}

const PRODUCTS: Product[] = [
  { planId: 'yearly', priceText: '$59.99', priceMicros: 59_990_000 },
  { planId: 'monthly', priceText: '$9.99', priceMicros: 9_990_000 },
];

function createSubscription(planId: PlanId): Entitlement {
  const now = new Date();
  return { isPro: true, expiresAt: getNextRenewalDate(planId, now, now).toISOString() };
}

export function createFakeBilling(): FakeBilling {
  const listeners = new Set<() => void>();
  let outcome: FakeBillingOutcome = 'succeed';
  let entitlement = NO_ENTITLEMENT;
  let completeOpenPurchase: (() => void) | undefined;

  async function connectToStore(): Promise<void> {
    if (outcome === 'unreachable') throw new BillingError('unreachable', 'outcome is unreachable');
    if (outcome === 'unresponsive') await new Promise(() => {});
  }

  async function connectToAccount(): Promise<void> {
    await connectToStore();
    if (outcome === 'fail') throw new BillingError('refused', 'outcome is fail');
  }

  function startSubscription(planId: PlanId): Entitlement {
    entitlement = createSubscription(planId);
    return entitlement;
  }

  return {
    manageSubscriptionUrl: 'https://apps.apple.com/account/subscriptions',

    async getProducts() {
      await connectToStore();
      return PRODUCTS;
    },

    async purchase(planId) {
      await connectToAccount();
      switch (outcome) {
        case 'cancel':
          throw new BillingError('canceled', 'outcome is cancel');
        case 'pending':
          completeOpenPurchase = () => startSubscription(planId);
          throw new BillingError('pending', 'outcome is pending');
        case 'timeout':
          return new Promise((resolve) => {
            completeOpenPurchase = () => resolve(startSubscription(planId));
          });
        case 'expired':
          return entitlement;
        default:
          return startSubscription(planId);
      }
    },

    async restore() {
      await connectToAccount();
      if (outcome === 'timeout') await new Promise(() => {});
      return outcome === 'restorable' ? startSubscription('yearly') : entitlement;
    },

    async getEntitlement() {
      await connectToAccount();
      return entitlement;
    },

    addChangeListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setOutcome(nextOutcome) {
      const previousEntitlement = entitlement;
      outcome = nextOutcome;
      if (outcome === 'subscribed') startSubscription('yearly');
      if (outcome === 'expired') {
        entitlement = { isPro: false, expiresAt: new Date(Date.now() - DAY_MS).toISOString() };
      }
      if (outcome === 'succeed') {
        completeOpenPurchase?.();
        completeOpenPurchase = undefined;
      }
      if (entitlement !== previousEntitlement) listeners.forEach((listener) => listener());
    },
  };
}
