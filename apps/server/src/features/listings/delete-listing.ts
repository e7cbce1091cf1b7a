import { assertCanWrite, createListingNotFoundError } from '@takeout/domain/listing/listing-access';
import type { Queryable } from '../../database/database';
import { loadListings } from './load-listings';

export async function isListingDeleted(database: Queryable, listingId: string): Promise<boolean> {
  const row = await database
    .selectFrom('deletedListings')
    .select('id')
    .where('id', '=', listingId)
    .executeTakeFirst();
  return row !== undefined;
}

/** Foreign keys remove everything that belongs to the listing. A repeat succeeds. */
export async function deleteListing(
  database: Queryable,
  listingId: string,
  userId: string,
): Promise<void> {
  const [listing] = await loadListings(database, [listingId]);
  if (listing) {
    assertCanWrite(listing, userId);
    await database.deleteFrom('listings').where('id', '=', listingId).execute();
  } else if (!(await isListingDeleted(database, listingId))) {
    throw createListingNotFoundError(listingId);
  }
}
