import { ApiError } from '../api/api-error';
import { isPubliclyVisible, type Listing } from './listing';

type AccessFields = Pick<Listing, 'id' | 'ownerId' | 'status' | 'isSuspended'>;

export function createListingNotFoundError(listingId: string): ApiError {
  return new ApiError('listing_not_found', `Listing ${listingId} does not exist or is not visible`);
}

/** To anyone but its owner, a listing that is not visible is the same as one that does not exist. */
export function assertCanRead(listing: AccessFields, userId: string | null): void {
  if (listing.ownerId !== userId && !isPubliclyVisible(listing)) {
    throw createListingNotFoundError(listing.id);
  }
}

export function assertCanWrite(listing: AccessFields, userId: string): void {
  assertCanRead(listing, userId);
  if (listing.ownerId !== userId) {
    throw new ApiError('not_owner', `Only the owner of listing ${listing.id} can change it`);
  }
}
