import { groupEqualDays, type HoursGroup } from '@takeout/domain/hours/hours-groups';
import type { HoursInterval, WeeklyHours } from '@takeout/domain/hours/weekly-hours';
import { listingFieldsSchema } from '@takeout/domain/listing/listing-input';
import { DAYS_OF_WEEK_MONDAY_FIRST, type DayOfWeek } from '@takeout/domain/time/japan-time';
import { z } from 'zod';

export const DEFAULT_INTERVAL: HoursInterval = { open: '11:00', close: '20:00' };
export const ALL_DAY_INTERVAL: HoursInterval = { open: '00:00', close: '24:00' };
const EVENING_INTERVAL: HoursInterval = { open: '17:00', close: '21:00' };

/** The form edits groups of days that share their hours. A day in no group is a day off. */
export const hoursFormSchema = z
  .object({ groups: z.array(z.custom<HoursGroup>()), closedOnHolidays: z.boolean() })
  .transform(({ groups, closedOnHolidays }) => ({ hours: toWeeklyHours(groups), closedOnHolidays }))
  .pipe(listingFieldsSchema.pick({ hours: true, closedOnHolidays: true }));

function toWeeklyHours(groups: HoursGroup[]): WeeklyHours {
  return Object.fromEntries(
    groups.flatMap(({ days, intervals }) => days.map((day) => [day, intervals])),
  );
}

/** Also merges days that are not consecutive. */
export function toHoursGroups(hours: WeeklyHours): HoursGroup[] {
  const groupsByIntervals = new Map<string, HoursGroup>();
  for (const { days, intervals } of groupEqualDays(hours)) {
    const key = JSON.stringify(intervals);
    const earlierDays = groupsByIntervals.get(key)?.days ?? [];
    if (intervals.length > 0)
      groupsByIntervals.set(key, { days: [...earlierDays, ...days], intervals });
  }
  return [...groupsByIntervals.values()];
}

export function listDaysOff(groups: HoursGroup[]): DayOfWeek[] {
  return DAYS_OF_WEEK_MONDAY_FIRST.filter((day) => !groups.some(({ days }) => days.includes(day)));
}

/** The new group takes the days that have no hours yet. */
export function addGroup(groups: HoursGroup[]): HoursGroup[] {
  return [...groups, { days: listDaysOff(groups), intervals: [DEFAULT_INTERVAL] }];
}

/** Adding `day` to the group at `groupIndex` removes it from any other. */
export function toggleDay(groups: HoursGroup[], groupIndex: number, day: DayOfWeek): HoursGroup[] {
  return groups.map((group, index) => ({
    ...group,
    days: DAYS_OF_WEEK_MONDAY_FIRST.filter((candidate) =>
      candidate === day
        ? index === groupIndex && !group.days.includes(day)
        : group.days.includes(candidate),
    ),
  }));
}

/** Appends a dinner service, or an interval from the last closing time when that is later. */
export function addInterval(intervals: HoursInterval[]): HoursInterval[] {
  const lastClose = intervals.at(-1)?.close ?? '';
  const isLate = lastClose > EVENING_INTERVAL.open && lastClose < ALL_DAY_INTERVAL.close;
  return [
    ...intervals,
    isLate ? { open: lastClose, close: ALL_DAY_INTERVAL.close } : EVENING_INTERVAL,
  ];
}
