/** In the order of the Paywall. */
export const PLAN_IDS = ['yearly', 'monthly'] as const;

export type PlanId = (typeof PLAN_IDS)[number];

export const PLAN_MONTH_COUNTS: Record<PlanId, number> = { yearly: 12, monthly: 1 };

/** The same identifiers are registered in App Store Connect and in the Play Console. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  yearly: 'signover_pro_yearly',
  monthly: 'signover_pro_monthly',
};

export interface Product {
  planId: PlanId;
  /** Formatted by the store, in the currency of the user's store account. */
  priceText: string;
  /** Millionths of the currency unit. */
  priceMicros: number;
}

export function findPlanId(productId: string): PlanId | undefined {
  return PLAN_IDS.find((planId) => PRODUCT_IDS[planId] === productId);
}

/**
 * Returns what `product` saves over paying monthly for the same period, in whole percent, or 0.
 * Rounds to the nearest percent: 59.99 against 12 x 9.99 is 50.
 */
export function getSavingsPercent(product: Product, products: Product[]): number {
  const monthlyPrice = products.find(({ planId }) => planId === 'monthly')?.priceMicros;
  if (!monthlyPrice) return 0;
  const priceRatio = product.priceMicros / (monthlyPrice * PLAN_MONTH_COUNTS[product.planId]);
  return Math.max(0, Math.round((1 - priceRatio) * 100));
}
