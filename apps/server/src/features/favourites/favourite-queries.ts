import type { FavouriteItem } from '@takeout/domain/account/favourite';
import { isPubliclyVisible } from '@takeout/domain/listing/listing';
import { toListingDetail } from '@takeout/domain/listing/listing-responses';
import type { Queryable } from '../../database/database';
import { loadListings } from '../listings/load-listings';
import { lockReadableListing } from '../listings/lock-readable-listing';
import { lockUser } from '../account/lock-user';

interface FavouriteKey {
  userId: string;
  listingId: string;
}

/** Newest first. */
export async function listFavourites(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<FavouriteItem[]> {
  const rows = await database
    .selectFrom('favourites')
    .select('listingId')
    .where('userId', '=', userId)
    .orderBy('creationOrder', 'desc')
    .execute();
  const listingIds = rows.map((row) => row.listingId);
  const listings = await loadListings(database, listingIds);
  const visibleById = new Map(
    listings.filter(isPubliclyVisible).map((listing) => [listing.id, listing]),
  );
  return listingIds.map((id) => {
    const listing = visibleById.get(id);
    return listing
      ? { ...toListingDetail(listing, now), isAvailable: true }
      : { id, isAvailable: false };
  });
}

/** A repeat changes nothing. */
export function addFavourite(database: Queryable, key: FavouriteKey, now: Date): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, key.userId);
    await lockReadableListing(transaction, key.listingId, key.userId);
    await transaction
      .insertInto('favourites')
      .values({ ...key, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function removeFavourite(database: Queryable, key: FavouriteKey): Promise<void> {
  await database
    .deleteFrom('favourites')
    .where('userId', '=', key.userId)
    .where('listingId', '=', key.listingId)
    .execute();
}
