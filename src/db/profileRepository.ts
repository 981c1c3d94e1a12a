import { insertRow } from './statements';
import type { Database } from '../adapters/database';
import type { SellerProfile } from '../domain/deal/types';

export async function readSellerProfile(database: Database): Promise<SellerProfile | null> {
  const [row] = await database.selectRows<SellerProfile & { id: number }>(
    'SELECT * FROM sellerProfile',
  );
  if (!row) return null;
  const { id, ...profile } = row;
  return profile;
}

/** Must run in a transaction. */
export async function writeSellerProfile(
  database: Database,
  profile: SellerProfile,
): Promise<void> {
  await deleteSellerProfile(database);
  await insertRow(database, 'sellerProfile', { ...profile, id: 1 });
}

export function deleteSellerProfile(database: Database): Promise<void> {
  return database.runStatement('DELETE FROM sellerProfile');
}
