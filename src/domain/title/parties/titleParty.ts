import type { PartyItem } from './listPartyItems';
import { isLenderName } from './partyNames';
import type { PartyLabelType } from '../vocabulary/phrases';

/** A name and address block. Its first item is its label, unless `role` is `unlabeled`. */
export interface TitleParty {
  role: PartyLabelType | 'unlabeled';
  items: PartyItem[];
  /** Parties with the same index are printed side by side, so that their lines alternate. */
  sectionIndex: number;
}

export function listItems(party: TitleParty, type: PartyItem['type']): PartyItem[] {
  return party.items.filter((item) => item.type === type);
}

export function hasItem(party: TitleParty, type: PartyItem['type']): boolean {
  return party.items.some((item) => item.type === type);
}

export function isLender(party: TitleParty): boolean {
  return listItems(party, 'name').some(({ text }) => isLenderName(text));
}

export function hasAddress(party: TitleParty): boolean {
  return hasItem(party, 'street') || hasItem(party, 'locality');
}
