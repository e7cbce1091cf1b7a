import { sql, type Kysely } from 'kysely';

/** The categories that existed when this migration was written. */
const INDEXED_CATEGORIES = [
  'bento',
  'curry',
  'ramen',
  'sushi',
  'washoku',
  'burger',
  'pizza',
  'chinese',
  'korean',
  'western',
  'cafe_sweets',
  'other',
];

async function createSourceTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE listings (
      id uuid PRIMARY KEY,
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      name text NOT NULL,
      type text NOT NULL CHECK (type IN ('shop', 'truck')),
      category text,
      description text NOT NULL,
      phone text,
      address text,
      lat double precision,
      lng double precision,
      hours json NOT NULL,
      closed_on_holidays boolean NOT NULL,
      eco_box boolean NOT NULL,
      eco_perk text,
      status text NOT NULL CHECK (status IN ('draft', 'published', 'hidden')),
      is_suspended boolean NOT NULL,
      sold_out_until timestamptz,
      updated_at timestamptz NOT NULL,
      name_key text COLLATE "C" NOT NULL,
      address_key text COLLATE "C",
      creation_order bigint GENERATED ALWAYS AS IDENTITY,
      CHECK ((lat IS NULL) = (lng IS NULL))
    );
    CREATE INDEX ON listings (owner_id);

    CREATE TABLE menu_items (
      listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
      id uuid NOT NULL,
      name text NOT NULL,
      price_yen integer NOT NULL,
      note text,
      sort_order integer NOT NULL,
      PRIMARY KEY (listing_id, id)
    );

    CREATE TABLE stops (
      listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
      id uuid NOT NULL,
      date date NOT NULL,
      start_time time NOT NULL,
      end_time time NOT NULL CHECK (end_time > start_time),
      place_name text NOT NULL,
      lat double precision NOT NULL,
      lng double precision NOT NULL,
      is_cancelled boolean NOT NULL,
      PRIMARY KEY (listing_id, id),
      CONSTRAINT stops_do_not_overlap EXCLUDE USING gist (
        listing_id WITH =,
        tsrange(date + start_time, date + end_time) WITH &&
      ) WHERE (NOT is_cancelled)
    );

    CREATE TABLE closures (
      listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
      date date NOT NULL,
      PRIMARY KEY (listing_id, date)
    );

    CREATE TABLE photos (
      listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
      id uuid NOT NULL,
      url text NOT NULL,
      thumbnail_url text NOT NULL,
      blurhash text NOT NULL,
      sort_order integer NOT NULL,
      PRIMARY KEY (listing_id, id)
    );

    CREATE TABLE photo_files (
      url text PRIMARY KEY,
      listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
      content bytea NOT NULL
    );
    CREATE INDEX ON photo_files (listing_id);
    -- JPEG data does not compress further.
    ALTER TABLE photo_files ALTER content SET STORAGE EXTERNAL;
  `.execute(database);
}

/** A trigger also records the listings that the deletion of an account removes by cascade. */
async function createDeletedIdTable(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE deleted_listings (id uuid PRIMARY KEY);

    CREATE FUNCTION record_deleted_listing() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        INSERT INTO deleted_listings (id) VALUES (OLD.id) ON CONFLICT DO NOTHING;
        RETURN NULL;
      END
    $$;
    CREATE TRIGGER record_deleted_listing AFTER DELETE ON listings
      FOR EACH ROW EXECUTE FUNCTION record_deleted_listing();
  `.execute(database);
}

async function createSearchTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE search_rows (
      listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
      lat double precision NOT NULL,
      lng double precision NOT NULL,
      position cube NOT NULL,
      stop_date date,
      type text NOT NULL,
      category text,
      eco_box boolean NOT NULL,
      visible_range tstzrange NOT NULL,
      open_minutes int4multirange NOT NULL
    );
    CREATE INDEX ON search_rows (listing_id);
    CREATE INDEX ON search_rows USING gist (position);
    CREATE INDEX search_rows_eco_box_idx ON search_rows USING gist (position) WHERE eco_box;
    CREATE INDEX search_rows_truck_idx ON search_rows USING gist (stop_date, position)
      WHERE type = 'truck';
    CREATE INDEX search_rows_eco_box_truck_idx ON search_rows USING gist (stop_date, position)
      WHERE type = 'truck' AND eco_box;

    -- A summary that fits in a page is not compressed, because every search reads many.
    CREATE TABLE search_summaries (
      listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
      last_date date NOT NULL,
      name text NOT NULL,
      summary_json text NOT NULL,
      PRIMARY KEY (listing_id, last_date)
    ) WITH (toast_tuple_target = 8160);
    CREATE INDEX ON search_summaries (last_date) WHERE last_date < 'infinity';

    CREATE TABLE search_texts (
      listing_id uuid PRIMARY KEY REFERENCES listings ON DELETE CASCADE,
      searchable_text text COLLATE "C" NOT NULL,
      terms text[] COLLATE "C" NOT NULL
    );
    -- Every search reads the whole pending list, so it is kept short.
    CREATE INDEX ON search_texts USING gin (terms) WITH (gin_pending_list_limit = 512);
  `.execute(database);

  for (const category of INDEXED_CATEGORIES) {
    await sql`
      CREATE INDEX ${sql.id(`search_rows_${category}_idx`)} ON search_rows USING gist (position)
        WHERE category = ${sql.lit(category)}
    `.execute(database);
  }
}

export async function createListingTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE EXTENSION IF NOT EXISTS cube;
    CREATE EXTENSION IF NOT EXISTS btree_gist;
  `.execute(database);
  await createSourceTables(database);
  await createDeletedIdTable(database);
  await createSearchTables(database);
}
