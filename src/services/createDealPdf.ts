import { canCreateFirstPdf, recordFirstPdf } from './billing/pdfAllowance';
import { createDealFilePath, loadDeal, runFileUpdate, updateDeal } from './dealStorage';
import type { Dependencies } from './dependencies';
import { logHandledError } from './logHandledError';
import {
  PAGE_MARGIN_POINTS,
  renderBillOfSaleHtml,
} from '../domain/billOfSale/renderBillOfSaleHtml';
import { findUnsignedRole } from '../domain/deal/signingState';
import { PARTY_ROLES, type Deal, type PartyRole } from '../domain/deal/types';
import { findFirstBlocker } from '../domain/form/formBlockers';
import { createDealForm } from '../domain/form/formConversion';

export interface DealPdf {
  deal: Deal;
  pdfUri: string;
}

/** Renders `deal` into a new file of its directory, and returns the file's path. */
async function renderPdfFile(dependencies: Dependencies, deal: Deal): Promise<string> {
  const { fileStore, pdfPrinter } = dependencies;
  const signatureImages: Partial<Record<PartyRole, string>> = {};
  for (const role of PARTY_ROLES) {
    const imagePath = deal.signatures[role]?.imagePath;
    if (imagePath)
      signatureImages[role] = await fileStore.readBase64(fileStore.getDocumentUri(imagePath));
  }
  const html = renderBillOfSaleHtml(deal, signatureImages);
  const renderedUri = await pdfPrinter.renderPdf(html, PAGE_MARGIN_POINTS);
  const pdfPath = createDealFilePath(dependencies, deal.id, 'bill-of-sale', 'pdf');
  await fileStore.moveFile(renderedUri, fileStore.getDocumentUri(pdfPath));
  return pdfPath;
}

function assertReadyForPdf(deal: Deal): void {
  const blocker = findFirstBlocker(createDealForm(deal));
  if (blocker) throw new Error(`Deal ${deal.id} has the invalid field ${blocker.fieldName}`);
  const unsignedRole = findUnsignedRole(deal);
  if (unsignedRole)
    throw new Error(`Deal ${deal.id} has no signature for the role ${unsignedRole}`);
}

/**
 * Completes a signed deal by creating its first PDF, the only one that the free tier counts.
 * A deal that is already completed is left as it is.
 */
export function createDealPdf(
  dependencies: Dependencies,
  dealId: string,
): Promise<'completed' | 'freeLimitReached'> {
  return runFileUpdate(dependencies, dealId, async () => {
    const deal = await loadDeal(dependencies, dealId);
    if (deal.status === 'completed') return 'completed';
    assertReadyForPdf(deal);
    if (!(await canCreateFirstPdf(dependencies))) return 'freeLimitReached';

    const pdfPath = await renderPdfFile(dependencies, deal);
    await updateDeal(dependencies, dealId, (storedDeal) => ({
      ...storedDeal,
      status: 'completed',
      pdfPath,
      updatedAt: new Date().toISOString(),
    }));
    // The PDF is stored, so a failed count must not be reported as a failed PDF.
    await recordFirstPdf(dependencies).catch(logHandledError);
    return 'completed';
  });
}

/** Returns a completed deal's PDF, rebuilding it first when it is outdated or its file is missing. */
export function ensureCurrentPdf(dependencies: Dependencies, dealId: string): Promise<DealPdf> {
  const { fileStore } = dependencies;
  return runFileUpdate(dependencies, dealId, async () => {
    const deal = await loadDeal(dependencies, dealId);
    if (deal.status !== 'completed') {
      throw new Error(`Deal ${dealId} must have the status completed, received ${deal.status}`);
    }
    const storedUri = deal.pdfPath && fileStore.getDocumentUri(deal.pdfPath);
    if (storedUri && !deal.pdfOutdated && (await fileStore.hasFile(storedUri))) {
      return { deal, pdfUri: storedUri };
    }

    const pdfPath = await renderPdfFile(dependencies, deal);
    const rebuiltDeal = await updateDeal(dependencies, dealId, (storedDeal) => ({
      ...storedDeal,
      pdfPath,
      pdfOutdated: false,
    }));
    return { deal: rebuiltDeal, pdfUri: fileStore.getDocumentUri(pdfPath) };
  });
}

export async function markPdfOutdated(dependencies: Dependencies, dealId: string): Promise<void> {
  await updateDeal(dependencies, dealId, (deal) => ({ ...deal, pdfOutdated: true }));
}
