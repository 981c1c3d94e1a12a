import type { Caution } from '../../domain/stateRules/cautions';
import { getNoticeDueDate, type NextStep } from '../../domain/stateRules/nextSteps';
import type { SaleNotice, Source } from '../../domain/stateRules/types';
import { joinNonEmpty } from '../../domain/text';
import type { Translations } from '../../i18n';
import { formatDate } from '../../i18n/formatDate';

export interface GuidanceText {
  title: string;
  detail: string;
}

export function describeCaution(caution: Caution, t: Translations): GuidanceText {
  const { titleNotarization, billOfSaleNotarization, stateForm, asIsLimits } = t.guidance;
  switch (caution.kind) {
    case 'titleNotarization':
      return { title: titleNotarization.title, detail: titleNotarization.rules[caution.rule] };
    case 'billOfSaleNotarization':
      return {
        title: billOfSaleNotarization.title,
        detail: billOfSaleNotarization.rules[caution.rule],
      };
    case 'stateForm':
      return {
        title: caution.formNumber ? stateForm.numberedTitle(caution.formNumber) : stateForm.title,
        detail: stateForm.scopes[caution.scope],
      };
    case 'asIsLimit':
      return asIsLimits[caution.rule];
  }
}

function describeSaleNotice(
  saleNotice: SaleNotice | undefined,
  saleDate: string,
  t: Translations,
): GuidanceText {
  const { reportSale } = t.guidance;
  if (!saleNotice) return { title: reportSale.titles.unknown, detail: reportSale.generalDetail };

  const { name, formNumber, deadline } = saleNotice;
  const noticeName = reportSale.notices[name];
  const notice = formNumber ? reportSale.noticeWithFormNumber(noticeName, formNumber) : noticeName;
  if (typeof deadline === 'string') {
    return { title: reportSale.titles[deadline], detail: reportSale.details[deadline](notice) };
  }
  const dueDate = getNoticeDueDate(saleDate, deadline.dayCount);
  return {
    title: reportSale.titleWithDueDate(formatDate(t, dueDate)),
    detail: reportSale.detailWithDayCount(notice, deadline.dayCount),
  };
}

export function describeNextStep(
  { kind, fact }: NextStep,
  saleDate: string,
  t: Translations,
): GuidanceText {
  const { signTitle, titleNotarization, plates, checkTransfer, keepCopy } = t.guidance;
  switch (kind) {
    case 'signTitle':
      return {
        title: signTitle.title,
        detail: joinNonEmpty([fact && titleNotarization.rules[fact.rule], signTitle.detail], ' '),
      };
    case 'removePlates':
      return plates[fact.rule];
    case 'reportSale':
      return describeSaleNotice(fact, saleDate, t);
    case 'checkTransfer':
      return { title: checkTransfer.title, detail: checkTransfer.detail(fact.waitDayCount) };
    case 'keepCopy':
      return {
        title: keepCopy.title,
        detail: joinNonEmpty([fact && keepCopy.retention(fact.monthCount), keepCopy.detail], ' '),
      };
  }
}

/** Returns, for example, `Official source: txdmv.gov`. */
export function describeSource({ url, isOfficial, publisher }: Source, t: Translations): string {
  const name = publisher ?? new URL(url).hostname.replace(/^www\./, '');
  return isOfficial ? t.guidance.officialSource(name) : t.guidance.unofficialSource(name);
}
