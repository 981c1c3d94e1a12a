import { hasValidCheckDigit } from '../../vin/checkDigit';
import { decodeVin } from '../../vin/decodeVin';
import { isSameMake } from '../../vin/vehicleNames';
import { isStandardVin, VIN_LENGTH } from '../../vin/vinFormat';
import { matchTerms, type FieldMatch, type Term } from '../text/terms';

const LOOKALIKES: Partial<Record<string, string>> = {
  S: '5',
  5: 'S',
  B: '8',
  8: 'B',
  Z: '2',
  2: 'Z',
};
/** A document number with one misread digit has one letter; a VIN has more. */
const MIN_LETTER_COUNT = 2;
const MIN_PRINTED_DIGIT_COUNT = 4;

/** Replaces the letters that a standard VIN cannot contain with the digits that they resemble. */
function replaceInvalidLetters(key: string): string {
  return key.replace(/[OQ]/g, '0').replace(/I/g, '1');
}

function parseVin(key: string): string | undefined {
  if (key.length !== VIN_LENGTH) return undefined;
  const vin = replaceInvalidLetters(key);
  const hasLetters = vin.replace(/\d/g, '').length >= MIN_LETTER_COUNT;
  const hasDigits = key.replace(/\D/g, '').length >= MIN_PRINTED_DIGIT_COUNT;
  return isStandardVin(vin) && hasLetters && hasDigits && !/^\d{8}/.test(vin) ? vin : undefined;
}

function hasNumericSerial(vin: string): boolean {
  return /\d{4}$/.test(vin);
}

/** One string in 11 passes the check digit by chance, so a doubtful candidate must also decode. */
function isVerifiedVin(vin: string): boolean {
  return hasValidCheckDigit(vin) && hasNumericSerial(vin) && decodeVin(vin) !== null;
}

/** Finds a VIN that OCR joined to its label or to the neighboring value. */
function findEmbeddedVin({ key, tokens }: Term): string | undefined {
  if (tokens.length > 1) return undefined;
  for (let start = 0; start + VIN_LENGTH <= key.length; start++) {
    const vin = parseVin(key.slice(start, start + VIN_LENGTH));
    if (vin && isVerifiedVin(vin)) return vin;
  }
  return undefined;
}

/** True for one word, or for a line that holds only a VIN with spurious spaces. */
function isSingleValue({ value, term }: FieldMatch<string>): boolean {
  if (term.tokens.length === 1) return true;
  const hasWordOrDate = term.tokens.some(({ text }) => /^[A-Za-z]{4,}\W*$|[/$,]/.test(text));
  return term.isIsolated && !hasWordOrDate && hasNumericSerial(value) && !/^\d{4}/.test(value);
}

/** Returns the 17-character candidate that passes the check digit, or else the first. */
export function extractVin(terms: Term[]): FieldMatch<string> | undefined {
  const candidates = matchTerms(terms, (term) => parseVin(term.key) ?? findEmbeddedVin(term));
  const singleValues = candidates.filter(isSingleValue);
  return (
    singleValues.find(({ value }) => isVerifiedVin(value)) ??
    singleValues.find(({ value }) => hasValidCheckDigit(value)) ??
    candidates.find(({ value }) => isVerifiedVin(value)) ??
    singleValues[0]
  );
}

/**
 * Replaces one misread character of `vin`. Returns undefined unless `vin` is invalid and exactly
 * one replacement passes the check digit and decodes to `year` and `make`.
 */
export function repairVin(vin: string, year: number, make: string): string | undefined {
  if (hasValidCheckDigit(vin)) return undefined;
  const [repairedVin, ...otherRepairs] = [...vin]
    .map(
      (character, index) =>
        vin.slice(0, index) + (LOOKALIKES[character] ?? character) + vin.slice(index + 1),
    )
    .filter(hasValidCheckDigit)
    .filter((candidate) => {
      const decodedVin = decodeVin(candidate);
      return decodedVin?.year === year && isSameMake(decodedVin.make, make);
    });
  return repairedVin && otherRepairs.length === 0 && hasNumericSerial(repairedVin)
    ? repairedVin
    : undefined;
}
