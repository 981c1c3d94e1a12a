import { EMPTY_PARTY } from '../domain/deal/createDeal';
import { buildSearchText } from '../domain/deal/dealSearch';
import type { Deal, Party, PartyRole, Signature, Vehicle } from '../domain/deal/types';

type EncodedDealKey = 'pdfOutdated' | 'hasNotaryPage' | 'formMetadata';

export type DealRow = Omit<Deal, EncodedDealKey | 'vehicle' | 'parties' | 'signatures'> & {
  pdfOutdated: number;
  hasNotaryPage: number;
  formMetadata: string;
  searchText: string;
};
export type VehicleRow = Vehicle & { dealId: string };
export type PartyRow = Party & { dealId: string; role: PartyRole };
export type SignatureRow = Omit<Signature, 'cropRect' | 'signedTerms'> & {
  dealId: string;
  role: PartyRole;
  cropRect: string | null;
  signedTerms: string;
};

export function encodeDealRow(deal: Deal): DealRow {
  const { vehicle, parties, signatures, ...columns } = deal;
  return {
    ...columns,
    pdfOutdated: Number(deal.pdfOutdated),
    hasNotaryPage: Number(deal.hasNotaryPage),
    formMetadata: JSON.stringify(deal.formMetadata),
    searchText: buildSearchText(deal),
  };
}

/** Returns a deal without its parties and signatures, which have their own rows. */
export function decodeDealRow(
  { searchText, ...row }: DealRow,
  { dealId, ...vehicle }: VehicleRow,
): Deal {
  return {
    ...row,
    pdfOutdated: row.pdfOutdated === 1,
    hasNotaryPage: row.hasNotaryPage === 1,
    formMetadata: JSON.parse(row.formMetadata),
    vehicle,
    parties: { seller: EMPTY_PARTY, coSeller: null, buyer: EMPTY_PARTY, coBuyer: null },
    signatures: {},
  };
}

export function encodeSignatureRow(
  dealId: string,
  role: PartyRole,
  signature: Signature,
): SignatureRow {
  return {
    ...signature,
    dealId,
    role,
    cropRect: signature.cropRect && JSON.stringify(signature.cropRect),
    signedTerms: JSON.stringify(signature.signedTerms),
  };
}

export function decodeSignatureRow({ dealId, role, ...row }: SignatureRow): Signature {
  return {
    ...row,
    cropRect: row.cropRect === null ? null : JSON.parse(row.cropRect),
    signedTerms: JSON.parse(row.signedTerms),
  };
}
