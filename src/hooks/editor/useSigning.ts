import { useState } from 'react';

import { useDealEditor, useDealEditorStore } from '../../contexts/DealEditorContext';
import { useDependencies } from '../../contexts/DependenciesContext';
import { findRoleToSign } from '../../domain/deal/signingState';
import type { PartyRole } from '../../domain/deal/types';
import { saveSignature, type SignatureImage } from '../../services/saveSignature';
import { playSuccessHaptic } from '../haptics';
import { useAction } from '../useAction';
import { useTranslations } from '../useTranslations';
import { useSaveForm } from './useSaveForm';

/** One party signs at a time: the one whose card was opened, or else the next one in order. */
export function useSigning() {
  const t = useTranslations();
  const store = useDealEditorStore();
  const dependencies = useDependencies();
  const deal = useDealEditor((state) => state.deal);
  const { saveChanges } = useSaveForm();
  const [openedRole, setOpenedRole] = useState<PartyRole>();

  function openRole(role: PartyRole | undefined) {
    setOpenedRole(role);
    if (role) store.getState().setScrollTarget(`signature.${role}`);
  }

  const signAction = useAction(async (role: PartyRole, image: SignatureImage) => {
    await saveChanges();
    const signedDeal = await saveSignature(dependencies, deal.id, role, image);
    store.setState({ deal: signedDeal });
    openRole(findRoleToSign(signedDeal));
    playSuccessHaptic();
  }, t.errors.saveFailed);

  return { deal, activeRole: openedRole ?? findRoleToSign(deal), openRole, signAction };
}
