import {
  decodeDealRow,
  decodeSignatureRow,
  encodeDealRow,
  encodeSignatureRow,
  type DealRow,
  type PartyRow,
  type SignatureRow,
  type VehicleRow,
} from './dealRows';
import { formatPlaceholders, insertRow } from './statements';
import type { Database } from '../adapters/database';
import { PARTY_ROLES, type Deal } from '../domain/deal/types';

/** Returns the stored deals among `dealIds`, in that order. Pass a few hundred ids at most. */
export async function readDeals(database: Database, dealIds: string[]): Promise<Deal[]> {
  const selectByDealId = <Row>(tableName: string, idColumn = 'dealId') =>
    database.selectRows<Row>(
      `SELECT * FROM ${tableName} WHERE ${idColumn} IN (${formatPlaceholders(dealIds)})`,
      dealIds,
    );

  const vehicleRows = await selectByDealId<VehicleRow>('vehicles');
  const vehicleRowsById = new Map(vehicleRows.map((row) => [row.dealId, row]));
  const dealsById = new Map<string, Deal>();
  for (const row of await selectByDealId<DealRow>('deals', 'id')) {
    const vehicleRow = vehicleRowsById.get(row.id);
    if (!vehicleRow) throw new Error(`Deal ${row.id} has no row in vehicles`);
    dealsById.set(row.id, decodeDealRow(row, vehicleRow));
  }
  for (const { dealId, role, ...party } of await selectByDealId<PartyRow>('parties')) {
    const deal = dealsById.get(dealId);
    if (deal) deal.parties[role] = party;
  }
  for (const row of await selectByDealId<SignatureRow>('signatures')) {
    const deal = dealsById.get(row.dealId);
    if (deal) deal.signatures[row.role] = decodeSignatureRow(row);
  }
  return dealIds.flatMap((dealId) => dealsById.get(dealId) ?? []);
}

export async function readDeal(database: Database, dealId: string): Promise<Deal | null> {
  const [deal] = await readDeals(database, [dealId]);
  return deal ?? null;
}

/** Replaces every row of `deal`. Must run in a transaction. */
export async function writeDeal(database: Database, deal: Deal): Promise<void> {
  await deleteDealRows(database, deal.id);
  await insertRow(database, 'deals', encodeDealRow(deal));
  await insertRow(database, 'vehicles', { ...deal.vehicle, dealId: deal.id });
  for (const role of PARTY_ROLES) {
    const party = deal.parties[role];
    const signature = deal.signatures[role];
    if (party) await insertRow(database, 'parties', { ...party, dealId: deal.id, role });
    if (signature)
      await insertRow(database, 'signatures', encodeSignatureRow(deal.id, role, signature));
  }
}

export function deleteDealRows(database: Database, dealId: string): Promise<void> {
  return database.runStatement('DELETE FROM deals WHERE id = ?', [dealId]);
}

export function deleteAllDealRows(database: Database): Promise<void> {
  return database.runStatement('DELETE FROM deals');
}
