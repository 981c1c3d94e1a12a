import { readCachedEntitlement, writeCachedEntitlement } from './entitlementCache';
import { getPdfAllowance } from './pdfAllowance';
import { purchasePlan, refreshEntitlement } from './subscription';
import { createFakeAdapters, type FakeAdapters } from '../../../test/fakeAdapters';
import { type Entitlement, NO_ENTITLEMENT } from '../../domain/billing/entitlement';

const NOW = '2026-02-05T12:00:00.000Z';
const subscription = { isPro: true, expiresAt: '2026-03-05T12:00:00.000Z' };

let dependencies: FakeAdapters;

beforeEach(async () => {
  dependencies = await createFakeAdapters();
  jest.useFakeTimers({ now: new Date(NOW) });
});
afterEach(() => jest.useRealTimers());

function readCache() {
  return readCachedEntitlement(dependencies.keyValueStore);
}

async function readIsPro() {
  return (await getPdfAllowance(dependencies)).isPro;
}

/** Starts a refresh, and returns a function that answers it and waits for its completion. */
async function startSlowRefresh() {
  let resolveRequest: (entitlement: Entitlement) => void;
  jest
    .spyOn(dependencies.billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise((resolve) => (resolveRequest = resolve)));
  const refresh = refreshEntitlement(dependencies);
  await jest.advanceTimersByTimeAsync(0);
  return (entitlement: Entitlement) => {
    resolveRequest(entitlement);
    return refresh;
  };
}

describe('purchasePlan', () => {
  it('caches the entitlement with the time of the check', async () => {
    await purchasePlan(dependencies, 'monthly');

    expect(await readCache()).toEqual({ ...subscription, checkedAt: NOW });
  });

  it.each(['fail', 'cancel', 'pending', 'unreachable'] as const)(
    'caches nothing after the outcome %s',
    async (outcome) => {
      dependencies.billing.setOutcome(outcome);

      await expect(purchasePlan(dependencies, 'monthly')).rejects.toThrow(outcome);
      expect(await readCache()).toBeNull();
    },
  );
});

describe('refreshEntitlement with cached Pro', () => {
  beforeEach(() => writeCachedEntitlement(dependencies.keyValueStore, subscription));

  it('leaves the cache unchanged when the store is unreachable', async () => {
    dependencies.billing.setOutcome('unreachable');
    jest.setSystemTime(new Date('2026-02-20'));

    await expect(refreshEntitlement(dependencies)).rejects.toThrow('unreachable');
    expect(await readCache()).toEqual({ ...subscription, checkedAt: NOW });
  });

  it.each([
    ['ends Pro before expiresAt', '2026-03-05T11:59:59.999Z', false],
    ['keeps Pro at expiresAt', '2026-03-05T12:00:00.000Z', true],
    ['keeps Pro until the last millisecond of the grace', '2026-03-12T11:59:59.999Z', true],
    ['ends Pro exactly 7 days past expiresAt', '2026-03-12T12:00:00.000Z', false],
  ])('when the store lists no subscription, %s', async (_description, now, expected) => {
    jest.setSystemTime(new Date(now));

    await refreshEntitlement(dependencies);

    expect(await readIsPro()).toBe(expected);
  });

  it('ends the grace when the store confirms the expiry', async () => {
    jest.setSystemTime(new Date('2026-03-07'));
    dependencies.billing.setOutcome('expired');

    await refreshEntitlement(dependencies);

    expect(await readIsPro()).toBe(false);
  });
});

describe('a slow refresh', () => {
  it.each([
    ['no subscription', NO_ENTITLEMENT],
    ['an earlier expiresAt', subscription],
  ])('does not overwrite a newer purchase with %s', async (_description, staleEntitlement) => {
    const answerRefresh = await startSlowRefresh();
    const purchased = await purchasePlan(dependencies, 'yearly');

    await answerRefresh(staleEntitlement);

    expect(await readCache()).toMatchObject(purchased);
  });

  it('grants Pro after a concurrent refresh found none', async () => {
    const answerRefresh = await startSlowRefresh();
    await refreshEntitlement(dependencies);

    await answerRefresh(subscription);

    expect(await readIsPro()).toBe(true);
  });
});
