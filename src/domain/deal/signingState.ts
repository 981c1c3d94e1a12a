import { listPartyRoles } from './dealTerms';
import type { Deal, PartyRole } from './types';
import { hasTermChanges } from '../billOfSale/termChanges';

/** `outdated` means that the terms changed after the party signed. */
export type SigningState = 'unsigned' | 'signed' | 'outdated';

export function getSigningState(deal: Deal, role: PartyRole): SigningState {
  const signature = deal.signatures[role];
  if (!signature) return 'unsigned';
  return hasTermChanges(signature.signedTerms, deal) ? 'outdated' : 'signed';
}

export function findUnsignedRole(deal: Deal): PartyRole | undefined {
  return listPartyRoles(deal).find((role) => !deal.signatures[role]);
}

/** Returns the first party whose signature is missing or does not cover the current terms. */
export function findRoleToSign(deal: Deal): PartyRole | undefined {
  return listPartyRoles(deal).find((role) => getSigningState(deal, role) !== 'signed');
}
