import { z } from 'zod/v3';

import type { KeyValueStore } from '../../adapters/keyValueStore';
import type { CachedEntitlement, Entitlement } from '../../domain/billing/entitlement';

const ENTITLEMENT_KEY = 'billing.entitlement';

const cachedEntitlementSchema = z.object({
  isPro: z.boolean(),
  expiresAt: z.string().datetime().nullable(),
  checkedAt: z.string().datetime(),
});

export async function readCachedEntitlement(
  keyValueStore: KeyValueStore,
): Promise<CachedEntitlement | null> {
  const json = await keyValueStore.getItem(ENTITLEMENT_KEY);
  if (json === null) return null;
  try {
    return cachedEntitlementSchema.parse(JSON.parse(json));
  } catch {
    // A malformed entry is a cache miss: the next refresh replaces it.
    return null;
  }
}

export async function writeCachedEntitlement(
  keyValueStore: KeyValueStore,
  { isPro, expiresAt }: Entitlement,
): Promise<void> {
  const cached: CachedEntitlement = { isPro, expiresAt, checkedAt: new Date().toISOString() };
  await keyValueStore.setItem(ENTITLEMENT_KEY, JSON.stringify(cached));
}
