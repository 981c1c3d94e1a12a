import type { LicenseElements } from './licenseElements';
import type { Party } from '../deal/types';
import { isStateCode } from '../usStates';

type Address = Pick<Party, 'address1' | 'address2' | 'city' | 'state' | 'zip'>;

const ZIP_PATTERN = /^(\d{5})[- ]?(\d{4})?/;
const UNKNOWN_ZIP_EXTENSION = '0000';

/** Returns `12345` or `12345-6789`; empty for a postal code that is not a US ZIP code. */
function formatZip(postalCode: string): string {
  const [, zip = '', extension = UNKNOWN_ZIP_EXTENSION] = ZIP_PATTERN.exec(postalCode) ?? [];
  return extension === UNKNOWN_ZIP_EXTENSION ? zip : `${zip}-${extension}`;
}

/**
 * Prefers the mailing address. Some version 01 cards have only a residence address, and some have a
 * residence street with a mailing city.
 */
function selectAddressElements(elements: LicenseElements): Partial<Record<keyof Address, string>> {
  if (elements.DAG) {
    const { DAG: address1, DAH: address2, DAI: city, DAJ: state, DAK: zip } = elements;
    return { address1, address2, city, state, zip };
  }
  return {
    address1: elements.DAL,
    address2: elements.DAM ?? elements.DAH,
    city: elements.DAN ?? elements.DAI,
    state: elements.DAO ?? elements.DAJ,
    zip: elements.DAP ?? elements.DAK,
  };
}

export function readLicenseAddress(elements: LicenseElements): Address {
  const {
    address1 = '',
    address2 = '',
    city = '',
    state = '',
    zip = '',
  } = selectAddressElements(elements);
  const stateCode = state.toUpperCase();
  // Wyoming repeats the city, state and ZIP code as the second address line.
  const isCityRepeated = address2.replace(',', '').startsWith(`${city} ${state} `);
  return {
    address1,
    address2: isCityRepeated ? '' : address2,
    city,
    state: isStateCode(stateCode) ? stateCode : '',
    zip: formatZip(zip),
  };
}
