import type { DealTerms } from './types';

/** Splits `text` into lowercase words without accents, hyphens, apostrophes or periods. */
export function splitSearchWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’.-]/g, '')
    .replaceAll('ł', 'l')
    .replaceAll('đ', 'd')
    .replaceAll('ø', 'o')
    .split(/[\s,]+/)
    .filter((word) => word !== '');
}

/** Returns the text in which each word of a search must occur. */
export function buildSearchText({ vehicle, parties }: DealTerms): string {
  const buyerNames = [parties.buyer, parties.coBuyer].flatMap((party) =>
    party ? [party.name, party.businessName] : [],
  );
  return [vehicle.vin, vehicle.make, vehicle.model, ...buyerNames]
    .flatMap(splitSearchWords)
    .join(' ');
}
