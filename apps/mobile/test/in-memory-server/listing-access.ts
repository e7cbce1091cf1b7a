import type { Listing } from '@takeout/domain/listing/listing';
import {
  assertCanRead,
  assertCanWrite,
  createListingNotFoundError,
} from '@takeout/domain/listing/listing-access';
import { toListingDetail } from '@takeout/domain/listing/listing-responses';
import { assertPublishingRules } from '@takeout/domain/listing/publishing';
import { getIdParameter, requireUser, type RouteContext } from './router';

export function listOwnListings(context: RouteContext): Listing[] {
  const user = requireUser(context);
  return [...context.state.listings.values()].filter(({ ownerId }) => ownerId === user.id);
}

function getListing(context: RouteContext): Listing {
  const id = getIdParameter(context);
  const listing = context.state.listings.get(id);
  if (!listing) throw createListingNotFoundError(id);
  return listing;
}

export function getVisibleListing(context: RouteContext): Listing {
  const listing = getListing(context);
  assertCanRead(listing, context.user?.id ?? null);
  return listing;
}

export function getOwnListing(context: RouteContext): Listing {
  const user = requireUser(context);
  const listing = getListing(context);
  assertCanWrite(listing, user.id);
  return listing;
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
