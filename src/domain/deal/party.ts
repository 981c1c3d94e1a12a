import { collapseWhitespace } from '../text';
import { isStateCode } from '../usStates';
import type { Party, PartyRole } from './types';

/** In form order. */
export const PARTY_KEYS = [
  'businessName',
  'name',
  'address1',
  'address2',
  'city',
  'state',
  'zip',
  'phone',
  'licenseNo',
] as const satisfies (keyof Party)[];

const ZIP_PATTERN = /^(\d{5})(?:[ -]?(\d{4}))?$/;
const BUSINESS_SUFFIX_PATTERN =
  /\s(inc|incorporated|llc|l\.l\.c|llp|ltd|corp|corporation|company|motors|auto sales)\.?$/i;

export function isValidZip(text: string): boolean {
  return ZIP_PATTERN.test(text.trim());
}

/** Writes a ZIP+4 as `12345-6789`, and leaves other text as it is. */
function normalizeZip(text: string): string {
  const [, zipCode, extension] = ZIP_PATTERN.exec(text) ?? [];
  return extension ? `${zipCode}-${extension}` : text;
}

/** Builds a party from typed text. `getInput` returns the text of one field. */
export function parseParty(getInput: (key: keyof Party) => string): Party {
  const getText = (key: keyof Party) => collapseWhitespace(getInput(key));
  const state = getText('state');
  return {
    name: getText('name'),
    businessName: getText('businessName'),
    address1: getText('address1'),
    address2: getText('address2'),
    city: getText('city'),
    state: isStateCode(state) ? state : '',
    zip: normalizeZip(getText('zip')),
    phone: getText('phone'),
    licenseNo: getText('licenseNo'),
  };
}

/** Returns the name of the business, or of the person when the party is not a business. */
export function getPartyName(party: Pick<Party, 'name' | 'businessName'>): string {
  return party.businessName || party.name;
}

export function isBusinessName(name: string): boolean {
  return BUSINESS_SUFFIX_PATTERN.test(name);
}

export function hasCompleteAddress(party: Party): boolean {
  return [party.address1, party.city, party.state, party.zip].every((text) => text !== '');
}

export function isBuyerRole(role: PartyRole): boolean {
  return role === 'buyer' || role === 'coBuyer';
}
