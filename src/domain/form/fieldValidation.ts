import { MAX_TEXT_LENGTHS } from '../deal/limits';
import { isValidZip } from '../deal/party';
import { parseYearInput } from '../modelYear';
import { parsePriceInput } from '../money';
import type { NumberInputError } from '../numberInput';
import { parseOdometerInput } from '../odometer';
import {
  getFieldKey,
  getFieldRole,
  type DealForm,
  type FieldKey,
  type FieldName,
  type FormValues,
} from './formFields';
import {
  FIRST_STANDARD_VIN_YEAR,
  isStandardVin,
  MIN_PRE_STANDARD_VIN_LENGTH,
  normalizeVin,
  VIN_LENGTH,
} from '../vin/vinFormat';

export type FieldError =
  | 'required'
  | 'signerRequired'
  | 'tooLong'
  | 'zipFormat'
  | 'vinCharacters'
  | 'vinForbiddenLetters'
  | 'vinLength'
  | 'vinPreStandardLength'
  | 'yearRange'
  | 'odometerFormat'
  | 'odometerRange'
  | 'priceFormat'
  | 'priceAmbiguous'
  | 'priceRange';

const REQUIRED_TEXT_KEYS: FieldKey[] = ['make', 'model', 'name'];

const ODOMETER_ERRORS: Record<NumberInputError, FieldError> = {
  empty: 'required',
  malformed: 'odometerFormat',
  ambiguous: 'odometerFormat',
  outOfRange: 'odometerRange',
};
const PRICE_ERRORS: Record<NumberInputError, FieldError> = {
  empty: 'required',
  malformed: 'priceFormat',
  ambiguous: 'priceAmbiguous',
  outOfRange: 'priceRange',
};

export function getMaxTextLength(fieldKey: FieldKey): number {
  const maxLengths: Partial<Record<FieldKey, number>> = MAX_TEXT_LENGTHS;
  return maxLengths[fieldKey] ?? Infinity;
}

/** True when the model year predates the standard 17-character VIN. */
export function isPreStandardVehicle(values: FormValues): boolean {
  const year = parseYearInput(values.year).value;
  return year !== null && year < FIRST_STANDARD_VIN_YEAR;
}

function validateVin(values: FormValues): FieldError | null {
  const vin = normalizeVin(values.vin);
  if (vin === '') return 'required';
  if (!/^[A-Z0-9]+$/.test(vin)) return 'vinCharacters';
  if (isPreStandardVehicle(values)) {
    const isLengthValid = vin.length >= MIN_PRE_STANDARD_VIN_LENGTH && vin.length <= VIN_LENGTH;
    return isLengthValid ? null : 'vinPreStandardLength';
  }
  if (vin.length !== VIN_LENGTH) return 'vinLength';
  return isStandardVin(vin) ? null : 'vinForbiddenLetters';
}

function validateYear(text: string): FieldError | null {
  const { error } = parseYearInput(text);
  return error && (error === 'empty' ? 'required' : 'yearRange');
}

function validateOdometer(values: FormValues): FieldError | null {
  const { error } = parseOdometerInput(values.odometer);
  if (error === 'empty' && values.odometerStatus === 'exempt') return null;
  return error && ODOMETER_ERRORS[error];
}

export function validatePrice(text: string): FieldError | null {
  const { error } = parsePriceInput(text);
  return error && PRICE_ERRORS[error];
}

/** Validates a free-text field that may be empty. */
export function validateOptionalText(fieldKey: FieldKey, text: string): FieldError | null {
  const trimmedText = text.trim();
  if (fieldKey === 'zip' && trimmedText !== '' && !isValidZip(trimmedText)) return 'zipFormat';
  return trimmedText.length > getMaxTextLength(fieldKey) ? 'tooLong' : null;
}

export function validateField(
  { values, roles }: DealForm,
  fieldName: FieldName,
): FieldError | null {
  const role = getFieldRole(fieldName);
  if (role !== null && !roles.includes(role)) return null;

  const text = values[fieldName];
  const fieldKey = getFieldKey(fieldName);
  if (fieldKey === 'vin') return validateVin(values);
  if (fieldKey === 'year') return validateYear(text);
  if (fieldKey === 'odometer') return validateOdometer(values);
  if (fieldKey === 'salePrice') return validatePrice(text);
  if (REQUIRED_TEXT_KEYS.includes(fieldKey) && text.trim() === '') {
    return role && values[`${role}.businessName`] ? 'signerRequired' : 'required';
  }
  return validateOptionalText(fieldKey, text);
}
