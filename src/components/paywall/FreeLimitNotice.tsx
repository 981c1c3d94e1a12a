import { router } from 'expo-router';

import { allowsFirstPdf } from '../../domain/billing/freeTier';
import { usePdfAllowance } from '../../hooks/billing/usePdfAllowance';
import { useTranslations } from '../../hooks/useTranslations';
import { Button, Notice } from '../ui';

/** Warns at the start of a deal that its PDF will need Pro. */
export function FreeLimitNotice() {
  const allowance = usePdfAllowance();
  const { title, message, action } = useTranslations().paywall.freeLimit;
  if (!allowance || allowsFirstPdf(allowance)) return null;
  return (
    <Notice tone="warning" icon="sparkles-outline" title={title} message={message}>
      <Button
        isCompact
        variant="warningText"
        label={action}
        onPress={() => router.navigate('/paywall')}
      />
    </Notice>
  );
}
