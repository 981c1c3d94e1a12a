import { formatVehicleName } from '../../deal/dealText';
import type { DealTerms, Parties } from '../../deal/types';
import {
  addBorder,
  addPadding,
  BORDERS,
  createRow,
  createRule,
  createSpacer,
  createStack,
  type Block,
} from '../layout/blocks';
import type { Section } from '../layout/paginate';
import { createText } from '../layout/textBlocks';
import { formatPrintedDate, formatSalePrice } from '../printedValues';
import {
  addHeading,
  addLabel,
  COLUMN_GAP,
  createField,
  createPartyRows,
  createSignatureLine,
  createTable,
} from './formParts';

const SIGNING_INSTRUCTION =
  'Sign in ink, in front of the notary. By signing below, each person confirms the bill of sale ' +
  'to which this page is attached.';

const ACKNOWLEDGMENT =
  'On the date below, each person named below appeared before me, proved their identity by ' +
  'satisfactory evidence, and acknowledged signing this bill of sale voluntarily, for the ' +
  'purposes and in the capacity stated in it.';

function createSaleSummary({ vehicle, salePrice, saleDate }: DealTerms): Block {
  return createTable([
    [
      { content: createField('Vehicle identification number (VIN)', vehicle.vin, 'vin') },
      { content: createField('Vehicle', formatVehicleName(vehicle)) },
    ],
    [
      { content: createField('Sale price', formatSalePrice(salePrice), 'valueBold') },
      { content: createField('Date of sale', formatPrintedDate(saleDate)) },
    ],
  ]);
}

function createInkSignatureBlocks(parties: Parties): Block[] {
  const rows = createPartyRows(parties, (role, party) =>
    createStack([createSpacer(48), createSignatureLine(role, party, 'Signature and date, in ink')]),
  ).map((columns) => createRow(columns, COLUMN_GAP));
  return [createText('body', SIGNING_INSTRUCTION), ...rows];
}

function createInkLine(label: string): Block {
  return createStack([
    createSpacer(28),
    createRule(BORDERS.regular),
    createSpacer(3),
    createText('caption', label),
  ]);
}

function createAcknowledgmentBlocks(): Block[] {
  const venueColumns = ['State', 'County or parish', 'Date'].map((label) => ({
    content: createInkLine(label),
  }));
  const notaryLabels = ['Signature of notary public', 'Printed name', 'My commission expires'];
  const notaryLines = createStack(notaryLabels.map(createInkLine), 8);
  const sealArea = addPadding(addLabel('Notary stamp or seal', [createSpacer(136)]), 5, 9);

  return [
    createText('body', ACKNOWLEDGMENT),
    createRow(venueColumns, COLUMN_GAP),
    createInkLine('Name of each person who appeared'),
    createRow(
      [{ content: notaryLines }, { content: addBorder(sealArea, BORDERS.light) }],
      COLUMN_GAP,
    ),
  ];
}

export function createNotarySections(terms: DealTerms): Section[] {
  return [
    [addHeading('Sale to be notarized', [createSaleSummary(terms)])],
    [addHeading('Signatures before the notary', createInkSignatureBlocks(terms.parties))],
    [addHeading('Notary acknowledgment', createAcknowledgmentBlocks())],
  ];
}
