import { useDealEditor } from '../../contexts/DealEditorContext';
import { getFieldKey, type FieldName } from '../../domain/form/formFields';
import { useFormField } from '../../hooks/editor/useFormField';
import { ScrollAnchor } from '../editor/ScrollAnchor';
import { TextField, type FieldMessage, type TextFieldProps } from '../ui';
import { getKeyboardOptions } from './fieldOptions';

interface FormTextFieldProps extends Partial<Omit<TextFieldProps, 'message'>> {
  name: FieldName;
  /** Shown while the field has no error. */
  hint?: FieldMessage;
}

export function FormTextField({ name, hint, ...overrides }: FormTextFieldProps) {
  const { message, ...field } = useFormField(name);
  const setFieldText = useDealEditor((state) => state.setFieldText);
  const finishEditing = useDealEditor((state) => state.finishEditing);
  return (
    <ScrollAnchor name={name}>
      <TextField
        {...field}
        {...getKeyboardOptions(getFieldKey(name))}
        message={message ?? hint}
        onChangeText={(text) => setFieldText(name, text)}
        onBlur={() => finishEditing(name)}
        {...overrides}
      />
    </ScrollAnchor>
  );
}
