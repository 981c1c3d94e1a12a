import { getPartyLabelType, type PartyItem } from './listPartyItems';
import { hasConnector, isBusinessName, isLenderName } from './partyNames';
import { findLowestCost } from '../collections';
import type { PartyLabelType } from '../vocabulary/phrases';
import { toLookupKey } from '../vocabulary/wordList';

/** A name and address block. Its first item is its label, unless `role` is `unlabeled`. */
export interface TitleParty {
  role: PartyLabelType | 'unlabeled';
  items: PartyItem[];
  /** Parties with the same index are printed side by side, so that their lines alternate. */
  sectionIndex: number;
}

/** Lines of other columns, such as a legend, can come between two lines of a party. */
const MAX_LINE_GAP = 12;
const MAX_NAME_LINE_GAP = 4;

/** The costs of adding an item to a party. Each outweighs those of a lower magnitude. */
const COSTS = {
  sameBlock: -10_000,
  missingPreviousLine: 4_000,
  unlikelyRole: 2_000,
  earlierSection: 1_000,
};

export function listItems(party: TitleParty, type: PartyItem['type']): PartyItem[] {
  return party.items.filter((item) => item.type === type);
}

export function hasItem(party: TitleParty, type: PartyItem['type']): boolean {
  return party.items.some((item) => item.type === type);
}

export function isLender(party: TitleParty): boolean {
  return listItems(party, 'name').some(({ text }) => isLenderName(text));
}

function measureLineGap(party: TitleParty, item: PartyItem): number {
  return item.lineIndex - (party.items.at(-1)?.lineIndex ?? 0);
}

/** Without a label, two lines are co-owners only when their text or their block links them. */
function areCoOwners(first: PartyItem, second: PartyItem): boolean {
  const firstWords = first.text.split(' ');
  return (
    first.blockIndex === second.blockIndex ||
    hasConnector(`${first.text} ${second.text}`) ||
    /,| [A-Z]\b/.test(first.text) ||
    (firstWords.length > 2 && second.lineIndex - first.lineIndex === 1) ||
    second.text.split(' ').some((word) => firstWords.includes(word))
  );
}

function canAddName(party: TitleParty, item: PartyItem): boolean {
  const previousName = listItems(party, 'name').at(-1);
  if (hasItem(party, 'street')) return false;
  if (!previousName) return true;
  if (isLenderName(item.text) !== isLender(party)) return false;
  if (party.role !== 'unlabeled') return true;
  return measureLineGap(party, item) <= MAX_NAME_LINE_GAP && areCoOwners(previousName, item);
}

function canAddItem(party: TitleParty, item: PartyItem): boolean {
  const isComplete = hasItem(party, 'locality') || hasItem(party, 'none');
  if (isComplete || measureLineGap(party, item) > MAX_LINE_GAP) return false;
  switch (item.type) {
    case 'name':
      return canAddName(party, item);
    case 'none':
      return party.role !== 'owner' && party.role !== 'unlabeled' && party.items.length === 1;
    case 'street':
      return !hasItem(party, 'street');
    case 'unit':
      return !hasItem(party, 'unit');
    default:
      return true;
  }
}

/** A person is the lienholder only on titles that repeat the owner as the legal owner. */
function isUnlikelyRole(party: TitleParty, item: PartyItem, nextItems: PartyItem[]): boolean {
  if (item.type !== 'name') return false;
  if (isLenderName(item.text)) return party.role === 'owner';
  if (party.role === 'owner' && listItems(party, 'name').some((name) => isSameText(name, item))) {
    return true;
  }
  if (party.role !== 'lienholder' || hasItem(party, 'name')) {
    return listItems(party, 'name').some(({ text }) => isBusinessName(text));
  }
  const [nextItem] = nextItems;
  return (
    nextItem?.type !== 'name' ||
    !(isSameText(item, nextItem) || (isBusinessName(item.text) && !isLenderName(nextItem.text)))
  );
}

function isSameText(first: PartyItem, second: PartyItem): boolean {
  return toLookupKey(first.text) === toLookupKey(second.text);
}

/** Among equally suitable parties, the one that has waited for the most lines costs least. */
function computeCost(
  party: TitleParty,
  item: PartyItem,
  nextItems: PartyItem[],
  sectionIndex: number,
): number {
  const lineGap = measureLineGap(party, item);
  const [nextItem] = nextItems;
  const hasColumns = item.type !== 'name' && nextItem?.type === item.type;
  const continuesBlock =
    lineGap === 1 &&
    party.items.at(-1)?.blockIndex === item.blockIndex &&
    nextItem?.lineIndex !== item.lineIndex;
  const followsInlineLabel =
    lineGap === 0 && party.items.length === 1 && party.role !== 'unlabeled' && item.type === 'name';
  const previousType = item.type === 'street' ? 'name' : 'street';
  const isAddress = item.type !== 'name' && item.type !== 'none';

  let cost = -lineGap;
  if (isAddress && !hasItem(party, previousType)) cost += COSTS.missingPreviousLine;
  else if (continuesBlock || followsInlineLabel) cost += COSTS.sameBlock;
  if (isUnlikelyRole(party, item, nextItems)) cost += COSTS.unlikelyRole;
  if (party.sectionIndex < sectionIndex && !(hasColumns && party.role !== 'unlabeled')) {
    cost += COSTS.earlierSection + 2 * lineGap;
  }
  return cost;
}

/** Assigns each name and address line to a party, also where columns interleave. */
export function groupParties(items: PartyItem[]): TitleParty[] {
  const parties: TitleParty[] = [];
  let sectionIndex = 0;
  for (const [index, item] of items.entries()) {
    const role = getPartyLabelType(item);
    const previousItem = items[index - 1];
    if (role) {
      if (previousItem?.type === role && previousItem.lineIndex === item.lineIndex) continue;
      if (!getPartyLabelType(previousItem)) sectionIndex++;
      parties.push({ role, items: [item], sectionIndex });
      continue;
    }
    const party = findLowestCost(
      parties.filter((candidate) => canAddItem(candidate, item)),
      (candidate) => computeCost(candidate, item, items.slice(index + 1), sectionIndex),
    );
    if (party) party.items.push(item);
    else {
      if (!isLenderName(item.text) && !isLenderName(previousItem?.text ?? '')) sectionIndex++;
      parties.push({ role: 'unlabeled', items: [item], sectionIndex });
    }
  }
  return parties.filter(
    (party) =>
      party.role !== 'unlabeled' ||
      hasItem(party, 'locality') ||
      hasItem(party, 'street') ||
      isLender(party),
  );
}
