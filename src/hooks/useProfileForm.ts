import { useState } from 'react';

import { navigateBack } from './navigation';
import { useAction } from './useAction';
import { useTranslations } from './useTranslations';
import { useDependencies } from '../contexts/DependenciesContext';
import { useToast } from '../contexts/ToastContext';
import { EMPTY_PARTY } from '../domain/deal/createDeal';
import { PARTY_KEYS } from '../domain/deal/party';
import type { SellerProfile } from '../domain/deal/types';
import { validateOptionalText } from '../domain/form/fieldValidation';
import { saveSellerProfile, type ProfileInputs } from '../services/sellerProfile';

const PROFILE_KEYS = [...PARTY_KEYS, 'dealerNo'] as const;

export function useProfileForm(profile: SellerProfile | null) {
  const t = useTranslations();
  const dependencies = useDependencies();
  const showToast = useToast();
  const [inputs, setInputs] = useState<ProfileInputs>(profile ?? { ...EMPTY_PARTY, dealerNo: '' });
  const [savedInputs, setSavedInputs] = useState(inputs);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const saveAction = useAction(async () => {
    setIsSubmitted(true);
    if (PROFILE_KEYS.some((key) => validateOptionalText(key, inputs[key]))) {
      showToast(t.settings.profileInvalid);
      return;
    }
    await saveSellerProfile(dependencies, inputs);
    setSavedInputs(inputs);
    navigateBack();
  }, t.errors.saveFailed);

  return { inputs, setInputs, isSubmitted, hasUnsavedChanges: inputs !== savedInputs, saveAction };
}
