import type { Parties, Party, PartyRole } from '../../deal/types';
import {
  addBorder,
  addPadding,
  BORDERS,
  createRow,
  createRule,
  createSpacer,
  createStack,
  type Block,
  type Column,
} from '../layout/blocks';
import { createText, type TextVariant } from '../layout/textBlocks';
import { formatSignerName, ROLE_LABELS } from '../printedValues';

export const COLUMN_GAP = { gapPx: 40 };
const EMPTY_BLOCK = createStack([]);

const PARTY_ROWS: readonly (readonly PartyRole[])[] = [
  ['seller', 'buyer'],
  ['coSeller', 'coBuyer'],
];

/** Puts `heading` above `blocks`, as one block that no page break divides. */
export function addHeading(heading: string, blocks: Block[]): Block {
  return createStack([
    createSpacer(16),
    createStack([createText('heading', heading), ...blocks], 6),
  ]);
}

/** Creates a line to complete by hand, with `hint` at its start. */
export function createBlankLine(hint = ''): Block {
  return createStack([createSpacer(7), createText('caption', hint), createRule(BORDERS.light)]);
}

export function addLabel(label: string, blocks: Block[]): Block {
  return createStack([createText('caption', label), createSpacer(1), ...blocks]);
}

/** Creates a labeled value. An empty `value` prints as a dash. */
export function createField(label: string, value: string, variant: TextVariant = 'value'): Block {
  return addLabel(label, [createText(variant, value || '—')]);
}

export function createTable(rows: Column[][]): Block {
  const blocks = rows.flatMap((columns, rowIndex) => {
    const cells = columns.map((column) => ({
      ...column,
      content: addPadding(column.content, 5, 9),
    }));
    const row = createRow(cells, { divider: BORDERS.light });
    return rowIndex === 0 ? [row] : [createRule(BORDERS.light), row];
  });
  return addBorder(createStack(blocks), BORDERS.light);
}

/** Prints `text` conspicuously: bold, inside a heavy border. */
export function createNotice(text: string): Block {
  return addBorder(addPadding(createText('bodyBold', text), 7, 8), BORDERS.heavy);
}

/** Arranges sellers in the left column and buyers in the right. Omits a row with no party. */
export function createPartyRows(
  parties: Parties,
  createContent: (role: PartyRole, party: Party) => Block,
): Column[][] {
  return PARTY_ROWS.filter((roles) => roles.some((role) => parties[role] !== null)).map((roles) =>
    roles.map((role) => {
      const party = parties[role];
      return { content: party === null ? EMPTY_BLOCK : createContent(role, party) };
    }),
  );
}

/** Creates the line under a signature, with the signer's name and role and then `caption`. */
export function createSignatureLine(role: PartyRole, party: Party, caption: string): Block {
  return createStack([
    createRule(BORDERS.regular),
    createSpacer(3),
    createText('bodyBold', `${formatSignerName(party)}, ${ROLE_LABELS[role].toLowerCase()}`),
    createText('caption', caption),
  ]);
}
