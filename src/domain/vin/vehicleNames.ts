import { COMMON_MAKES } from './commonMakes';
import { readModelNames } from './vinTable';

/** A shorter prefix is not an abbreviation: `Ram` is not short for `Rambler`. */
const MIN_ABBREVIATION_LENGTH = 4;
const CORPORATE_WORD_PATTERN = /\b(motors?|motorcycles?|trucks?|company|corp|inc)\b/g;

/** Maps the nicknames and title codes of a make to one normalized name. */
const MAKE_ALIASES = new Map([
  ['american', 'amc'],
  ['benz', 'mercedesbenz'],
  ['caddy', 'cadillac'],
  ['chevy', 'chevrolet'],
  ['dmc', 'delorean'],
  ['frht', 'freightliner'],
  ['fuso', 'mitsubishifuso'],
  ['harley', 'harleydavidson'],
  ['hd', 'harleydavidson'],
  ['intl', 'international'],
  ['kawk', 'kawasaki'],
  ['kw', 'kenworth'],
  ['lexs', 'lexus'],
  ['lndr', 'landrover'],
  ['mb', 'mercedesbenz'],
  ['mercedes', 'mercedesbenz'],
  ['mercedesamg', 'mercedesbenz'],
  ['merz', 'mercedesbenz'],
  ['mnni', 'mini'],
  ['ptrb', 'peterbilt'],
  ['rangerover', 'landrover'],
  ['rover', 'landrover'],
  ['strn', 'saturn'],
  ['suzi', 'suzuki'],
  ['toyt', 'toyota'],
  ['volkswagon', 'volkswagen'],
  ['vw', 'volkswagen'],
]);

/** Pairs of normalized makes under either of which one vehicle can be titled. */
const RELATED_MAKES: [string, string][] = [
  ['amc', 'jeep'],
  ['amgeneral', 'hummer'],
  ['chevrolet', 'geo'],
  ['datsun', 'nissan'],
  ['dodge', 'ram'],
  ['dodge', 'sprinter'],
  ['freightliner', 'sprinter'],
  ['genesis', 'hyundai'],
  ['icbus', 'international'],
  ['international', 'navistar'],
  ['maybach', 'mercedesbenz'],
  ['mercedesbenz', 'sprinter'],
  ['piaggio', 'vespa'],
  ['polaris', 'slingshot'],
  ['scion', 'toyota'],
];

function normalizeMake(make: string): string {
  const compactMake = make
    .toLowerCase()
    .replace(CORPORATE_WORD_PATTERN, '')
    .replace(/[^a-z0-9]/g, '');
  return MAKE_ALIASES.get(compactMake) ?? compactMake;
}

/** True when two normalized makes are equal or one is a prefix of the other, such as `olds`. */
function matchesMake(first: string, second: string): boolean {
  if (Math.min(first.length, second.length) < MIN_ABBREVIATION_LENGTH) {
    return first === second;
  }
  return first.startsWith(second) || second.startsWith(first);
}

/** Lists the widely known makes. `decodeVin` also returns makes outside this list. */
export function listMakeNames(): string[] {
  return [...COMMON_MAKES];
}

/** Lists the models since 1981 of a make in `listMakeNames`, given in any case or by an alias. */
export function listModelNames(make: string): string[] {
  const normalizedMake = normalizeMake(make);
  const commonMake = COMMON_MAKES.find((name) => normalizeMake(name) === normalizedMake);
  return commonMake ? readModelNames(commonMake) : [];
}

/** True when `first` and `second` can name the make of one vehicle. */
export function isSameMake(first: string, second: string): boolean {
  const firstMake = normalizeMake(first);
  const secondMake = normalizeMake(second);
  const isEitherMake = (make: string) =>
    matchesMake(make, firstMake) || matchesMake(make, secondMake);
  return (
    matchesMake(firstMake, secondMake) || RELATED_MAKES.some((pair) => pair.every(isEitherMake))
  );
}
