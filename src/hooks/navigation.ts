import { router } from 'expo-router';

import type { PhotoKind } from '../domain/deal/dealFiles';
import type { Deal } from '../domain/deal/types';
import { findFirstBlocker } from '../domain/form/formBlockers';
import { createDealForm } from '../domain/form/formConversion';
import type { DealSection } from '../stores/dealEditorStore';

/** Returns to the previous screen, or to Home when a link opened the current one. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function navigateHome(): void {
  router.dismissTo('/');
}

export const EDITOR_STEPS = ['scan', 'review', 'sale', 'signatures'] as const;
export type EditorStep = (typeof EDITOR_STEPS)[number];

export function getEditorPath(dealId: string, step: EditorStep): string {
  return `/edit/${dealId}/${step}`;
}

/** Returns the path that opens one section of a deal, with Save in place of Next. */
export function getSectionEditorPath(dealId: string, section: DealSection): string {
  const step = ['vehicle', 'seller', 'coSeller'].includes(section) ? 'review' : 'sale';
  return `${getEditorPath(dealId, step)}?section=${section}`;
}

export function getPhotoViewerPath(dealId: string, photoKind: PhotoKind): string {
  return `/deals/${dealId}/photo?photoKind=${photoKind}`;
}

/** Returns the path of the first step that an unfinished deal still needs. */
export function getResumePath(deal: Deal): string {
  return getEditorPath(deal.id, findFirstBlocker(createDealForm(deal))?.step ?? 'signatures');
}
