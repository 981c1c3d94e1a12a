import { useState } from 'react';

import { navigateHome } from './navigation';
import { useAction } from './useAction';
import { useTranslations } from './useTranslations';
import { useDependencies } from '../contexts/DependenciesContext';
import { useToast } from '../contexts/ToastContext';
import { deleteAllData } from '../services/deleteData';

export const CONFIRMATION_WORD = 'DELETE';

export function useDeleteAllData() {
  const t = useTranslations();
  const dependencies = useDependencies();
  const showToast = useToast();
  const [confirmationText, setConfirmationText] = useState('');

  const deleteAction = useAction(async () => {
    await deleteAllData(dependencies);
    navigateHome();
    showToast(t.settings.deleteAllDone);
  }, t.errors.deleteFailed);

  return {
    confirmationText,
    setConfirmationText,
    isConfirmed: confirmationText.trim().toUpperCase() === CONFIRMATION_WORD,
    deleteAction,
  };
}
