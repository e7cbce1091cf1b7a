import holidayJp from '@holiday-jp/holiday_jp';
import { addDays, getDayOfWeek, getJapanDate, toInstant } from '../time/japan-time';
import { containsInstant, type TimeRange } from '../time/time-range';
import { toMinuteRange, type WeeklyHours } from './weekly-hours';

export interface ShopCalendar {
  hours: WeeklyHours;
  closedOnHolidays: boolean;
  closures: string[];
}

export interface OpeningRange extends TimeRange {
  /** The date on which the interval opens. */
  date: string;
}

export function isPublicHoliday(date: string): boolean {
  return holidayJp.isHoliday(date);
}

/** The intervals that open on `date`, ascending. A closure or an observed holiday removes them. */
export function listOpeningRanges(shop: ShopCalendar, date: string): OpeningRange[] {
  if (shop.closures.includes(date) || (shop.closedOnHolidays && isPublicHoliday(date))) return [];
  return (shop.hours[getDayOfWeek(date)] ?? [])
    .map(toMinuteRange)
    .sort((left, right) => left.startMinute - right.startMinute)
    .map((range) => ({
      date,
      start: toInstant(date, range.startMinute),
      end: toInstant(date, range.endMinute),
    }));
}

export function findActiveOpeningRange(shop: ShopCalendar, now: Date): OpeningRange | undefined {
  const today = getJapanDate(now);
  return [addDays(today, -1), today]
    .flatMap((date) => listOpeningRanges(shop, date))
    .find((range) => containsInstant(range, now));
}

/**
 * The date that "Closed today" applies to: at 01:00 inside an overnight interval, it is yesterday.
 * Closures are ignored, so that undoing one addresses the same date.
 */
export function getBusinessDate(shop: ShopCalendar, now: Date): string {
  return findActiveOpeningRange({ ...shop, closures: [] }, now)?.date ?? getJapanDate(now);
}
