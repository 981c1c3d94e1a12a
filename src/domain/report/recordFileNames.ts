import { getPdfFileName } from '../billOfSale/getPdfFileName';
import type { Deal } from '../deal/types';

/** Returns a function that names each deal's PDF by sale date and vehicle, and numbers repeats. */
export function createPdfNameGenerator(): (deal: Deal) => string {
  const useCounts = new Map<string, number>();
  return (deal) => {
    const fileName = `${deal.saleDate}-${getPdfFileName(deal.vehicle)}`;
    // Windows and macOS extract names that differ only in case to the same file.
    const key = fileName.toLowerCase();
    const useCount = (useCounts.get(key) ?? 0) + 1;
    useCounts.set(key, useCount);
    return useCount === 1 ? fileName : fileName.replace(/\.pdf$/, `_${useCount}.pdf`);
  };
}
