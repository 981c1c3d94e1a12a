import { PARTY_KEYS } from '../deal/party';
import type { DealTerms, FormMetadata, Party, PartyRole, Vehicle } from '../deal/types';

export const NUMERIC_FIELDS = ['year', 'odometer', 'salePrice'] as const;

type NumericFieldName = (typeof NUMERIC_FIELDS)[number];
export type PartyFieldName<Role extends PartyRole = PartyRole> = `${Role}.${keyof Party}`;

/** The text of every field, as typed, by field name. */
export type FormValues = Omit<Vehicle & DealTerms, NumericFieldName | 'vehicle' | 'parties'> &
  Record<NumericFieldName | PartyFieldName, string>;

export type FieldName = keyof FormValues;
/** A field name without its party prefix: `zip` for `buyer.zip`. */
export type FieldKey = Exclude<FieldName, PartyFieldName> | keyof Party;

/** The editable state of a deal, shared by Review, Sale Details and Signatures. */
export interface DealForm extends Omit<FormMetadata, 'unparsedInputs'> {
  values: FormValues;
  /** The parties on the deal. The values of the other roles are ignored. */
  roles: PartyRole[];
  hasNotaryPage: boolean;
}

export const FORM_STEPS = ['review', 'sale'] as const;
export type FormStep = (typeof FORM_STEPS)[number];

function listPartyFields(role: PartyRole): PartyFieldName[] {
  return PARTY_KEYS.map((key) => `${role}.${key}` as const);
}

/** The fields of each step, in screen order. */
export const STEP_FIELDS: Record<FormStep, FieldName[]> = {
  review: [
    'vin',
    'year',
    'make',
    'model',
    'body',
    'color',
    'odometer',
    'odometerUnit',
    'odometerStatus',
    'titleNumber',
    'titleState',
    'titleBrand',
    ...listPartyFields('seller'),
    'dealerNo',
    ...listPartyFields('coSeller'),
  ],
  sale: [
    ...listPartyFields('buyer'),
    ...listPartyFields('coBuyer'),
    'salePrice',
    'saleDate',
    'paymentMethod',
    'saleState',
    'notes',
  ],
};

export function getFieldKey(fieldName: FieldName): FieldKey {
  return fieldName.slice(fieldName.indexOf('.') + 1) as FieldKey;
}

/** Returns null for a vehicle or sale field. */
export function getFieldRole(fieldName: FieldName): PartyRole | null {
  return fieldName.includes('.') ? (fieldName.split('.')[0] as PartyRole) : null;
}
