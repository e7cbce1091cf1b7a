import {
  hasStopEnded,
  type ScheduleStop,
  type StopTimes,
} from '@takeout/domain/stops/schedule-stop';
import {
  addDays,
  getJapanClosingTime,
  getJapanDate,
  MINUTES_PER_DAY,
  toInstant,
  toMinuteOfDay,
} from '@takeout/domain/time/japan-time';
import { hasActiveStopOn, listWeekDates } from './schedule-weeks';

const LUNCH_TIMES = { start: '11:00', end: '14:00' };
const MAX_EARLIER_LOCATION_COUNT = 8;

type TimesOfDay = Pick<ScheduleStop, 'start' | 'end'>;

/** The times of the last of the ascending `stops`, or lunchtime when there is none. */
export function getDefaultTimes(stops: ScheduleStop[]): TimesOfDay {
  const { start, end } = stops.findLast((stop) => !stop.isCancelled) ?? LUNCH_TIMES;
  return { start, end };
}

/** Keeps `end` if it follows `newStart`. Otherwise keeps the duration, up to midnight. */
export function getEndForStart({ date, start, end }: StopTimes, newStart: string): string {
  if (end > newStart || end <= start) return end;
  const endMinute = toMinuteOfDay(newStart) + toMinuteOfDay(end) - toMinuteOfDay(start);
  return getJapanClosingTime(toInstant(date, Math.min(endMinute, MINUTES_PER_DAY)));
}

/**
 * The first date from `earliestDate` to the end of its week that has no stop and on which the
 * default times have not passed. In a full week, the first date on which they have not passed.
 */
export function getDefaultDate(stops: ScheduleStop[], earliestDate: string, now: Date): string {
  const today = getJapanDate(now);
  const hasTodayEnded = hasStopEnded({ date: today, ...getDefaultTimes(stops) }, now);
  const firstUsableDate = hasTodayEnded ? addDays(today, 1) : today;
  const firstDate = earliestDate > firstUsableDate ? earliestDate : firstUsableDate;
  const candidates = listWeekDates(firstDate).filter((date) => date >= firstDate);
  return candidates.find((date) => !hasActiveStopOn(stops, date)) ?? firstDate;
}

/** The last of the ascending `stops` at each named location, latest first. */
export function listEarlierLocations(stops: ScheduleStop[]): ScheduleStop[] {
  const stopsByName = new Map<string, ScheduleStop>();
  for (const stop of [...stops].reverse()) {
    if (!stopsByName.has(stop.placeName)) stopsByName.set(stop.placeName, stop);
  }
  return [...stopsByName.values()].slice(0, MAX_EARLIER_LOCATION_COUNT);
}
