import { STATE_CODES, STATE_NAMES, type StateCode } from '../../usStates';
import { findLowestCost } from '../collections';
import { isMisreading } from '../text/abbreviations';
import type { Line } from '../text/splitLines';
import { toLookupKey } from '../vocabulary/wordList';

interface StateMention {
  state: StateCode;
  /** Lower is stronger evidence. */
  rank: number;
}

const STATES_BY_KEY = new Map(STATE_CODES.map((code) => [toLookupKey(STATE_NAMES[code]), code]));
const STATE_NAME_PATTERN = new RegExp([...STATES_BY_KEY.keys()].join('|'), 'g');
const ISSUER_PREFIX_PATTERN = /(?:ATEOF|WEALTHOF|OFTITLE|VEHICLES)$/;
const AGENCY = 'DEPARTMENT|DEPT|DIVISION|BUREAU|REGISTRY|TAXCOMM|TRANSPORTATION|DMV|MVA|BMV';
const ISSUER_WORD_PATTERN = new RegExp(`^(?:STATE)?(?:CERT|TITLE$|(?:MOTOR)?VEHICLE|${AGENCY})`);
const RANKS = { issuer: 0, misreadIssuer: 1, heading: 2, sellerState: 3 };
const MAX_HEADING_LINE_OFFSET = 6;
const MAX_NOISE_LENGTH = 3;

function listMentions(
  lineKey: string,
  isHeading: boolean,
  sellerState: StateCode | undefined,
): StateMention[] {
  return [...lineKey.matchAll(STATE_NAME_PATTERN)].flatMap(({ 0: name, index }) => {
    const state = STATES_BY_KEY.get(name);
    if (!state) return [];
    const [before, after] = [lineKey.slice(0, index), lineKey.slice(index + name.length)];
    if (ISSUER_PREFIX_PATTERN.test(before) || ISSUER_WORD_PATTERN.test(after)) {
      return [{ state, rank: RANKS.issuer }];
    }
    if (isHeading && before.length + after.length <= MAX_NOISE_LENGTH) {
      return [{ state, rank: RANKS.heading }];
    }
    return state === sellerState ? [{ state, rank: RANKS.sellerState }] : [];
  });
}

function listMisreadMentions(lineKey: string): StateMention[] {
  const name = /^(?:STATE|COMMONWEALTH)OF(.+)|(.+)CERTIFICATEOFTITLE$/
    .exec(lineKey)
    ?.slice(1)
    .find(Boolean);
  if (!name) return [];
  return [...STATES_BY_KEY]
    .filter(([stateKey]) => isMisreading(name, stateKey))
    .map(([, state]) => ({ state, rank: RANKS.misreadIssuer }));
}

/** Returns the issuing state. Counties, cities and lenders are also named after states. */
export function extractTitleState(
  lines: Line[],
  sellerState: StateCode | undefined,
): StateCode | undefined {
  const lineKeys = lines.map(({ words }) => toLookupKey(words.join('')));
  const headingIndexes = lineKeys.flatMap((key, index) =>
    index === 0 || /CERTIFICATEOF|^STATEOF$|^DEPARTMENTOF/.test(key) ? [index] : [],
  );
  const mentions = lineKeys.flatMap((lineKey, index) => {
    const isHeading = headingIndexes.some(
      (headingIndex) => Math.abs(headingIndex - index) <= MAX_HEADING_LINE_OFFSET,
    );
    return [...listMentions(lineKey, isHeading, sellerState), ...listMisreadMentions(lineKey)];
  });
  return findLowestCost(mentions, ({ rank }) => rank)?.state;
}
