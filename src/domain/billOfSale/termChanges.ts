import {
  PARTY_ROLES,
  type DealTerms,
  type OdometerStatus,
  type Party,
  type PartyRole,
  type Vehicle,
} from '../deal/types';
import { collapseWhitespace, formatInteger } from '../text';
import {
  formatPrintedDate,
  formatSalePrice,
  formatSignerName,
  formatStateName,
  ODOMETER_UNIT_LABELS,
  PAYMENT_METHOD_LABELS,
  ROLE_LABELS,
  TITLE_BRAND_LABELS,
} from './printedValues';

export interface TermChange {
  /** The term's English name, such as `Sale price` or `Second buyer city`. */
  label: string;
  /** The value at signing, formatted for print; empty when the term had none. */
  signedValue: string;
}

interface Term<Source> {
  label: string;
  formatValue: (source: Source) => string;
}

/** Requires an entry for each field, so a new field does not compile until it is compared. */
type TermTable<Source> = Record<keyof Source, Term<Source>>;

const ODOMETER_STATUS_LABELS: Record<OdometerStatus, string> = {
  actual: '“actual mileage”',
  exceeds_limits: '“in excess of mechanical limits”',
  not_actual: '“not the actual mileage”',
  exempt: '“exempt”',
};

/** An exempt vehicle's reading and unit are not printed, so no signature covers them. */
function isOdometerPrinted(vehicle: Vehicle): boolean {
  return vehicle.odometerStatus !== 'exempt';
}

const SALE_TERMS: TermTable<Omit<DealTerms, 'vehicle' | 'parties'>> = {
  salePrice: { label: 'Sale price', formatValue: (sale) => formatSalePrice(sale.salePrice) },
  saleDate: { label: 'Date of sale', formatValue: (sale) => formatPrintedDate(sale.saleDate) },
  paymentMethod: {
    label: 'Payment method',
    formatValue: (sale) => PAYMENT_METHOD_LABELS[sale.paymentMethod],
  },
  saleState: { label: 'State of sale', formatValue: (sale) => formatStateName(sale.saleState) },
  dealerNo: { label: 'Dealer number', formatValue: (sale) => sale.dealerNo },
  notes: {
    label: 'Notes section',
    formatValue: (sale) => (sale.notes.trim() === '' ? '' : `“${sale.notes.trim()}”`),
  },
};

const VEHICLE_TERMS: TermTable<Vehicle> = {
  vin: { label: 'VIN', formatValue: (vehicle) => vehicle.vin },
  year: { label: 'Year', formatValue: (vehicle) => String(vehicle.year ?? '') },
  make: { label: 'Make', formatValue: (vehicle) => vehicle.make },
  model: { label: 'Model', formatValue: (vehicle) => vehicle.model },
  body: { label: 'Body', formatValue: (vehicle) => vehicle.body },
  color: { label: 'Color', formatValue: (vehicle) => vehicle.color },
  odometer: {
    label: 'Odometer reading',
    formatValue: (vehicle) =>
      isOdometerPrinted(vehicle) && vehicle.odometer !== null
        ? formatInteger(vehicle.odometer)
        : '',
  },
  odometerUnit: {
    label: 'Odometer unit',
    formatValue: (vehicle) =>
      isOdometerPrinted(vehicle) ? ODOMETER_UNIT_LABELS[vehicle.odometerUnit] : '',
  },
  odometerStatus: {
    label: 'Odometer certification',
    formatValue: (vehicle) => ODOMETER_STATUS_LABELS[vehicle.odometerStatus],
  },
  titleNumber: { label: 'Title number', formatValue: (vehicle) => vehicle.titleNumber },
  titleState: {
    label: 'Title state',
    formatValue: (vehicle) => formatStateName(vehicle.titleState),
  },
  titleBrand: {
    label: 'Title brand',
    formatValue: (vehicle) =>
      vehicle.titleBrand === '' ? 'not stated' : TITLE_BRAND_LABELS[vehicle.titleBrand],
  },
};

/** Each label follows the label of the party's role. */
const PARTY_TERMS: TermTable<Party> = {
  name: { label: 'name', formatValue: (party) => party.name },
  businessName: { label: 'business name', formatValue: (party) => party.businessName },
  address1: { label: 'street address', formatValue: (party) => party.address1 },
  address2: { label: 'address line 2', formatValue: (party) => party.address2 },
  city: { label: 'city', formatValue: (party) => party.city },
  state: { label: 'state', formatValue: (party) => party.state },
  zip: { label: 'ZIP code', formatValue: (party) => party.zip },
  phone: { label: 'phone', formatValue: (party) => party.phone },
  licenseNo: { label: 'license number', formatValue: (party) => party.licenseNo },
};

function compareTerms<Source>(
  table: TermTable<Source>,
  signedSource: Source,
  currentSource: Source,
): TermChange[] {
  return Object.values<Term<Source>>(table).flatMap(({ label, formatValue }) => {
    const signedValue = collapseWhitespace(formatValue(signedSource));
    const currentValue = collapseWhitespace(formatValue(currentSource));
    return signedValue === currentValue ? [] : [{ label, signedValue }];
  });
}

function compareParties(
  role: PartyRole,
  signedParty: Party | null,
  currentParty: Party | null,
): TermChange[] {
  const roleLabel = ROLE_LABELS[role];
  if (signedParty === null) {
    return currentParty === null ? [] : [{ label: roleLabel, signedValue: 'not listed' }];
  }
  if (currentParty === null) {
    return [{ label: roleLabel, signedValue: formatSignerName(signedParty) }];
  }
  return compareTerms(PARTY_TERMS, signedParty, currentParty).map((change) => ({
    ...change,
    label: `${roleLabel} ${change.label}`,
  }));
}

/** Compares printed values, so a difference in whitespace alone is not a change. */
export function listTermChanges(signedTerms: DealTerms, currentTerms: DealTerms): TermChange[] {
  return [
    ...compareTerms(SALE_TERMS, signedTerms, currentTerms),
    ...compareTerms(VEHICLE_TERMS, signedTerms.vehicle, currentTerms.vehicle),
    ...PARTY_ROLES.flatMap((role) =>
      compareParties(role, signedTerms.parties[role], currentTerms.parties[role]),
    ),
  ];
}

export function hasTermChanges(signedTerms: DealTerms, currentTerms: DealTerms): boolean {
  return listTermChanges(signedTerms, currentTerms).length > 0;
}
