import { create } from 'zustand';

import { FAKE_BILLING_OUTCOMES, type FakeBillingOutcome } from '../fakeBilling';

interface DevSettings {
  billingOutcome: FakeBillingOutcome;
  isCameraDenied: boolean;
}

export function parseBillingOutcome(text: string): FakeBillingOutcome {
  const outcome = FAKE_BILLING_OUTCOMES.find((candidate) => candidate === text);
  if (outcome) return outcome;
  throw new RangeError(
    `billing must be one of ${FAKE_BILLING_OUTCOMES.join(', ')}, received ${text}`,
  );
}

const queryParameters = new URLSearchParams(location.search);

export const useDevSettings = create<DevSettings>(() => ({
  billingOutcome: parseBillingOutcome(queryParameters.get('billing') ?? 'succeed'),
  isCameraDenied: queryParameters.get('camera') === 'denied',
}));
