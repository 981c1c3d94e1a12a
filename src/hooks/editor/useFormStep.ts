import { useEffect } from 'react';

import { useDealEditor } from '../../contexts/DealEditorContext';
import type { FormStep } from '../../domain/form/formFields';
import { useAction } from '../useAction';
import { useTranslations } from '../useTranslations';
import { useEditorNavigation } from './useEditorNavigation';
import { useFormValidation } from './useFormValidation';
import { useSaveForm } from './useSaveForm';

/** The primary action of Review and of Sale Details. */
export function useFormStep(step: FormStep) {
  const t = useTranslations();
  const { section, openNextStep } = useEditorNavigation(step);
  const setScrollTarget = useDealEditor((state) => state.setScrollTarget);
  const validateForm = useFormValidation();
  const { saveChanges } = useSaveForm();

  useEffect(() => {
    if (section) setScrollTarget(section);
  }, [section, setScrollTarget]);

  const submitAction = useAction(async () => {
    if (!validateForm(step)) return;
    await saveChanges();
    openNextStep();
  }, t.errors.saveFailed);

  return { submitLabel: section ? t.common.save : t.common.next, submitAction };
}
