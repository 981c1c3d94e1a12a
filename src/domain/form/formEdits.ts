import { PARTY_ROLES, type FieldSource, type PartyRole } from '../deal/types';
import { isStateCode } from '../usStates';
import { getPartyValues } from './formConversion';
import type { DealForm, FormValues } from './formFields';
import { WARNING_RULES } from './reviewWarnings';
import { decodeVin } from '../vin/decodeVin';

const VIN_DERIVED_FIELDS = ['year', 'make', 'model', 'body'] as const;

function assignValues(form: DealForm, changes: Partial<FormValues>, source: FieldSource): DealForm {
  const values = { ...form.values, ...changes };
  const fieldSources = { ...form.fieldSources };
  for (const fieldName of Object.keys(changes)) fieldSources[fieldName] = source;
  const confirmedWarnings = form.confirmedWarnings.filter((warning) => {
    const { fieldName } = WARNING_RULES[warning];
    return values[fieldName] === form.values[fieldName];
  });
  return { ...form, values, fieldSources, confirmedWarnings };
}

/** Fills the fields that are empty or came from an earlier VIN. Typed and scanned values stay. */
function fillFromVin(form: DealForm): DealForm {
  const decodedVin = decodeVin(form.values.vin);
  const changes: Partial<FormValues> = {};
  for (const fieldName of VIN_DERIVED_FIELDS) {
    if (form.values[fieldName].trim() === '' || form.fieldSources[fieldName] === 'vin') {
      changes[fieldName] = String(decodedVin?.[fieldName] ?? '');
    }
  }
  return assignValues(form, changes, 'vin');
}

function applyDefaultSaleState(form: DealForm): DealForm {
  if (form.fieldSources.saleState === 'manual') return form;
  const sellerState = form.values['seller.state'];
  return {
    ...form,
    values: { ...form.values, saleState: isStateCode(sellerState) ? sellerState : '' },
  };
}

/** Sets fields, records where their values came from, and updates the fields derived from them. */
export function setFieldValues(
  form: DealForm,
  changes: Partial<FormValues>,
  source: FieldSource = 'manual',
): DealForm {
  let editedForm = assignValues(form, changes, source);
  if ('vin' in changes) editedForm = fillFromVin(editedForm);
  if ('seller.state' in changes) editedForm = applyDefaultSaleState(editedForm);
  return editedForm;
}

/** Moves a sale date that the user did not choose to `today`, for a draft that is resumed later. */
export function applyDefaultSaleDate(form: DealForm, today: string): DealForm {
  if (form.fieldSources.saleDate === 'manual' || form.values.saleDate === today) return form;
  return { ...form, values: { ...form.values, saleDate: today } };
}

export type SecondPartyRole = 'coSeller' | 'coBuyer';

/** Adds a second party at the first party's address, which co-owners usually share. */
export function addSecondParty(form: DealForm, role: SecondPartyRole): DealForm {
  const firstRole: PartyRole = role === 'coSeller' ? 'seller' : 'buyer';
  const values: Partial<FormValues> = getPartyValues(role, null);
  for (const key of ['address1', 'address2', 'city', 'state', 'zip'] as const) {
    values[`${role}.${key}`] = form.values[`${firstRole}.${key}`];
  }
  const roles = PARTY_ROLES.filter((other) => other === role || form.roles.includes(other));
  return setFieldValues({ ...form, roles }, values);
}

export function removeSecondParty(form: DealForm, role: SecondPartyRole): DealForm {
  return { ...form, roles: form.roles.filter((other) => other !== role) };
}
