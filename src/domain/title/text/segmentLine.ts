import { findExactPhrase, findNearestPhrase, type PhraseMatch } from './findPhrase';
import { BUSINESS_SUFFIXES, SENTENCE_WORDS } from '../vocabulary/nameWords';
import { AMBIGUOUS_LABEL_PATTERN, type PhraseType } from '../vocabulary/phrases';
import { toLookupKey } from '../vocabulary/wordList';

/** A known phrase, or one word outside any phrase. */
export interface Segment {
  type: PhraseType | 'word';
  text: string;
}

interface Span {
  words: string[];
  match?: PhraseMatch;
}

interface Segmentation {
  score: number;
  spans: Span[];
}

const MAX_PHRASE_WORD_COUNT = 8;
const MAX_INLINE_LABEL_WORD_COUNT = 10;
/** One edit turns a shorter label into a name: `MAKE` and `MIKE`, `BRANDS` and `BRANDY`. */
const MIN_DISTINCTIVE_LENGTH = 8;
const EDIT_PENALTY = 2.5;
const EMPTY_SEGMENTATION: Segmentation = { score: 0, spans: [] };

function countSentenceWords(words: string[]): number {
  return words.filter((word) => SENTENCE_WORDS.has(toLookupKey(word))).length;
}

function countLowercaseWords(words: string[]): number {
  return words.filter((word) => /^[a-z]{2}/.test(word)).length;
}

/** Splits `words` into the spans that cover the most characters with the fewest phrases. */
function findBestSpans(words: string[]): Span[] {
  const keys = words.map(toLookupKey);
  const wholeLineMatch = findExactPhrase(keys.join(''));
  if (wholeLineMatch) return [{ words, match: wholeLineMatch }];

  const isSentence = countSentenceWords(words) >= 2 || countLowercaseWords(words) >= 5;
  const findPhrase = isSentence ? findExactPhrase : findNearestPhrase;
  const bestByStart: Segmentation[] = [];
  for (let start = words.length - 1; start >= 0; start--) {
    const next = bestByStart[start + 1] ?? EMPTY_SEGMENTATION;
    let best: Segmentation = {
      score: next.score,
      spans: [{ words: words.slice(start, start + 1) }, ...next.spans],
    };
    const lastEnd = Math.min(words.length, start + MAX_PHRASE_WORD_COUNT);
    for (let end = start + 1; end <= lastEnd && !/\d\d/.test(keys[end - 1] ?? ''); end++) {
      const match = findPhrase(keys.slice(start, end).join(''));
      if (!match) continue;
      const rest = bestByStart[end] ?? EMPTY_SEGMENTATION;
      const score = rest.score + match.key.length - 1 - EDIT_PENALTY * match.editCount;
      if (score > best.score) {
        best = { score, spans: [{ words: words.slice(start, end), match }, ...rest.spans] };
      }
    }
    bestByStart[start] = best;
  }
  return bestByStart[0]?.spans ?? [];
}

function hasColon({ words }: Span): boolean {
  return words.some((word) => word.endsWith(':'));
}

/** Rejects a match that is more likely part of a value, as in `ACE AUTO BODY LLC`. */
function isCrediblePhrase(span: Span, spans: Span[], otherWords: string[]): boolean {
  if (!span.match) return false;
  const phraseCount = spans.length - otherWords.length;
  if (hasColon(span) || phraseCount > otherWords.length) return true;

  const { key, editCount } = span.match;
  const isMixedCase = (words: string[]) => /[a-z]/.test(words.join(''));
  if (isMixedCase(span.words) && !isMixedCase(otherWords)) return true;
  if (AMBIGUOUS_LABEL_PATTERN.test(key)) return false;
  if (key.length - 2 * editCount >= MIN_DISTINCTIVE_LENGTH) return true;
  if (editCount > 0)
    return (
      key.length >= MIN_DISTINCTIVE_LENGTH && /^\d/.test(otherWords[0] ?? '') && span === spans[0]
    );
  if (span === spans[0] || /^(?:ACTUAL|EXEMPT|EXCEEDS|TMU|EML|OWNERS?)$/.test(key)) return true;
  return phraseCount > 1 && !otherWords.some((word) => BUSINESS_SUFFIXES.has(toLookupKey(word)));
}

function isProse(otherWords: string[]): boolean {
  const sentenceWordCount = countSentenceWords(otherWords);
  const lowercaseWordCount = countLowercaseWords(otherWords);
  return 2 * sentenceWordCount + lowercaseWordCount >= 3;
}

/** Keeps the parts of a sentence that can be data, since OCR joins neighboring columns. */
function removeProse(spans: Span[]): Span[] {
  const isMixedCase = spans.some(({ words }) => countLowercaseWords(words) > 0);
  const isInlineLabel = spans.length <= MAX_INLINE_LABEL_WORD_COUNT && spans.some(hasColon);
  return spans.filter((span) => {
    const text = span.words.join(' ');
    if (span.match) return isInlineLabel || hasColon(span);
    return isMixedCase ? !/[a-z]{2}|^[A-Z]?[a-z]\W*$/.test(text) : /\d/.test(text);
  });
}

/** Splits a line into known phrases and remaining words, and drops its boilerplate sentences. */
export function segmentLine(words: string[]): Segment[] {
  const spans = findBestSpans(words);
  const otherWords = spans.flatMap((span) => (span.match ? [] : span.words));
  return (isProse(otherWords) ? removeProse(spans) : spans).flatMap((span): Segment[] =>
    span.match && isCrediblePhrase(span, spans, otherWords)
      ? [{ type: span.match.type, text: span.words.join(' ') }]
      : span.words.map((text) => ({ type: 'word', text })),
  );
}
