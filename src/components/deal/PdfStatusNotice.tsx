import type { PropsWithChildren } from 'react';

import { findRoleToSign, findUnsignedRole } from '../../domain/deal/signingState';
import type { Deal } from '../../domain/deal/types';
import { useTranslations } from '../../hooks/useTranslations';
import type { Translations } from '../../i18n';
import { Notice } from '../ui';

function describePdfProblem(
  t: Translations,
  deal: Deal,
): { title: string; message: string } | null {
  const unsignedRole = findUnsignedRole(deal);
  if (unsignedRole) {
    return {
      title: t.detail.unsignedTitle(t.deal.roles[unsignedRole]),
      message: t.detail.unsignedMessage,
    };
  }
  const hasChangedTerms = findRoleToSign(deal) !== undefined;
  if (deal.pdfOutdated) {
    const message = hasChangedTerms
      ? t.detail.outdatedAfterSigningMessage
      : t.detail.outdatedMessage;
    return { title: t.deal.pdfOutdated, message };
  }
  return hasChangedTerms
    ? { title: t.detail.changedTitle, message: t.detail.changedMessage }
    : null;
}

/** Says what an edit did to a completed deal's PDF, if anything. `children` go below the text. */
export function PdfStatusNotice({ deal, children }: PropsWithChildren<{ deal: Deal }>) {
  const problem = describePdfProblem(useTranslations(), deal);
  return (
    problem && (
      <Notice tone="warning" icon="alert-circle" {...problem}>
        {children}
      </Notice>
    )
  );
}
