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
  const bonus = BONUS_BY_CODE_LENGTH[term.key.length] ?? FULL_WORD_BONUS;
  return measureFieldDistance(page, labelType, term, neighbors) - bonus;
}
