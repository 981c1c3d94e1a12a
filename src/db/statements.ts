import type { Database, SqlValue } from '../adapters/database';

export function formatPlaceholders(values: unknown[]): string {
  return values.map(() => '?').join(', ');
}

/** `tableName` and the keys of `row` become SQL, so they must come from the code, not from input. */
export function insertRow(
  database: Database,
  tableName: string,
  row: Record<string, SqlValue>,
): Promise<void> {
  const values = Object.values(row);
  const columnNames = Object.keys(row).join(', ');
  return database.runStatement(
    `INSERT INTO ${tableName} (${columnNames}) VALUES (${formatPlaceholders(values)})`,
    values,
  );
}

/** Removes deleted text from the write-ahead log. Must run outside a transaction. */
export function truncateWriteAheadLog(database: Database): Promise<void> {
  return database.executeScript('PRAGMA wal_checkpoint(TRUNCATE)');
}
