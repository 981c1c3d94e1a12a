import { findBodies } from '../vocabulary/bodies';
import { COLORS_BY_CODE } from '../vocabulary/colors';
import { MAKES_BY_CODE } from '../vocabulary/makes';
import {
  BUSINESS_SUFFIXES,
  FORM_WORDS,
  LENDER_WORDS,
  SENTENCE_WORDS,
  TRADE_WORDS,
} from '../vocabulary/nameWords';
import { toLookupKey } from '../vocabulary/wordList';

const CONNECTOR = '\\(?(?:AND ?[/I]? ?OR|&/OR|AND|OR)\\)?';
const CONNECTOR_PATTERN = new RegExp(`(?:^| )${CONNECTOR}(?: |$)|AND/OR| ?[&/] ?`, 'i');
const OUTER_CONNECTOR_PATTERN = new RegExp(`^(?:${CONNECTOR}|&) | (?:${CONNECTOR}|&)$`, 'gi');
const ANNOTATION_PATTERNS = [
  /\(?\b(?:JT ?WROS|JTROS|JTRS|WROS|JT TEN|TEN ?COM|ET ?UX|ET ?AL)\b\)?/gi,
  /\(?\b(?:LESSOR|LESSEE|LSR|LSE)\b\)?/gi,
  /\b(?:(?:AS )?JOINT TENAN|TENANTS (?:IN|BY)|(?:WITH )?(?:FULL )?RIGHTS? (?:OF|TO) SURV).*/i,
  /(?:^(?:C\/O|ATTN|DBA|TOD:)| TOD(?= \S+ \S+)| DBA\b).*/i,
  // Dates, customer numbers and list numbering.
  /\S*\d[\d/,-]{4}\S*| \d+$|^\(?\d[.):]+ /g,
  // Brands, from a neighboring column.
  / (?:(?:REBUILT|SALVAGE|RECONSTRUCTED|FLOOD DAMAGE|LEMON LAW BUYBACK) ?)+$/,
  // Legend entries, such as `S-SALVAGE` and `W = FLOOD`.
  /(?:^| )(?:\w ?=.*|([A-Z]) ?- ?\1[A-Z]+\b|\w ?-$)/g,
];
/** A dealer's name can contain a lender's word: `EZ CREDIT AUTO SALES`. */
const DEALER_NAME_PATTERN = / (?:SALES|MOTORS|CARS)(?:,? (?:LLC|INC|CO)\.?)?$/i;
const MIN_JOINED_NAME_LENGTH = 9;

function listWordKeys(text: string): string[] {
  return text.split(/[ ,-]+/).map(toLookupKey);
}

export function isLenderName(text: string): boolean {
  if (DEALER_NAME_PATTERN.test(text)) return false;
  return (
    listWordKeys(text).some((key) => LENDER_WORDS.has(key)) ||
    /CREDIT|FINANC|BANKNA$/.test(toLookupKey(text))
  );
}

export function isBusinessName(text: string): boolean {
  const [, ...keys] = listWordKeys(text);
  return (
    isLenderName(text) || keys.some((key) => BUSINESS_SUFFIXES.has(key) || TRADE_WORDS.has(key))
  );
}

export function hasConnector(text: string): boolean {
  return CONNECTOR_PATTERN.test(text);
}

/** Removes what titles print beside a name: tenancy, beneficiaries, dates and legends. */
export function removeAnnotations(text: string): string {
  return ANNOTATION_PATTERNS.reduce((result, pattern) => result.replace(pattern, ''), text)
    .replace(/ +/g, ' ')
    .replace(/^[ ,.:=-]+|[ ,:=-]+$/g, '');
}

/** True when `text` has the shape of one or two names and is no other value of a title. */
export function isNameLine(text: string): boolean {
  if (isBusinessName(text) || /^(?:ESTATE|CITY|TOWN|COUNTY) OF \w/.test(text)) return true;
  const key = toLookupKey(text);
  if (MAKES_BY_CODE.has(key) || COLORS_BY_CODE.has(key) || findBodies(key)) return false;

  const wordKeys = listWordKeys(text);
  const hasNumberOrSymbol = /[$%=#:]|\d.*\d|\b\d\b/.test(text);
  const isPreprinted = wordKeys.some((word) => FORM_WORDS.has(word) || SENTENCE_WORDS.has(word));
  if (hasNumberOrSymbol || isPreprinted) return false;
  return wordKeys.length > 1
    ? key.length > 4 && wordKeys.some((word) => word.length > 2)
    : key.length >= MIN_JOINED_NAME_LENGTH;
}

/** Splits a name line at AND, OR, `&` and `/`, except inside a business name. */
export function splitCoOwners(text: string): string[] {
  const line = text.replace(OUTER_CONNECTOR_PATTERN, '');
  const names = line.split(CONNECTOR_PATTERN).map(removeAnnotations).filter(Boolean);
  const [firstName = '', secondName = ''] = names;
  if (isBusinessName(line)) {
    return names.every((name) => name.includes(' ')) && isBusinessName(firstName) ? names : [line];
  }
  // `JOHN & MARY SMITH` prints the shared surname once.
  const sharesSurname = /^[A-Z]{2,8}$/i.test(firstName) && secondName.includes(' ');
  return sharesSurname ? [`${firstName} ${secondName.split(' ').at(-1)}`, secondName] : names;
}
