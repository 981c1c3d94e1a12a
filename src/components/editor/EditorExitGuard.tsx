import { useNavigation } from 'expo-router';

import { useDealEditor } from '../../contexts/DealEditorContext';
import { useDraftAutosave } from '../../hooks/editor/useDraftAutosave';
import { useFormValidation } from '../../hooks/editor/useFormValidation';
import { useSaveForm } from '../../hooks/editor/useSaveForm';
import { useAction } from '../../hooks/useAction';
import { useTranslations } from '../../hooks/useTranslations';
import { hasUnsavedChanges } from '../../stores/dealEditorStore';
import { UnsavedChangesGuard } from '../UnsavedChangesGuard';

/** Saves a draft by itself. For a completed deal, or after a failed save, it asks before closing. */
export function EditorExitGuard() {
  const t = useTranslations();
  const navigation = useNavigation();
  const isUnsaved = useDealEditor(hasUnsavedChanges);
  const isCompleted = useDealEditor((state) => state.deal.status === 'completed');
  const validateForm = useFormValidation();
  const { saveChanges } = useSaveForm();
  const saveDraft = useDraftAutosave();

  const saveAction = useAction(async () => {
    if (isCompleted && !validateForm()) return;
    await saveChanges();
    navigation.goBack();
  }, t.errors.saveFailed);

  return (
    <UnsavedChangesGuard
      hasUnsavedChanges={isUnsaved}
      saveWithoutAsking={saveDraft}
      onSave={saveAction.start}
    />
  );
}
