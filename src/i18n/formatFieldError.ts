import { MIN_MODEL_YEAR } from '../domain/deal/limits';
import { getMaxTextLength, type FieldError } from '../domain/form/fieldValidation';
import { getFieldKey, getFieldRole, type FieldName } from '../domain/form/formFields';
import { getMaxModelYear } from '../domain/modelYear';
import type { Translations } from './locales/en';

function formatRequiredError(t: Translations, fieldName: FieldName): string {
  const messages: Partial<Record<FieldName, string>> = t.form.errors.required;
  // The only other required fields are the parties' names.
  return (
    messages[fieldName] ??
    t.form.errors.nameRequired(t.deal.roles[getFieldRole(fieldName) ?? 'seller'])
  );
}

export function formatFieldError(t: Translations, fieldName: FieldName, error: FieldError): string {
  switch (error) {
    case 'required':
      return formatRequiredError(t, fieldName);
    case 'tooLong':
      return t.form.errors.tooLong(getMaxTextLength(getFieldKey(fieldName)));
    case 'yearRange':
      return t.form.errors.yearRange(MIN_MODEL_YEAR, getMaxModelYear());
    default:
      return t.form.errors[error];
  }
}
