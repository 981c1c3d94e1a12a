import { useCallback } from 'react';

import { useDealEditorStore } from '../../contexts/DealEditorContext';
import { useDependencies } from '../../contexts/DependenciesContext';
import type { Deal } from '../../domain/deal/types';
import { saveDealForm } from '../../services/saveDealForm';
import { hasUnsavedChanges } from '../../stores/dealEditorStore';

export function useSaveForm() {
  const store = useDealEditorStore();
  const dependencies = useDependencies();

  /** Stores the form even when it is untouched, which creates the draft. */
  const saveForm = useCallback(async (): Promise<Deal> => {
    const { deal, form } = store.getState();
    const savedDeal = await saveDealForm(dependencies, deal.id, form);
    store.setState({ deal: savedDeal, savedForm: form });
    return savedDeal;
  }, [dependencies, store]);

  const saveChanges = useCallback(
    async (): Promise<Deal> =>
      hasUnsavedChanges(store.getState()) ? saveForm() : store.getState().deal,
    [saveForm, store],
  );

  return { saveForm, saveChanges };
}
