import { createGoogleBilling } from './storeBillingGoogle';
import type {
  PlayOffer,
  PlayPurchase,
  PlayPurchasesResult,
} from '../../modules/store-billing/playBilling';
import { NO_ENTITLEMENT } from '../domain/billing/entitlement';

const OK = { responseCode: 0, debugMessage: '' };
const NETWORK_ERROR = { responseCode: 12, debugMessage: 'No network' };
const PRO_UNTIL_RENEWAL = { isPro: true, expiresAt: '2026-07-03T00:00:00.000Z' };

const monthlyOffer: PlayOffer = {
  productId: 'signover_pro_monthly',
  isBasePlan: true,
  offerToken: 'monthly-token',
  billingPeriod: 'P1M',
  formattedPrice: '$9.99',
  priceAmountMicros: 9_990_000,
};
const yearlyOffer: PlayOffer = {
  productId: 'signover_pro_yearly',
  isBasePlan: true,
  offerToken: 'yearly-token',
  billingPeriod: 'P1Y',
  formattedPrice: '$59.99',
  priceAmountMicros: 59_990_000,
};
const paidPurchase: PlayPurchase = {
  productIds: ['signover_pro_monthly'],
  purchaseToken: 'purchase-token',
  purchaseState: 1,
  purchaseTime: Date.parse('2026-01-03'),
  isAcknowledged: false,
};
const pendingPurchase: PlayPurchase = { ...paidPurchase, purchaseState: 2 };

function setUpBilling(sheetResult: PlayPurchasesResult = { ...OK, purchases: [paidPurchase] }) {
  const listeners = new Set<(result: PlayPurchasesResult) => void>();
  const emitUpdate = (result: PlayPurchasesResult) =>
    listeners.forEach((listener) => listener(result));
  const play = {
    startConnection: jest.fn().mockResolvedValue(OK),
    queryOffers: jest.fn().mockResolvedValue({ ...OK, offers: [monthlyOffer, yearlyOffer] }),
    queryPurchases: jest.fn().mockResolvedValue({ ...OK, purchases: [] }),
    acknowledgePurchase: jest.fn().mockResolvedValue(OK),
    launchBillingFlow: jest.fn(async () => {
      emitUpdate(sheetResult);
      return OK;
    }),
    addListener(_eventName: string, listener: (result: PlayPurchasesResult) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  return { play, listeners, emitUpdate, billing: createGoogleBilling(play) };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-06-10') }));
afterEach(() => jest.useRealTimers());

describe('connection', () => {
  it('connects once for concurrent requests', async () => {
    const { play, billing } = setUpBilling();

    await Promise.all([billing.getProducts(), billing.getEntitlement()]);

    expect(play.startConnection).toHaveBeenCalledTimes(1);
  });

  it('connects again after a failed attempt', async () => {
    const { play, billing } = setUpBilling();
    play.startConnection.mockResolvedValueOnce(NETWORK_ERROR);

    await expect(billing.getProducts()).rejects.toMatchObject({ reason: 'unreachable' });
    expect(await billing.getProducts()).toHaveLength(2);
  });
});

describe('getProducts', () => {
  it("returns the store's prices, yearly first", async () => {
    expect(await setUpBilling().billing.getProducts()).toEqual([
      { planId: 'yearly', priceText: '$59.99', priceMicros: 59_990_000 },
      { planId: 'monthly', priceText: '$9.99', priceMicros: 9_990_000 },
    ]);
  });

  it('rejects a base plan whose billing period differs from the advertised one', async () => {
    const { play, billing } = setUpBilling();
    const offers = [monthlyOffer, { ...yearlyOffer, billingPeriod: 'P6M' }];
    play.queryOffers.mockResolvedValue({ ...OK, offers });

    await expect(billing.getProducts()).rejects.toThrow('P1Y base plan for signover_pro_yearly');
  });
});

describe('purchase', () => {
  it('grants and acknowledges a paid purchase', async () => {
    const { play, billing } = setUpBilling();

    expect(await billing.purchase('monthly')).toEqual(PRO_UNTIL_RENEWAL);
    expect(play.acknowledgePurchase).toHaveBeenCalledWith('purchase-token');
  });

  it('sells the base plan, not a discounted offer', async () => {
    const { play, billing } = setUpBilling();
    const trialOffer = { ...monthlyOffer, isBasePlan: false, offerToken: 'trial-token' };
    play.queryOffers.mockResolvedValue({ ...OK, offers: [trialOffer, monthlyOffer] });

    await billing.purchase('monthly');

    expect(play.launchBillingFlow).toHaveBeenCalledWith('signover_pro_monthly', 'monthly-token');
  });

  it('neither grants nor acknowledges a pending purchase', async () => {
    const { play, billing } = setUpBilling({ ...OK, purchases: [pendingPurchase] });

    await expect(billing.purchase('monthly')).rejects.toMatchObject({ reason: 'pending' });
    expect(play.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it.each([
    [1, 'canceled'],
    [2, 'unreachable'],
    [3, 'refused'],
    [6, 'refused'],
    [12, 'unreachable'],
  ])('rejects responseCode %d as %s', async (responseCode, reason) => {
    const { billing } = setUpBilling({ responseCode, debugMessage: '', purchases: [paidPurchase] });

    await expect(billing.purchase('monthly')).rejects.toMatchObject({ reason });
  });

  it('stops listening when the payment sheet does not open', async () => {
    const { play, listeners, billing } = setUpBilling();
    play.launchBillingFlow.mockResolvedValue(NETWORK_ERROR);

    await expect(billing.purchase('monthly')).rejects.toMatchObject({ reason: 'unreachable' });
    expect(listeners.size).toBe(0);
  });

  it('does not sell a second plan to a subscriber', async () => {
    const { play, billing } = setUpBilling();
    play.queryPurchases.mockResolvedValue({ ...OK, purchases: [paidPurchase] });

    expect(await billing.purchase('yearly')).toEqual(PRO_UNTIL_RENEWAL);
    expect(play.launchBillingFlow).not.toHaveBeenCalled();
  });

  it('does not sell a second plan while one is pending', async () => {
    const { play, billing } = setUpBilling();
    play.queryPurchases.mockResolvedValue({ ...OK, purchases: [pendingPurchase] });

    await expect(billing.purchase('yearly')).rejects.toMatchObject({ reason: 'pending' });
    expect(play.launchBillingFlow).not.toHaveBeenCalled();
  });

  it('queries the purchases again after ITEM_ALREADY_OWNED', async () => {
    const { play, billing } = setUpBilling({ responseCode: 7, debugMessage: '', purchases: [] });
    play.queryPurchases
      .mockResolvedValueOnce({ ...OK, purchases: [] })
      .mockResolvedValueOnce({ ...OK, purchases: [paidPurchase] });

    expect(await billing.purchase('monthly')).toEqual(PRO_UNTIL_RENEWAL);
  });

  it('grants a paid purchase whose acknowledgment fails', async () => {
    const { play, billing } = setUpBilling();
    play.acknowledgePurchase.mockResolvedValue(NETWORK_ERROR);

    expect(await billing.purchase('monthly')).toEqual(PRO_UNTIL_RENEWAL);
  });
});

describe('getEntitlement', () => {
  it('derives expiresAt as the next renewal after now', async () => {
    const { play, billing } = setUpBilling();
    play.queryPurchases.mockResolvedValue({ ...OK, purchases: [paidPurchase] });

    expect(await billing.getEntitlement()).toEqual(PRO_UNTIL_RENEWAL);
  });

  it('acknowledges only the purchases that are still unacknowledged', async () => {
    const { play, billing } = setUpBilling();
    const acknowledged = { ...paidPurchase, purchaseToken: 'older-token', isAcknowledged: true };
    play.queryPurchases.mockResolvedValue({ ...OK, purchases: [acknowledged, paidPurchase] });

    await billing.getEntitlement();

    expect(play.acknowledgePurchase.mock.calls).toEqual([['purchase-token']]);
  });

  it.each([
    ['a pending purchase', pendingPurchase],
    ['another product', { ...paidPurchase, productIds: ['other_product'] }],
  ])('ignores %s', async (_description, purchase) => {
    const { play, billing } = setUpBilling();
    play.queryPurchases.mockResolvedValue({ ...OK, purchases: [purchase] });

    expect(await billing.getEntitlement()).toEqual(NO_ENTITLEMENT);
  });

  it("does not extend Pro from Play's cache while the store is unreachable", async () => {
    const { play, billing } = setUpBilling();
    play.queryOffers.mockResolvedValue({ ...NETWORK_ERROR, offers: [] });
    play.queryPurchases.mockResolvedValue({ ...OK, purchases: [paidPurchase] });

    await expect(billing.getEntitlement()).rejects.toMatchObject({ reason: 'unreachable' });
  });

  it('does not read a failed query as no subscription', async () => {
    const { play, billing } = setUpBilling();
    play.queryPurchases.mockResolvedValue({ ...NETWORK_ERROR, purchases: [] });

    await expect(billing.getEntitlement()).rejects.toMatchObject({ reason: 'unreachable' });
  });
});

describe('addChangeListener', () => {
  it('reports successful updates only', () => {
    const { emitUpdate, billing } = setUpBilling();
    const listener = jest.fn();
    billing.addChangeListener(listener);

    emitUpdate({ ...NETWORK_ERROR, purchases: [] });
    emitUpdate({ ...OK, purchases: [paidPurchase] });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
