import { BillingError, type BillingErrorReason } from '../../domain/billing/billingError';
import type { Entitlement } from '../../domain/billing/entitlement';
import { logHandledError } from '../logHandledError';

const STORE_TIMEOUT_MS = 20_000;

/** `failed` is an error outside the store, such as a failed write of the entitlement cache. */
export type StoreFailure = BillingErrorReason | 'timeout' | 'failed';
export type StoreOutcome = 'pro' | 'notPro' | StoreFailure;

/** Resolves with `timeout` if `request` takes longer than the limit. `request` keeps running. */
export async function raceStoreTimeout<Value>(request: Promise<Value>): Promise<Value | 'timeout'> {
  let timerId: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<'timeout'>((resolve) => {
    timerId = setTimeout(() => resolve('timeout'), STORE_TIMEOUT_MS);
  });
  try {
    return await Promise.race([request, timeout]);
  } finally {
    clearTimeout(timerId);
  }
}

/** Classifies `error`, and logs it unless it is routine, such as a missing network. */
export function handleStoreError(error: unknown): StoreFailure {
  const failure = error instanceof BillingError ? error.reason : 'failed';
  if (failure === 'refused' || failure === 'failed') logHandledError(error);
  return failure;
}

export function getStoreOutcome(request: Promise<Entitlement>): Promise<StoreOutcome> {
  return request.then(({ isPro }) => (isPro ? 'pro' : 'notPro'), handleStoreError);
}
