import type { VehicleClues } from './vehicleClues';
import { isSameMake, listMakeNames } from '../../vin/vehicleNames';
import { findLowestCost } from '../collections';
import { isAbbreviation, isMisreading } from '../text/abbreviations';
import { findUnlistedValue } from '../text/findUnlistedValue';
import { keepLongestMatches, matchTerms, type FieldMatch } from '../text/terms';
import { LABEL_DISTANCE, measureFieldDistance, type TitlePage } from '../text/titlePage';
import { MAKES_BY_CODE } from '../vocabulary/makes';
import { toLookupKey } from '../vocabulary/wordList';

const MIN_TRUNCATED_LENGTH = 3;
const MIN_MISREAD_LENGTH = 6;
const VIN_AGREEMENT_BONUS = 5;
/** Prefers `DODGE` to the related make in its model name, `RAM 1500`. */
const EXACT_VIN_MAKE_BONUS = 3;
const LISTED_CODE_BONUS = 2;

const MAKES_BY_KEY = [...listMakeNames(), ...new Set(MAKES_BY_CODE.values())].map((make) => ({
  make,
  makeKey: toLookupKey(make),
}));

function parseMake(key: string, vinMake: string | undefined): string | undefined {
  const listedMake = MAKES_BY_CODE.get(key);
  if (key.length < MIN_TRUNCATED_LENGTH || toLookupKey(listedMake ?? '') === key) return listedMake;

  // The VIN decides between the readings of a code: `MERC` is Mercury or Mercedes-Benz.
  const vinMakeKey = toLookupKey(vinMake ?? '');
  if (isAbbreviation(key, vinMakeKey) || isMisreading(key, vinMakeKey)) return vinMake;
  if (listedMake || /\d/.test(key)) return listedMake;

  const matches = MAKES_BY_KEY.filter(
    ({ makeKey }) =>
      makeKey[0] === key[0] &&
      (makeKey.startsWith(key) || (key.length >= MIN_MISREAD_LENGTH && isMisreading(key, makeKey))),
  );
  return new Set(matches.map(({ makeKey }) => makeKey)).size === 1 ? matches[0]?.make : undefined;
}

export function extractMake(
  page: TitlePage,
  { decodedVin, neighbors }: VehicleClues,
): FieldMatch<string> | undefined {
  const years = page.terms.filter(({ text }) => /^(?:19|20)\d\d$/.test(text));
  const terms = page.terms.filter(({ text }) => /^[a-z]{0,2}[A-Z]/.test(text));
  const listedMake = findLowestCost(
    keepLongestMatches(matchTerms(terms, ({ key }) => parseMake(key, decodedVin?.make))),
    ({ value, term }) =>
      measureFieldDistance(page, 'make', term, [...neighbors, ...years]) -
      (decodedVin && isSameMake(value, decodedVin.make) ? VIN_AGREEMENT_BONUS : 0) -
      (value === decodedVin?.make ? EXACT_VIN_MAKE_BONUS : 0) -
      (MAKES_BY_CODE.has(term.key) ? LISTED_CODE_BONUS : 0),
    LABEL_DISTANCE.sameRow,
  );
  return listedMake ?? (decodedVin ? undefined : findUnlistedValue(page, 'make'));
}
