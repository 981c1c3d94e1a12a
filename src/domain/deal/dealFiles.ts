import type { Deal } from './types';

export const DEALS_DIRECTORY = 'deals';

export const PHOTO_KINDS = ['title', 'signature'] as const;
export type PhotoKind = (typeof PHOTO_KINDS)[number];

export function getPhotoPath(deal: Deal, photoKind: PhotoKind): string | null {
  return photoKind === 'title' ? deal.titlePhotoPath : deal.signaturePhotoPath;
}

export function getDealDirectory(dealId: string): string {
  return `${DEALS_DIRECTORY}/${dealId}`;
}

/** Returns every file path that `deal` references. */
export function listDealFilePaths(deal: Deal): string[] {
  const signaturePaths = Object.values(deal.signatures).map((signature) => signature.imagePath);
  return [deal.titlePhotoPath, deal.signaturePhotoPath, deal.pdfPath, ...signaturePaths].filter(
    (path) => path !== null,
  );
}

/** A deal id names a directory, so one that comes from a link or a file must be checked. */
export function isValidDealId(text: string): boolean {
  return /^[\w-]{1,64}$/.test(text);
}
