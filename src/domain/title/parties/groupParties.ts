import { chooseParty } from './chooseParty';
import { getPartyLabelType, type PartyItem } from './listPartyItems';
import { hasConnector, isLenderName } from './partyNames';
import { hasAddress, hasItem, isLender, type TitleParty } from './titleParty';
import { groupAdjacent } from '../collections';

const MAX_LINES_BETWEEN_COLUMN_LABELS = 4;

/** A section is a row of party labels and the lines up to the next label. */
function isSameSection(previous: PartyItem, current: PartyItem): boolean {
  if (!getPartyLabelType(current)) return true;
  const lineGap = current.lineIndex - previous.lineIndex;
  return getPartyLabelType(previous) !== undefined && lineGap <= MAX_LINES_BETWEEN_COLUMN_LABELS;
}

/** True when `section` has the lines of one party only, who is not a lender. */
function hasSingleParty(section: PartyItem[]): boolean {
  const names = section.filter(({ type }) => type === 'name').map(({ text }) => text);
  const localities = section.filter(({ type }) => type === 'locality');
  const hasLinkedNames = names.length === 1 || (names.length === 2 && hasConnector(names[0] ?? ''));
  return localities.length === 1 && hasLinkedNames && !names.some(isLenderName);
}

function createLabeledParties(section: PartyItem[], sectionIndex: number): TitleParty[] {
  const parties = section.flatMap((item, index) => {
    const role = getPartyLabelType(item);
    const isRepeated = role !== 'lienholder' && section[index + 1]?.type === role;
    return role && !isRepeated ? [{ role, items: [item], sectionIndex }] : [];
  });
  if (!hasSingleParty(section)) return parties;

  // The owner's cell is never blank, but its lines can be illegible above a previous owner's.
  const owners = parties.filter(({ role }) => role === 'owner' || role === 'previousOwner');
  return owners.length > 0 ? owners.slice(-1) : parties;
}

/** An unlabeled party with less than this is usually a heading or a value that resembles a name. */
function isCredibleParty(party: TitleParty): boolean {
  if (party.role !== 'unlabeled' || isLender(party)) return true;
  return hasItem(party, 'locality') || (hasItem(party, 'name') && hasAddress(party));
}

/** Assigns each name and address line to a party, also where columns interleave. */
export function groupParties(items: PartyItem[]): TitleParty[] {
  const parties: TitleParty[] = [];
  let sectionIndex = 0;
  for (const section of groupAdjacent(items, isSameSection)) {
    sectionIndex++;
    parties.push(...createLabeledParties(section, sectionIndex));

    const lines = section.filter((item) => !getPartyLabelType(item));
    for (const [index, item] of lines.entries()) {
      const party = chooseParty(parties, item, lines[index + 1]);
      if (party) {
        party.items.push(item);
        continue;
      }
      const adjacentLines = lines.slice(Math.max(0, index - 1), index + 2);
      if (!adjacentLines.some(({ text }) => isLenderName(text))) sectionIndex++;
      parties.push({ role: 'unlabeled', items: [item], sectionIndex });
    }
  }
  return parties.filter(isCredibleParty);
}
