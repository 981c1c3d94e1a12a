import type { VehicleClues } from './vehicleClues';
import { findLowestCost } from '../collections';
import { matchTerms, type FieldMatch, type Term } from '../text/terms';
import {
  LABEL_DISTANCE,
  measureLabelDistance,
  measureNeighborDistance,
  type TitlePage,
} from '../text/titlePage';

const YEAR_PATTERN = /^(?:19\d\d|20[0-3]\d)(?!\w|[.,/-]\d)/;
const VIN_AGREEMENT_BONUS = 4;
const TWO_DIGIT_PENALTY = 5.5;

function parseYear({ text, tokens }: Term, vinYear: number | undefined): number | undefined {
  if (tokens.length === 1 && YEAR_PATTERN.test(text)) return Number(text.slice(0, 4));
  return text === vinYear?.toString().slice(2) ? vinYear : undefined;
}

export function extractYear(
  page: TitlePage,
  { decodedVin, neighbors }: VehicleClues,
): FieldMatch<number> | undefined {
  return findLowestCost(
    matchTerms(page.terms, (term) => parseYear(term, decodedVin?.year)),
    ({ value, term }) =>
      // Registration and tax years have a label too, but only the model year is beside the make.
      Math.min(
        measureLabelDistance(page, 'year', term.tokens[0]) + LABEL_DISTANCE.sameRow,
        measureNeighborDistance(term, neighbors),
      ) -
      (value === decodedVin?.year ? VIN_AGREEMENT_BONUS : 0) +
      (term.key.length === 2 ? TWO_DIGIT_PENALTY : 0),
    LABEL_DISTANCE.far,
  );
}
