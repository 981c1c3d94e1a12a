import { listOwnerNames } from '../parties/listOwnerNames';
import { isBusinessName } from '../parties/partyNames';
import { hasAddress, hasItem, isLender, listItems, type TitleParty } from '../parties/titleParty';
import { isLabel, type Token } from '../text/tokenizeLines';
import type { TitleFields } from '../titleFields';

const MAX_LINES_FROM_OWNER_LABEL = 3;
const LETTERS_BY_MISREAD: Partial<Record<string, string>> = { 1: 'I', 2: 'Z', 5: 'S', 8: 'B' };

function countLinesBetween(first: TitleParty, second: TitleParty): number {
  return Math.min(
    ...first.items.flatMap((item) =>
      second.items.map((other) => Math.abs(item.lineIndex - other.lineIndex)),
    ),
  );
}

function findOwner(parties: TitleParty[], firstLabelLineIndex: number): TitleParty | undefined {
  const possibleOwners = parties.filter(
    (party) => hasItem(party, 'name') && hasAddress(party) && !isLender(party),
  );
  const completeOwner = possibleOwners.find(({ role }) => role === 'owner');
  if (completeOwner) return completeOwner;

  // The owner's label can be absent, illegible or read after the address. An unlabeled mail-to
  // address is printed above the certificate's labels, for a window envelope.
  const unlabeledParties = possibleOwners.filter(({ role }) => role === 'unlabeled');
  const unlabeledParty =
    unlabeledParties.find(({ items }) =>
      items.some(({ lineIndex }) => lineIndex > firstLabelLineIndex),
    ) ?? unlabeledParties.at(-1);
  const partialOwner = parties.find(({ role, items }) => role === 'owner' && items.length > 1);
  if (!partialOwner || !unlabeledParty) return partialOwner ?? unlabeledParty;
  const isAtOwnerLabel =
    countLinesBetween(partialOwner, unlabeledParty) <= MAX_LINES_FROM_OWNER_LABEL;
  return isAtOwnerLabel ? unlabeledParty : partialOwner;
}

/** Replaces the only digit of a word, as in `PR1CE`. Shorter words can be real: `A1 TOWING`. */
function restoreLetters(text: string): string {
  return text.replace(
    /\b(?=\w{4})([A-Z]*)(\d)(?=[A-Z]*\b)/g,
    (_, letters: string, digit: string) => letters + (LETTERS_BY_MISREAD[digit] ?? digit),
  );
}

/** Returns the owner's names, as printed, and address. Unmatched fields are undefined. */
export function extractSeller(parties: TitleParty[], tokens: Token[]): TitleFields {
  const owner = findOwner(parties, tokens.find(isLabel)?.lineIndex ?? Infinity);
  if (!owner || isLender(owner)) return {};

  const nameLines = listItems(owner, 'name').map(({ text }) => text);
  const [sellerName, coSellerName] = listOwnerNames(nameLines).map((name) =>
    isBusinessName(name) ? name : restoreLetters(name),
  );
  const [locality] = listItems(owner, 'locality');
  return {
    sellerName,
    coSellerName,
    sellerAddress1: listItems(owner, 'street')[0]?.text,
    sellerAddress2: listItems(owner, 'unit')[0]?.text,
    sellerCity: locality && restoreLetters(locality.text),
    sellerState: locality?.state,
    sellerZip: locality?.zip,
  };
}
