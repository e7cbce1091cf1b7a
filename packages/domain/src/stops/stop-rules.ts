import { ApiError, createInvalidInputError } from '../api/api-error';
import { addDays, getJapanDate } from '../time/japan-time';
import { compareStops, hasStopEnded, type ScheduleStop, type StopTimes } from './schedule-stop';

export const MAX_STOP_DAYS_AHEAD = 180;
export const MAX_FUTURE_STOP_COUNT = 1000;

/** Touching stops do not overlap, and a cancelled stop overlaps nothing. */
export function findOverlappingStop(
  stops: ScheduleStop[],
  stop: ScheduleStop,
): ScheduleStop | undefined {
  if (stop.isCancelled) return undefined;
  return stops.find(
    (other) =>
      other.id !== stop.id &&
      !other.isCancelled &&
      other.date === stop.date &&
      other.start < stop.end &&
      stop.start < other.end,
  );
}

function hasSameTimes(left: StopTimes, right: StopTimes): boolean {
  return left.date === right.date && left.start === right.start && left.end === right.end;
}

/** Returns the error that refuses saving `stop` into `stops`, or null when it may be saved. */
export function getStopError(
  stops: ScheduleStop[],
  stop: ScheduleStop,
  now: Date,
): ApiError | null {
  const today = getJapanDate(now);
  const previous = stops.find((other) => other.id === stop.id);
  // An existing stop may be corrected after it has ended, and a retried request must succeed.
  const isInPast = previous
    ? stop.date < today && !hasSameTimes(previous, stop)
    : hasStopEnded(stop, now);
  if (isInPast) return createInvalidInputError({ end: 'already_ended' });
  if (stop.date > addDays(today, MAX_STOP_DAYS_AHEAD)) {
    return createInvalidInputError({ date: 'too_far_ahead' });
  }

  const overlappingStop = findOverlappingStop(stops, stop);
  if (overlappingStop) {
    const { date, start, end } = overlappingStop;
    return new ApiError(
      'stop_overlap',
      `The stop overlaps another on ${date} from ${start} to ${end}`,
      { fields: { start: 'overlap' } },
    );
  }

  // Today's ended stops count, because any stop can be moved to an earlier time of today.
  const otherFutureStops = stops.filter((other) => other !== previous && other.date >= today);
  if (otherFutureStops.length >= MAX_FUTURE_STOP_COUNT) {
    return new ApiError(
      'limit_reached',
      `A listing holds at most ${MAX_FUTURE_STOP_COUNT} stops from today on`,
      { fields: { stops: 'too_many' } },
    );
  }
  return null;
}

/** Returns the whole schedule, ascending, after inserting or replacing `stop`. */
export function upsertStop(stops: ScheduleStop[], stop: ScheduleStop, now: Date): ScheduleStop[] {
  const error = getStopError(stops, stop, now);
  if (error) throw error;
  return [...stops.filter((other) => other.id !== stop.id), stop].sort(compareStops);
}
