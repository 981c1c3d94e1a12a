import type { VehicleClues } from './vehicleClues';
import { findLowestCost } from '../collections';
import { measureCodeDistance } from '../text/measureCodeDistance';
import { keepLongestMatches, matchTerms, type FieldMatch } from '../text/terms';
import { LABEL_DISTANCE, type TitlePage } from '../text/titlePage';
import { canMeanBody, findBodies } from '../vocabulary/bodies';

const VIN_AGREEMENT_BONUS = 2;

/** Expands a body code. The VIN chooses among its meanings: `4D` is a sedan or a pickup. */
export function extractBody(
  page: TitlePage,
  { decodedVin, neighbors }: VehicleClues,
): FieldMatch<string> | undefined {
  const vinBody = decodedVin?.body ?? '';
  const matches = matchTerms(page.terms, ({ key }) => {
    const bodies = findBodies(key);
    const agreesWithVin = bodies ? bodies.includes(vinBody) : canMeanBody(key, vinBody);
    return agreesWithVin ? vinBody : bodies?.[0];
  });
  return findLowestCost(
    keepLongestMatches(matches),
    ({ value, term }) =>
      measureCodeDistance(page, 'body', term, neighbors) -
      (value === vinBody ? VIN_AGREEMENT_BONUS : 0),
    LABEL_DISTANCE.sameRow,
  );
}
