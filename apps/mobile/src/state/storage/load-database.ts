import type { SqlDatabase } from '../../services/sql-database';
import { favouritesByUserAtom } from '../favourites/favourite-atoms';
import { readFavourites } from '../favourites/favourite-table';
import { cachedResultsAtom, readCachedResults } from '../listings/result-cache';
import type { Store } from '../store';
import { databaseAtom } from './database-atom';
import { persistedValuesAtom, readPersistedValues } from './persisted-values';
import { ensureSchema, recreateSchema } from './schema';

/** Never rejects: an unreadable database is replaced, and one that cannot be replaced is unused. */
export async function loadDatabase(store: Store, database: SqlDatabase): Promise<void> {
  async function loadTables(): Promise<void> {
    store.set(persistedValuesAtom, await readPersistedValues(database));
    store.set(favouritesByUserAtom, await readFavourites(database));
    store.set(cachedResultsAtom, await readCachedResults(database));
    store.set(databaseAtom, database);
  }

  await ensureSchema(database)
    .then(loadTables)
    .catch(() => recreateSchema(database).then(loadTables))
    .catch(() => undefined);
}
