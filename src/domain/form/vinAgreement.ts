import { parseFormVehicle } from './formConversion';
import type { FormValues } from './formFields';
import { formatVehicleName } from '../deal/dealText';
import { hasValidCheckDigit } from '../vin/checkDigit';
import { decodeVin } from '../vin/decodeVin';
import { isSameMake } from '../vin/vehicleNames';

export interface VinAgreement {
  /** The vehicle that the VIN decodes to, such as `2003 Honda Accord`. */
  vehicleName: string;
  /** False when the form's year or make differs from the VIN's. */
  isConsistent: boolean;
}

/** Returns null when the VIN fails its check digit or is not in the table. */
export function getVinAgreement(values: FormValues): VinAgreement | null {
  const { vin, year, make } = parseFormVehicle(values);
  const decodedVin = hasValidCheckDigit(vin) ? decodeVin(vin) : null;
  if (!decodedVin) return null;
  const isYearConsistent = year === null || year === decodedVin.year;
  const isMakeConsistent = make === '' || isSameMake(make, decodedVin.make);
  return {
    vehicleName: formatVehicleName(decodedVin),
    isConsistent: isYearConsistent && isMakeConsistent,
  };
}
