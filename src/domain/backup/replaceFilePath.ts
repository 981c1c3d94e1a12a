import { PARTY_ROLES, type Deal } from '../deal/types';

const PATH_KEYS = ['titlePhotoPath', 'signaturePhotoPath', 'pdfPath'] as const;

/** Returns a copy of `deal` that references `newPath` wherever `deal` references `oldPath`. */
export function replaceFilePath(deal: Deal, oldPath: string, newPath: string): Deal {
  const copy = { ...deal, signatures: { ...deal.signatures } };
  for (const key of PATH_KEYS) {
    if (copy[key] === oldPath) copy[key] = newPath;
  }
  for (const role of PARTY_ROLES) {
    const signature = copy.signatures[role];
    if (signature?.imagePath === oldPath) {
      copy.signatures[role] = { ...signature, imagePath: newPath };
    }
  }
  return copy;
}
