import { sql, type Kysely } from 'kysely';

export async function createListingTables(database: Kysely<unknown>): Promise<void> {
  await sql`CREATE EXTENSION IF NOT EXISTS cube`.execute(database);
}
