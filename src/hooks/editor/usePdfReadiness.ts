import { useState } from 'react';

import { useFormValidation } from './useFormValidation';
import { useDealEditor } from '../../contexts/DealEditorContext';
import { findRoleToSign, findUnsignedRole } from '../../domain/deal/signingState';
import type { PartyRole } from '../../domain/deal/types';
import { playErrorHaptic } from '../haptics';

/**
 * The checks of Create PDF. An invalid field or a missing signature blocks `createPdf`; a signature
 * that predates a change of terms needs a confirmation. `openRole` shows the party who should sign.
 */
export function usePdfReadiness(createPdf: () => void, openRole: (role: PartyRole) => void) {
  const deal = useDealEditor((state) => state.deal);
  const validateForm = useFormValidation();
  const [missingRole, setMissingRole] = useState<PartyRole>();
  const [isConfirming, setIsConfirming] = useState(false);

  function requestPdf() {
    if (!validateForm()) return;
    const unsignedRole = findUnsignedRole(deal);
    const roleToSign = unsignedRole ?? findRoleToSign(deal);
    if (!roleToSign) {
      createPdf();
      return;
    }
    playErrorHaptic();
    openRole(roleToSign);
    setMissingRole(unsignedRole);
    setIsConfirming(unsignedRole === undefined);
  }

  function confirmPdf() {
    setIsConfirming(false);
    createPdf();
  }

  return {
    missingRole,
    isConfirming,
    requestPdf,
    confirmPdf,
    cancelPdf: () => setIsConfirming(false),
  };
}
