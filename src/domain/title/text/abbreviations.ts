import { distance } from 'fastest-levenshtein';

const CHARACTERS_PER_EDIT = 4;

/** True when `key` is `fullKey` without some of its later characters: `CHEV`, `SLVRDO`. */
export function isAbbreviation(key: string, fullKey: string): boolean {
  if (key[0] !== fullKey[0]) return false;
  let nextIndex = 0;
  return [...key].every((character) => {
    nextIndex = fullKey.indexOf(character, nextIndex) + 1;
    return nextIndex > 0;
  });
}

/** True when `key` differs from `fullKey` in at most one character of four. */
export function isMisreading(key: string, fullKey: string): boolean {
  const isSimilarLength = Math.abs(key.length - fullKey.length) <= 1;
  return isSimilarLength && distance(key, fullKey) * CHARACTERS_PER_EDIT <= fullKey.length;
}

/** Capitalizes the words of `text` that are too long to be initials: `BIG TEX 70CH TRAILER`. */
export function capitalizeWords(text: string): string {
  return text.replace(
    /\b([A-Z])([A-Z]{3,})\b/g,
    (_, first: string, rest: string) => first + rest.toLowerCase(),
  );
}
