import { readLicenseAddress } from './licenseAddress';
import { readIssuerId, readLicenseElements } from './licenseElements';
import { readLicenseName } from './licenseName';
import type { Party } from '../deal/types';

export type LicenseFields = Pick<
  Party,
  'name' | 'address1' | 'address2' | 'city' | 'state' | 'zip' | 'licenseNo'
>;

/** Exceeds the 2,710 characters that one PDF417 symbol can hold. */
const MAX_DATA_LENGTH = 3000;

/**
 * Reads the AAMVA PDF417 barcode of a driver's license or ID card. A missing value is empty.
 * Returns null when `data` is another kind of barcode or has no name.
 */
export function parseLicenseBarcode(data: string): LicenseFields | null {
  if (data.length > MAX_DATA_LENGTH) {
    return null;
  }
  const elements = readLicenseElements(data);
  const name = readLicenseName(elements, readIssuerId(data));
  if (name === '') {
    return null;
  }
  return { name, ...readLicenseAddress(elements), licenseNo: elements.DAQ ?? '' };
}
