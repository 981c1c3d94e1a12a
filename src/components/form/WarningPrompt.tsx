import { useDealEditor } from '../../contexts/DealEditorContext';
import type { ReviewWarning } from '../../domain/deal/types';
import { confirmWarning, isWarningPending } from '../../domain/form/reviewWarnings';
import { useTranslations } from '../../hooks/useTranslations';
import { Button, Columns, Notice } from '../ui';

export function WarningPrompt({ warning, onFix }: { warning: ReviewWarning; onFix: () => void }) {
  const { title, message, fix, confirm } = useTranslations().review.warnings[warning];
  const editForm = useDealEditor((state) => state.editForm);
  const isShown = useDealEditor(({ form, editingField }) => {
    // The first digits of any reading are below the title's.
    const isReadingIncomplete = warning === 'odometerBelowTitle' && editingField === 'odometer';
    return isWarningPending(form, warning) && !isReadingIncomplete;
  });
  if (!isShown) return null;

  return (
    <Notice tone="warning" isAlert title={title} message={message}>
      <Columns>
        <Button label={fix} variant="warning" isCompact onPress={onFix} />
        <Button
          label={confirm}
          variant="warningText"
          isCompact
          onPress={() => editForm((form) => confirmWarning(form, warning))}
        />
      </Columns>
    </Notice>
  );
}
