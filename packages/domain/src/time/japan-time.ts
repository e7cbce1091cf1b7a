/**
 * Japan time is UTC+9 with no daylight saving, so plain arithmetic is exact and does not depend on
 * the zone or calendar of the device. Dates are "YYYY-MM-DD" and times are "HH:mm"; both sort as text.
 */

export const MINUTE_MS = 60_000;
export const MINUTES_PER_DAY = 24 * 60;
export const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;
export const DAYS_PER_WEEK = 7;

const JAPAN_OFFSET_MS = 9 * 60 * MINUTE_MS;

/** 0 is Sunday. */
export type DayOfWeek = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export const DAYS_OF_WEEK_MONDAY_FIRST: readonly DayOfWeek[] = [1, 2, 3, 4, 5, 6, 0];

export function getJapanDate(instant: Date): string {
  return new Date(instant.getTime() + JAPAN_OFFSET_MS).toISOString().slice(0, 10);
}

export function getJapanTime(instant: Date): string {
  return new Date(instant.getTime() + JAPAN_OFFSET_MS).toISOString().slice(11, 16);
}

/** Like `getJapanTime`, but midnight is "24:00", as it ends a day. */
export function getJapanClosingTime(instant: Date): string {
  const time = getJapanTime(instant);
  return time === '00:00' ? '24:00' : time;
}

/** Converts "HH:mm" to minutes since midnight. "24:00" is 1440. */
export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** `minuteOfDay` may exceed 1440 to reach into the following day. */
export function toInstant(date: string, minuteOfDay: number): Date {
  return new Date(Date.parse(date) - JAPAN_OFFSET_MS + minuteOfDay * MINUTE_MS);
}

/** Parses "YYYY-MM-DD HH:mm" or "YYYY-MM-DD HH:mm:ss" as Japan time. */
export function parseJapanTime(dateTime: string): Date {
  const instant = new Date(`${dateTime.replace(' ', 'T')}+09:00`);
  if (Number.isNaN(instant.getTime())) {
    throw new Error(`dateTime must be "YYYY-MM-DD HH:mm", received "${dateTime}"`);
  }
  return instant;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Includes both `startDate` and `endDate`. */
export function listDates(startDate: string, endDate: string): string[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}

export function getDayOfWeek(date: string): DayOfWeek {
  return new Date(date).getUTCDay() as DayOfWeek;
}

/** Returns the Monday on or before `date`. */
export function getWeekStartDate(date: string): string {
  return addDays(date, -DAYS_OF_WEEK_MONDAY_FIRST.indexOf(getDayOfWeek(date)));
}
