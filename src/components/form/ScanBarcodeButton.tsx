import { router } from 'expo-router';

import { useDealEditor } from '../../contexts/DealEditorContext';
import type { PartyRole } from '../../domain/deal/types';
import { useTranslations } from '../../hooks/useTranslations';
import { Button } from '../ui';

/** Scans the license of `role`, or the VIN without one. */
export function ScanBarcodeButton({ role }: { role?: PartyRole }) {
  const t = useTranslations();
  const dealId = useDealEditor((state) => state.deal.id);
  return (
    <Button
      label={t.barcode.titles[role ? 'license' : 'vin']}
      icon="barcode-outline"
      variant="tonal"
      isCompact
      onPress={() => router.navigate(`/edit/${dealId}/barcode${role ? `?role=${role}` : ''}`)}
    />
  );
}
