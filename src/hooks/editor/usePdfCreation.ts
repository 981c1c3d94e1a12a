import { router, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useDependencies } from '../../contexts/DependenciesContext';
import { findUnsignedRole } from '../../domain/deal/signingState';
import type { PartyRole } from '../../domain/deal/types';
import { createDealPdf } from '../../services/createDealPdf';
import { playErrorHaptic, playSuccessHaptic } from '../haptics';
import { useAction } from '../useAction';
import { useTranslations } from '../useTranslations';
import { useFormValidation } from './useFormValidation';
import { useSaveForm } from './useSaveForm';

/** The Create PDF action. `onMissingSignature` receives the first party who has not signed. */
export function usePdfCreation(onMissingSignature: (role: PartyRole) => void) {
  const t = useTranslations();
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const validateForm = useFormValidation();
  const { saveChanges } = useSaveForm();
  const [missingRole, setMissingRole] = useState<PartyRole>();
  const isPaywallOpenRef = useRef(false);

  const createAction = useAction(async (trigger: 'tap' | 'paywallClosed') => {
    if (!validateForm()) return;
    const deal = await saveChanges();
    const unsignedRole = findUnsignedRole(deal);
    setMissingRole(unsignedRole);
    if (unsignedRole) {
      playErrorHaptic();
      onMissingSignature(unsignedRole);
      return;
    }

    const result = await createDealPdf(dependencies, deal.id);
    if (!navigation.isFocused()) return;
    if (result === 'completed') {
      playSuccessHaptic();
      router.replace(`/deals/${deal.id}/pdf`);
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

  return {
    missingRole,
    isCreatingPdf: createAction.isRunning,
    createPdf: () => createAction.start('tap'),
  };
}
