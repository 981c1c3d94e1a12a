import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_FILE_NAME = 'signover.db';

export type SqlValue = string | number | null;

/** One SQLite connection. Callers serialize their access to it. */
export interface Database {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Commits when `task` resolves and rolls back when it rejects. */
  runTransaction(task: () => Promise<void>): Promise<void>;
  closeConnection(): Promise<void>;
}

export async function openDeviceDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    executeScript: (sql) => connection.execAsync(sql),
    async runStatement(sql, parameters = []) {
      await connection.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    // withExclusiveTransactionAsync would open a second connection, with foreign keys off.
    runTransaction: (task) => connection.withTransactionAsync(task),
    closeConnection: () => connection.closeAsync(),
  };
}
