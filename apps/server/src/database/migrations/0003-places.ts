import { sql, type Kysely } from 'kysely';

/**
 * The key indexes include what a prefix search filters and sorts by, so that it reads no table
 * rows. They have no foreign keys, which would be checked for each of a million imported rows.
 */
export async function createPlaceTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE towns (
      id integer PRIMARY KEY,
      name text NOT NULL,
      city text NOT NULL,
      romanized_name text,
      romanized_city text,
      lat double precision NOT NULL,
      lng double precision NOT NULL,
      is_derived boolean NOT NULL
    );
    CREATE INDEX ON towns (lat, lng) WHERE NOT is_derived;

    CREATE TABLE town_keys (
      key text COLLATE "C" NOT NULL,
      town_id integer NOT NULL,
      city text COLLATE "C" NOT NULL,
      is_subdivision boolean NOT NULL,
      lat real NOT NULL,
      lng real NOT NULL
    );
    CREATE INDEX ON town_keys (key) INCLUDE (town_id, city, is_subdivision, lat, lng);

    CREATE TABLE imported_places (
      id integer PRIMARY KEY,
      source text NOT NULL,
      name text NOT NULL,
      address text,
      lat double precision NOT NULL,
      lng double precision NOT NULL
    );

    CREATE TABLE imported_place_keys (
      key text COLLATE "C" NOT NULL,
      place_id integer NOT NULL,
      lat real NOT NULL,
      lng real NOT NULL
    );
    CREATE INDEX ON imported_place_keys (key) INCLUDE (place_id, lat, lng);
    CREATE INDEX ON imported_place_keys (left(key, 1), lat) INCLUDE (key, place_id, lng);

    CREATE INDEX ON listings (name_key) INCLUDE (id, lat, lng)
      WHERE status = 'published' AND NOT is_suspended AND type = 'shop';
    CREATE INDEX ON listings (address_key) INCLUDE (id, lat, lng)
      WHERE status = 'published' AND NOT is_suspended AND type = 'shop';
  `.execute(database);
}
