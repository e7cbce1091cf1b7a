import { findActiveOpeningRange, type ShopCalendar } from '../hours/opening-ranges';
import { hasListedHours } from '../hours/weekly-hours';
import type { Listing } from '../listing/listing';
import { findCurrentStop } from '../stops/current-stop';
import { getStopRange } from '../stops/schedule-stop';
import { getJapanDate, MINUTES_PER_DAY, toInstant } from '../time/japan-time';
import { containsInstant } from '../time/time-range';

/** Returns the end of a "Sold out" that is in effect at `now`, or null. */
export function getActiveSoldOutEnd(
  listing: Pick<Listing, 'soldOutUntil'>,
  now: Date,
): Date | null {
  if (listing.soldOutUntil === null) return null;
  const end = new Date(listing.soldOutUntil);
  return now < end ? end : null;
}

/**
 * The value that "Sold out" gives `soldOutUntil`: the end of the active interval or stop, or midnight
 * for a shop that lists no hours. Null when the listing is not open.
 */
export function getSoldOutDeadline(
  listing: ShopCalendar & Pick<Listing, 'type' | 'stops'>,
  now: Date,
): Date | null {
  if (listing.type === 'truck') {
    const stop = findCurrentStop(listing.stops, now);
    const range = stop && getStopRange(stop);
    return range && containsInstant(range, now) ? range.end : null;
  }
  if (!hasListedHours(listing.hours)) return toInstant(getJapanDate(now), MINUTES_PER_DAY);
  return findActiveOpeningRange(listing, now)?.end ?? null;
}
