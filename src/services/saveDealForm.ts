import { runFileUpdate } from './dealStorage';
import type { Dependencies } from './dependencies';
import { readDeal, writeDeal } from '../db/dealRepository';
import { createDeal } from '../domain/deal/createDeal';
import { reviseDeal } from '../domain/deal/reviseDeal';
import type { Deal } from '../domain/deal/types';
import { findFirstBlocker } from '../domain/form/formBlockers';
import { parseDealForm } from '../domain/form/formConversion';
import type { DealForm } from '../domain/form/formFields';

/**
 * Stores `form`, creating the draft on its first save. A draft may be incomplete; a completed
 * deal accepts only a valid form. Removing a party also removes their signature file.
 */
export function saveDealForm(
  dependencies: Dependencies,
  dealId: string,
  form: DealForm,
): Promise<Deal> {
  return runFileUpdate(dependencies, dealId, () =>
    dependencies.databaseQueue.runTransaction(async (database) => {
      const now = new Date();
      const storedDeal = (await readDeal(database, dealId)) ?? createDeal(dealId, now);
      const blocker = storedDeal.status === 'completed' ? findFirstBlocker(form) : null;
      if (blocker)
        throw new Error(`Completed deal ${dealId} rejects the invalid field ${blocker.fieldName}`);

      const deal = reviseDeal(storedDeal, parseDealForm(form), now);
      await writeDeal(database, deal);
      return deal;
    }),
  );
}
