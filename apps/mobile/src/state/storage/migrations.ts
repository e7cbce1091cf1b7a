import type { SqlDatabase, SqlExecutor } from '../../services/sql-database';

/** The statements of each migration, in order. Append only: installed apps have run earlier ones. */
export const MIGRATIONS = [
  [
    `CREATE TABLE persisted_values (
      user_id TEXT NOT NULL, key TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (user_id, key))`,
    `CREATE TABLE favourites (
      user_id TEXT NOT NULL, listing_id TEXT NOT NULL, sync_state TEXT NOT NULL,
      sort_order INTEGER NOT NULL, content_json TEXT NOT NULL, PRIMARY KEY (user_id, listing_id))`,
    'CREATE TABLE cached_results (id INTEGER PRIMARY KEY CHECK (id = 1), json TEXT NOT NULL)',
    'CREATE TABLE cached_details (listing_id TEXT NOT NULL UNIQUE, json TEXT NOT NULL)',
  ],
];

/** The number of migrations that `database` has run. */
export async function readSchemaVersion(database: SqlExecutor): Promise<number> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

/** Runs the missing migrations in one transaction, so a failure leaves the database as it was. */
export function migrateDatabase(database: SqlDatabase, migrations: string[][]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const missingMigrations = migrations.slice(await readSchemaVersion(transaction));
    if (missingMigrations.length === 0) return;
    for (const statement of missingMigrations.flat()) await transaction.execute(statement);
    await transaction.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
