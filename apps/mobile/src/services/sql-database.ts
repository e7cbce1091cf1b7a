export type SqlValue = string | number | null;

/** Each call takes one SQLite statement with `?` placeholders. */
export interface SqlExecutor {
  execute(sql: string, parameters?: SqlValue[]): Promise<void>;
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

interface SqlConnection extends SqlExecutor {
  /** Replaces the database with an empty one, also when its file is corrupt. */
  reset(): Promise<void>;
}

export interface SqlDatabase extends SqlConnection {
  /** Rolls back if `task` rejects. `task` must use its argument: the database waits for `task`. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

/**
 * Runs operations one at a time, in call order. On a shared connection, a statement issued during
 * a transaction would otherwise join it and be rolled back with it.
 */
export function createSqlDatabase(connection: SqlConnection): SqlDatabase {
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  return {
    execute: (sql, parameters) => enqueue(() => connection.execute(sql, parameters)),
    query: (sql, parameters) => enqueue(() => connection.query(sql, parameters)),
    reset: () => enqueue(() => connection.reset()),
    runTransaction: (task) =>
      enqueue(async () => {
        await connection.execute('BEGIN');
        try {
          const result = await task(connection);
          await connection.execute('COMMIT');
          return result;
        } catch (error) {
          await connection.execute('ROLLBACK');
          throw error;
        }
      }),
  };
}
