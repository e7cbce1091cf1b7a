import { ApiError } from '@takeout/domain/api/api-error';
import { isPubliclyVisible, type Listing } from '@takeout/domain/listing/listing';
import { toListingDetail } from '@takeout/domain/listing/listing-responses';
import { assertPublishingRules } from '@takeout/domain/listing/publishing';
import { getIdParameter, requireUser, type RouteContext } from './router';

export function listOwnListings(context: RouteContext): Listing[] {
  const user = requireUser(context);
  return [...context.state.listings.values()].filter(({ ownerId }) => ownerId === user.id);
}

/** Returns a listing that is public, or that belongs to the caller. */
export function getVisibleListing(context: RouteContext): Listing {
  const id = getIdParameter(context);
  const listing = context.state.listings.get(id);
  if (listing && (isPubliclyVisible(listing) || listing.ownerId === context.user?.id)) {
    return listing;
  }
  throw new ApiError('listing_not_found', `Listing ${id} does not exist or is not published`);
}

export function getPublicListing(context: RouteContext): Listing {
  return getVisibleListing({ ...context, user: undefined });
}

export function getOwnListing(context: RouteContext): Listing {
  const user = requireUser(context);
  const listing = getVisibleListing(context);
  if (listing.ownerId === user.id) return listing;
  throw new ApiError('not_owner', `Listing ${listing.id} belongs to another user`);
}

/** Builds an owner-only handler that saves the returned changes and responds with the detail. */
export function createWriteHandler(
  getChanges: (listing: Listing, context: RouteContext) => Partial<Listing>,
) {
  return (context: RouteContext) => {
    const { state, now } = context;
    const previous = getOwnListing(context);
    const next = { ...previous, ...getChanges(previous, context), updatedAt: now.toISOString() };
    assertPublishingRules(previous, next, now);
    state.listings.set(next.id, next);
    if (next.status === 'published') requireUser(context).termsAcceptedAt ??= now.toISOString();
    return toListingDetail(next, now);
  };
}
