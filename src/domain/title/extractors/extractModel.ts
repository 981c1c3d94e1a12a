import type { VehicleClues } from './vehicleClues';
import { listModelNames } from '../../vin/vehicleNames';
import { findLowestCost } from '../collections';
import { isAbbreviation, isMisreading } from '../text/abbreviations';
import { findUnlistedValue } from '../text/findUnlistedValue';
import { keepLongestMatches, matchTerms, type FieldMatch, type Term } from '../text/terms';
import {
  LABEL_DISTANCE,
  measureFieldDistance,
  measureLabelDistance,
  type TitlePage,
} from '../text/titlePage';
import { findBodies } from '../vocabulary/bodies';
import { listClassicModelNames } from '../vocabulary/classicModels';
import { COLORS_BY_CODE } from '../vocabulary/colors';
import { toLookupKey } from '../vocabulary/wordList';

const MIN_TRUNCATED_LENGTH = 3;

function isTruncation(key: string, modelKey: string): boolean {
  return key.length >= MIN_TRUNCATED_LENGTH && modelKey.startsWith(key);
}

/** True for a contraction, such as `SLVRDO`, or a misreading. */
function isVariant(key: string, modelKey: string): boolean {
  if (key.length < MIN_TRUNCATED_LENGTH || modelKey === '') return false;
  return isAbbreviation(key, modelKey) || isMisreading(key, modelKey);
}

/** Returns undefined for a truncation that several models share, such as `COR` on a Chevrolet. */
function expandTruncation(key: string, modelsByKey: Map<string, string>): string | undefined {
  const [modelKey, ...otherKeys] = [...modelsByKey.keys()]
    .filter((candidate) => isTruncation(key, candidate))
    .sort();
  const isUnique = modelKey && otherKeys.every((otherKey) => otherKey.startsWith(modelKey));
  return isUnique ? modelsByKey.get(modelKey) : undefined;
}

/** Rejects noise, and a code nearer to its other field's label: `SIL` is Silver or Silverado. */
function canBeModel(page: TitlePage, { text, key, tokens: [token] }: Term): boolean {
  const compareLabelDistance = (labelType: 'color' | 'body') =>
    measureLabelDistance(page, labelType, token) - measureLabelDistance(page, 'model', token);
  if (COLORS_BY_CODE.has(key) && compareLabelDistance('color') < 0) return false;
  if (findBodies(key) && compareLabelDistance('body') <= 0) return false;
  return /^[A-Z\d]/.test(text);
}

/** Omits a model that it cannot expand when the VIN encodes one, which the form fills instead. */
export function extractModel(
  page: TitlePage,
  { decodedVin, neighbors }: VehicleClues,
  make: string,
): FieldMatch<string> | undefined {
  const vinModel = decodedVin?.model ?? '';
  const vinModelKey = toLookupKey(vinModel);
  const models = [...listClassicModelNames(make), ...listModelNames(make)];
  const modelsByKey = new Map(models.map((model) => [toLookupKey(model), model]));

  const findModel = (maxDistance: number, parseKey: (key: string) => string | undefined) => {
    const matches = matchTerms(page.terms, ({ key }) => parseKey(key)).filter(
      ({ term }) => term.key === vinModelKey || canBeModel(page, term),
    );
    return findLowestCost(
      keepLongestMatches(matches),
      ({ term }) => measureFieldDistance(page, 'model', term, neighbors),
      maxDistance,
    );
  };
  // The less certain a reading is, the nearer to its label it must be.
  const { unrelated, far, sameRow, nearby } = LABEL_DISTANCE;
  const listedModel =
    findModel(unrelated, (key) => (key === vinModelKey ? vinModel : undefined)) ??
    findModel(far, (key) =>
      isTruncation(key, vinModelKey) ? (modelsByKey.get(key) ?? vinModel) : undefined,
    ) ??
    findModel(sameRow, (key) =>
      key.length >= MIN_TRUNCATED_LENGTH ? modelsByKey.get(key) : undefined,
    ) ??
    findModel(sameRow, (key) => (isVariant(key, vinModelKey) ? vinModel : undefined));
  if (listedModel || vinModel) return listedModel;
  return (
    findModel(nearby, (key) => expandTruncation(key, modelsByKey)) ??
    findUnlistedValue(page, 'model')
  );
}
