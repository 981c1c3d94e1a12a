import { distance } from 'fastest-levenshtein';

import { getPartyValues } from './formConversion';
import { addSecondParty, removeSecondParty, setFieldValues } from './formEdits';
import { STEP_FIELDS, type DealForm, type FormValues } from './formFields';
import { isBusinessName } from '../deal/party';
import type { PartyRole } from '../deal/types';
import type { LicenseFields } from '../license/parseLicenseBarcode';
import { formatInteger } from '../text';
import type { TitleAnalysis, TitleFields } from '../title/titleFields';
import { isStandardVin, normalizeVin } from '../vin/vinFormat';

/** Includes the unmatched fields, so that a second scan clears what the first one filled. */
function getScannedValues(fields: TitleFields): Partial<FormValues> {
  const ownerName = fields.sellerName ?? '';
  return {
    vin: fields.vin ?? '',
    year: String(fields.year ?? ''),
    make: fields.make ?? '',
    model: fields.model ?? '',
    body: fields.body ?? '',
    color: fields.color ?? '',
    odometer: fields.odometer === undefined ? '' : formatInteger(fields.odometer),
    odometerUnit: fields.odometerUnit ?? 'miles',
    odometerStatus: fields.odometerStatus ?? 'actual',
    titleNumber: fields.titleNumber ?? '',
    titleState: fields.titleState ?? '',
    'seller.businessName': isBusinessName(ownerName) ? ownerName : '',
    'seller.name': isBusinessName(ownerName) ? '' : ownerName,
    'seller.address1': fields.sellerAddress1 ?? '',
    'seller.address2': fields.sellerAddress2 ?? '',
    'seller.city': fields.sellerCity ?? '',
    'seller.state': fields.sellerState ?? '',
    'seller.zip': fields.sellerZip ?? '',
  };
}

/** Two readings of one VIN differ in at most this many characters. */
const MAX_MISREAD_COUNT = 2;

function isOtherVehicle(form: DealForm, scannedVin = ''): boolean {
  const vin = normalizeVin(form.values.vin);
  return (
    isStandardVin(vin) && isStandardVin(scannedVin) && distance(vin, scannedVin) > MAX_MISREAD_COUNT
  );
}

/** Lets a scan replace even typed values, and removes what a scan never fills. */
function resetReviewStep(form: DealForm): DealForm {
  const fieldSources = { ...form.fieldSources };
  for (const fieldName of STEP_FIELDS.review) delete fieldSources[fieldName];
  const values: FormValues = {
    ...form.values,
    ...getPartyValues('seller', null),
    dealerNo: '',
    titleBrand: '',
  };
  return { ...removeSecondParty(form, 'coSeller'), values, fieldSources, confirmedWarnings: [] };
}

/** Fills the form from a title. Typed values stay, unless they describe another vehicle. */
export function applyTitleScan(
  previousForm: DealForm,
  { fields, isVinRepaired }: TitleAnalysis,
): DealForm {
  const form = isOtherVehicle(previousForm, fields.vin)
    ? resetReviewStep(previousForm)
    : previousForm;
  const scannedValues = getScannedValues(fields);
  for (const fieldName of STEP_FIELDS.review) {
    if (form.fieldSources[fieldName] === 'manual' && form.values[fieldName] !== '')
      delete scannedValues[fieldName];
  }
  const scannedForm = setFieldValues(form, scannedValues, 'scan');

  // A default that the title does not print is not "from scan".
  const fieldSources = { ...scannedForm.fieldSources };
  for (const fieldName of ['odometerUnit', 'odometerStatus'] as const) {
    if (fieldSources[fieldName] === 'scan' && !fields[fieldName]) delete fieldSources[fieldName];
  }
  return {
    ...scannedForm,
    fieldSources,
    titleOdometer: fields.odometer ?? null,
    repairedVin: isVinRepaired ? (fields.vin ?? '') : '',
    suggestedCoSellerName: fields.coSellerName ?? '',
  };
}

export function dismissSuggestedCoSeller(form: DealForm): DealForm {
  return { ...form, suggestedCoSellerName: '' };
}

export function acceptSuggestedCoSeller(form: DealForm): DealForm {
  const formWithCoSeller = addSecondParty(dismissSuggestedCoSeller(form), 'coSeller');
  return setFieldValues(formWithCoSeller, { 'coSeller.name': form.suggestedCoSellerName }, 'scan');
}

/** Replaces the party's name, address and license number together, so that they never mix. */
export function applyLicenseScan(
  form: DealForm,
  role: PartyRole,
  license: LicenseFields,
): DealForm {
  const entries = Object.entries(license).map(([key, value]) => [`${role}.${key}`, value]);
  return setFieldValues(form, Object.fromEntries(entries), 'scan');
}

/** Counts the fields of Review that hold a value from the scan or the VIN. */
export function countAutofilledFields({ values, fieldSources }: DealForm): number {
  return STEP_FIELDS.review.filter((fieldName) => {
    const source = fieldSources[fieldName];
    return values[fieldName] !== '' && (source === 'scan' || source === 'vin');
  }).length;
}
