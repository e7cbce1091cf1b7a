import type { SqlJsStatic } from 'sql.js';
import { createSqlDatabase, type SqlDatabase, type SqlValue } from '../src/services/sql-database';

export interface SqlJsOptions {
  /** The contents of a database file to start from. */
  initialBytes?: Uint8Array;
  /** Receives the contents of the database file after each committed write. */
  onCommit?(bytes: Uint8Array): void;
}

/** Real SQLite in memory. The first argument is the result of `initSqlJs()`. */
export function createSqlJsDatabase(
  { Database }: SqlJsStatic,
  options: SqlJsOptions = {},
): SqlDatabase {
  let sqlite = new Database(options.initialBytes);
  let isInTransaction = false;

  return createSqlDatabase({
    async execute(sql, parameters = []) {
      sqlite.run(sql, parameters);
      if (sql === 'BEGIN') isInTransaction = true;
      if (sql === 'COMMIT' || sql === 'ROLLBACK') isInTransaction = false;
      // `export` reopens the database, which would end a transaction.
      if (!isInTransaction) options.onCommit?.(sqlite.export());
    },
    async query<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = sqlite.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
    async reset() {
      sqlite.close();
      sqlite = new Database();
    },
  });
}
