import { createDealFilePath, runFileUpdate, updateDeal } from './dealStorage';
import type { Dependencies } from './dependencies';
import { formatIsoDate } from '../domain/calendarDate';
import { getDealTerms } from '../domain/deal/dealTerms';
import { reviseDeal } from '../domain/deal/reviseDeal';
import type { Deal, PartyRole, Signature } from '../domain/deal/types';

export interface SignatureImage extends Pick<Signature, 'source' | 'cropRect'> {
  pngBytes: Uint8Array;
}

/** Stores the signature of `role` with a copy of the stored terms, which it covers. */
export function saveSignature(
  dependencies: Dependencies,
  dealId: string,
  role: PartyRole,
  { source, cropRect, pngBytes }: SignatureImage,
): Promise<Deal> {
  const { fileStore } = dependencies;
  return runFileUpdate(dependencies, dealId, async () => {
    const imagePath = createDealFilePath(dependencies, dealId, `signature-${role}`, 'png');
    await fileStore.writeFile(fileStore.getDocumentUri(imagePath), pngBytes);

    return updateDeal(dependencies, dealId, (deal) => {
      const now = new Date();
      const signature: Signature = {
        source,
        imagePath,
        cropRect,
        signedAt: now.toISOString(),
        signedDate: formatIsoDate(now),
        signedTerms: getDealTerms(deal),
      };
      return reviseDeal(deal, { signatures: { ...deal.signatures, [role]: signature } }, now);
    });
  });
}
