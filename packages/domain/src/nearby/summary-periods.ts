import type { Listing, ListingSummary } from '../listing/listing';
import { toListingSummary } from '../listing/listing-responses';
import { addDays, getJapanDate, listDates, toInstant } from '../time/japan-time';

/** A summary holds no closure or stop that is this many days in the past. */
const EXPIRY_DAY_COUNT = 2;

/** Without its position, a summary changes only at midnight. */
export type DailySummary = Omit<ListingSummary, 'lat' | 'lng'>;

export interface SummaryPeriod {
  /** The period starts after the `lastDate` of the previous one. Null when it has no end. */
  lastDate: string | null;
  summary: DailySummary;
}

function getDailySummary(listing: Listing, date: string): DailySummary {
  const { lat, lng, ...summary } = toListingSummary(listing, toInstant(date, 0));
  return summary;
}

function hasSameItems<Item>(left: Item[], right: Item[]): boolean {
  return left.length === right.length && left.every((item, index) => item === right[index]);
}

/** The summaries of `listing` from today on, ascending. Without closures or stops there is one. */
export function listSummaryPeriods(listing: Listing, now: Date): SummaryPeriod[] {
  const today = getJapanDate(now);
  const finalDate = [...listing.closures, ...listing.stops.map((stop) => stop.date)]
    .map((date) => addDays(date, EXPIRY_DAY_COUNT))
    .reduce((latestDate, date) => (date > latestDate ? date : latestDate), today);

  const periods: SummaryPeriod[] = [];
  let summary = getDailySummary(listing, today);
  for (const date of listDates(addDays(today, 1), finalDate)) {
    const nextSummary = getDailySummary(listing, date);
    const isUnchanged =
      hasSameItems(summary.closures, nextSummary.closures) &&
      hasSameItems(summary.stops, nextSummary.stops);
    if (!isUnchanged) periods.push({ lastDate: addDays(date, -1), summary });
    summary = nextSummary;
  }
  return [...periods, { lastDate: null, summary }];
}
