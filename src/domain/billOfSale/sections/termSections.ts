import { formatAddressLines } from '../../deal/dealText';
import type { DealTerms, Party, PartyRole, Vehicle } from '../../deal/types';
import { joinNonEmpty } from '../../text';
import {
  AS_IS_CLAUSE,
  BUYERS_GUIDE_CLAUSE,
  formatBrandDisclosure,
  getOdometerStatement,
  ODOMETER_CERTIFICATIONS,
  ODOMETER_WARNING,
  TRANSFER_CLAUSE,
} from '../clauses';
import { createStack, type Block } from '../layout/blocks';
import type { Section } from '../layout/paginate';
import { createCheckbox, createText } from '../layout/textBlocks';
import {
  formatPrintedDate,
  formatSalePrice,
  formatStateName,
  PAYMENT_METHOD_LABELS,
  ROLE_LABELS,
  splitNoteLines,
} from '../printedValues';
import {
  addHeading,
  addLabel,
  createBlankLine,
  createField,
  createNotice,
  createPartyRows,
  createTable,
} from './formParts';

/** The names that the federal odometer rule gives the parties. */
const FEDERAL_ROLE_NAMES: Record<PartyRole, string> = {
  seller: 'transferor',
  coSeller: 'transferor',
  buyer: 'transferee',
  coBuyer: 'transferee',
};

function createVehicleBlocks(vehicle: Vehicle): Block[] {
  const body = vehicle.body === '' ? createBlankLine() : createText('value', vehicle.body);
  const table = createTable([
    [
      {
        content: createField('Vehicle identification number (VIN)', vehicle.vin, 'vin'),
        weight: 3,
      },
      { content: createField('Year', String(vehicle.year ?? '')), weight: 1 },
      { content: createField('Make', vehicle.make), weight: 2 },
      { content: createField('Model', vehicle.model), weight: 2 },
    ],
    [
      { content: addLabel('Body', [body]) },
      { content: createField('Color', vehicle.color) },
      { content: createField('Title number', vehicle.titleNumber) },
      { content: createField('Title state', formatStateName(vehicle.titleState)) },
    ],
  ]);
  if (vehicle.titleBrand === '') return [table];
  return [table, createNotice(formatBrandDisclosure(vehicle.titleBrand))];
}

/** The federal disclosure asks for an address, so its missing parts get blank lines. */
function createAddressBlocks(party: Party): Block[] {
  const missingParts = Object.entries({ City: party.city, State: party.state, ZIP: party.zip })
    .filter(([, value]) => value === '')
    .map(([label]) => label);
  return [
    ...(party.address1 === '' ? [createBlankLine('Street')] : []),
    ...formatAddressLines(party).map((line) => createText('value', line)),
    ...(missingParts.length > 0 ? [createBlankLine(missingParts.join(', '))] : []),
  ];
}

function createPartyField(role: PartyRole, party: Party, dealerNo: string): Block {
  const identifiers = joinNonEmpty(
    [
      role === 'seller' && dealerNo !== '' ? `Dealer no. ${dealerNo}` : '',
      party.phone && `Phone ${party.phone}`,
      party.licenseNo && `Driver license ${party.licenseNo}`,
    ],
    ' · ',
  );
  return addLabel(`${ROLE_LABELS[role]} (${FEDERAL_ROLE_NAMES[role]})`, [
    createText('valueBold', party.businessName || party.name),
    ...(party.businessName === '' ? [] : [createText('value', `By ${party.name}`)]),
    ...createAddressBlocks(party),
    ...(identifiers === '' ? [] : [createText('body', identifiers)]),
  ]);
}

function createPartyBlocks({ parties, dealerNo }: DealTerms): Block[] {
  const rows = createPartyRows(parties, (role, party) => createPartyField(role, party, dealerNo));
  return [createTable(rows)];
}

function createSaleBlocks(terms: DealTerms): Block[] {
  const columns = [
    { content: createField('Sale price', formatSalePrice(terms.salePrice), 'valueBold') },
    { content: createField('Date of sale', formatPrintedDate(terms.saleDate)) },
    { content: createField('Payment method', PAYMENT_METHOD_LABELS[terms.paymentMethod]) },
  ];
  return [createTable([columns]), createText('body', TRANSFER_CLAUSE)];
}

function createOdometerBlocks(vehicle: Vehicle): Block[] {
  const { prefix, reading, suffix } = getOdometerStatement(vehicle);
  const runs = [`${ODOMETER_WARNING} ${prefix}`, { boldText: reading }, suffix];
  if (vehicle.odometerStatus === 'exempt') return [createText('body', ...runs)];

  const checkboxes = Object.entries(ODOMETER_CERTIFICATIONS).map(([status, certification]) =>
    createCheckbox(certification, status === vehicle.odometerStatus),
  );
  return [createText('body', ...runs, ':'), createStack(checkboxes, 2)];
}

function createAsIsBlocks({ dealerNo }: DealTerms): Block[] {
  const clauses = dealerNo === '' ? [AS_IS_CLAUSE] : [AS_IS_CLAUSE, BUYERS_GUIDE_CLAUSE];
  return clauses.map(createNotice);
}

function createNoteBlocks({ notes }: DealTerms): Block[] {
  const lines = splitNoteLines(notes);
  if (lines.length === 0) return [createText('body', 'None.')];
  return [createStack(lines.map((line) => createText('body', line)))];
}

export function createTermSections(terms: DealTerms): Section[] {
  return [
    [addHeading('1. Vehicle', createVehicleBlocks(terms.vehicle))],
    [addHeading('2. Parties', createPartyBlocks(terms))],
    [addHeading('3. Sale', createSaleBlocks(terms))],
    [addHeading('4. Odometer disclosure', createOdometerBlocks(terms.vehicle))],
    [addHeading('5. Sold as is', createAsIsBlocks(terms))],
    [addHeading('6. Notes', createNoteBlocks(terms))],
  ];
}
