import type { Billing } from './billing';
import {
  type PlayBillingModule,
  type PlayOffer,
  type PlayPurchase,
  type PlayPurchasesResult,
  PlayPurchaseState,
  PlayResponseCode,
  type PlayResult,
} from '../../modules/store-billing/playBilling';
import { BillingError, type BillingErrorReason } from '../domain/billing/billingError';
import { type Entitlement, NO_ENTITLEMENT } from '../domain/billing/entitlement';
import { PLAN_IDS, type PlanId, PRODUCT_IDS } from '../domain/billing/plans';
import { getNextRenewalDate } from '../domain/billing/renewalDate';

const BILLING_PERIODS: Record<PlanId, string> = { yearly: 'P1Y', monthly: 'P1M' };

const REASONS_BY_RESPONSE_CODE: Partial<Record<number, BillingErrorReason>> = {
  [PlayResponseCode.USER_CANCELED]: 'canceled',
  [PlayResponseCode.SERVICE_TIMEOUT]: 'unreachable',
  [PlayResponseCode.SERVICE_DISCONNECTED]: 'unreachable',
  [PlayResponseCode.SERVICE_UNAVAILABLE]: 'unreachable',
  [PlayResponseCode.NETWORK_ERROR]: 'unreachable',
};

function requireOk<Result extends PlayResult>(result: Result): Result {
  const { responseCode, debugMessage } = result;
  if (responseCode === PlayResponseCode.OK) return result;
  const reason = REASONS_BY_RESPONSE_CODE[responseCode] ?? 'refused';
  throw new BillingError(reason, `Play returned responseCode ${responseCode}: ${debugMessage}`);
}

/** Skips discounted offers, because the Paywall states only the recurring price. */
function requireBasePlan(offers: PlayOffer[], planId: PlanId): PlayOffer {
  const productId = PRODUCT_IDS[planId];
  const billingPeriod = BILLING_PERIODS[planId];
  const basePlan = offers.find(
    (offer) =>
      offer.isBasePlan && offer.productId === productId && offer.billingPeriod === billingPeriod,
  );
  if (basePlan) return basePlan;
  throw new BillingError('refused', `Play has no ${billingPeriod} base plan for ${productId}`);
}

function findPlanPurchases(purchases: PlayPurchase[], purchaseState: number) {
  return purchases.flatMap((purchase) => {
    const planId = PLAN_IDS.find((id) => purchase.productIds.includes(PRODUCT_IDS[id]));
    return planId && purchase.purchaseState === purchaseState ? [{ ...purchase, planId }] : [];
  });
}

export function createGoogleBilling(play: PlayBillingModule): Billing {
  let connection: Promise<PlayResult> | undefined;

  /** Play rejects concurrent attempts. After one success, the client reconnects by itself. */
  async function ensureConnection(): Promise<void> {
    connection ??= play.startConnection().then(requireOk);
    try {
      await connection;
    } catch (error) {
      connection = undefined;
      throw error;
    }
  }

  async function queryOffers(): Promise<PlayOffer[]> {
    await ensureConnection();
    return requireOk(await play.queryOffers(Object.values(PRODUCT_IDS))).offers;
  }

  async function queryPurchases(): Promise<PlayPurchase[]> {
    return requireOk(await play.queryPurchases()).purchases;
  }

  async function runBillingFlow({ productId, offerToken }: PlayOffer): Promise<PlayPurchase[]> {
    let subscription: { remove(): void } | undefined;
    const update = new Promise<PlayPurchasesResult>((resolve) => {
      subscription = play.addListener('onPurchasesUpdated', resolve);
    });
    try {
      const launchResult = await play.launchBillingFlow(productId, offerToken);
      const isSheetOpen = launchResult.responseCode === PlayResponseCode.OK;
      const result = isSheetOpen ? await update : { ...launchResult, purchases: [] };
      if (result.responseCode === PlayResponseCode.ITEM_ALREADY_OWNED)
        return await queryPurchases();
      return requireOk(result).purchases;
    } finally {
      subscription?.remove();
    }
  }

  /** Acknowledges the paid `purchases`, which Play otherwise refunds after three days. */
  async function grantPurchases(purchases: PlayPurchase[]): Promise<Entitlement> {
    const paidPurchases = findPlanPurchases(purchases, PlayPurchaseState.PURCHASED);
    if (paidPurchases.length === 0) return NO_ENTITLEMENT;
    for (const { isAcknowledged, purchaseToken } of paidPurchases) {
      // The user has paid, so a failure code does not withhold Pro. Every refresh retries.
      if (!isAcknowledged) await play.acknowledgePurchase(purchaseToken);
    }
    // Play exposes no expiry date on the device.
    const renewalTimes = paidPurchases.map(({ planId, purchaseTime }) =>
      getNextRenewalDate(planId, new Date(purchaseTime), new Date()).getTime(),
    );
    return { isPro: true, expiresAt: new Date(Math.max(...renewalTimes)).toISOString() };
  }

  async function getEntitlement(): Promise<Entitlement> {
    // Offline, queryPurchases answers from Play's cache, which would advance the derived expiry
    // without a payment. The offer query needs the store, so its failure ends the refresh.
    await queryOffers();
    return grantPurchases(await queryPurchases());
  }

  return {
    manageSubscriptionUrl: 'https://play.google.com/store/account/subscriptions',
    getEntitlement,
    restore: getEntitlement,

    async getProducts() {
      const offers = await queryOffers();
      return PLAN_IDS.map((planId) => {
        const { formattedPrice, priceAmountMicros } = requireBasePlan(offers, planId);
        return { planId, priceText: formattedPrice, priceMicros: priceAmountMicros };
      });
    },

    async purchase(planId) {
      const basePlan = requireBasePlan(await queryOffers(), planId);
      // The plans are separate products, so Play would sell one to the owner of the other.
      const existingPurchases = await queryPurchases();
      const hasPlan = Object.values(PlayPurchaseState).some(
        (purchaseState) => findPlanPurchases(existingPurchases, purchaseState).length > 0,
      );
      const purchases = hasPlan ? existingPurchases : await runBillingFlow(basePlan);

      const entitlement = await grantPurchases(purchases);
      const isPending = findPlanPurchases(purchases, PlayPurchaseState.PENDING).length > 0;
      if (isPending && !entitlement.isPro) {
        throw new BillingError('pending', 'Play returned purchaseState PENDING');
      }
      return entitlement;
    },

    addChangeListener(listener) {
      const subscription = play.addListener('onPurchasesUpdated', ({ responseCode }) => {
        if (responseCode === PlayResponseCode.OK) listener();
      });
      return () => subscription.remove();
    },
  };
}
