import { sql, type Kysely } from 'kysely';

export async function createFavouriteAndReportTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE favourites (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
      created_at timestamptz NOT NULL,
      creation_order bigint GENERATED ALWAYS AS IDENTITY,
      PRIMARY KEY (user_id, listing_id)
    );
    CREATE INDEX ON favourites (listing_id);

    CREATE TABLE reports (
      listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
      id uuid NOT NULL,
      reason text NOT NULL,
      comment text,
      created_at timestamptz NOT NULL,
      PRIMARY KEY (listing_id, id)
    );
    CREATE INDEX ON reports (created_at);
  `.execute(database);
}
