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

const CONNECTOR = '\\(?(?:AND ?[/I]? ?OR|&/OR|AN[DO]|OR)\\)?';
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
/** OCR noise is shorter than `AL LEE`. */
const MIN_NAME_LENGTH = 5;
const MIN_LONGEST_WORD_LENGTH = 3;
/** A single word of this length is taken for a full name without its spaces. */
const MIN_JOINED_NAME_LENGTH = 9;
/** One word no longer than `ELIZABETH`, with or without a middle initial. */
const GIVEN_NAME_PATTERN = /^[A-Z]{2,9}(?: [A-Z]\.?)?$/i;
/** Matches `(OR)` and `(TRUSTEE)`, but not a label's `(S)`. */
const REMARK_PATTERN = /\([^()]{2,}\)/g;
const GENERATION_PATTERN = /,? (?:JR|SR|II|III|IV)\.?$/i;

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

/** True when a word of `name` occurs in `otherName`, whose spaces OCR may have dropped. */
export function sharesWord(name: string, otherName: string): boolean {
  return name.match(/[A-Z]{3,}/gi)?.some((word) => otherName.includes(word)) ?? false;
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
  const hasNumberOrSymbol = /[$%=#:()]|\d.*\d|\b\d\b/.test(text.replace(REMARK_PATTERN, ''));
  const isPreprinted = wordKeys.some((word) => FORM_WORDS.has(word) || SENTENCE_WORDS.has(word));
  const isPostOfficeBox = /^PO[B8]OX$/.test(key);
  if (hasNumberOrSymbol || isPreprinted || isPostOfficeBox) return false;
  return wordKeys.length > 1
    ? key.length >= MIN_NAME_LENGTH &&
        wordKeys.some((word) => word.length >= MIN_LONGEST_WORD_LENGTH)
    : key.length >= MIN_JOINED_NAME_LENGTH;
}

/** Repeats a surname that is printed once: `JANE & JOHN DOE`, or `DOE, JANE & JOHN`. */
function shareSurname(firstName: string, secondName: string): string[] {
  const [isFirstGiven, isSecondGiven] = [firstName, secondName].map((name) =>
    GIVEN_NAME_PATTERN.test(name),
  );
  if (isFirstGiven && !isSecondGiven && secondName.includes(' ')) {
    const surname = secondName.replace(GENERATION_PATTERN, '').split(' ').at(-1);
    return [`${firstName} ${surname}`, secondName];
  }
  // Without a comma, either end of the first name could be the surname.
  const leadingSurname = /^.+?,/.exec(firstName)?.[0];
  if (leadingSurname && isSecondGiven && !sharesWord(firstName, secondName)) {
    return [firstName, `${leadingSurname} ${secondName}`];
  }
  return [firstName, secondName];
}

/** Splits a name line at AND, OR, `&` and `/`, except inside a business name. */
export function splitCoOwners(text: string): string[] {
  const line = text.replace(OUTER_CONNECTOR_PATTERN, '');
  const names = line.split(CONNECTOR_PATTERN).map(removeAnnotations).filter(Boolean);
  const [firstName, secondName] = names;
  if (!firstName || !secondName) return names;
  if (!isBusinessName(line)) return shareSurname(firstName, secondName);

  const isFirstComplete =
    / OR /.test(line) || BUSINESS_SUFFIXES.has(listWordKeys(firstName).at(-1) ?? '');
  return isFirstComplete && names.every((name) => name.includes(' ')) ? names : [line];
}
