import { getPartyLabelType, type PartyItem } from './listPartyItems';
import { hasConnector, isBusinessName, isLenderName } from './partyNames';
import { hasItem, isLender, listItems, type TitleParty } from './titleParty';
import { findLowestCost } from '../collections';
import { toLookupKey } from '../vocabulary/wordList';

/** Lines of other columns, such as a legend, can come between two lines of a party. */
const MAX_LINE_GAP = 16;
const MAX_NAME_LINE_GAP = 5;
const MAX_CO_OWNER_BLOCK_GAP = 7;
const MAX_OPEN_PARTY_COUNT = 8;
const MAX_NAME_COUNT = 6;

/** The costs of adding an item to a party. Each outweighs those of a lower magnitude. */
const COSTS = {
  continuation: -10_000,
  missingPreviousLine: 4_000,
  unlikelyName: 2_000,
  earlierSection: 1_000,
};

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
  const names = listItems(party, 'name');
  const previousName = names.at(-1);
  if (hasItem(party, 'street') || names.length === MAX_NAME_COUNT) return false;
  if (!previousName) return true;
  if (item.blockIndex - previousName.blockIndex > MAX_CO_OWNER_BLOCK_GAP) return false;
  if (isLenderName(item.text) !== isLender(party)) return false;
  return party.role !== 'unlabeled' || areCoOwners(previousName, item);
}

function canAddItem(party: TitleParty, item: PartyItem, sectionIndex: number): boolean {
  const isComplete = hasItem(party, 'locality') || hasItem(party, 'none');
  // A name without a label or a street, above a later label, is usually other text.
  const isUnconfirmed =
    party.role === 'unlabeled' && party.sectionIndex < sectionIndex && !hasItem(party, 'street');
  const maxLineGap = isUnconfirmed ? MAX_NAME_LINE_GAP : MAX_LINE_GAP;
  if (isComplete || measureLineGap(party, item) > maxLineGap) return false;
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

/** True when the kind of name in `item` does not suit the role of `party`. */
function isUnlikelyName(
  party: TitleParty,
  item: PartyItem,
  nextItem: PartyItem | undefined,
): boolean {
  const names = listItems(party, 'name');
  if (isLenderName(item.text)) return party.role === 'owner';
  if (names.length > 0) {
    return (
      isBusinessName(item.text) ||
      names.some((name) => isBusinessName(name.text) || isSameText(name, item))
    );
  }
  if (party.role !== 'lienholder' || isBusinessName(item.text)) return false;
  // Without a lien, some titles repeat the owner in the legal owner's column.
  return nextItem?.type !== 'name' || !isSameText(item, nextItem);
}

function isSameText(first: PartyItem, second: PartyItem): boolean {
  return toLookupKey(first.text) === toLookupKey(second.text);
}

/** True when `item` directly follows the last line of `party` in one block, or its inline label. */
function continuesParty(
  party: TitleParty,
  item: PartyItem,
  nextItem: PartyItem | undefined,
): boolean {
  // `Mailing Address:` without a name continues the owner's lines.
  if (party.role === 'otherParty' && item.type !== 'name' && !hasItem(party, 'name')) return false;

  const lastItem = party.items.at(-1);
  const lineGap = measureLineGap(party, item);
  if (lineGap === 0) return item.type === 'unit' || getPartyLabelType(lastItem) !== undefined;
  const isOneColumn = nextItem?.lineIndex !== item.lineIndex || nextItem.type === 'unit';
  return lineGap === 1 && lastItem?.blockIndex === item.blockIndex && isOneColumn;
}

/** Among equally suitable parties, the one whose last line is the oldest costs least. */
function computeCost(
  party: TitleParty,
  item: PartyItem,
  nextItem: PartyItem | undefined,
  sectionIndex: number,
): number {
  const isAddress = item.type !== 'name' && item.type !== 'none';
  const hasAddressColumns = isAddress && nextItem?.type === item.type;
  const lineGap = measureLineGap(party, item);
  const isCurrent =
    party.sectionIndex === sectionIndex ||
    (hasAddressColumns && party.role !== 'unlabeled' && lineGap <= MAX_NAME_LINE_GAP);

  let cost = isCurrent ? -lineGap : COSTS.earlierSection + lineGap;
  if (isAddress && !hasItem(party, item.type === 'street' ? 'name' : 'street')) {
    cost += COSTS.missingPreviousLine;
  }
  if (continuesParty(party, item, nextItem)) cost += COSTS.continuation;
  if (item.type === 'name' && isUnlikelyName(party, item, nextItem)) cost += COSTS.unlikelyName;
  return cost;
}

/** True when the lender's name comes next, so that `item` is a name of the neighboring column. */
function awaitsLender(
  party: TitleParty,
  item: PartyItem,
  nextItem: PartyItem | undefined,
): boolean {
  const precedesLender =
    item.type === 'name' && nextItem?.type === 'name' && isLenderName(nextItem.text);
  return party.role === 'lienholder' && precedesLender && !isLenderName(item.text);
}

/** Returns the party that `item` belongs to, or undefined when it starts a new one. */
export function chooseParty(
  parties: TitleParty[],
  item: PartyItem,
  nextItem: PartyItem | undefined,
): TitleParty | undefined {
  const sectionIndex = parties.at(-1)?.sectionIndex ?? 0;
  return findLowestCost(
    parties
      .slice(-MAX_OPEN_PARTY_COUNT)
      .filter(
        (party) => canAddItem(party, item, sectionIndex) && !awaitsLender(party, item, nextItem),
      ),
    (party) => computeCost(party, item, nextItem, sectionIndex),
  );
}
