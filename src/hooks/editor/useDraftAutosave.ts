import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import { useDealEditorStore } from '../../contexts/DealEditorContext';
import { useToast } from '../../contexts/ToastContext';
import { logHandledError } from '../../services/logHandledError';
import { hasUnsavedChanges } from '../../stores/dealEditorStore';
import { useTranslations } from '../useTranslations';
import { useSaveForm } from './useSaveForm';

const AUTOSAVE_DELAY_MS = 400;

/**
 * Saves an unfinished deal after each pause in editing, and when the app leaves the foreground.
 * A completed deal is saved only on request, so that a half-typed value never replaces its own.
 * Returns the save function, which resolves to whether everything is stored.
 */
export function useDraftAutosave(): () => Promise<boolean> {
  const t = useTranslations();
  const store = useDealEditorStore();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { saveForm } = useSaveForm();

  const saveDraft = useCallback(async () => {
    if (!hasUnsavedChanges(store.getState())) return true;
    if (store.getState().deal.status === 'completed') return false;
    try {
      await saveForm();
      void queryClient.invalidateQueries();
      return true;
    } catch (error) {
      logHandledError(error);
      showToast(t.errors.saveFailed);
      return false;
    }
  }, [queryClient, saveForm, showToast, store, t]);

  useEffect(() => {
    // Opening a draft can already have moved its sale date.
    let timeoutId = setTimeout(saveDraft);
    const unsubscribeFromStore = store.subscribe((state, previousState) => {
      if (state.form === previousState.form) return;
      clearTimeout(timeoutId);
      timeoutId = setTimeout(saveDraft, AUTOSAVE_DELAY_MS);
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void saveDraft();
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribeFromStore();
      appStateSubscription.remove();
    };
  }, [saveDraft, store]);

  return saveDraft;
}
