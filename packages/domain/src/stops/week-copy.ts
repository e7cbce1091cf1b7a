import { z } from 'zod';
import { addDays, DAYS_PER_WEEK, getWeekStartDate } from '../time/japan-time';
import { dateSchema } from '../time/time-schemas';
import { compareStops, type ScheduleStop } from './schedule-stop';
import { getStopError } from './stop-rules';

export const weekCopyRequestSchema = z.object({
  weekStartDate: dateSchema.refine((date) => getWeekStartDate(date) === date, 'invalid_date'),
});

export const weekCopyResultSchema = z.object({ copiedCount: z.number(), skippedCount: z.number() });

export type WeekCopyResult = z.infer<typeof weekCopyResultSchema>;

export function listWeekStops(stops: ScheduleStop[], weekStartDate: string): ScheduleStop[] {
  const nextWeekStartDate = addDays(weekStartDate, DAYS_PER_WEEK);
  return stops.filter((stop) => stop.date >= weekStartDate && stop.date < nextWeekStartDate);
}

/**
 * Copies one Monday-to-Sunday week to the next, and returns the whole schedule with the counts.
 * Skips cancelled stops and copies that could not be saved, so repeating it adds nothing.
 */
export function copyWeek(
  stops: ScheduleStop[],
  options: { weekStartDate: string; now: Date; createId: () => string },
): WeekCopyResult & { stops: ScheduleStop[] } {
  const sourceStops = listWeekStops(stops, options.weekStartDate);
  const schedule = [...stops];
  for (const source of sourceStops) {
    const copy = { ...source, id: options.createId(), date: addDays(source.date, DAYS_PER_WEEK) };
    if (!source.isCancelled && !getStopError(schedule, copy, options.now)) schedule.push(copy);
  }
  const copiedCount = schedule.length - stops.length;
  return {
    stops: schedule.sort(compareStops),
    copiedCount,
    skippedCount: sourceStops.length - copiedCount,
  };
}
