import type { Listing } from '@takeout/domain/listing/listing';
import { assertCanRead, createListingNotFoundError } from '@takeout/domain/listing/listing-access';
import { sql, type Expression, type Selectable, type SqlBool } from 'kysely';
import type { Queryable } from '../../database/database';
import type { Tables } from '../../database/tables';

type ListingRow = Selectable<Tables['listings']> &
  Pick<Listing, 'menu' | 'stops' | 'closures' | 'photos'>;

function toListing({ creationOrder, nameKey, addressKey, ...row }: ListingRow): Listing {
  return {
    ...row,
    soldOutUntil: row.soldOutUntil?.toISOString() ?? null,
    updatedAt: row.updatedAt.toISOString(),
  };
}

/** One statement, so that a listing and its child rows come from the same snapshot. */
async function selectListings(
  database: Queryable,
  condition: Expression<SqlBool>,
): Promise<Listing[]> {
  const { rows } = await sql<ListingRow>`
    SELECT
      listings.*,
      to_json(ARRAY(
        SELECT menu_items FROM menu_items WHERE listing_id = listings.id ORDER BY sort_order, id
      )) AS menu,
      to_json(ARRAY(
        SELECT json_build_object(
          'id', id, 'listingId', listing_id, 'date', date,
          'start', to_char(start_time, 'HH24:MI'), 'end', to_char(end_time, 'HH24:MI'),
          'placeName', place_name, 'lat', lat, 'lng', lng, 'isCancelled', is_cancelled
        )
        FROM stops WHERE listing_id = listings.id ORDER BY date, start_time, id
      )) AS stops,
      to_json(ARRAY(
        SELECT date FROM closures WHERE listing_id = listings.id ORDER BY date
      )) AS closures,
      to_json(ARRAY(
        SELECT json_build_object(
          'id', id, 'url', url, 'thumbnailUrl', thumbnail_url, 'blurhash', blurhash
        )
        FROM photos WHERE listing_id = listings.id ORDER BY sort_order
      )) AS photos
    FROM listings
    WHERE ${condition}
    ORDER BY creation_order
  `.execute(database);
  return rows.map(toListing);
}

/** Returns those of `listingIds` that exist, oldest first, whether they are visible or not. */
export function loadListings(database: Queryable, listingIds: string[]): Promise<Listing[]> {
  return selectListings(database, sql`id = ANY(${listingIds})`);
}

/** Oldest first. */
export function loadOwnedListings(database: Queryable, ownerId: string): Promise<Listing[]> {
  return selectListings(database, sql`owner_id = ${ownerId}`);
}

/** Returns the listing whether it is visible or not, or throws `listing_not_found`. */
export async function loadListing(database: Queryable, listingId: string): Promise<Listing> {
  const [listing] = await loadListings(database, [listingId]);
  if (!listing) throw createListingNotFoundError(listingId);
  return listing;
}

/** Throws `listing_not_found` unless the listing is visible or belongs to `userId`. */
export async function loadReadableListing(
  database: Queryable,
  listingId: string,
  userId: string | null,
): Promise<Listing> {
  const listing = await loadListing(database, listingId);
  assertCanRead(listing, userId);
  return listing;
}
