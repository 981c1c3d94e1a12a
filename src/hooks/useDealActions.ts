import { router } from 'expo-router';

import { getEditorPath, navigateBack } from './navigation';
import { useAction } from './useAction';
import { useTranslations } from './useTranslations';
import { useDependencies } from '../contexts/DependenciesContext';
import { useToast } from '../contexts/ToastContext';
import { deleteDeal } from '../services/deleteData';
import { duplicateDeal } from '../services/duplicateDeal';

export function useDealActions(dealId: string) {
  const t = useTranslations();
  const dependencies = useDependencies();
  const showToast = useToast();

  const duplicateAction = useAction(async () => {
    const draft = await duplicateDeal(dependencies, dealId);
    router.replace(getEditorPath(draft.id, 'review'));
  }, t.errors.saveFailed);

  const deleteAction = useAction(async () => {
    await deleteDeal(dependencies, dealId);
    navigateBack();
    showToast(t.detail.deleted);
  }, t.errors.deleteFailed);

  return { duplicateAction, deleteAction };
}
