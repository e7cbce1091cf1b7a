import type { Listing } from '@takeout/domain/listing/listing';
import { assertCanWrite } from '@takeout/domain/listing/listing-access';
import { assertPublishingRules } from '@takeout/domain/listing/publishing';
import type { Queryable } from '../../database/database';
import { lockUser } from '../account/lock-user';
import { rewriteSearchEntries } from '../nearby/search-entries';
import { loadListing } from './load-listings';
import { recordTermsAcceptance } from './owner-queries';
import { storeListing } from './store-listing';

/** The author of a write by an admin command, which need not own the listing. */
export const MODERATOR = Symbol('moderator');

export interface ListingWrite {
  listingId: string;
  userId: string | typeof MODERATOR;
  now: Date;
}

/** Returns the fields to replace, or throws to refuse the write. */
export type ListingChange = (
  listing: Listing,
  transaction: Queryable,
) => Partial<Listing> | Promise<Partial<Listing>>;

/** Loads in a statement after the lock, whose snapshot includes the previous holder's write. */
async function lockWritableListing(
  transaction: Queryable,
  { listingId, userId }: ListingWrite,
): Promise<Listing> {
  if (userId !== MODERATOR) await lockUser(transaction, userId);
  await transaction
    .selectFrom('listings')
    .select('id')
    .where('id', '=', listingId)
    .forNoKeyUpdate()
    .execute();
  const listing = await loadListing(transaction, listingId);
  if (userId !== MODERATOR) assertCanWrite(listing, userId);
  return listing;
}

/**
 * The only way to change a listing or its menu, stops, closures and photos.
 * It runs in `database` if that is a transaction, and otherwise in a transaction of its own.
 */
export async function updateListing(
  database: Queryable,
  write: ListingWrite,
  getChanges: ListingChange,
): Promise<Listing> {
  if (!database.isTransaction) {
    return database
      .transaction()
      .execute((transaction) => updateListing(transaction, write, getChanges));
  }
  const { now } = write;
  const previous = await lockWritableListing(database, write);
  const changes = await getChanges(previous, database);
  const next = { ...previous, ...changes, updatedAt: now.toISOString() };
  assertPublishingRules(previous, next, now);
  await storeListing(database, previous, next);
  await rewriteSearchEntries(database, next, now);
  if (changes.status === 'published') await recordTermsAcceptance(database, next.ownerId, now);
  return next;
}
