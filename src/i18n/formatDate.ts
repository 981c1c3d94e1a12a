import type { Translations } from './locales/en';

const DATE_STYLES = {
  monthAndDay: { month: 'short', day: 'numeric' },
  fullDate: { month: 'short', day: 'numeric', year: 'numeric' },
  month: { month: 'long' },
  monthAndYear: { month: 'long', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Constructing a formatter takes milliseconds on Hermes, too long to repeat for each list row. */
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatDate(
  t: Translations,
  isoDate: string,
  style: keyof typeof DATE_STYLES = 'fullDate',
): string {
  const cacheKey = `${t.common.locale} ${style}`;
  const formatter =
    formatters.get(cacheKey) ??
    new Intl.DateTimeFormat(t.common.locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
  formatters.set(cacheKey, formatter);
  // A date without a time parses as UTC.
  const text = formatter.format(new Date(isoDate));
  return text.charAt(0).toUpperCase() + text.slice(1);
}
