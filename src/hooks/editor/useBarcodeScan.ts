import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { BarcodeKind } from '../../adapters/BarcodeScanner';
import { useDealEditor } from '../../contexts/DealEditorContext';
import { useDependencies } from '../../contexts/DependenciesContext';
import { PARTY_ROLES, type PartyRole } from '../../domain/deal/types';
import { setFieldValues } from '../../domain/form/formEdits';
import type { DealForm } from '../../domain/form/formFields';
import { applyLicenseScan } from '../../domain/form/scanEdits';
import { parseLicenseBarcode } from '../../domain/license/parseLicenseBarcode';
import { parseVinBarcode } from '../../domain/vin/parseVinBarcode';
import { logHandledError } from '../../services/logHandledError';
import { playSuccessHaptic } from '../haptics';
import { navigateBack } from '../navigation';

type CameraStatus = 'starting' | 'ready' | 'denied' | 'failed';

/** Returns the edit that `data` makes to the form, or null when it is another kind of barcode. */
function parseBarcodeEdit(
  data: string,
  role: PartyRole | undefined,
): ((form: DealForm) => DealForm) | null {
  if (role) {
    const license = parseLicenseBarcode(data);
    return license && ((form) => applyLicenseScan(form, role, license));
  }
  const vin = parseVinBarcode(data);
  return vin === null ? null : (form) => setFieldValues(form, { vin }, 'scan');
}

/** Scans the license of the route's `role`, or the VIN when the route has none. */
export function useBarcodeScan() {
  const { barcodeScanner } = useDependencies();
  const editForm = useDealEditor((state) => state.editForm);
  const params = useLocalSearchParams();
  const role = PARTY_ROLES.find((partyRole) => partyRole === params.role);
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>('starting');
  const [hasSeenOtherBarcode, setHasSeenOtherBarcode] = useState(false);
  // The camera reports the same barcode in every frame.
  const hasScannedRef = useRef(false);

  const handleCameraError = useCallback((error: unknown) => {
    logHandledError(error);
    setCameraStatus('failed');
  }, []);

  const startCamera = useCallback(() => {
    barcodeScanner
      .requestPermission()
      .then((isGranted) => setCameraStatus(isGranted ? 'ready' : 'denied'), handleCameraError);
  }, [barcodeScanner, handleCameraError]);

  useEffect(startCamera, [startCamera]);

  function handleScan(data: string) {
    if (hasScannedRef.current) return;
    const edit = parseBarcodeEdit(data, role);
    if (!edit) {
      setHasSeenOtherBarcode(true);
      return;
    }
    hasScannedRef.current = true;
    editForm(edit);
    playSuccessHaptic();
    navigateBack();
  }

  const barcodeKind: BarcodeKind = role ? 'license' : 'vin';
  return {
    barcodeKind,
    cameraStatus,
    hasSeenOtherBarcode,
    startCamera,
    handleScan,
    handleCameraError,
  };
}
