import { findExactPhrase, type PhraseMatch } from './findPhrase';
import { toLookupKey } from '../vocabulary/wordList';

/** The words of a phrase, or one word without a match. */
export interface Span {
  words: string[];
  match?: PhraseMatch;
}

interface Segmentation {
  score: number;
  spans: Span[];
}

const MAX_PHRASE_WORD_COUNT = 8;
const EDIT_PENALTY = 1.6;
const EMPTY_SEGMENTATION: Segmentation = { score: 0, spans: [] };

/** Splits `words` into the spans that cover the most characters with the fewest phrases. */
export function findPhraseSpans(
  words: string[],
  findPhrase: (key: string) => PhraseMatch | undefined,
): Span[] {
  const keys = words.map(toLookupKey);
  const wholeLineMatch = findExactPhrase(keys.join(''));
  if (wholeLineMatch) return [{ words, match: wholeLineMatch }];

  const bestByStart = new Map<number, Segmentation>();
  for (let start = words.length - 1; start >= 0; start--) {
    const next = bestByStart.get(start + 1) ?? EMPTY_SEGMENTATION;
    let best: Segmentation = {
      score: next.score,
      spans: [{ words: words.slice(start, start + 1) }, ...next.spans],
    };
    const lastEnd = Math.min(words.length, start + MAX_PHRASE_WORD_COUNT);
    for (let end = start + 1; end <= lastEnd && !/\d\d/.test(keys[end - 1] ?? ''); end++) {
      const match = findPhrase(keys.slice(start, end).join(''));
      if (!match) continue;
      const rest = bestByStart.get(end) ?? EMPTY_SEGMENTATION;
      const score = rest.score + match.key.length - 1 - EDIT_PENALTY * match.editCount;
      if (score > best.score) {
        best = { score, spans: [{ words: words.slice(start, end), match }, ...rest.spans] };
      }
    }
    bestByStart.set(start, best);
  }
  return bestByStart.get(0)?.spans ?? [];
}
