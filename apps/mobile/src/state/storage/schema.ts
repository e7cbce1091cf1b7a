import type { SqlDatabase } from '../../services/sql-database';

/** A database with another version is replaced by an empty one. */
export const SCHEMA_VERSION = 1;

const CREATE_STATEMENTS = [
  `CREATE TABLE persisted_values (
    user_id TEXT NOT NULL, key TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (user_id, key))`,
  `CREATE TABLE favourites (
    user_id TEXT NOT NULL, listing_id TEXT NOT NULL, sync_state TEXT NOT NULL,
    sort_order INTEGER NOT NULL, content_json TEXT NOT NULL, PRIMARY KEY (user_id, listing_id))`,
  'CREATE TABLE cached_results (id INTEGER PRIMARY KEY CHECK (id = 1), json TEXT NOT NULL)',
  'CREATE TABLE cached_details (listing_id TEXT NOT NULL UNIQUE, json TEXT NOT NULL)',
];

export async function recreateSchema(database: SqlDatabase): Promise<void> {
  await database.reset();
  await database.runTransaction(async (transaction) => {
    for (const statement of CREATE_STATEMENTS) await transaction.execute(statement);
    await transaction.execute(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  });
}

export async function ensureSchema(database: SqlDatabase): Promise<void> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  if (row?.user_version !== SCHEMA_VERSION) await recreateSchema(database);
}
