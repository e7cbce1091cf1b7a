import { DAYS_OF_WEEK_MONDAY_FIRST, type DayOfWeek } from '../time/japan-time';
import { toMinuteRange, type HoursInterval, type WeeklyHours } from './weekly-hours';

export interface HoursGroup {
  days: DayOfWeek[];
  /** Ascending. Empty for days off. */
  intervals: HoursInterval[];
}

export function isAllDay(interval: HoursInterval): boolean {
  return interval.open === '00:00' && interval.close === '24:00';
}

export function getDayIntervals(hours: WeeklyHours, dayOfWeek: DayOfWeek): HoursInterval[] {
  return [...(hours[dayOfWeek] ?? [])].sort(
    (left, right) => toMinuteRange(left).startMinute - toMinuteRange(right).startMinute,
  );
}

function areIntervalsEqual(left: HoursInterval[], right: HoursInterval[]): boolean {
  return (
    left.length === right.length &&
    left.every(
      ({ open, close }, index) => open === right[index]?.open && close === right[index].close,
    )
  );
}

/** Merges consecutive days that have equal hours, Monday first. */
export function groupEqualDays(hours: WeeklyHours): HoursGroup[] {
  const groups: HoursGroup[] = [];
  for (const dayOfWeek of DAYS_OF_WEEK_MONDAY_FIRST) {
    const intervals = getDayIntervals(hours, dayOfWeek);
    const lastGroup = groups.at(-1);
    if (lastGroup && areIntervalsEqual(lastGroup.intervals, intervals)) {
      lastGroup.days.push(dayOfWeek);
    } else {
      groups.push({ days: [dayOfWeek], intervals });
    }
  }
  return groups;
}
