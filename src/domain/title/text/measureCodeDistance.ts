import type { Term } from './terms';
import { measureFieldDistance, type TitlePage } from './titlePage';
import { isStateCode } from '../../usStates';

const BONUS_BY_CODE_LENGTH = [0, 0, 0, 1.5, 2];
const FULL_WORD_BONUS = 3;
const STATE_CODE_PENALTY = 0.5;
const SPECK_PENALTY = 4;

/** Like `measureFieldDistance`, weighted by how unlikely `term` is to match a code by chance. */
export function measureCodeDistance(
  page: TitlePage,
  labelType: 'body' | 'color',
  term: Term,
  neighbors: (Term | undefined)[],
): number {
  const isSpeck = /^[a-z]/.test(term.text) || (term.key.length <= 3 && /[a-z]/.test(term.text));
  return (
    measureFieldDistance(page, labelType, term, neighbors) -
    (BONUS_BY_CODE_LENGTH[term.key.length] ?? FULL_WORD_BONUS) +
    (isStateCode(term.key) ? STATE_CODE_PENALTY : 0) +
    (isSpeck ? SPECK_PENALTY : 0)
  );
}
