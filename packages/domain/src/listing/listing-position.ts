import type { Coordinates } from '../geo/coordinates';
import { findCurrentStop } from '../stops/current-stop';
import type { Listing } from './listing';

/** A shop's own position, or that of a truck's current stop. Null when there is none. */
export function getListingPosition(
  listing: Pick<Listing, 'type' | 'lat' | 'lng' | 'stops'>,
  now: Date,
): Coordinates | null {
  const { lat, lng } =
    listing.type === 'truck' ? (findCurrentStop(listing.stops, now) ?? {}) : listing;
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}
