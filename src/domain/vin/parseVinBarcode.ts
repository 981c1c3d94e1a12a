import { hasValidCheckDigit } from './checkDigit';
import { decodeVin } from './decodeVin';
import { isStandardVin, VIN_LENGTH } from './vinFormat';

const MAX_DATA_LENGTH = 1024;
/** Many labels prefix the VIN with `I`, which no VIN contains. */
const IMPORT_PREFIX_PATTERN = /^I/;

/** Excludes all-digit numbers, one in 11 of which passes the check digit. */
function isVinCandidate(text: string): boolean {
  return isStandardVin(text) && /[A-Z]/.test(text);
}

/** Finds a VIN at either end of a longer field, such as one with a Code 39 check character. */
function findEmbeddedVin(fields: string[]): string | undefined {
  return fields
    .flatMap((field) => [field.slice(0, VIN_LENGTH), field.slice(-VIN_LENGTH)])
    .find((text) => isVinCandidate(text) && hasValidCheckDigit(text) && decodeVin(text)?.model);
}

/**
 * Extracts the VIN from the Code 39, Data Matrix or QR payload of a vehicle's label. A VIN with a
 * wrong check digit is returned only if it decodes, because imported vehicles can lack that digit.
 */
export function parseVinBarcode(data: string): string | null {
  if (data.length > MAX_DATA_LENGTH) {
    return null;
  }
  const fields = data
    .toUpperCase()
    .split(/[^A-Z0-9]+/)
    .map((field) => field.replace(IMPORT_PREFIX_PATTERN, ''));
  const candidates = fields.filter(isVinCandidate);
  return (
    candidates.find(hasValidCheckDigit) ??
    findEmbeddedVin(fields) ??
    candidates.find((candidate) => decodeVin(candidate) !== null) ??
    null
  );
}
