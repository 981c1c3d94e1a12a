import initSqlJs from 'sql.js';

import type { Database } from '../src/adapters/database';

const sqlJsPromise = initSqlJs();

/** A real SQLite database in memory. It outlives `closeConnection`, as a file on a phone does. */
export async function createSqlJsDatabase(fileBytes?: Uint8Array) {
  const { Database: SqlJsDatabase } = await sqlJsPromise;
  const connection = new SqlJsDatabase(fileBytes);

  const database: Database & { exportFile(): Uint8Array } = {
    async executeScript(sql) {
      connection.exec(sql);
    },
    async runStatement(sql, parameters) {
      connection.run(sql, parameters);
    },
    async selectRows<Row>(sql: string, parameters: initSqlJs.BindParams = []) {
      const statement = connection.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
    async runTransaction(task) {
      await database.executeScript('BEGIN');
      try {
        await task();
        await database.executeScript('COMMIT');
      } catch (error) {
        connection.exec('ROLLBACK');
        throw error;
      }
    },
    async closeConnection() {},
    /** Reopens the connection, which resets its pragmas: call it last. */
    exportFile: () => connection.export(),
  };
  return database;
}
