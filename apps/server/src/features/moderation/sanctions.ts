import type { User } from '@takeout/domain/account/user';
import type { Listing } from '@takeout/domain/listing/listing';
import type { Queryable } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import { hashEmail } from '../auth/keyed-hashes';
import { deleteUserSessions } from '../auth/sessions';
import { loadOwnedListings } from '../listings/load-listings';
import { lockUser } from '../account/lock-user';
import { MODERATOR, updateListing } from '../listings/update-listing';
import { insertBan } from './ban-queries';

export function setListingSuspension(
  database: Queryable,
  { listingId, isSuspended }: { listingId: string; isSuspended: boolean },
  now: Date,
): Promise<Listing> {
  return updateListing(database, { listingId, userId: MODERATOR, now }, () => ({ isSuspended }));
}

/**
 * Revokes the user's sessions, suspends their listings, and refuses the address from now on,
 * also after the account is deleted. Returns the number of listings.
 */
export function banUser(
  { database, clock, config }: Omit<Dependencies, 'mailer'>,
  user: User,
): Promise<number> {
  const now = clock.now();
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, user.id);
    await insertBan(transaction, hashEmail(config.authSecret, user.email), now);
    await deleteUserSessions(transaction, user.id);
    const listings = await loadOwnedListings(transaction, user.id);
    for (const { id: listingId } of listings) {
      await setListingSuspension(transaction, { listingId, isSuspended: true }, now);
    }
    return listings.length;
  });
}
