import { z } from 'zod';
import {
  DAYS_OF_WEEK_MONDAY_FIRST,
  DAYS_PER_WEEK,
  MINUTES_PER_DAY,
  toMinuteOfDay,
  type DayOfWeek,
} from '../time/japan-time';
import { endTimeSchema, startTimeSchema } from '../time/time-schemas';

export const MAX_INTERVALS_PER_DAY = 6;
export const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY;

const dayKeySchema = z.enum(['0', '1', '2', '3', '4', '5', '6']);
const hoursIntervalSchema = z.object({ open: z.string(), close: z.string() });

/** Keyed by day of week. A missing or empty day is a regular day off. */
export const weeklyHoursSchema = z.partialRecord(dayKeySchema, z.array(hoursIntervalSchema));

export type HoursInterval = z.infer<typeof hoursIntervalSchema>;
export type WeeklyHours = z.infer<typeof weeklyHoursSchema>;

/** Includes `startMinute` and excludes `endMinute`. */
export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

/** Minutes since midnight of the opening day. `endMinute` exceeds 1440 when it passes midnight. */
export function toMinuteRange(interval: HoursInterval): MinuteRange {
  const startMinute = toMinuteOfDay(interval.open);
  const closeMinute = toMinuteOfDay(interval.close);
  return {
    startMinute,
    endMinute: closeMinute < startMinute ? closeMinute + MINUTES_PER_DAY : closeMinute,
  };
}

export function hasListedHours(hours: WeeklyHours): boolean {
  return Object.values(hours).some((intervals) => intervals.length > 0);
}

interface WeekInterval extends MinuteRange {
  dayOfWeek: DayOfWeek;
  index: number;
}

/** Minutes since Sunday 00:00, ascending. The last `endMinute` may exceed `MINUTES_PER_WEEK`. */
export function listWeekIntervals(hours: WeeklyHours): WeekInterval[] {
  return DAYS_OF_WEEK_MONDAY_FIRST.flatMap((dayOfWeek) =>
    (hours[dayOfWeek] ?? []).map((interval, index) => {
      const { startMinute, endMinute } = toMinuteRange(interval);
      const dayOffset = dayOfWeek * MINUTES_PER_DAY;
      return {
        dayOfWeek,
        index,
        startMinute: dayOffset + startMinute,
        endMinute: dayOffset + endMinute,
      };
    }),
  ).sort((left, right) => left.startMinute - right.startMinute);
}

/** Reports each interval that opens before the previous one has closed, Saturday night included. */
function checkOverlap(hours: WeeklyHours, context: z.RefinementCtx): void {
  const intervals = listWeekIntervals(hours);
  let previousEndMinute = (intervals.at(-1)?.endMinute ?? 0) - MINUTES_PER_WEEK;
  for (const { dayOfWeek, index, startMinute, endMinute } of intervals) {
    if (startMinute < previousEndMinute) {
      context.addIssue({
        code: 'custom',
        path: [String(dayOfWeek), index, 'open'],
        message: 'overlap',
      });
    }
    previousEndMinute = Math.max(previousEndMinute, endMinute);
  }
}

const hoursIntervalInputSchema = z
  .object({ open: startTimeSchema, close: endTimeSchema })
  .refine(({ open, close }) => open !== close, { path: ['close'], error: 'open_equals_close' });

export const weeklyHoursInputSchema = z
  .partialRecord(
    dayKeySchema,
    z.array(hoursIntervalInputSchema).max(MAX_INTERVALS_PER_DAY, 'too_many'),
  )
  .superRefine(checkOverlap);
