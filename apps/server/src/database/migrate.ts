import { Migrator, type Migration } from 'kysely';
import type { Database } from './database';
import { createAccountTables } from './migrations/0001-accounts';
import { createListingTables } from './migrations/0002-listings';
import { createPlaceTables } from './migrations/0003-places';
import { createFavouriteAndReportTables } from './migrations/0004-favourites-and-reports';

/** Listed rather than read from a directory, so that the production bundle contains them. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-accounts': { up: createAccountTables },
  '0002-listings': { up: createListingTables },
  '0003-places': { up: createPlaceTables },
  '0004-favourites-and-reports': { up: createFavouriteAndReportTables },
};

/** Applies the pending migrations in one transaction. Concurrent callers wait for each other. */
export async function migrateDatabase(database: Database): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) throw error;
}
