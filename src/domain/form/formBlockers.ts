import { validateField } from './fieldValidation';
import {
  FORM_STEPS,
  STEP_FIELDS,
  type DealForm,
  type FieldName,
  type FormStep,
} from './formFields';
import { isWarningPending, WARNING_RULES } from './reviewWarnings';
import { REVIEW_WARNINGS } from '../deal/types';

/** A field with an error or an unconfirmed warning. */
export interface FormBlocker {
  step: FormStep;
  fieldName: FieldName;
}

function isFieldBlocking(form: DealForm, fieldName: FieldName): boolean {
  const hasPendingWarning = REVIEW_WARNINGS.some(
    (warning) => WARNING_RULES[warning].fieldName === fieldName && isWarningPending(form, warning),
  );
  return hasPendingWarning || validateField(form, fieldName) !== null;
}

/** Returns the first blocker of `steps` in screen order, or null when they are valid. */
export function findFirstBlocker(
  form: DealForm,
  steps: readonly FormStep[] = FORM_STEPS,
): FormBlocker | null {
  for (const step of steps) {
    const fieldName = STEP_FIELDS[step].find((name) => isFieldBlocking(form, name));
    if (fieldName) return { step, fieldName };
  }
  return null;
}
