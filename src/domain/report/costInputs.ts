import type { DealCosts } from './profit';
import { validatePrice, type FieldError } from '../form/fieldValidation';
import { formatPrice, parsePriceCents } from '../money';

export const COST_KEYS = ['purchaseCost', 'repairsAndFees'] as const;
export type CostKey = (typeof COST_KEYS)[number];
export type CostInputs = Record<CostKey, string>;

export function createCostInputs({ purchaseCost, repairsAndFees }: DealCosts): CostInputs {
  const formatCost = (cents: number | null) => (cents === null ? '' : formatPrice(cents));
  return { purchaseCost: formatCost(purchaseCost), repairsAndFees: formatCost(repairsAndFees) };
}

/** Text that is empty or invalid gives null. */
export function parseCostInputs(inputs: CostInputs): DealCosts {
  return {
    purchaseCost: parsePriceCents(inputs.purchaseCost),
    repairsAndFees: parsePriceCents(inputs.repairsAndFees),
  };
}

/** A cost follows the rules of a price, and may be empty. */
export function validateCost(text: string): FieldError | null {
  const error = validatePrice(text);
  return error === 'required' ? null : error;
}

/** Invalid text counts as a change, and another way of writing the same amount does not. */
export function hasCostChanges(inputs: CostInputs, costs: DealCosts): boolean {
  return COST_KEYS.some(
    (key) => validateCost(inputs[key]) !== null || parsePriceCents(inputs[key]) !== costs[key],
  );
}
