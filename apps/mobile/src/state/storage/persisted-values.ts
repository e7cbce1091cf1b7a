import { atom } from 'jotai';
import type { SqlExecutor } from '../../services/sql-database';
import { writeDatabaseAtom } from './database-atom';

/** The `userId` of a value that belongs to the device. */
export const DEVICE_USER_ID = '';

interface PersistedValue {
  userId: string;
  key: string;
  json: string;
}

export const persistedValuesAtom = atom<PersistedValue[]>([]);

export function readPersistedValues(database: SqlExecutor): Promise<PersistedValue[]> {
  return database.query('SELECT user_id AS userId, key, json FROM persisted_values');
}

/** A null `json` deletes the value. */
export const writePersistedValueAtom = atom(
  null,
  (get, set, userId: string, key: string, json: string | null) => {
    const others = get(persistedValuesAtom).filter(
      (value) => value.userId !== userId || value.key !== key,
    );
    set(persistedValuesAtom, json === null ? others : [...others, { userId, key, json }]);
    set(writeDatabaseAtom, (transaction) =>
      json === null
        ? transaction.execute('DELETE FROM persisted_values WHERE user_id = ? AND key = ?', [
            userId,
            key,
          ])
        : transaction.execute('REPLACE INTO persisted_values VALUES (?, ?, ?)', [
            userId,
            key,
            json,
          ]),
    );
  },
);

export const deleteUserValuesAtom = atom(null, (get, set, userId: string) => {
  for (const value of get(persistedValuesAtom)) {
    if (value.userId === userId) set(writePersistedValueAtom, userId, value.key, null);
  }
});
