import { atom } from 'jotai';
import type { SqlDatabase, SqlExecutor } from '../../services/sql-database';

/** Null when the database could not be opened; the app then keeps its state in memory only. */
export const databaseAtom = atom<SqlDatabase | null>(null);

/**
 * Runs `write` in a transaction, in call order. Atoms hold the current state and the database a
 * copy for the next start, so a failed write, as on a full disk, does not interrupt the user.
 */
export const writeDatabaseAtom = atom(
  null,
  (get, _set, write: (transaction: SqlExecutor) => Promise<void>) => {
    get(databaseAtom)
      ?.runTransaction(write)
      .catch(() => undefined);
  },
);
