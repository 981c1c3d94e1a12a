import { ensureCurrentPdf } from './createDealPdf';
import type { Dependencies } from './dependencies';
import { createSharedFileUri } from './sharedFiles';
import { getPdfFileName } from '../domain/billOfSale/getPdfFileName';

async function createNamedCopy(dependencies: Dependencies, dealId: string): Promise<string> {
  const { deal, pdfUri } = await ensureCurrentPdf(dependencies, dealId);
  const copyUri = createSharedFileUri(dependencies, getPdfFileName(deal.vehicle));
  await dependencies.fileStore.copyFile(pdfUri, copyUri);
  return copyUri;
}

export async function shareDealPdf(dependencies: Dependencies, dealId: string): Promise<void> {
  await dependencies.shareSheet.shareFile(await createNamedCopy(dependencies, dealId), 'pdf');
}

/** Prints a copy, because Android reads the file later and a rebuild deletes the original. */
export async function printDealPdf(dependencies: Dependencies, dealId: string): Promise<void> {
  await dependencies.pdfPrinter.printPdf(await createNamedCopy(dependencies, dealId));
}
