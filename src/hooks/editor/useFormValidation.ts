import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { useDealEditorStore } from '../../contexts/DealEditorContext';
import { findFirstBlocker } from '../../domain/form/formBlockers';
import { FORM_STEPS, type FormStep } from '../../domain/form/formFields';
import { playErrorHaptic } from '../haptics';
import { getEditorPath } from '../navigation';

/**
 * Returns a function that validates `currentStep`, or the whole deal without one. On an error it
 * shows the first one, on its screen, and returns false. A completed deal is always validated whole.
 */
export function useFormValidation(): (currentStep?: FormStep) => boolean {
  const store = useDealEditorStore();

  return function validateForm(currentStep) {
    Keyboard.dismiss();
    const { deal, form, revealBlocker } = store.getState();
    const steps = currentStep && deal.status !== 'completed' ? [currentStep] : FORM_STEPS;
    const blocker = findFirstBlocker(form, steps);
    if (!blocker) return true;

    playErrorHaptic();
    revealBlocker(blocker);
    if (blocker.step !== currentStep) router.dismissTo(getEditorPath(deal.id, blocker.step));
    return false;
  };
}
