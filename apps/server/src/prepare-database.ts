import { withDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import { createConnectionError } from './setup-error';

/** Uses connections of its own, because the statement timeout of the API would cancel long steps. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await withDatabase(databaseUrl, async (database) => {
    await database.pool.query('SELECT 1').catch((error: Error) => {
      throw createConnectionError(databaseUrl, error);
    });
    await migrateDatabase(database);
  });
}
