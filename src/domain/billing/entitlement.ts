export const DAY_MS = 24 * 60 * 60 * 1000;
const OFFLINE_GRACE_MS = 7 * DAY_MS;

export interface Entitlement {
  isPro: boolean;
  /**
   * ISO timestamp. With `isPro`, the end of the paid period. Without it, the time at which the
   * store confirms that the subscription ended, or null when the store only lists none.
   */
  expiresAt: string | null;
}

export interface CachedEntitlement extends Entitlement {
  checkedAt: string;
}

export const NO_ENTITLEMENT: Entitlement = { isPro: false, expiresAt: null };

function getOfflineGraceEnd(expiresAt: string): Date {
  return new Date(Date.parse(expiresAt) + OFFLINE_GRACE_MS);
}

export function grantsPro(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.isPro) return false;
  return entitlement.expiresAt === null || now < getOfflineGraceEnd(entitlement.expiresAt);
}

/**
 * Both stores answer from an on-device cache. Without a network, that cache misses the renewal and
 * drops the subscription at `expiresAt` with no error, so an empty answer must not end the grace.
 * An empty answer before `expiresAt` means a refund or another store account, and does end Pro.
 */
export function shouldKeepOfflineGrace(
  cached: Entitlement | null,
  reported: Entitlement,
  now: Date,
): boolean {
  const isEmptyAnswer = !reported.isPro && reported.expiresAt === null;
  if (!isEmptyAnswer || !cached?.expiresAt) return false;
  return now >= new Date(cached.expiresAt) && grantsPro(cached, now);
}

/** Returns whether `reported` grants Pro until a later time than `cached` does. */
export function extendsPro(reported: Entitlement, cached: Entitlement | null): boolean {
  return getProEndTime(reported) > getProEndTime(cached);
}

function getProEndTime(entitlement: Entitlement | null): number {
  if (!entitlement?.isPro) return -Infinity;
  return entitlement.expiresAt === null ? Infinity : Date.parse(entitlement.expiresAt);
}
