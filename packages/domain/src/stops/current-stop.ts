import { getJapanDate } from '../time/japan-time';
import { hasStopEnded, type ScheduleStop } from './schedule-stop';

/** The first of the ascending `stops` that is not cancelled and has not ended at `now`. */
export function findNextStop(stops: ScheduleStop[], now: Date): ScheduleStop | undefined {
  return stops.find((stop) => !stop.isCancelled && !hasStopEnded(stop, now));
}

/** The stop that gives a truck its position: the active one, or else the next one today. */
export function findCurrentStop(stops: ScheduleStop[], now: Date): ScheduleStop | undefined {
  const nextStop = findNextStop(stops, now);
  return nextStop?.date === getJapanDate(now) ? nextStop : undefined;
}
