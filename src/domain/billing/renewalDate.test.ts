import { getNextRenewalDate } from './renewalDate';

describe('getNextRenewalDate', () => {
  it.each([
    ['the first month', 'monthly', '2026-01-15', '2026-01-20', '2026-02-15'],
    ['a later month', 'monthly', '2026-01-15', '2026-12-20', '2027-01-15'],
    ['the instant of a renewal', 'monthly', '2026-01-15', '2026-02-15', '2026-03-15'],
    ['a short month', 'monthly', '2026-01-31', '2026-02-10', '2026-02-28'],
    ['the month after a short one', 'monthly', '2026-01-31', '2026-03-01', '2026-03-31'],
    ['a later year', 'yearly', '2024-06-01', '2026-07-01', '2027-06-01'],
    ['a leap day', 'yearly', '2024-02-29', '2024-03-01', '2025-02-28'],
    ['a clock behind the purchase', 'monthly', '2026-01-15', '2025-01-01', '2026-02-15'],
  ] as const)('handles %s', (_description, planId, purchaseDate, now, expected) => {
    expect(getNextRenewalDate(planId, new Date(purchaseDate), new Date(now))).toEqual(
      new Date(expected),
    );
  });
});
