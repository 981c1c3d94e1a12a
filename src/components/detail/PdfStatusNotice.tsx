import { router } from 'expo-router';

import { findRoleToSign } from '../../domain/deal/signingState';
import type { Deal } from '../../domain/deal/types';
import { getEditorPath } from '../../hooks/navigation';
import { useTranslations } from '../../hooks/useTranslations';
import { Button, Notice } from '../ui';

/** Says that a completed deal's PDF is outdated, or that its terms changed after signing. */
export function PdfStatusNotice({ deal }: { deal: Deal }) {
  const t = useTranslations();
  if (!findRoleToSign(deal)) {
    return (
      deal.pdfOutdated && (
        <Notice
          tone="warning"
          icon="alert-circle"
          title={t.deal.pdfOutdated}
          message={t.detail.outdatedMessage}
        />
      )
    );
  }
  return (
    <Notice
      tone="warning"
      icon="alert-circle"
      title={deal.pdfOutdated ? t.deal.pdfOutdated : t.detail.changedTitle}
      message={deal.pdfOutdated ? t.detail.outdatedAfterSigningMessage : t.detail.changedMessage}
    >
      <Button
        label={t.signing.signAgain}
        variant="warning"
        isCompact
        onPress={() => router.navigate(getEditorPath(deal.id, 'signatures'))}
      />
    </Notice>
  );
}
