import { getIsoDateYear } from '../calendarDate';
import type { ReviewWarning } from '../deal/types';
import { parseYearInput } from '../modelYear';
import { isOdometerExemptByAge, parseOdometerInput } from '../odometer';
import { isPreStandardVehicle } from './fieldValidation';
import type { DealForm, FieldName } from './formFields';
import { hasValidCheckDigit } from '../vin/checkDigit';
import { isStandardVin, normalizeVin } from '../vin/vinFormat';

function hasWrongCheckDigit({ values }: DealForm): boolean {
  const vin = normalizeVin(values.vin);
  return isStandardVin(vin) && !hasValidCheckDigit(vin) && !isPreStandardVehicle(values);
}

function hasRepairedVin({ values, repairedVin }: DealForm): boolean {
  return repairedVin !== '' && normalizeVin(values.vin) === repairedVin;
}

function hasPreviousSaleReading({ values, titleOdometer, fieldSources }: DealForm): boolean {
  return (
    titleOdometer !== null &&
    fieldSources.odometer !== 'manual' &&
    values.odometerStatus !== 'exempt'
  );
}

function hasReadingBelowTitle({ values, titleOdometer }: DealForm): boolean {
  const reading = parseOdometerInput(values.odometer).value;
  if (reading === null || titleOdometer === null) return false;
  return reading < titleOdometer && values.odometerStatus === 'actual';
}

function hasExemptionNotByAge({ values }: DealForm): boolean {
  const year = parseYearInput(values.year).value;
  if (year === null || values.odometerStatus !== 'exempt') return false;
  return !isOdometerExemptByAge(year, getIsoDateYear(values.saleDate));
}

interface WarningRule {
  /** The field that the warning is shown under. Changing it withdraws a confirmation. */
  fieldName: FieldName;
  isTriggered(form: DealForm): boolean;
}

export const WARNING_RULES: Record<ReviewWarning, WarningRule> = {
  vinCheckDigit: { fieldName: 'vin', isTriggered: hasWrongCheckDigit },
  vinRepaired: { fieldName: 'vin', isTriggered: hasRepairedVin },
  odometerFromTitle: { fieldName: 'odometer', isTriggered: hasPreviousSaleReading },
  odometerBelowTitle: { fieldName: 'odometer', isTriggered: hasReadingBelowTitle },
  exemptionNotByAge: { fieldName: 'odometerStatus', isTriggered: hasExemptionNotByAge },
};

export function isWarningPending(form: DealForm, warning: ReviewWarning): boolean {
  return WARNING_RULES[warning].isTriggered(form) && !form.confirmedWarnings.includes(warning);
}

export function confirmWarning(form: DealForm, warning: ReviewWarning): DealForm {
  return { ...form, confirmedWarnings: [...form.confirmedWarnings, warning] };
}
