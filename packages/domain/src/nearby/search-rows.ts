import type { Coordinates } from '../geo/coordinates';
import { listWeekIntervals, MINUTES_PER_WEEK, type MinuteRange } from '../hours/weekly-hours';
import { isPubliclyVisible, type Listing } from '../listing/listing';
import { getStopRange, type ScheduleStop } from '../stops/schedule-stop';
import {
  getDayOfWeek,
  getJapanDate,
  getJapanTime,
  MINUTES_PER_DAY,
  toInstant,
  toMinuteOfDay,
} from '../time/japan-time';
import type { TimeRange } from '../time/time-range';

/** One position of a listing, in the form that a database can index. */
export interface SearchRow extends Coordinates {
  /** Null for a shop. */
  stopDate: string | null;
  /** When this is the listing's position. Null for a shop, whose position always holds. */
  visibleRange: TimeRange | null;
  /** Minutes since Sunday 00:00. The listing is never on sale here outside these ranges. */
  openMinutes: MinuteRange[];
}

function toMinuteOfWeek(date: string, time: string): number {
  return getDayOfWeek(date) * MINUTES_PER_DAY + toMinuteOfDay(time);
}

/** The value to look up in `openMinutes`. */
export function getMinuteOfWeek(instant: Date): number {
  return toMinuteOfWeek(getJapanDate(instant), getJapanTime(instant));
}

/** An interval that passes Saturday midnight continues at the start of the week. */
function splitAtWeekEnd({ startMinute, endMinute }: MinuteRange): MinuteRange[] {
  if (endMinute <= MINUTES_PER_WEEK) return [{ startMinute, endMinute }];
  return [
    { startMinute, endMinute: MINUTES_PER_WEEK },
    { startMinute: 0, endMinute: endMinute - MINUTES_PER_WEEK },
  ];
}

function listShopRows({ lat, lng, hours }: Listing): SearchRow[] {
  if (lat === null || lng === null) return [];
  const openMinutes = listWeekIntervals(hours).flatMap(splitAtWeekEnd);
  return [{ lat, lng, stopDate: null, visibleRange: null, openMinutes }];
}

/** A stop gives the position from midnight, or from the end of that date's previous stop. */
function toStopRow(stop: ScheduleStop, previousStop: ScheduleStop | undefined): SearchRow {
  return {
    lat: stop.lat,
    lng: stop.lng,
    stopDate: stop.date,
    visibleRange: {
      start:
        previousStop?.date === stop.date ? getStopRange(previousStop).end : toInstant(stop.date, 0),
      end: getStopRange(stop).end,
    },
    openMinutes: [
      {
        startMinute: toMinuteOfWeek(stop.date, stop.start),
        endMinute: toMinuteOfWeek(stop.date, stop.end),
      },
    ],
  };
}

/** The positions of `listing` from today on. At most one is visible at any instant. */
export function listSearchRows(listing: Listing, now: Date): SearchRow[] {
  if (!isPubliclyVisible(listing)) return [];
  if (listing.type === 'shop') return listShopRows(listing);
  const today = getJapanDate(now);
  const stops = listing.stops.filter((stop) => !stop.isCancelled && stop.date >= today);
  return stops.map((stop, index) => toStopRow(stop, stops[index - 1]));
}
