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
