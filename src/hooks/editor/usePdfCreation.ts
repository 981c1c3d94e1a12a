import { router, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useSaveForm } from './useSaveForm';
import { useDealEditorStore } from '../../contexts/DealEditorContext';
import { useDependencies } from '../../contexts/DependenciesContext';
import { createDealPdf } from '../../services/createDealPdf';
import { loadDeal } from '../../services/dealStorage';
import { playSuccessHaptic } from '../haptics';
import { useAction } from '../useAction';
import { useTranslations } from '../useTranslations';

/** Creates the PDF of a valid, signed deal and opens it, by way of the Paywall when needed. */
export function usePdfCreation() {
  const t = useTranslations();
  const navigation = useNavigation();
  const store = useDealEditorStore();
  const dependencies = useDependencies();
  const { saveChanges } = useSaveForm();
  const isPaywallOpenRef = useRef(false);

  const createAction = useAction(async (trigger: 'tap' | 'paywallClosed') => {
    const { id } = await saveChanges();
    const result = await createDealPdf(dependencies, id);
    // The user may have gone back to the form, which must stop autosaving a completed deal.
    store.setState({ deal: await loadDeal(dependencies, id) });
    if (!navigation.isFocused()) return;

    if (result === 'completed') {
      playSuccessHaptic();
      router.replace(`/deals/${id}/pdf`);
    } else if (trigger === 'tap') {
      isPaywallOpenRef.current = true;
      router.push('/paywall?origin=pdf');
    }
  }, t.errors.pdfFailed);

  // After a purchase this creates the PDF. Without one it changes nothing.
  const resumeAfterPaywall = useEffectEvent(() => {
    if (!isPaywallOpenRef.current) return;
    isPaywallOpenRef.current = false;
    createAction.start('paywallClosed');
  });
  useEffect(() => navigation.addListener('focus', () => resumeAfterPaywall()), [navigation]);

  return { isCreatingPdf: createAction.isRunning, createPdf: () => createAction.start('tap') };
}
