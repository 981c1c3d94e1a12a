import { listPartyRoles } from './dealTerms';
import { findUnsignedRole } from './signingState';
import { PARTY_ROLES, type Deal } from './types';
import { hasTermChanges } from '../billOfSale/termChanges';

function removeSignaturesWithoutParty(deal: Deal): Deal {
  const signatures: Deal['signatures'] = {};
  for (const role of listPartyRoles(deal)) {
    if (deal.signatures[role]) signatures[role] = deal.signatures[role];
  }
  return { ...deal, signatures };
}

function hasPrintedChanges(previous: Deal, current: Deal): boolean {
  return (
    hasTermChanges(previous, current) ||
    previous.hasNotaryPage !== current.hasNotaryPage ||
    PARTY_ROLES.some((role) => previous.signatures[role] !== current.signatures[role])
  );
}

/** Applies a user's `changes`, and derives `updatedAt`, `status` and `pdfOutdated` from them. */
export function reviseDeal(deal: Deal, changes: Partial<Deal>, now: Date): Deal {
  const revisedDeal = removeSignaturesWithoutParty({
    ...deal,
    ...changes,
    updatedAt: now.toISOString(),
  });
  if (deal.status === 'completed') {
    return {
      ...revisedDeal,
      pdfOutdated: deal.pdfOutdated || hasPrintedChanges(deal, revisedDeal),
    };
  }
  return { ...revisedDeal, status: findUnsignedRole(revisedDeal) ? 'draft' : 'signed' };
}
