import { isStandardVin } from './vinFormat';

const CHECK_DIGIT_INDEX = 8;
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
/** The transliterated value of a character (49 CFR 565.15) is its index here, modulo 10. */
const TRANSLITERATION = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';

/** Computes position 9 of `vin`, which must satisfy `isStandardVin`. */
export function computeCheckDigit(vin: string): string {
  const weightedSum = POSITION_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * (TRANSLITERATION.indexOf(vin.charAt(index)) % 10),
    0,
  );
  const remainder = weightedSum % 11;
  return remainder === 10 ? 'X' : String(remainder);
}

export function hasValidCheckDigit(vin: string): boolean {
  return isStandardVin(vin) && vin.charAt(CHECK_DIGIT_INDEX) === computeCheckDigit(vin);
}
