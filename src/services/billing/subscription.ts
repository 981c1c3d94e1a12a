import { Mutex } from 'async-mutex';

import {
  type Entitlement,
  extendsPro,
  grantsPro,
  shouldKeepOfflineGrace,
} from '../../domain/billing/entitlement';
import type { PlanId } from '../../domain/billing/plans';
import type { Dependencies } from '../dependencies';
import { readCachedEntitlement, writeCachedEntitlement } from './entitlementCache';

type SubscriptionDependencies = Pick<Dependencies, 'billing' | 'keyValueStore'>;

const cacheMutex = new Mutex();

/** Caches the answer of `requestEntitlement`. A rejection leaves the cache unchanged. */
async function syncEntitlement(
  { keyValueStore }: SubscriptionDependencies,
  requestEntitlement: () => Promise<Entitlement>,
): Promise<Entitlement> {
  const cachedAtStart = await readCachedEntitlement(keyValueStore);
  const reported = await requestEntitlement();

  await cacheMutex.runExclusive(async () => {
    const cached = await readCachedEntitlement(keyValueStore);
    const now = new Date();
    const wasProGrantedMeanwhile =
      JSON.stringify(cached) !== JSON.stringify(cachedAtStart) && grantsPro(cached, now);
    const isSuperseded = wasProGrantedMeanwhile && !extendsPro(reported, cached);
    if (isSuperseded || shouldKeepOfflineGrace(cached, reported, now)) return;
    await writeCachedEntitlement(keyValueStore, reported);
  });
  return reported;
}

export function refreshEntitlement(dependencies: SubscriptionDependencies): Promise<Entitlement> {
  return syncEntitlement(dependencies, () => dependencies.billing.getEntitlement());
}

export function purchasePlan(
  dependencies: SubscriptionDependencies,
  planId: PlanId,
): Promise<Entitlement> {
  return syncEntitlement(dependencies, () => dependencies.billing.purchase(planId));
}

export function restoreEntitlement(dependencies: SubscriptionDependencies): Promise<Entitlement> {
  return syncEntitlement(dependencies, () => dependencies.billing.restore());
}
