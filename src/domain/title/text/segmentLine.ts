import { findExactPhrase, findNearestPhrase, type PhraseMatch } from './findPhrase';
import { findPhraseSpans, type Span } from './findPhraseSpans';
import { ODOMETER_STATUSES, type OdometerStatus } from '../../deal/types';
import { SENTENCE_WORDS } from '../vocabulary/nameWords';
import { AMBIGUOUS_LABELS, LABEL_FILLER_WORDS, type PhraseType } from '../vocabulary/phrases';
import { toLookupKey } from '../vocabulary/wordList';

/** A known phrase, or one word outside any phrase. */
export interface Segment {
  type: PhraseType | 'word';
  text: string;
}

const MAX_INLINE_LABEL_SPAN_COUNT = 10;
const MIN_SENTENCE_WORD_COUNT = 7;
/** A lowercase word and a long line each score 1. */
const MIN_PROSE_SCORE = 3;
const SENTENCE_WORD_SCORE = 2;
/** Four lowercase words and a period, except in the label `Name and address of the owner.` */
const SENTENCE_END_PATTERN = /(?: [a-z\d]+){3} (?!owner)[a-z]{3,}\.$/;
/** One edit turns a short label into a name: `MAKE` and `MIKE`, `BRANDS` and `BRANDY`. */
const MAX_SHORT_LABEL_LENGTH = 6;
/** Each misread character shortens a label by this much for `isDistinctive`. */
const LENGTH_PER_EDIT = 1.5;
const NUMBER_LABEL_PATTERN = /^(?:[A-Z&][A-Z.,'/]* ){1,4}(?:NUMBER|NO|NUM|NBR|NR)[.:]*$/i;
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

  if (spans.filter(isReliable).length > otherWords.length) return true;
  if (hasLowercase(words) && !hasLowercase(otherWords)) return true;
  if (!isReliable(span)) return false;
  return isFirst || isDistinctive(match) || !!getStatus(match) || match.type === 'owner';
}

/** Decides by `otherWords`, which are outside phrases, unless `words` end like a sentence. */
function isProse(words: string[], otherWords: string[]): boolean {
  if (SENTENCE_END_PATTERN.test(words.join(' '))) return true;
  const isLong = otherWords.filter((word) => !/\d/.test(word)).length >= MIN_SENTENCE_WORD_COUNT;
  const score =
    SENTENCE_WORD_SCORE * countSentenceWords(otherWords) +
    countLowercaseWords(otherWords) +
    Number(isLong);
  return score >= MIN_PROSE_SCORE;
}

/** Keeps the parts of a sentence that can be data, since OCR joins neighboring columns. */
function removeProse(spans: Span[]): Span[] {
  const isMixedCase = spans.some(({ words }) => countLowercaseWords(words) > 0);
  const isInlineLabel = spans.length <= MAX_INLINE_LABEL_SPAN_COUNT && spans.some(hasColon);
  return spans.filter((span, index) => {
    if (span.match) return isInlineLabel || hasColon(span);
    const text = span.words.join(' ');
    // A short number belongs to the sentence: `WITHIN 30 DAYS`, `over 20 years old`.
    if (!isMixedCase) return /\d{3}/.test(text);
    if (/^\d\d?$/.test(text)) return !hasLowercase(spans[index + 1]?.words ?? []);
    return !/[a-z]{2}|^[A-Z]?[a-z]\W*$/.test(text);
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

/** Types a label that no vocabulary lists by its ending: `EMBLEM NO`, `TITLE AND TAG NUMBER`. */
function findUnlistedLabelType(words: string[], spans: Span[]): PhraseType | undefined {
  if (spans.length === 1 || !NUMBER_LABEL_PATTERN.test(words.join(' '))) return undefined;
  const startsWithLabel = spans[0]?.match?.editCount === 0;
  if (toLookupKey(words[0] ?? '') === 'TITLE' && !startsWithLabel) return 'documentNumber';
  const isEndingUnmatched = spans.at(-1)?.words.length === 1;
  const isLabelRow = spans.filter(isReliable).length > 1;
  return isEndingUnmatched && !isLabelRow ? 'otherIdentifier' : undefined;
}

/** Splits a line into known phrases and remaining words, and drops its boilerplate sentences. */
export function segmentLine(words: string[]): Segment[] {
  const isLongSentence =
    countSentenceWords(words) > 1 || countLowercaseWords(words) >= MIN_SENTENCE_WORD_COUNT;
  const isAddress = ADDRESS_PATTERN.test(words.join(' '));
  let spans = findPhraseSpans(
    words,
    isLongSentence || isAddress ? findExactPhrase : findNearestPhrase,
  );
  const unlistedLabelType = findUnlistedLabelType(words, spans);
  if (unlistedLabelType) return [{ type: unlistedLabelType, text: words.join(' ') }];

  let otherWords = spans.flatMap((span) => (span.match ? [] : span.words));
  if (
    spans.some(isReliable) &&
    otherWords.every((word) => LABEL_FILLER_WORDS.has(toLookupKey(word) || word))
  ) {
    spans = spans.filter(({ match }) => match);
    otherWords = [];
  }

  return joinStatusMarkers(
    (isProse(words, otherWords) ? removeProse(spans) : spans).flatMap((span): Segment[] =>
      span.match && isCrediblePhrase(span, spans, otherWords)
        ? [{ type: span.match.type, text: span.words.join(' ') }]
        : span.words.map((text) => ({ type: 'word', text })),
    ),
  );
}
