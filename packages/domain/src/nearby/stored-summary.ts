import type { Listing, ListingSummary } from '../listing/listing';
import { getTimeDependentFields, toListingSummary } from '../listing/listing-responses';
import { getJapanDate } from '../time/japan-time';

/** A summary with all future stops, from which the summary at any later time can be derived. */
export function toStoredSummary(listing: Listing, now: Date): ListingSummary {
  const today = getJapanDate(now);
  return {
    ...toListingSummary(listing, now),
    stops: listing.stops.filter((stop) => stop.date >= today),
  };
}

/** When false, `refreshSummary` changes nothing at any time. This is so for most shops. */
export function isTimeDependent(storedSummary: ListingSummary): boolean {
  return storedSummary.stops.length > 0 || storedSummary.closures.length > 0;
}

export function refreshSummary(storedSummary: ListingSummary, now: Date): ListingSummary {
  return { ...storedSummary, ...getTimeDependentFields(storedSummary, now) };
}
