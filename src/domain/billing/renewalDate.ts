import { PLAN_MONTH_COUNTS, type PlanId } from './plans';

/** Clamps the day to the length of the resulting month: January 31 plus 1 is February 28. */
function addUtcMonths(date: Date, monthCount: number): Date {
  const result = new Date(date);
  result.setUTCMonth(date.getUTCMonth() + monthCount);
  if (result.getUTCDate() !== date.getUTCDate()) result.setUTCDate(0);
  return result;
}

/** Returns the first renewal after `now` of a subscription that started at `purchaseDate`. */
export function getNextRenewalDate(planId: PlanId, purchaseDate: Date, now: Date): Date {
  let monthCount = PLAN_MONTH_COUNTS[planId];
  while (addUtcMonths(purchaseDate, monthCount) <= now) monthCount += PLAN_MONTH_COUNTS[planId];
  return addUtcMonths(purchaseDate, monthCount);
}
