import { hasConnector, isLenderName } from './partyNames';
import { BUSINESS_SUFFIXES, LENDER_WORDS } from '../vocabulary/nameWords';
import { toLookupKey } from '../vocabulary/wordList';

/** Decides whether `left` and `right`, the two sides of a word boundary, are different names. */
type BoundaryRule = (left: string[], right: string[]) => boolean;

const MIN_NAME_WORD_COUNT = 2;
const LENDER_QUALIFIERS = ['AUTO', 'MOTOR', 'FEDERAL', 'NATIONAL', 'STATE', 'COMMUNITY'];

function isBusinessWord(word = ''): boolean {
  return BUSINESS_SUFFIXES.has(toLookupKey(word)) || LENDER_WORDS.has(word);
}

const isRepeatedName: BoundaryRule = (left, right) => left[0] === right[0] && left[1] === right[1];

const followsBusiness: BoundaryRule = (left, [word = '']) =>
  isBusinessWord(left.at(-1)) && !isBusinessWord(word) && !/^(?:OF|AND|&)$/.test(word);

const startsWithSurname: BoundaryRule = (_, [word = '', nextWord]) =>
  word.endsWith(',') && !isBusinessWord(nextWord);

const startsLender: BoundaryRule = (left, right) => {
  const [word, nextWord = ''] = right;
  const precedesLenderWord = LENDER_WORDS.has(nextWord) || LENDER_QUALIFIERS.includes(nextWord);
  const isStart = hasConnector(left.at(-1) ?? '') || word === 'FIRST' || precedesLenderWord;
  return isStart && isLenderName(right.join(' '));
};

/** Splits a line in which OCR joined the names of two neighboring columns. */
export function splitNameColumns(text: string): string[] {
  const words = text.split(' ');
  for (const isBoundary of [isRepeatedName, followsBusiness, startsWithSurname, startsLender]) {
    for (let index = MIN_NAME_WORD_COUNT; index <= words.length - MIN_NAME_WORD_COUNT; index++) {
      const [left, right] = [words.slice(0, index), words.slice(index)];
      if (isBoundary(left, right)) return [left.join(' '), right.join(' ')];
    }
  }
  return [text];
}
