import { useDealEditor } from '../../contexts/DealEditorContext';
import { setFieldValues } from '../../domain/form/formEdits';
import type { FieldName, FormValues } from '../../domain/form/formFields';
import { useFormField } from '../../hooks/editor/useFormField';
import { ScrollAnchor } from '../editor/ScrollAnchor';
import { SelectField, type SelectOption } from '../ui';

interface FormSelectFieldProps<Name extends FieldName> {
  name: Name;
  /** Replaces the visible label. A screen reader still gets the full one. */
  shortLabel?: string;
  options: SelectOption<FormValues[Name]>[];
}

export function FormSelectField<Name extends FieldName>({
  name,
  shortLabel,
  options,
}: FormSelectFieldProps<Name>) {
  const field = useFormField(name);
  const editForm = useDealEditor((state) => state.editForm);
  return (
    <ScrollAnchor name={name}>
      <SelectField
        {...field}
        label={shortLabel ?? field.label}
        options={options}
        onChange={(value) => editForm((form) => setFieldValues(form, { [name]: value }))}
      />
    </ScrollAnchor>
  );
}
