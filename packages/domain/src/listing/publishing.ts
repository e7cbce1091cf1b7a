import { ApiError } from '../api/api-error';
import { findNextStop } from '../stops/current-stop';
import type { Listing } from './listing';

export type PublishRequirement = 'category' | 'position' | 'menu' | 'stops' | 'ecoPerk';

type PublishableListing = Pick<
  Listing,
  'type' | 'category' | 'lat' | 'menu' | 'stops' | 'ecoBox' | 'ecoPerk'
>;

/** Lists what `listing` lacks before it can move to "published". */
export function getMissingRequirements(
  listing: PublishableListing,
  now: Date,
): PublishRequirement[] {
  const missing: PublishRequirement[] = [];
  if (listing.category === null) missing.push('category');
  if (listing.type === 'shop' && listing.lat === null) missing.push('position');
  if (listing.type === 'truck' && !findNextStop(listing.stops, now)) missing.push('stops');
  if (listing.menu.length === 0) missing.push('menu');
  if (listing.ecoBox && !listing.ecoPerk) missing.push('ecoPerk');
  return missing;
}

/** Throws when a write would publish an incomplete listing, or leave a published one incomplete. */
export function assertPublishingRules(previous: Listing, next: Listing, now: Date): void {
  if (next.status !== 'published') return;
  const isMovingToPublished = previous.status !== 'published';
  if (isMovingToPublished && next.isSuspended) {
    throw new ApiError(
      'listing_suspended',
      `Listing ${next.id} is suspended and cannot be published`,
    );
  }
  // A published truck may run out of stops.
  const missing = getMissingRequirements(next, now).filter(
    (requirement) => isMovingToPublished || requirement !== 'stops',
  );
  if (missing.length > 0) {
    throw new ApiError('not_publishable', `A published listing requires: ${missing.join(', ')}`, {
      fields: Object.fromEntries(missing.map((requirement) => [requirement, 'required'])),
    });
  }
}
