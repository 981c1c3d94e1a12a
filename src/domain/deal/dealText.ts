import { joinNonEmpty } from '../text';
import type { Party, Vehicle } from './types';

/** Returns, for example, `2003 Honda Accord`; empty when no part is known. */
export function formatVehicleName(vehicle: Pick<Vehicle, 'year' | 'make' | 'model'>): string {
  return joinNonEmpty([vehicle.year?.toString(), vehicle.make, vehicle.model], ' ');
}

/** Returns the non-empty lines among street (with unit) and `City, ST 12345`. */
export function formatAddressLines(party: Party): string[] {
  const street = joinNonEmpty([party.address1, party.address2], ', ');
  const locality = joinNonEmpty([party.city, joinNonEmpty([party.state, party.zip], ' ')], ', ');
  return [street, locality].filter((line) => line !== '');
}
