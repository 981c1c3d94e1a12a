import { distance } from 'fastest-levenshtein';

import { isStateCode, STATE_CODES, STATE_NAMES, type StateCode } from '../../usStates';
import { findStateByZip, isZipInState } from '../vocabulary/zipPrefixes';

interface StateAndZip {
  state: StateCode;
  /** Undefined when the ZIP code is illegible or belongs to another state. */
  zip: string | undefined;
  startIndex: number;
  endIndex: number;
}

const STATES_BY_NAME = new Map(STATE_CODES.map((code) => [STATE_NAMES[code].toUpperCase(), code]));
const STATE_NAME = `\\b(?:${[...STATES_BY_NAME.keys()].join('|')})`;
const STATE_CODE = '[A-Z]{2}|\\b(?:[A-Z]\\d|\\d[A-Z])\\b';
const BASE_ZIP = '(?:\\d|\\b[A-Z])[\\dA-Z?%]{4}';
/** Captures a ZIP+4 after a hyphen, nothing or a space, or else one spurious digit. */
const ZIP_ENDING = ' ?- ?([\\dA-Z?]{1,5})|(\\d{4})| (\\d{4})$|([\\d?])';
const STATE_AND_ZIP_PATTERN = new RegExp(
  `(${STATE_NAME}|${STATE_CODE})[., ]*(${BASE_ZIP})(?:${ZIP_ENDING})?(?![\\w?])`,
  'gi',
);
const DIGITS_BY_MISREAD: Partial<Record<string, string>> = {
  O: '0',
  I: '1',
  l: '1',
  Z: '2',
  S: '5',
  b: '6',
  B: '8',
};

function restoreDigits(text: string): string {
  return text.replace(/\D/g, (character) => DIGITS_BY_MISREAD[character] ?? character);
}

function parseMatch(match: RegExpExecArray): Pick<StateAndZip, 'state' | 'zip'> | undefined {
  const [, printedState = '', printedZip = '', hyphenated, joined, spaced, extraDigit] = match;
  const stateText = printedState.toUpperCase();
  const state = isStateCode(stateText) ? stateText : STATES_BY_NAME.get(stateText);
  const baseZip = restoreDigits(printedZip);
  const extension = restoreDigits(hyphenated ?? joined ?? spaced ?? '');
  const zip = /^\d{4}$/.test(extension) ? `${baseZip}-${extension}` : baseZip;
  const isZipLegible = /^\d{5}$/.test(baseZip) && !extraDigit;
  const precedingText = match.input.slice(0, match.index);
  if (joined && precedingText === '') return undefined;
  if (state && isZipLegible && isZipInState(zip, state)) return { state, zip };

  const followsCity = /[A-Z]{2}[.,]* $/i.test(precedingText) && match[0].includes(' ');
  if (!followsCity || !/\d/.test(printedZip) || joined) return undefined;
  if (state) return { state, zip: undefined };

  const zipState = isZipLegible ? findStateByZip(zip) : undefined;
  return zipState && distance(zipState, stateText) === 1 ? { state: zipState, zip } : undefined;
}

/** Finds the first state and ZIP code in `text`. Each is checked against the other. */
export function findStateAndZip(text: string): StateAndZip | undefined {
  if (!/\d/.test(text)) return undefined;
  const pattern = new RegExp(STATE_AND_ZIP_PATTERN);
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const result = parseMatch(match);
    if (result) return { ...result, startIndex: match.index, endIndex: pattern.lastIndex };
    pattern.lastIndex = match.index + 1;
  }
  return undefined;
}
