import { useDealEditor } from '../../contexts/DealEditorContext';
import type { DealForm } from '../../domain/form/formFields';
import { FieldMessageText, type FieldMessage } from '../ui';

interface FormNoteProps extends FieldMessage {
  isShown: (form: DealForm) => boolean;
}

/** A remark that never blocks. It subscribes by itself, so the fields around it do not render. */
export function FormNote({ isShown, ...message }: FormNoteProps) {
  return useDealEditor((state) => isShown(state.form)) && <FieldMessageText {...message} />;
}
