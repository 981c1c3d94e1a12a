import type { FieldKey } from '../../domain/form/formFields';
import { STATE_CODES, STATE_NAMES, type StateCode } from '../../domain/usStates';
import type { Translations } from '../../i18n';
import type { KeyboardOptions, SelectOption } from '../ui';

const KEYBOARD_OPTIONS: Partial<Record<FieldKey, KeyboardOptions>> = {
  vin: { autoCapitalize: 'characters' },
  titleNumber: { autoCapitalize: 'characters' },
  licenseNo: { autoCapitalize: 'characters' },
  dealerNo: { autoCapitalize: 'characters' },
  year: { inputMode: 'numeric' },
  odometer: { inputMode: 'numeric' },
  zip: { inputMode: 'numeric' },
  phone: { inputMode: 'tel' },
  salePrice: { inputMode: 'decimal' },
  notes: { autoCapitalize: 'sentences', autoCorrect: true, multiline: true },
};

/** The `minWidths` of a row whose labels and tags do not fit in half of a narrow screen. */
export const WIDE_COLUMNS = [158, 158];
export const UNIT_AND_CITY_COLUMNS = [124, 152];

export function getKeyboardOptions(fieldKey: FieldKey): KeyboardOptions {
  return KEYBOARD_OPTIONS[fieldKey] ?? { autoCapitalize: 'words' };
}

export function listOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): SelectOption<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}

export function listStateOptions(t: Translations): SelectOption<StateCode | ''>[] {
  return [{ value: '', label: t.form.noState }, ...listOptions(STATE_CODES, STATE_NAMES)];
}
