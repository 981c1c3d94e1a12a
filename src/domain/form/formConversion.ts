import { EMPTY_PARTY } from '../deal/createDeal';
import { listPartyRoles } from '../deal/dealTerms';
import { parseParty, PARTY_KEYS } from '../deal/party';
import type { Deal, DealTerms, FormMetadata, Party, PartyRole, Vehicle } from '../deal/types';
import { parseYearInput } from '../modelYear';
import { formatPrice, parsePriceCents, parsePriceInput } from '../money';
import { parseOdometerInput } from '../odometer';
import { collapseWhitespace, formatInteger } from '../text';
import {
  NUMERIC_FIELDS,
  type DealForm,
  type FieldName,
  type FormValues,
  type PartyFieldName,
} from './formFields';
import { normalizeVin } from '../vin/vinFormat';

const NUMBER_FORMATS = {
  year: { parseInput: parseYearInput, formatValue: String },
  odometer: { parseInput: parseOdometerInput, formatValue: formatInteger },
  salePrice: { parseInput: parsePriceInput, formatValue: formatPrice },
};

export function getPartyValues<Role extends PartyRole>(role: Role, party: Party | null) {
  const entries = PARTY_KEYS.map((key) => [`${role}.${key}`, (party ?? EMPTY_PARTY)[key]]);
  return Object.fromEntries(entries) as Record<PartyFieldName<Role>, string>;
}

export function createDealForm(deal: Deal): DealForm {
  const { vehicle, parties, dealerNo, saleDate, salePrice, paymentMethod, saleState, notes } = deal;
  const { unparsedInputs, ...metadata } = deal.formMetadata;
  const formatNumber = (fieldName: keyof typeof NUMBER_FORMATS, value: number | null) =>
    value === null
      ? (unparsedInputs[fieldName] ?? '')
      : NUMBER_FORMATS[fieldName].formatValue(value);
  // Once a deal is signed, its sale state no longer follows the seller's state.
  const fieldSources: FormMetadata['fieldSources'] =
    deal.status === 'draft'
      ? metadata.fieldSources
      : { ...metadata.fieldSources, saleState: 'manual' };

  return {
    ...metadata,
    fieldSources,
    roles: listPartyRoles(deal),
    hasNotaryPage: deal.hasNotaryPage,
    values: {
      ...vehicle,
      year: formatNumber('year', vehicle.year),
      odometer: formatNumber('odometer', vehicle.odometer),
      ...getPartyValues('seller', parties.seller),
      ...getPartyValues('coSeller', parties.coSeller),
      ...getPartyValues('buyer', parties.buyer),
      ...getPartyValues('coBuyer', parties.coBuyer),
      dealerNo,
      saleDate,
      salePrice: formatNumber('salePrice', salePrice),
      paymentMethod,
      saleState,
      notes,
    },
  };
}

export function parseFormParty(values: FormValues, role: PartyRole): Party {
  return parseParty((key) => values[`${role}.${key}`]);
}

export function parseFormVehicle(values: FormValues): Vehicle {
  return {
    vin: normalizeVin(values.vin),
    year: parseYearInput(values.year).value,
    make: collapseWhitespace(values.make),
    model: collapseWhitespace(values.model),
    body: collapseWhitespace(values.body),
    color: collapseWhitespace(values.color),
    odometer: parseOdometerInput(values.odometer).value,
    odometerUnit: values.odometerUnit,
    odometerStatus: values.odometerStatus,
    titleNumber: collapseWhitespace(values.titleNumber),
    titleState: values.titleState,
    titleBrand: values.titleBrand,
  };
}

function getUnparsedInputs(values: FormValues): FormMetadata['unparsedInputs'] {
  const unparsedFields = NUMERIC_FIELDS.filter((fieldName) => {
    const { error } = NUMBER_FORMATS[fieldName].parseInput(values[fieldName]);
    return error !== null && error !== 'empty';
  });
  return Object.fromEntries(unparsedFields.map((fieldName) => [fieldName, values[fieldName]]));
}

/** Returns the part of a deal that `form` edits. */
export function parseDealForm(
  form: DealForm,
): DealTerms & Pick<Deal, 'hasNotaryPage' | 'formMetadata'> {
  const { values, roles, hasNotaryPage, ...metadata } = form;
  return {
    vehicle: parseFormVehicle(values),
    parties: {
      seller: parseFormParty(values, 'seller'),
      coSeller: roles.includes('coSeller') ? parseFormParty(values, 'coSeller') : null,
      buyer: parseFormParty(values, 'buyer'),
      coBuyer: roles.includes('coBuyer') ? parseFormParty(values, 'coBuyer') : null,
    },
    dealerNo: collapseWhitespace(values.dealerNo),
    saleDate: values.saleDate,
    salePrice: parsePriceCents(values.salePrice),
    paymentMethod: values.paymentMethod,
    saleState: values.saleState,
    notes: values.notes.trim(),
    hasNotaryPage,
    formMetadata: { ...metadata, unparsedInputs: getUnparsedInputs(values) },
  };
}

/** Rewrites typed `text` the way the bill of sale prints it. Text that does not parse is kept. */
export function formatFieldInput(fieldName: FieldName, text: string): string {
  if (fieldName === 'vin') return normalizeVin(text);
  if (fieldName !== 'odometer' && fieldName !== 'salePrice') return text;
  const { parseInput, formatValue } = NUMBER_FORMATS[fieldName];
  const { value } = parseInput(text);
  return value === null ? text : formatValue(value);
}
