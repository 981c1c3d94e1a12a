import { hasItem, isLender, listItems, type TitleParty } from '../parties/groupParties';
import { splitCoOwners } from '../parties/partyNames';
import type { TitleFields } from '../titleFields';

function findOwner(parties: TitleParty[]): TitleParty | undefined {
  const namedParties = parties.filter((party) => hasItem(party, 'name'));
  const labeledOwners = namedParties.filter(({ role }) => role === 'owner');
  const hasAddress = (party: TitleParty) => hasItem(party, 'street') || hasItem(party, 'locality');
  const isPossibleOwner = (party: TitleParty) => hasAddress(party) && !isLender(party);
  return (
    labeledOwners.find(isPossibleOwner) ??
    // The owner's label can be absent, illegible or read after the address.
    namedParties.find((party) => party.role === 'unlabeled' && isPossibleOwner(party)) ??
    labeledOwners[0] ??
    parties.find((party) => party.role === 'owner' && hasAddress(party))
  );
}

/** Returns the owner's names, as printed, and address. Unmatched fields are undefined. */
export function extractSeller(parties: TitleParty[]): TitleFields {
  const owner = findOwner(parties);
  if (!owner) return {};

  const names = listItems(owner, 'name').flatMap(({ text }) => splitCoOwners(text));
  const [sellerName, coSellerName] = new Set(names);
  const [locality] = listItems(owner, 'locality');
  return {
    sellerName,
    coSellerName,
    sellerAddress1: listItems(owner, 'street')[0]?.text,
    sellerAddress2: listItems(owner, 'unit')[0]?.text,
    sellerCity: locality?.text,
    sellerState: locality?.state,
    sellerZip: locality?.zip,
  };
}
