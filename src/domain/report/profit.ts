import type { Deal } from '../deal/types';

export type DealCosts = Pick<Deal, 'purchaseCost' | 'repairsAndFees'>;

/** Returns cents, negative for a loss; null without a sale price or a purchase cost. */
export function calculateProfit({
  salePrice,
  purchaseCost,
  repairsAndFees,
}: DealCosts & Pick<Deal, 'salePrice'>): number | null {
  if (salePrice === null || purchaseCost === null) return null;
  return salePrice - purchaseCost - (repairsAndFees ?? 0);
}
