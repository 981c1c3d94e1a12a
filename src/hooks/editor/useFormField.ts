import { useDealEditor } from '../../contexts/DealEditorContext';
import { validateField, type FieldError } from '../../domain/form/fieldValidation';
import {
  getFieldKey,
  getFieldRole,
  STEP_FIELDS,
  type FieldName,
} from '../../domain/form/formFields';
import { formatFieldError } from '../../i18n/formatFieldError';
import type { DealEditorState } from '../../stores/dealEditorStore';
import { useTranslations } from '../useTranslations';

function getVisibleError(
  { form, editingField, submittedSteps }: DealEditorState,
  fieldName: FieldName,
): FieldError | null {
  if (editingField === fieldName) return null;
  const error = validateField(form, fieldName);
  const isSubmitted = submittedSteps.some((step) => STEP_FIELDS[step].includes(fieldName));
  return error === 'required' && !isSubmitted ? null : error;
}

/** Subscribes to one field, so that typing in another does not render the caller. */
export function useFormField<Name extends FieldName>(fieldName: Name) {
  const t = useTranslations();
  const value = useDealEditor((state) => state.form.values[fieldName]);
  const source = useDealEditor(({ form }) =>
    form.values[fieldName] === '' ? undefined : form.fieldSources[fieldName],
  );
  const error = useDealEditor((state) => getVisibleError(state, fieldName));
  const role = getFieldRole(fieldName);
  const label = t.deal.fields[getFieldKey(fieldName)];

  return {
    value,
    label,
    accessibilityLabel: role ? t.deal.partyField(t.deal.roles[role], label) : label,
    tag: source === 'scan' || source === 'vin' ? t.form.sourceTags[source] : undefined,
    message: error
      ? { tone: 'error' as const, text: formatFieldError(t, fieldName, error) }
      : undefined,
  };
}
