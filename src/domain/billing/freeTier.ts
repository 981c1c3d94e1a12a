export const FREE_PDF_LIMIT = 3;

export interface PdfAllowance {
  isPro: boolean;
  freePdfsLeft: number;
}

export function getFreePdfsLeft(pdfsCreatedFree: number): number {
  return Math.max(0, FREE_PDF_LIMIT - pdfsCreatedFree);
}

export function allowsFirstPdf({ isPro, freePdfsLeft }: PdfAllowance): boolean {
  return isPro || freePdfsLeft > 0;
}
