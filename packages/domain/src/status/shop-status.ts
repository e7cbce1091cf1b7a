import { MAX_CLOSURE_DAYS_AHEAD } from '../hours/closures';
import {
  findActiveOpeningRange,
  listOpeningRanges,
  type OpeningRange,
  type ShopCalendar,
} from '../hours/opening-ranges';
import { hasListedHours } from '../hours/weekly-hours';
import type { Listing } from '../listing/listing';
import { addDays, DAY_MS, DAYS_PER_WEEK, getJapanDate } from '../time/japan-time';
import { getActiveSoldOutEnd } from './sold-out';
import { createOpenStatus, type OpenStatus } from './status-types';

/** Long enough to pass the last possible closure and the holidays that follow it. */
const OPENING_SEARCH_DAY_COUNT = MAX_CLOSURE_DAYS_AHEAD + 4 * DAYS_PER_WEEK;

/** The first instant at or after `from` at which the shop is within its hours. */
function findNextOpening(shop: ShopCalendar, from: Date): Date | null {
  const firstDate = getJapanDate(from);
  for (let dayOffset = -1; dayOffset <= OPENING_SEARCH_DAY_COUNT; dayOffset++) {
    const range = listOpeningRanges(shop, addDays(firstDate, dayOffset)).find(
      ({ end }) => end > from,
    );
    if (range) return range.start > from ? range.start : from;
  }
  return null;
}

/** Follows touching intervals, such as 18:00–24:00 and 00:00–02:00, to the real closing time. */
function getActiveStatus(shop: ShopCalendar, activeRange: OpeningRange, now: Date): OpenStatus {
  if (activeRange.end.getTime() - now.getTime() > DAY_MS) {
    return { kind: 'open', closesAt: null, reopensAt: null };
  }
  const followingRange = findActiveOpeningRange(shop, activeRange.end);
  if (followingRange) return getActiveStatus(shop, followingRange, now);
  const laterRange = listOpeningRanges(shop, getJapanDate(now)).find(
    ({ start }) => start > activeRange.end,
  );
  return createOpenStatus(activeRange.end, laterRange?.start ?? null, now);
}

export function getShopStatus(
  shop: ShopCalendar & Pick<Listing, 'soldOutUntil'>,
  now: Date,
): OpenStatus {
  const today = getJapanDate(now);
  const soldOutEnd = getActiveSoldOutEnd(shop, now);

  if (!hasListedHours(shop.hours)) {
    if (shop.closures.includes(today)) return { kind: 'closedToday', opensAt: null };
    return soldOutEnd ? { kind: 'soldOut', opensAt: null } : { kind: 'hoursNotListed' };
  }

  const activeRange = findActiveOpeningRange(shop, now);
  if (!activeRange) {
    const isWorkingDay = listOpeningRanges(shop, today).length > 0;
    return { kind: isWorkingDay ? 'closed' : 'closedToday', opensAt: findNextOpening(shop, now) };
  }
  if (soldOutEnd) return { kind: 'soldOut', opensAt: findNextOpening(shop, soldOutEnd) };
  return getActiveStatus(shop, activeRange, now);
}
