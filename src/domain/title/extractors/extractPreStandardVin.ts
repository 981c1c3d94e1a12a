import type { NumberAssignment } from './assignNumbers';
import { FIRST_STANDARD_VIN_YEAR, VIN_LENGTH } from '../../vin/vinFormat';
import type { FieldMatch } from '../text/terms';

/** Without a year, a longer value is taken for a standard VIN that lost characters. */
const MAX_LENGTH_WITHOUT_YEAR = 13;

/** Reads the VIN of a vehicle from before 1981, which has no fixed length, by its label. */
export function extractPreStandardVin(
  { assigned }: NumberAssignment,
  year: number | undefined,
): FieldMatch<string> | undefined {
  const term = assigned.find(({ labelType }) => labelType === 'vin')?.term;
  if (!term || term.key.length > VIN_LENGTH) return undefined;
  const isPreStandard =
    year === undefined
      ? term.key.length <= MAX_LENGTH_WITHOUT_YEAR
      : year < FIRST_STANDARD_VIN_YEAR;
  return isPreStandard
    ? { value: term.key.replace(/O/g, '0').replace(/I/g, '1'), term }
    : undefined;
}
