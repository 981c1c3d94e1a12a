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
const MIN_CHARACTERS_PER_EDIT = 3;
/** A segmentation scores 1 for each character in a phrase, less these penalties. */
const PHRASE_PENALTY = 1;
const EDIT_PENALTY = 1.6;
const EMPTY_SEGMENTATION: Segmentation = { score: 0, spans: [] };

type PhraseFinder = (key: string) => PhraseMatch | undefined;

/** Lists the phrases that start at the first of `words`, shortest first. */
function listLeadingSpans(words: string[], findPhrase: PhraseFinder): Required<Span>[] {
  const spans: Required<Span>[] = [];
  let key = '';
  let exactLength = 0;
  for (const [index, word] of words.slice(0, MAX_PHRASE_WORD_COUNT).entries()) {
    if (/\d\d/.test(word)) break;
    key += toLookupKey(word);
    const hasColon = word.endsWith(':');
    // After an exact label, a similar word is usually its value: `OWNER JAMES`, not `OWNER NAMES`.
    const canBeMisread = exactLength === 0 || hasColon || index === words.length - 1;
    const match = canBeMisread ? findPhrase(key) : findExactPhrase(key);
    if (match && match.editCount * MIN_CHARACTERS_PER_EDIT < key.length - exactLength) {
      spans.push({ words: words.slice(0, index + 1), match });
      if (match.editCount === 0 && match.type !== 'partyDetail') exactLength = key.length;
    }
    if (hasColon && match) break;
  }
  return spans;
}

/** Splits `words` into the spans that cover the most characters with the fewest phrases. */
export function findPhraseSpans(words: string[], findPhrase: PhraseFinder): Span[] {
  const wholeLineMatch = findExactPhrase(toLookupKey(words.join('')));
  const hasInnerColon = words.slice(0, -1).some((word) => word.endsWith(':'));
  if (wholeLineMatch && !hasInnerColon) return [{ words, match: wholeLineMatch }];

  const bestByStart = new Map<number, Segmentation>();
  for (let start = words.length - 1; start >= 0; start--) {
    const next = bestByStart.get(start + 1) ?? EMPTY_SEGMENTATION;
    let best: Segmentation = {
      score: next.score,
      spans: [{ words: words.slice(start, start + 1) }, ...next.spans],
    };
    for (const span of listLeadingSpans(words.slice(start), findPhrase)) {
      const rest = bestByStart.get(start + span.words.length) ?? EMPTY_SEGMENTATION;
      const { key, editCount } = span.match;
      const score = rest.score + key.length - PHRASE_PENALTY - EDIT_PENALTY * editCount;
      if (score > best.score) best = { score, spans: [span, ...rest.spans] };
    }
    bestByStart.set(start, best);
  }
  return bestByStart.get(0)?.spans ?? [];
}
