import { findExactPhrase, findNearestPhrase, type PhraseMatch } from './findPhrase';
import { findPhraseSpans, type Span } from './findPhraseSpans';
import { ODOMETER_STATUSES, type OdometerStatus } from '../../deal/types';
import { BUSINESS_SUFFIXES, SENTENCE_WORDS } from '../vocabulary/nameWords';
import { AMBIGUOUS_LABELS, LABEL_FILLER_WORDS, type PhraseType } from '../vocabulary/phrases';
import { toLookupKey } from '../vocabulary/wordList';

/** A known phrase, or one word outside any phrase. */
export interface Segment {
  type: PhraseType | 'word';
  text: string;
}

const MAX_INLINE_LABEL_SPAN_COUNT = 10;
const MIN_SENTENCE_WORD_COUNT = 7;
/** One edit turns a short label into a name: `MAKE` and `MIKE`, `BRANDS` and `BRANDY`. */
const MAX_SHORT_LABEL_LENGTH = 6;
const LENGTH_PER_EDIT = 1.5;
const ADDRESS_PATTERN = /^[A-Z ,.]{3,24} [A-Z]{2} \d{5}(?:-\d{4})?$/;
/** A legend's code, such as `A -` or `1.`, or a misread checkbox at the start of a line. */
const STATUS_MARKER_PATTERN = /(?:^| )(?:\w{1,2} ?=|\w ?[-.)])$|^(?!\d\d)\S{1,2}$/;

export function getStatus(segment: Pick<Segment, 'type'> | undefined): OdometerStatus | undefined {
  return ODOMETER_STATUSES.find((status) => status === segment?.type);
}

function countSentenceWords(words: string[]): number {
  return words.filter((word) => SENTENCE_WORDS.has(toLookupKey(word))).length;
}

function countLowercaseWords(words: string[]): number {
  return words.filter((word) => /^(?!(?:de|del|la|van|von)$)[a-z]{2}/.test(word)).length;
}

function hasLowercase(words: string[]): boolean {
  return words.some((word) => /[a-z]/.test(word));
}

function hasColon({ words }: Span): boolean {
  return words.some((word) => word.endsWith(':'));
}

function isDistinctive({ key, editCount }: PhraseMatch): boolean {
  return key.length - LENGTH_PER_EDIT * editCount > MAX_SHORT_LABEL_LENGTH;
}

/** True when the match of `span` needs no support from the rest of its line. */
function isReliable({ match }: Span): boolean {
  return (
    !!match && !AMBIGUOUS_LABELS.has(match.key) && (match.editCount === 0 || isDistinctive(match))
  );
}

/** Rejects a match that is more likely part of a value, as in `ACE AUTO BODY LLC`. */
function isCrediblePhrase(span: Span, spans: Span[], otherWords: string[]): boolean {
  const { match, words } = span;
  if (!match) return false;
  if (spans.length === 1 || hasColon(span)) return true;

  const nextWord = spans[spans.indexOf(span) + 1]?.words[0] ?? '';
  const isFirst = span === spans[0];
  // Tesla's model names begin with the word of their label.
  if (match.key === 'MODEL' && /^[3SXY]$/.test(nextWord)) return false;
  if (isFirst && /\d\d/.test(nextWord)) return true;
  if (match.type === 'documentNumber' && AMBIGUOUS_LABELS.has(match.key)) return false;

  const reliableCount = spans.filter(isReliable).length;
  if (reliableCount > otherWords.length) return true;
  if (hasLowercase(words) && !hasLowercase(otherWords)) return true;
  if (!isReliable(span)) return false;
  if (isFirst || isDistinctive(match) || getStatus(match) || match.type === 'owner') return true;
  return reliableCount > 1 && !otherWords.some((word) => BUSINESS_SUFFIXES.has(toLookupKey(word)));
}

function isProse(words: string[]): boolean {
  const isLong = words.filter((word) => !/\d/.test(word)).length >= MIN_SENTENCE_WORD_COUNT;
  return 2 * countSentenceWords(words) + countLowercaseWords(words) >= (isLong ? 2 : 3);
}

/** Keeps the parts of a sentence that can be data, since OCR joins neighboring columns. */
function removeProse(spans: Span[]): Span[] {
  const isMixedCase = spans.some(({ words }) => countLowercaseWords(words) > 0);
  const isInlineLabel = spans.length <= MAX_INLINE_LABEL_SPAN_COUNT && spans.some(hasColon);
  return spans.filter((span) => {
    const text = span.words.join(' ');
    if (span.match) return isInlineLabel || hasColon(span);
    return isMixedCase ? !/[a-z]{2}|^[A-Z]?[a-z]\W*$/.test(text) : /\d{3}/.test(text);
  });
}

/** Joins each status to the marker before it, which would otherwise end a name or a street. */
function joinStatusMarkers(segments: Segment[]): Segment[] {
  const joinedSegments: Segment[] = [];
  for (const segment of segments) {
    const precedingText = getStatus(segment)
      ? joinedSegments.map(({ text }) => text).join(' ')
      : '';
    const markerWords = STATUS_MARKER_PATTERN.exec(precedingText)?.[0].trim().split(' ') ?? [];
    joinedSegments.splice(joinedSegments.length - markerWords.length);
    joinedSegments.push({ ...segment, text: [...markerWords, segment.text].join(' ') });
  }
  return joinedSegments;
}

/** Splits a line into known phrases and remaining words, and drops its boilerplate sentences. */
export function segmentLine(words: string[]): Segment[] {
  const isLongSentence =
    countSentenceWords(words) >= 2 || countLowercaseWords(words) >= MIN_SENTENCE_WORD_COUNT;
  const isAddress = ADDRESS_PATTERN.test(words.join(' '));
  let spans = findPhraseSpans(
    words,
    isLongSentence || isAddress ? findExactPhrase : findNearestPhrase,
  );
  let otherWords = spans.flatMap((span) => (span.match ? [] : span.words));
  if (
    spans.some(isReliable) &&
    otherWords.every((word) => LABEL_FILLER_WORDS.has(toLookupKey(word) || word))
  ) {
    spans = spans.filter(({ match }) => match);
    otherWords = [];
  }

  return joinStatusMarkers(
    (isProse(otherWords) ? removeProse(spans) : spans).flatMap((span): Segment[] =>
      span.match && isCrediblePhrase(span, spans, otherWords)
        ? [{ type: span.match.type, text: span.words.join(' ') }]
        : span.words.map((text) => ({ type: 'word', text })),
    ),
  );
}
