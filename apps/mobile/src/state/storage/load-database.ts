import type { SqlDatabase } from '../../services/sql-database';
import { favouritesByUserAtom } from '../favourites/favourite-atoms';
import { readFavourites } from '../favourites/favourite-table';
import { cachedResultsAtom, readCachedResults } from '../listings/result-cache';
import type { Store } from '../store';
import { databaseAtom } from './database-atom';
import { migrateDatabase, MIGRATIONS, readSchemaVersion } from './migrations';
import { persistedValuesAtom, readPersistedValues } from './persisted-values';

async function loadTables(store: Store, database: SqlDatabase): Promise<void> {
  const [values, favourites, results] = await Promise.all([
    readPersistedValues(database),
    readFavourites(database),
    readCachedResults(database),
  ]);
  store.set(persistedValuesAtom, values);
  store.set(favouritesByUserAtom, favourites);
  store.set(cachedResultsAtom, results);
}

/** Replaces a database that cannot be read. Never rejects. */
export async function loadDatabase(store: Store, database: SqlDatabase): Promise<void> {
  try {
    await readSchemaVersion(database).catch(() => database.reset());
    await migrateDatabase(database, MIGRATIONS);
    await loadTables(store, database).catch(async () => {
      await database.reset();
      await migrateDatabase(database, MIGRATIONS);
    });
    store.set(databaseAtom, database);
  } catch {
    // A write failed, as on a full disk. The app runs from memory, and the next start tries again.
  }
}
