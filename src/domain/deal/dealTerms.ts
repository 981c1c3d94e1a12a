import { PARTY_ROLES, type DealTerms, type PartyRole } from './types';

/** Copies the terms out of a deal, without its signatures, paths and private costs. */
export function getDealTerms(deal: DealTerms): DealTerms {
  const { vehicle, parties, dealerNo, saleDate, salePrice, paymentMethod, saleState, notes } = deal;
  return { vehicle, parties, dealerNo, saleDate, salePrice, paymentMethod, saleState, notes };
}

/** Returns the roles that `terms` has a party for, in signing order. */
export function listPartyRoles(terms: Pick<DealTerms, 'parties'>): PartyRole[] {
  return PARTY_ROLES.filter((role) => terms.parties[role] !== null);
}
