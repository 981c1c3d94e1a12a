export const VIN_LENGTH = 17;
export const MIN_PRE_STANDARD_VIN_LENGTH = 5;
/** The first model year with a standard 17-character VIN. */
export const FIRST_STANDARD_VIN_YEAR = 1981;

const STANDARD_VIN_PATTERN = /^[A-HJ-NPR-Z0-9]{17}$/;

/** Uppercases `text` and removes the whitespace and dashes that people type or paste in a VIN. */
export function normalizeVin(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\u200B-\u2015-]/g, '')
    .toUpperCase();
}

/** True for 17 uppercase letters and digits without I, O or Q. Ignores the check digit. */
export function isStandardVin(vin: string): boolean {
  return STANDARD_VIN_PATTERN.test(vin);
}
