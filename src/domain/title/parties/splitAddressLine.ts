import { findStateAndZip } from './findStateAndZip';
import { isBusinessName } from './partyNames';
import type { StateCode } from '../../usStates';
import {
  STREET_SUFFIXES,
  TERMINAL_STREET_SUFFIXES,
  UNIT_DESIGNATORS,
  UNNUMBERED_UNIT_DESIGNATORS,
} from '../vocabulary/addresses';
import { toLookupKey } from '../vocabulary/wordList';

export interface LinePart {
  /** `possibleStreet` is a number followed by words, without a common street suffix. */
  type: 'street' | 'possibleStreet' | 'unit' | 'locality' | 'text';
  /** The city, for a locality. */
  text: string;
  state?: StateCode;
  zip?: string;
}

const UNIT =
  `(?:(?:${UNIT_DESIGNATORS.join('|')})(?:[. #]*[A-Z]?-?\\d[\\w-]{0,4}|[. #]+[A-Z])` +
  `|# ?\\w{1,5}|${UNNUMBERED_UNIT_DESIGNATORS.join('|')})\\b`;
/** Matches `120`, `120B`, `120 1/2`, `34-12` and Wisconsin's `N56W17700`. */
const HOUSE_NUMBER = '(?:[NSEW]\\d+ ?)?[NSEW]?\\d{1,6}(?:-\\d+|[NS][EW]|-?[A-Z])?(?: 1/2)?';
const PREDIRECTION = '(?:(?:[NS][EW]?|[EW])\\.? )?';
const POSTDIRECTION = "(?: (?:[NS][EW]?|[EW]|EXT)\\b(?!['-])\\.?| (?:NORTH|SOUTH|EAST|WEST)$)?";
const WORD = "(?:(?:[A-Z][\\w'.-]*|\\d+ ?(?:ST|ND|RD|TH|MILE)) )";
const SUFFIX = `(?:${TERMINAL_STREET_SUFFIXES.join('|')})\\b\\.?${POSTDIRECTION}`;
const ROUTE = '(?:HIGHWAY|HWY|ROUTE|RTE|RT|(?:COUNTY|CO|STATE|FARM|RANCH) (?:ROAD|RD)|CR|FM|SR)';
/** Matches `COUNTY ROAD B`, `STATE HWY KK` and `AVENUE C`. */
const LETTERED_ROUTE = `(?:STATE |COUNTY )?(?:${ROUTE}|AVENUE|AVE) [A-Z]{1,2}`;
const STREET_FORMS = [
  '(?:P[., ]*[O0][., ]*|POST OFFICE )B[O0]X ?[\\w?]+',
  '(?:(?:RR|HC|RT|ROUTE|RURAL ROUTE) ?\\d+,? )?BOX ?\\d+\\w?',
  `${HOUSE_NUMBER} ${WORD}{0,2}${ROUTE} \\d{1,4}[A-Z]?\\b(?: RD\\b)?${POSTDIRECTION}`,
  `${HOUSE_NUMBER} ${PREDIRECTION}${LETTERED_ROUTE}(?=$|,| ${UNIT})`,
  `${HOUSE_NUMBER} [NSEW] \\d+ [NSEW]\\b`,
  `${HOUSE_NUMBER} ${WORD}{1,6}${SUFFIX}(?=$|,| \\d| ${UNIT})`,
  // Before other text, such as a city, the street ends at its first suffix.
  `${HOUSE_NUMBER} ${PREDIRECTION}(?:\\d{1,3} |${WORD}{1,5}?)${SUFFIX}`,
];
const STREET_PATTERN = new RegExp(`(?:^| )(?:${STREET_FORMS.join('|')})`, 'i');
const POSSIBLE_STREET_PATTERN =
  /^(?=.{7})[NSEW]?\d{1,6} ?(?:[A-Z]{1,2} ?)?\d{0,3}[A-Z][A-Z'][\w '.-]+$/i;
const LEADING_UNIT_PATTERN = new RegExp(`^${UNIT}(?:,? ${UNIT})?`, 'i');
const TRAILING_UNIT_PATTERN = new RegExp(`${UNIT}$`, 'i');

function trimPunctuation(text: string): string {
  return text.replace(/^[ ,.:-]+|[ ,:-]+$/g, '');
}

/** True for a street with a rare suffix or a misread house number, such as `L3 W ELM TRL`. */
function hasStreetShape(text: string): boolean {
  const words = text.split(' ');
  const hasSuffix = words.length > 2 && STREET_SUFFIXES.has(toLookupKey(words.at(-1) ?? ''));
  if (!hasSuffix && isBusinessName(text)) return false;
  return POSSIBLE_STREET_PATTERN.test(text) || (hasSuffix && /^[\w?]{0,5}[\d?]\w{0,4} /.test(text));
}

function splitAroundMatch(match: RegExpExecArray, type: LinePart['type']): LinePart[] {
  return [
    ...splitStreets(match.input.slice(0, match.index)),
    { type, text: match[0].trim() },
    ...splitStreets(match.input.slice(match.index + match[0].length)),
  ];
}

function splitStreets(untrimmedText: string): LinePart[] {
  const text = trimPunctuation(untrimmedText);
  if (text === '') return [];

  const leadingUnit = LEADING_UNIT_PATTERN.exec(text);
  if (leadingUnit) return splitAroundMatch(leadingUnit, 'unit');
  const street = STREET_PATTERN.exec(text);
  if (street) return splitAroundMatch(street, 'street');
  const trailingUnit = /^\S*\d/.test(text) && TRAILING_UNIT_PATTERN.exec(text);
  if (trailingUnit) return splitAroundMatch(trailingUnit, 'unit');

  if (!hasStreetShape(text)) return [{ type: 'text', text }];
  return [{ type: 'possibleStreet', text: text.replace(/^(\d+)(?=[A-Z]{3})/, '$1 ') }];
}

/** Splits the text before a state code into the city and the parts that precede it. */
function splitCity(text: string): { parts: LinePart[]; city: string } {
  const trimmedText = trimPunctuation(text);
  const cityStart = trimmedText.lastIndexOf(',') + 1;
  const parts = [trimmedText.slice(0, cityStart), trimmedText.slice(cityStart)].flatMap(
    splitStreets,
  );
  const lastPart = parts.at(-1);
  return lastPart?.type === 'text' && !/\d\d/.test(lastPart.text)
    ? { parts: parts.slice(0, -1), city: lastPart.text.replace(/\.$/, '') }
    : { parts, city: '' };
}

/** Splits `text`, which can span several columns, into address parts and the text around them. */
export function splitAddressLine(text: string): LinePart[] {
  const match = findStateAndZip(text);
  if (!match) return splitStreets(text);

  const { parts, city } = splitCity(text.slice(0, match.startIndex));
  return [
    ...parts,
    { type: 'locality', text: city, state: match.state, zip: match.zip },
    ...splitAddressLine(text.slice(match.endIndex)),
  ];
}
