import { formatAddressLines } from '../deal/dealText';
import type { Deal, Party, PartyRole } from '../deal/types';
import { calculateProfit } from '../report/profit';

type CellValue = string | number | null | undefined;
type Column = [header: string, getValue: (deal: Deal) => CellValue];

function convertToDollars(cents: number | null): number | null {
  return cents === null ? null : cents / 100;
}

/** One cell for the whole address, because Excel reads a ZIP of `02138` alone as 2138. */
function formatFullAddress(party: Party | null): string | null {
  return party && formatAddressLines(party).join(', ');
}

function createPartyColumns(role: PartyRole, label: string): Column[] {
  return [
    [`${label} name`, ({ parties }) => parties[role]?.name],
    [`${label} business`, ({ parties }) => parties[role]?.businessName],
    [`${label} address`, ({ parties }) => formatFullAddress(parties[role])],
    [`${label} phone`, ({ parties }) => parties[role]?.phone],
    [`${label} license number`, ({ parties }) => parties[role]?.licenseNo],
    [`${label} signed on`, ({ signatures }) => signatures[role]?.signedDate],
  ];
}

export const DEAL_COLUMNS: Column[] = [
  ['Sale date', (deal) => deal.saleDate],
  ['Status', (deal) => deal.status],
  ['Year', ({ vehicle }) => vehicle.year],
  ['Make', ({ vehicle }) => vehicle.make],
  ['Model', ({ vehicle }) => vehicle.model],
  ['VIN', ({ vehicle }) => vehicle.vin],
  ['Sale price', (deal) => convertToDollars(deal.salePrice)],
  ['Purchase cost', (deal) => convertToDollars(deal.purchaseCost)],
  ['Repairs and fees', (deal) => convertToDollars(deal.repairsAndFees)],
  ['Profit', (deal) => convertToDollars(calculateProfit(deal))],
  ['Payment method', (deal) => deal.paymentMethod],
  ['Sale state', (deal) => deal.saleState],
  ['Body', ({ vehicle }) => vehicle.body],
  ['Color', ({ vehicle }) => vehicle.color],
  ['Odometer', ({ vehicle }) => vehicle.odometer],
  ['Odometer unit', ({ vehicle }) => vehicle.odometerUnit],
  ['Odometer status', ({ vehicle }) => vehicle.odometerStatus],
  ['Title number', ({ vehicle }) => vehicle.titleNumber],
  ['Title state', ({ vehicle }) => vehicle.titleState],
  ['Title brand', ({ vehicle }) => vehicle.titleBrand],
  ...createPartyColumns('buyer', 'Buyer'),
  ...createPartyColumns('coBuyer', 'Second buyer'),
  ...createPartyColumns('seller', 'Seller'),
  ...createPartyColumns('coSeller', 'Second seller'),
  ['Dealer number', (deal) => deal.dealerNo],
  ['Notary page', (deal) => (deal.hasNotaryPage ? 'yes' : 'no')],
  ['Notes', (deal) => deal.notes],
  ['Created at', (deal) => deal.createdAt],
  ['Updated at', (deal) => deal.updatedAt],
  ['Deal ID', (deal) => deal.id],
];
