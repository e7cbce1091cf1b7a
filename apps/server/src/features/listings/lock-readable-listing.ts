import { assertCanRead, createListingNotFoundError } from '@takeout/domain/listing/listing-access';
import type { Queryable } from '../../database/database';

/**
 * Keeps the listing from being deleted while the transaction adds a row that references it.
 * Throws `listing_not_found` unless the listing is visible or belongs to `userId`.
 */
export async function lockReadableListing(
  transaction: Queryable,
  listingId: string,
  userId: string | null,
): Promise<void> {
  const listing = await transaction
    .selectFrom('listings')
    .select(['id', 'ownerId', 'status', 'isSuspended'])
    .where('id', '=', listingId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => createListingNotFoundError(listingId));
  assertCanRead(listing, userId);
}
