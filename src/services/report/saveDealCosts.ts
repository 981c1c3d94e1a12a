import { reviseDeal } from '../../domain/deal/reviseDeal';
import type { Deal } from '../../domain/deal/types';
import type { DealCosts } from '../../domain/report/profit';
import { updateDeal } from '../dealStorage';
import type { Dependencies } from '../dependencies';

/** Costs are not printed, so the deal's PDF and signatures stay current. */
export function saveDealCosts(
  dependencies: Dependencies,
  dealId: string,
  costs: DealCosts,
): Promise<Deal> {
  return updateDeal(dependencies, dealId, (deal) => reviseDeal(deal, costs, new Date()));
}
