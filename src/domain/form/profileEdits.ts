import { getPartyValues, parseFormParty } from './formConversion';
import { setFieldValues } from './formEdits';
import type { DealForm, FormValues } from './formFields';
import { dismissSuggestedCoSeller } from './scanEdits';
import { splitSearchWords } from '../deal/dealSearch';
import { getPartyName, PARTY_KEYS } from '../deal/party';
import type { Party, SellerProfile } from '../deal/types';

const ADDRESS_DETAIL_KEYS: (keyof Party)[] = ['address2', 'city', 'state', 'zip'];

/** Ignores case, accents and word order, because titles print `WHITLOCK, DANA`. */
function hasSameWords(first: string, second: string): boolean {
  return splitSearchWords(first).sort().join() === splitSearchWords(second).sort().join();
}

function getMissingSellerValues({ values }: DealForm, profile: SellerProfile): Partial<FormValues> {
  const seller = parseFormParty(values, 'seller');
  // The profile's unit or ZIP would be wrong for another street.
  const hasOtherStreet = seller.address1 !== '' && !hasSameWords(seller.address1, profile.address1);
  const missingValues: Partial<FormValues> = {};
  for (const key of PARTY_KEYS) {
    if (hasOtherStreet && ADDRESS_DETAIL_KEYS.includes(key)) continue;
    if (seller[key] === '' && profile[key] !== '') missingValues[`seller.${key}`] = profile[key];
  }
  if (values.dealerNo.trim() === '' && profile.dealerNo !== '')
    missingValues.dealerNo = profile.dealerNo;
  return missingValues;
}

/** False for another seller, who must not get the profile's address, license or business. */
export function canFillFromProfile(form: DealForm, profile: SellerProfile): boolean {
  if (hasOtherSeller(form, profile)) return false;
  return Object.keys(getMissingSellerValues(form, profile)).length > 0;
}

/** Fills only the seller fields that are empty. */
export function fillFromProfile(form: DealForm, profile: SellerProfile): DealForm {
  return setFieldValues(form, getMissingSellerValues(form, profile));
}

/** True when the form names a seller who is neither the profile's person nor its business. */
export function hasOtherSeller(form: DealForm, profile: SellerProfile): boolean {
  const sellerName = getPartyName(parseFormParty(form.values, 'seller'));
  return (
    sellerName !== '' &&
    getPartyName(profile) !== '' &&
    !hasSameWords(sellerName, profile.name) &&
    !hasSameWords(sellerName, profile.businessName)
  );
}

export function replaceSellerWithProfile(form: DealForm, profile: SellerProfile): DealForm {
  return setFieldValues(dismissSuggestedCoSeller(form), {
    ...getPartyValues('seller', profile),
    dealerNo: profile.dealerNo,
  });
}
