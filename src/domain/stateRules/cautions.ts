import type { StateCode } from '../usStates';
import { AS_IS_LIMITS } from './asIsLimits';
import { BILL_OF_SALE_NOTARIZATIONS, TITLE_NOTARIZATIONS } from './notarizations';
import { STATE_FORMS } from './stateForms';
import type { AsIsLimit, BillOfSaleNotarization, StateForm, TitleNotarization } from './types';

export type Caution =
  | ({ kind: 'titleNotarization' } & TitleNotarization)
  | ({ kind: 'billOfSaleNotarization' } & BillOfSaleNotarization)
  | ({ kind: 'stateForm' } & StateForm)
  | ({ kind: 'asIsLimit' } & AsIsLimit);

/** Returns what the seller should know before anyone signs. Notarization comes first. */
export function listCautions(saleState: StateCode | '', isDealer: boolean): Caution[] {
  if (saleState === '') return [];

  const titleNotarization = TITLE_NOTARIZATIONS[saleState];
  const billOfSaleNotarization = BILL_OF_SALE_NOTARIZATIONS[saleState];
  const stateForm = STATE_FORMS[saleState];

  const cautions: Caution[] = [];
  if (titleNotarization) cautions.push({ kind: 'titleNotarization', ...titleNotarization });
  if (billOfSaleNotarization) {
    cautions.push({ kind: 'billOfSaleNotarization', ...billOfSaleNotarization });
  }
  if (stateForm) cautions.push({ kind: 'stateForm', ...stateForm });
  for (const { states, limit } of AS_IS_LIMITS) {
    if (isDealer && states.includes(saleState)) cautions.push({ kind: 'asIsLimit', ...limit });
  }
  return cautions;
}

/** The notary page notarizes the bill of sale, so a rule about the title does not suggest it. */
export function isNotaryPageSuggested(saleState: StateCode | ''): boolean {
  return saleState in BILL_OF_SALE_NOTARIZATIONS;
}
