import { z } from 'zod';
import { isInJapan } from '../geo/coordinates';
import { compareCodePoints } from '../text/compare-text';
import { createRequiredTextSchema } from '../text/text-schemas';
import { toInstant, toMinuteOfDay } from '../time/japan-time';
import type { TimeRange } from '../time/time-range';
import { dateSchema, endTimeSchema, startTimeSchema } from '../time/time-schemas';

export const MAX_STOP_NAME_LENGTH = 60;

export const scheduleStopSchema = z.object({
  id: z.string(),
  listingId: z.string(),
  date: z.string(),
  start: z.string(),
  end: z.string(),
  placeName: z.string(),
  lat: z.number(),
  lng: z.number(),
  isCancelled: z.boolean(),
});

export type ScheduleStop = z.infer<typeof scheduleStopSchema>;

export const stopInputSchema = z
  .object({
    date: dateSchema,
    start: startTimeSchema,
    end: endTimeSchema,
    placeName: createRequiredTextSchema(MAX_STOP_NAME_LENGTH),
    lat: z.number('required'),
    lng: z.number('required'),
    isCancelled: z.boolean().default(false),
  })
  .refine((stop) => stop.end > stop.start, { path: ['end'], error: 'end_before_start' })
  .refine(isInJapan, { path: ['lat'], error: 'outside_japan' });

export type StopInput = z.input<typeof stopInputSchema>;

export type StopTimes = Pick<ScheduleStop, 'date' | 'start' | 'end'>;

export function getStopRange(stop: StopTimes): TimeRange {
  return {
    start: toInstant(stop.date, toMinuteOfDay(stop.start)),
    end: toInstant(stop.date, toMinuteOfDay(stop.end)),
  };
}

export function hasStopEnded(stop: StopTimes, now: Date): boolean {
  return getStopRange(stop).end <= now;
}

export function compareStops(left: ScheduleStop, right: ScheduleStop): number {
  return compareCodePoints(left.date + left.start + left.id, right.date + right.start + right.id);
}
