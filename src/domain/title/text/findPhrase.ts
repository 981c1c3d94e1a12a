import { distance } from 'fastest-levenshtein';

import { AMBIGUOUS_LABELS, PHRASE_PATTERNS, type PhraseType } from '../vocabulary/phrases';
import { splitWordList } from '../vocabulary/wordList';

interface Phrase {
  key: string;
  type: PhraseType;
}

export interface PhraseMatch extends Phrase {
  editCount: number;
}

interface PhraseIndex {
  byKey: Map<string, Phrase>;
  /** Each value is indexed by key length. */
  byFragment: Map<string, Phrase[][]>;
}

const CHARACTERS_PER_EDIT = 3.3;
const MAX_EDIT_COUNT = 5;
const MAX_LENGTH_DIFFERENCE = 2;
const MAX_SHORT_LABEL_LENGTH = 5;
const ENDING_PATTERN = /^(?:ID|NO|NR|TO|OF|OR|EE|YR|WT|NUM|NBR|WGT)$/;

let phraseIndex: PhraseIndex | undefined;

function expandPattern(pattern: string): string[] {
  return splitWordList(pattern.replace(/_/g, '')).reduce(
    (prefixes, slot) => {
      const alternatives = slot.replace('?', '|').split('|');
      return prefixes.flatMap((prefix) => alternatives.map((word) => prefix + word));
    },
    [''],
  );
}

/** A misread key is compared only with phrases of a similar length that share one fragment. */
function listFragments(key: string): string[] {
  return [`^${key.slice(0, 2)}`, `${key.slice(-4, -2)}..`, `${key.slice(-2)}$`];
}

/** Short labels of no field resemble too many values: `BRAND` and `GRAND`, `AUDIT` and `AUDI`. */
function requiresExactMatch({ key, type }: Phrase): boolean {
  const isShortMinorLabel = key.length <= MAX_SHORT_LABEL_LENGTH && type.startsWith('other');
  return key.length < CHARACTERS_PER_EDIT || isShortMinorLabel || AMBIGUOUS_LABELS.has(key);
}

function buildPhraseIndex(): PhraseIndex {
  const index: PhraseIndex = { byKey: new Map(), byFragment: new Map() };
  for (const [type, patterns] of PHRASE_PATTERNS) {
    for (const key of patterns.split('\n').flatMap(expandPattern)) {
      const phrase = { key, type };
      index.byKey.set(key, phrase);
      for (const fragment of requiresExactMatch(phrase) ? [] : listFragments(key)) {
        const phrasesByLength = index.byFragment.get(fragment) ?? [];
        (phrasesByLength[key.length] ??= []).push(phrase);
        index.byFragment.set(fragment, phrasesByLength);
      }
    }
  }
  return index;
}

function getPhraseIndex(): PhraseIndex {
  phraseIndex ??= buildPhraseIndex();
  return phraseIndex;
}

function listSimilarPhrases(key: string): Set<Phrase> {
  const lengthRange = Math.min(MAX_LENGTH_DIFFERENCE, Math.floor(key.length / CHARACTERS_PER_EDIT));
  return new Set(
    listFragments(key).flatMap((fragment) => {
      const phrasesByLength = getPhraseIndex().byFragment.get(fragment) ?? [];
      return phrasesByLength.slice(key.length - lengthRange, key.length + lengthRange + 1).flat();
    }),
  );
}

/** A missing ending is not a misreading: `VEHICLE` is not `VEHICLE ID`. */
function lacksEnding(key: string, phraseKey: string): boolean {
  return phraseKey.startsWith(key) && ENDING_PATTERN.test(phraseKey.slice(key.length));
}

export function findExactPhrase(key: string): PhraseMatch | undefined {
  const phrase = getPhraseIndex().byKey.get(key);
  return phrase && { ...phrase, editCount: 0 };
}

/** Returns the phrase nearest to `key`, tolerating about three misread characters in ten. */
export function findNearestPhrase(key: string): PhraseMatch | undefined {
  let bestMatch = findExactPhrase(key);
  if (bestMatch || key.length < CHARACTERS_PER_EDIT) return bestMatch;

  for (const phrase of listSimilarPhrases(key)) {
    const editCount = distance(key, phrase.key);
    const meanLength = (key.length + phrase.key.length) / 2;
    const isNearest = bestMatch ? editCount < bestMatch.editCount : editCount <= MAX_EDIT_COUNT;
    if (
      isNearest &&
      editCount * CHARACTERS_PER_EDIT <= meanLength &&
      !lacksEnding(key, phrase.key)
    ) {
      bestMatch = { ...phrase, editCount };
    }
  }
  return bestMatch;
}
