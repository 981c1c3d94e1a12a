import type { Term } from './terms';
import {
  LABEL_DISTANCE,
  measureFieldDistance,
  measureLabelDistance,
  type TitlePage,
} from './titlePage';
import { isStateCode } from '../../usStates';

const BONUS_BY_CODE_LENGTH = [0, 0, 0.75, 2, 2.5];
const FULL_WORD_BONUS = 3;
const STATE_CODE_PENALTY = 0.5;
const NOISE_PENALTY = 3;
/** Letters whose two cases differ only in size. */
const CASE_AMBIGUOUS_LETTERS = /[ckopsuvwxz]/g;

/** True for a previous state, such as `UT`, or a county, such as `ORANGE`, at its own label. */
function isRegion(
  page: TitlePage,
  labelType: 'body' | 'color',
  { key, tokens: [token] }: Term,
): boolean {
  const regionDistance = measureLabelDistance(page, 'region', token);
  if (!isStateCode(key)) return regionDistance <= LABEL_DISTANCE.sameBlock;
  return regionDistance < measureLabelDistance(page, labelType, token);
}

/** Like `measureFieldDistance`, weighted by how unlikely `term` is to match a code by chance. */
export function measureCodeDistance(
  page: TitlePage,
  labelType: 'body' | 'color',
  term: Term,
  neighbors: (Term | undefined)[],
): number {
  if (isRegion(page, labelType, term)) return LABEL_DISTANCE.unrelated;

  const text = term.text.replace(CASE_AMBIGUOUS_LETTERS, (letter) => letter.toUpperCase());
  const isNoise = /^[a-z]/.test(text) || (term.key.length < 3 && /[a-z]/.test(text));
  return (
    measureFieldDistance(page, labelType, term, neighbors) -
    (BONUS_BY_CODE_LENGTH[term.key.length] ?? FULL_WORD_BONUS) +
    (isStateCode(term.key) ? STATE_CODE_PENALTY : 0) +
    (isNoise ? NOISE_PENALTY : 0)
  );
}
