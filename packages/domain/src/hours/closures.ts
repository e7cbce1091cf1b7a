import { z } from 'zod';
import { createInvalidInputError } from '../api/api-error';
import { addDays, getJapanDate, listDates } from '../time/japan-time';
import { dateSchema } from '../time/time-schemas';

export const MAX_CLOSURE_DAYS_AHEAD = 366;

/** `endDate` extends a closure request from one date to an inclusive range. */
export const closureQuerySchema = z.object({ endDate: dateSchema.optional() });

export interface ClosureRange {
  date: string;
  endDate?: string | undefined;
}

/** Returns `closures` with every date of the range added, ascending. */
export function addClosures(
  closures: string[],
  { date, endDate = date }: ClosureRange,
  now: Date,
): string[] {
  const today = getJapanDate(now);
  if (endDate < date) throw createInvalidInputError({ endDate: 'end_before_start' });
  // Yesterday is allowed because its interval may still be open after midnight.
  if (date < addDays(today, -1)) throw createInvalidInputError({ date: 'already_ended' });
  if (endDate > addDays(today, MAX_CLOSURE_DAYS_AHEAD)) {
    throw createInvalidInputError({ [endDate === date ? 'date' : 'endDate']: 'too_far_ahead' });
  }
  return [...new Set([...closures, ...listDates(date, endDate)])].sort();
}

export function removeClosures(
  closures: string[],
  { date, endDate = date }: ClosureRange,
): string[] {
  if (endDate < date) throw createInvalidInputError({ endDate: 'end_before_start' });
  return closures.filter((closure) => closure < date || closure > endDate);
}

/** Merges ascending `closures` into runs of consecutive dates. */
export function groupClosures(closures: string[]): { date: string; endDate: string }[] {
  const ranges: { date: string; endDate: string }[] = [];
  for (const date of closures) {
    const lastRange = ranges.at(-1);
    if (lastRange && addDays(lastRange.endDate, 1) === date) lastRange.endDate = date;
    else ranges.push({ date, endDate: date });
  }
  return ranges;
}
