import { formatIsoDate, parseIsoDate } from '../calendarDate';
import type { StateCode } from '../usStates';
import { TITLE_NOTARIZATIONS } from './notarizations';
import { PLATE_RULES } from './plateRules';
import { INCOMPLETE_TRANSFER_REPORTS, RECORD_RETENTIONS, SALE_NOTICES } from './saleNotices';
import type {
  IncompleteTransferReport,
  PlateRule,
  RecordRetention,
  SaleNotice,
  StateTable,
  TitleNotarization,
} from './types';

/** A step whose `fact` is optional applies in every state; the fact adds that state's detail. */
export type NextStep =
  | { kind: 'signTitle'; fact?: TitleNotarization }
  | { kind: 'removePlates'; fact: PlateRule }
  | { kind: 'reportSale'; fact?: SaleNotice }
  | { kind: 'checkTransfer'; fact: IncompleteTransferReport }
  | { kind: 'keepCopy'; fact?: RecordRetention };

/** Returns the seller's steps after the bill of sale, in the order in which they happen. */
export function listNextSteps(saleState: StateCode | ''): NextStep[] {
  function findFact<Fact>(table: StateTable<Fact>): Fact | undefined {
    return saleState === '' ? undefined : table[saleState];
  }
  const plateRule = findFact(PLATE_RULES);
  const transferReport = findFact(INCOMPLETE_TRANSFER_REPORTS);

  const steps: NextStep[] = [{ kind: 'signTitle', fact: findFact(TITLE_NOTARIZATIONS) }];
  if (plateRule) steps.push({ kind: 'removePlates', fact: plateRule });
  steps.push({ kind: 'reportSale', fact: findFact(SALE_NOTICES) });
  if (transferReport) steps.push({ kind: 'checkTransfer', fact: transferReport });
  steps.push({ kind: 'keepCopy', fact: findFact(RECORD_RETENTIONS) });
  return steps;
}

/** Counts calendar days, so the result is never later than a deadline in business days. */
export function getNoticeDueDate(saleDate: string, dayCount: number): string {
  const dueDate = parseIsoDate(saleDate);
  dueDate.setDate(dueDate.getDate() + dayCount);
  return formatIsoDate(dueDate);
}
