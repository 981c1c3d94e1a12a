import {
  acceptNumber,
  INTEGER_PATTERN,
  parseGroupedInteger,
  rejectNumber,
  rejectUnmatchedText,
  type NumberInput,
} from './numberInput';
import { collapseWhitespace, formatInteger } from './text';

export const MAX_PRICE_CENTS = 10_000_000 * 100;

const CURRENCY_PATTERN = /^(?:US\$|USD|\$) ?| ?(?:USD|\$)$/gi;
const AMOUNT_PATTERN = new RegExp(`^(${INTEGER_PATTERN.source})?(?:\\.(\\d{0,2}))?$`);

/** Parses a typed US dollar amount into cents, or reports why it is rejected. */
export function parsePriceInput(text: string): NumberInput {
  const normalizedText = collapseWhitespace(text.normalize('NFKC'));
  if (normalizedText === '') return rejectNumber('empty');

  const amount = normalizedText.replace(CURRENCY_PATTERN, '');
  const [, dollars = '', cents = ''] = AMOUNT_PATTERN.exec(amount) ?? [];
  if (dollars === '' && cents === '') return rejectUnmatchedText(amount);

  const totalCents = parseGroupedInteger(dollars) * 100 + Number(cents.padEnd(2, '0'));
  return acceptNumber(totalCents, 0, MAX_PRICE_CENTS);
}

/** Returns null when `text` is empty, malformed, ambiguous or above `MAX_PRICE_CENTS`. */
export function parsePriceCents(text: string): number | null {
  return parsePriceInput(text).value;
}

/** Returns, for example, `$3,850.00` or `-$120.50`. */
export function formatPrice(cents: number): string {
  const sign = cents < 0 ? '-' : '';
  const dollars = formatInteger(Math.floor(Math.abs(cents) / 100));
  return `${sign}$${dollars}.${String(Math.abs(cents) % 100).padStart(2, '0')}`;
}

/** Like `formatPrice`, without `.00` on a whole-dollar amount. */
export function formatShortPrice(cents: number): string {
  return formatPrice(cents).replace(/\.00$/, '');
}
