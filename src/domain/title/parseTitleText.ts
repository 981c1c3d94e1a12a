import type { TitleAnalysis, TitleFields } from './titleFields';
import { hasValidCheckDigit } from '../vin/checkDigit';
import { isStandardVin } from '../vin/vinFormat';

export function analyzeTitleText(textBlocks: string[]): TitleAnalysis {
  const candidates = textBlocks
    .flatMap((block) => block.toUpperCase().split(/[^A-Z0-9]+/))
    .map((token) => token.replace(/[OQ]/g, '0').replace(/I/g, '1'))
    .filter((token) => isStandardVin(token) && /[A-Z].*\d{4}$/.test(token));
  const vin = candidates.find(hasValidCheckDigit) ?? candidates[0];
  return { fields: vin ? { vin } : {}, isVinRepaired: false };
}

export function parseTitleText(textBlocks: string[]): TitleFields {
  return analyzeTitleText(textBlocks).fields;
}
