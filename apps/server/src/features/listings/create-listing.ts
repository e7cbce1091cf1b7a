import { ApiError } from '@takeout/domain/api/api-error';
import type { Listing } from '@takeout/domain/listing/listing';
import { MAX_LISTINGS_PER_ACCOUNT } from '@takeout/domain/listing/listing-input';
import type { Database, Queryable } from '../../database/database';
import { lockUser } from '../account/lock-user';
import { isListingDeleted } from './delete-listing';
import { toListingRow } from './listing-rows';
import { loadListings } from './load-listings';
import { assignOperatorRole } from './owner-queries';

async function insertIfAbsent(transaction: Queryable, draft: Listing): Promise<boolean> {
  const row = await transaction
    .insertInto('listings')
    .values(toListingRow(draft))
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

async function assertListingLimit(transaction: Queryable, ownerId: string): Promise<void> {
  const rows = await transaction
    .selectFrom('listings')
    .select('id')
    .where('ownerId', '=', ownerId)
    .execute();
  if (rows.length > MAX_LISTINGS_PER_ACCOUNT) {
    throw new ApiError(
      'limit_reached',
      `An account holds at most ${MAX_LISTINGS_PER_ACCOUNT} listings`,
    );
  }
}

/** Stores `draft`. A repeat by its owner changes nothing and returns the stored listing. */
export function createListing(
  database: Database,
  draft: Listing,
): Promise<{ listing: Listing; isCreated: boolean }> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, draft.ownerId);
    // The insert waits for a concurrent deletion of the same id, so the checks follow it.
    const isCreated = await insertIfAbsent(transaction, draft);
    const [listing] = await loadListings(transaction, [draft.id]);
    if (listing?.ownerId !== draft.ownerId || (await isListingDeleted(transaction, draft.id))) {
      throw new ApiError('id_conflict', `Listing id ${draft.id} has already been used`);
    }
    if (isCreated) {
      await assertListingLimit(transaction, draft.ownerId);
      await assignOperatorRole(transaction, draft.ownerId);
    }
    return { listing, isCreated };
  });
}
