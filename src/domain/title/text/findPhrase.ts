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
  byFragment: Map<string, Phrase[]>;
}

const CHARACTERS_PER_EDIT = 3.3;
const MAX_EDIT_COUNT = 5;
const MAX_LENGTH_DIFFERENCE = 3;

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

/** A misread key is compared only with the phrases that share one of these fragments. */
function listFragments(key: string): string[] {
  return [`^${key.slice(0, 2)}`, `${key.slice(-4, -2)}..`, `${key.slice(-2)}$`];
}

function buildPhraseIndex(): PhraseIndex {
  const index: PhraseIndex = { byKey: new Map(), byFragment: new Map() };
  for (const [type, patterns] of PHRASE_PATTERNS) {
    for (const key of patterns.split('\n').flatMap(expandPattern)) {
      const phrase = { key, type };
      index.byKey.set(key, phrase);
      if (key.length < CHARACTERS_PER_EDIT || AMBIGUOUS_LABELS.has(key)) continue;
      for (const fragment of listFragments(key)) {
        const phrases = index.byFragment.get(fragment);
        if (phrases) phrases.push(phrase);
        else index.byFragment.set(fragment, [phrase]);
      }
    }
  }
  return index;
}

/** A missing ending is not a misreading: `VEHICLE` is not `VEHICLE ID`. */
function lacksEnding(key: string, phraseKey: string): boolean {
  return (
    phraseKey.startsWith(key) &&
    /^(?:ID|NO|NR|TO|OF|OR|EE|YR|WT|NUM|NBR|WGT)$/.test(phraseKey.slice(key.length))
  );
}

export function findExactPhrase(key: string): PhraseMatch | undefined {
  phraseIndex ??= buildPhraseIndex();
  const phrase = phraseIndex.byKey.get(key);
  return phrase && { ...phrase, editCount: 0 };
}

/** Returns the phrase nearest to `key`, tolerating about one misread character in four. */
export function findNearestPhrase(key: string): PhraseMatch | undefined {
  phraseIndex ??= buildPhraseIndex();
  let bestMatch = findExactPhrase(key);
  if (bestMatch || key.length < CHARACTERS_PER_EDIT) return bestMatch;

  let maxEditCount = MAX_EDIT_COUNT;
  for (const fragment of listFragments(key)) {
    for (const phrase of phraseIndex.byFragment.get(fragment) ?? []) {
      if (
        Math.abs(phrase.key.length - key.length) > MAX_LENGTH_DIFFERENCE ||
        lacksEnding(key, phrase.key)
      )
        continue;
      const editCount = distance(key, phrase.key);
      const meanLength = (key.length + phrase.key.length) / 2;
      if (editCount <= maxEditCount && editCount * CHARACTERS_PER_EDIT <= meanLength) {
        bestMatch = { ...phrase, editCount };
        maxEditCount = editCount - 1;
      }
    }
  }
  return bestMatch;
}
