import type { Term } from './terms';
import { measureFieldDistance, type TitlePage } from './titlePage';
import { isStateCode } from '../../usStates';

const BONUS_BY_CODE_LENGTH = [0, 0, 0.75, 2, 2.5];
const FULL_WORD_BONUS = 3;
const STATE_CODE_PENALTY = 0.5;
const NOISE_PENALTY = 3;
/** Letters whose two cases differ only in size. */
const CASE_AMBIGUOUS_LETTERS = /[ckopsuvwxz]/g;

/** Like `measureFieldDistance`, weighted by how unlikely `term` is to match a code by chance. */
export function measureCodeDistance(
  page: TitlePage,
  labelType: 'body' | 'color',
  term: Term,
  neighbors: (Term | undefined)[],
): number {
  const text = term.text.replace(CASE_AMBIGUOUS_LETTERS, (letter) => letter.toUpperCase());
  const isNoise = /^[a-z]/.test(text) || (term.key.length < 3 && /[a-z]/.test(text));
  return (
    measureFieldDistance(page, labelType, term, neighbors) -
    (BONUS_BY_CODE_LENGTH[term.key.length] ?? FULL_WORD_BONUS) +
    (isStateCode(term.key) ? STATE_CODE_PENALTY : 0) +
    (isNoise ? NOISE_PENALTY : 0)
  );
}
