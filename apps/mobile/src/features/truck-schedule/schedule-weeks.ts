import type { ScheduleStop } from '@takeout/domain/stops/schedule-stop';
import { MAX_STOP_DAYS_AHEAD } from '@takeout/domain/stops/stop-rules';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekStartDate,
  listDates,
} from '@takeout/domain/time/japan-time';

export function getWeekEndDate(weekStartDate: string): string {
  return addDays(weekStartDate, DAYS_PER_WEEK - 1);
}

/** Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: string): string[] {
  const weekStartDate = getWeekStartDate(date);
  return listDates(weekStartDate, getWeekEndDate(weekStartDate));
}

export function getLastStopDate(today: string): string {
  return addDays(today, MAX_STOP_DAYS_AHEAD);
}

export function canAddStopOn(date: string, today: string): boolean {
  return date >= today && date <= getLastStopDate(today);
}

export function hasActiveStopOn(stops: ScheduleStop[], date: string): boolean {
  return stops.some((stop) => stop.date === date && !stop.isCancelled);
}

/** Null before both the current week and the first of the ascending `stops`. */
export function getPreviousWeek(
  weekStartDate: string,
  stops: ScheduleStop[],
  today: string,
): string | null {
  const hasEarlierDate = today < weekStartDate || (stops[0]?.date ?? today) < weekStartDate;
  return hasEarlierDate ? addDays(weekStartDate, -DAYS_PER_WEEK) : null;
}

/** Null when no stop could be added in that week. */
export function getNextWeek(weekStartDate: string, today: string): string | null {
  const nextWeekStartDate = addDays(weekStartDate, DAYS_PER_WEEK);
  return nextWeekStartDate <= getLastStopDate(today) ? nextWeekStartDate : null;
}
