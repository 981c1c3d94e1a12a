import { router, useLocalSearchParams, useNavigation } from 'expo-router';

import { useDealEditor } from '../../contexts/DealEditorContext';
import type { DealSection } from '../../stores/dealEditorStore';
import { EDITOR_STEPS, getEditorPath, type EditorStep } from '../navigation';

export function useEditorNavigation(step: EditorStep) {
  const navigation = useNavigation();
  const dealId = useDealEditor((state) => state.deal.id);
  const isCompleted = useDealEditor((state) => state.deal.status === 'completed');
  /** Set when Deal Detail opened this step to edit one section. */
  const { section } = useLocalSearchParams<{ section?: DealSection }>();
  const stepIndex = EDITOR_STEPS.indexOf(step);

  function closeEditor() {
    navigation.getParent()?.goBack();
  }

  function openPreviousStep() {
    const previousStep = EDITOR_STEPS[stepIndex - 1];
    if (!previousStep || section || (previousStep === 'scan' && isCompleted)) closeEditor();
    else router.dismissTo(getEditorPath(dealId, previousStep));
  }

  /** Does nothing when the user has left the step while its work ran. */
  function openNextStep() {
    if (!navigation.isFocused()) return;
    const nextStep = EDITOR_STEPS[stepIndex + 1];
    if (!nextStep || section) closeEditor();
    else router.navigate(getEditorPath(dealId, nextStep));
  }

  return { section, stepIndex, closeEditor, openPreviousStep, openNextStep };
}
