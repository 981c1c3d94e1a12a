import { parseIsoDate } from '../calendarDate';
import type { OdometerUnit, Party, PartyRole, PaymentMethod, TitleBrand } from '../deal/types';
import { formatPrice } from '../money';
import { collapseWhitespace, joinNonEmpty } from '../text';
import { STATE_NAMES, type StateCode } from '../usStates';

export const ROLE_LABELS: Record<PartyRole, string> = {
  seller: 'Seller',
  coSeller: 'Second seller',
  buyer: 'Buyer',
  coBuyer: 'Second buyer',
};

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  check: 'Check',
  transfer: 'Transfer',
  other: 'Other',
};

export const ODOMETER_UNIT_LABELS: Record<OdometerUnit, string> = {
  miles: 'miles',
  km: 'kilometers',
};

export const TITLE_BRAND_LABELS: Record<TitleBrand, string> = {
  salvage: 'Salvage',
  rebuilt: 'Rebuilt',
  flood: 'Flood',
  lemon: 'Lemon law buyback',
  other: 'Other',
};

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const COMMONWEALTHS: readonly StateCode[] = ['KY', 'MA', 'PA', 'VA'];
const MAX_NOTE_LINE_COUNT = 6;

/** Formats `YYYY-MM-DD` as, for example, `December 19, 2026`. */
export function formatPrintedDate(isoDate: string): string {
  const date = parseIsoDate(isoDate);
  return `${MONTH_NAMES[date.getMonth()]} ${date.getDate()}, ${date.getFullYear()}`;
}

export function formatSalePrice(cents: number | null): string {
  if (cents === null) return '';
  return cents === 0 ? 'Gift / $0' : formatPrice(cents);
}

export function formatStateName(state: StateCode | ''): string {
  return state === '' ? '' : STATE_NAMES[state];
}

/** Returns, for example, `State of Texas`; empty when `state` is empty. */
export function formatJurisdiction(state: StateCode | ''): string {
  if (state === '' || state === 'DC') return formatStateName(state);
  return `${COMMONWEALTHS.includes(state) ? 'Commonwealth' : 'State'} of ${STATE_NAMES[state]}`;
}

/** Formats the first eight hex digits of the UUID `dealId` as, for example, `7F3A-91C2`. */
export function formatReference(dealId: string): string {
  return `${dealId.slice(0, 4)}-${dealId.slice(4, 8)}`.toUpperCase();
}

/** Returns, for example, `Dana Whitlock` or `Dana Whitlock for Whitlock Motors`. */
export function formatSignerName(party: Party): string {
  return joinNonEmpty([party.name, party.businessName], ' for ');
}

/**
 * Returns the non-blank lines of `notes`. More than `MAX_NOTE_LINE_COUNT` lines are joined with
 * slashes into one, which bounds the printed height.
 */
export function splitNoteLines(notes: string): string[] {
  const lines = notes.split('\n').map(collapseWhitespace).filter(Boolean);
  return lines.length > MAX_NOTE_LINE_COUNT ? [lines.join(' / ')] : lines;
}
