import { createAppleBilling } from './storeBillingApple';
import type { StoreKitTransaction } from '../../modules/store-billing/storeKit';
import { NO_ENTITLEMENT } from '../domain/billing/entitlement';

const NOW = '2026-06-10T00:00:00.000Z';
const NEXT_MONTH = '2026-07-01T00:00:00.000Z';
const YESTERDAY = '2026-06-09T00:00:00.000Z';
const YEARLY_ID = 'signover_pro_yearly';
const MONTHLY_ID = 'signover_pro_monthly';

function buildTransaction(overrides: Partial<StoreKitTransaction> = {}): StoreKitTransaction {
  return {
    transactionId: '1001',
    productId: MONTHLY_ID,
    isVerified: true,
    expirationTime: Date.parse(NEXT_MONTH),
    ...overrides,
  };
}

function buildNativeError(code: string): Error {
  return Object.assign(new Error('Calling the function has failed'), { code });
}

function setUpBilling() {
  const storeKit = {
    getProducts: jest.fn().mockResolvedValue([
      { productId: MONTHLY_ID, displayPrice: '9,99 €', price: 9.99 },
      { productId: YEARLY_ID, displayPrice: '64,99 €', price: 64.99 },
    ]),
    purchase: jest.fn().mockResolvedValue({ status: 'success', transaction: buildTransaction() }),
    sync: jest.fn().mockResolvedValue(undefined),
    getCurrentEntitlements: jest.fn().mockResolvedValue([]),
    getUnfinishedTransactions: jest.fn().mockResolvedValue([]),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
    getRenewalStatus: jest.fn().mockResolvedValue({}),
    addListener: jest.fn(),
  };
  return { storeKit, billing: createAppleBilling(storeKit) };
}

const expiredTransaction = buildTransaction({ expirationTime: Date.parse(YESTERDAY) });

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => jest.useRealTimers());

describe('getProducts', () => {
  it("returns the store's prices, yearly first", async () => {
    expect(await setUpBilling().billing.getProducts()).toEqual([
      { planId: 'yearly', priceText: '64,99 €', priceMicros: 64_990_000 },
      { planId: 'monthly', priceText: '9,99 €', priceMicros: 9_990_000 },
    ]);
  });

  it('names a product that the store lacks', async () => {
    const { storeKit, billing } = setUpBilling();
    storeKit.getProducts.mockResolvedValue([]);

    await expect(billing.getProducts()).rejects.toThrow(YEARLY_ID);
  });
});

describe('purchase', () => {
  it('grants Pro until the transaction expires', async () => {
    const { storeKit, billing } = setUpBilling();

    expect(await billing.purchase('monthly')).toEqual({ isPro: true, expiresAt: NEXT_MONTH });
    expect(storeKit.purchase).toHaveBeenCalledWith(MONTHLY_ID);
  });

  it('finishes the transaction', async () => {
    const { storeKit, billing } = setUpBilling();

    await billing.purchase('monthly');

    expect(storeKit.finishTransaction).toHaveBeenCalledWith('1001');
  });

  it('neither grants nor finishes an unverified transaction', async () => {
    const { storeKit, billing } = setUpBilling();
    const transaction = buildTransaction({ isVerified: false });
    storeKit.purchase.mockResolvedValue({ status: 'success', transaction });

    await expect(billing.purchase('monthly')).rejects.toMatchObject({ reason: 'refused' });
    expect(storeKit.finishTransaction).not.toHaveBeenCalled();
  });

  it('does not grant a redelivered transaction that has expired', async () => {
    const { storeKit, billing } = setUpBilling();
    storeKit.purchase.mockResolvedValue({ status: 'success', transaction: expiredTransaction });

    expect(await billing.purchase('monthly')).toEqual(NO_ENTITLEMENT);
  });

  it.each([
    ['pending', 'pending'],
    ['userCanceled', 'canceled'],
    ['productNotFound', 'refused'],
  ])('rejects status %s as %s', async (status, reason) => {
    const { storeKit, billing } = setUpBilling();
    storeKit.purchase.mockResolvedValue({ status });

    await expect(billing.purchase('yearly')).rejects.toMatchObject({ reason });
  });

  it.each([
    ['ERR_NETWORK', 'unreachable'],
    ['ERR_UNEXPECTED', 'refused'],
  ])('rejects error code %s as %s', async (code, reason) => {
    const { storeKit, billing } = setUpBilling();
    storeKit.purchase.mockRejectedValue(buildNativeError(code));

    await expect(billing.purchase('yearly')).rejects.toMatchObject({ reason });
  });
});

describe('getEntitlement', () => {
  it('grants a current entitlement without prompting for credentials', async () => {
    const { storeKit, billing } = setUpBilling();
    storeKit.getCurrentEntitlements.mockResolvedValue([buildTransaction()]);

    expect(await billing.getEntitlement()).toEqual({ isPro: true, expiresAt: NEXT_MONTH });
    expect(storeKit.sync).not.toHaveBeenCalled();
  });

  it.each([
    ['is unverified', { isVerified: false }],
    ['is revoked', { revocationTime: Date.parse(YESTERDAY) }],
    ['belongs to another product', { productId: 'other_product' }],
    ['expired 28 days ago', { expirationTime: Date.parse('2026-05-13T00:00:00.000Z') }],
  ])('ignores a transaction that %s', async (_description, overrides) => {
    const { storeKit, billing } = setUpBilling();
    storeKit.getCurrentEntitlements.mockResolvedValue([buildTransaction(overrides)]);

    expect(await billing.getEntitlement()).toEqual(NO_ENTITLEMENT);
  });

  it("advances expiresAt to now during Apple's billing grace period", async () => {
    const { storeKit, billing } = setUpBilling();
    storeKit.getCurrentEntitlements.mockResolvedValue([expiredTransaction]);

    expect(await billing.getEntitlement()).toEqual({ isPro: true, expiresAt: NOW });
  });

  it.each([
    ['canceled', { latestTransaction: expiredTransaction, willAutoRenew: false }],
    [
      'refunded',
      { latestTransaction: buildTransaction({ revocationTime: Date.parse(YESTERDAY) }) },
    ],
  ])('reports the end of a %s subscription', async (_description, renewalStatus) => {
    const { storeKit, billing } = setUpBilling();
    storeKit.getRenewalStatus.mockResolvedValueOnce(renewalStatus);

    expect(await billing.getEntitlement()).toEqual({ isPro: false, expiresAt: YESTERDAY });
  });

  it.each([true, undefined])('reports no end when willAutoRenew is %s', async (willAutoRenew) => {
    const { storeKit, billing } = setUpBilling();
    storeKit.getRenewalStatus.mockResolvedValueOnce({
      latestTransaction: expiredTransaction,
      willAutoRenew,
    });

    expect(await billing.getEntitlement()).toEqual(NO_ENTITLEMENT);
  });

  it('ignores the refund of an earlier plan', async () => {
    const { storeKit, billing } = setUpBilling();
    const earlierTime = Date.parse('2025-01-01');
    const refund = buildTransaction({ expirationTime: earlierTime, revocationTime: earlierTime });
    storeKit.getRenewalStatus
      .mockResolvedValueOnce({ latestTransaction: refund })
      .mockResolvedValueOnce({ latestTransaction: expiredTransaction, willAutoRenew: true });

    expect(await billing.getEntitlement()).toEqual(NO_ENTITLEMENT);
  });

  it('finishes only the verified transactions that arrived outside a purchase', async () => {
    const { storeKit, billing } = setUpBilling();
    storeKit.getUnfinishedTransactions.mockResolvedValue([
      buildTransaction({ transactionId: '1002' }),
      buildTransaction({ transactionId: '1003', isVerified: false }),
    ]);

    await billing.getEntitlement();

    expect(storeKit.finishTransaction.mock.calls).toEqual([['1002']]);
  });
});

describe('restore', () => {
  it('grants the entitlement that the sync delivers', async () => {
    const { storeKit, billing } = setUpBilling();
    storeKit.sync.mockImplementation(async () => {
      storeKit.getCurrentEntitlements.mockResolvedValue([buildTransaction()]);
    });

    expect(await billing.restore()).toEqual({ isPro: true, expiresAt: NEXT_MONTH });
  });

  it('rejects as canceled when the user dismisses the sign-in prompt', async () => {
    const { storeKit, billing } = setUpBilling();
    storeKit.sync.mockRejectedValue(buildNativeError('ERR_USER_CANCELED'));

    await expect(billing.restore()).rejects.toMatchObject({ reason: 'canceled' });
  });
});
