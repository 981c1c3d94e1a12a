import { loadDeal } from './dealStorage';
import type { Dependencies } from './dependencies';
import { writeDeal } from '../db/dealRepository';
import { createDeal } from '../domain/deal/createDeal';
import type { Deal } from '../domain/deal/types';

/** Stores a new draft with the vehicle of `dealId`. Its old reading needs confirming, like a title's. */
export async function duplicateDeal(dependencies: Dependencies, dealId: string): Promise<Deal> {
  const { vehicle } = await loadDeal(dependencies, dealId);
  const emptyDeal = createDeal(dependencies.createUuid(), new Date());
  const draft: Deal = {
    ...emptyDeal,
    vehicle,
    formMetadata: { ...emptyDeal.formMetadata, titleOdometer: vehicle.odometer },
  };
  await dependencies.databaseQueue.runTransaction((database) => writeDeal(database, draft));
  return draft;
}
