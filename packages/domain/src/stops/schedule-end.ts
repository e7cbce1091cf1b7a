import { countDaysBetween, DAYS_PER_WEEK, getJapanDate } from '../time/japan-time';
import { hasStopEnded, type ScheduleStop } from './schedule-stop';

export type ScheduleWarning = { kind: 'empty' } | { kind: 'endsSoon'; lastDate: string };

/** Returns null while the ascending `stops` reach at least a week ahead. */
export function getScheduleWarning(stops: ScheduleStop[], now: Date): ScheduleWarning | null {
  const lastStop = stops.filter((stop) => !stop.isCancelled && !hasStopEnded(stop, now)).at(-1);
  if (!lastStop) return { kind: 'empty' };
  const dayCount = countDaysBetween(getJapanDate(now), lastStop.date);
  return dayCount < DAYS_PER_WEEK ? { kind: 'endsSoon', lastDate: lastStop.date } : null;
}
