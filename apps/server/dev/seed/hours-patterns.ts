import type { WeeklyHours } from '@takeout/domain/hours/weekly-hours';
import { DAYS_OF_WEEK_MONDAY_FIRST, type DayOfWeek } from '@takeout/domain/time/japan-time';

function buildHours(
  intervals: [open: string, close: string][],
  daysOff: DayOfWeek[] = [],
): WeeklyHours {
  const workingDays = DAYS_OF_WEEK_MONDAY_FIRST.filter((day) => !daysOff.includes(day));
  return Object.fromEntries(
    workingDays.map((day) => [day, intervals.map(([open, close]) => ({ open, close }))]),
  );
}

export const HOURS_PATTERNS = {
  lunchAndDinner: buildHours(
    [
      ['10:30', '14:00'],
      ['17:00', '20:00'],
    ],
    [0],
  ),
  daytime: buildHours([['11:00', '21:00']]),
  daytimeExceptTuesday: buildHours([['10:00', '19:00']], [2]),
  weekdayLunch: buildHours([['11:00', '15:00']], [6, 0]),
  morning: buildHours([['07:00', '12:20']]),
  cafe: buildHours([['08:00', '18:00']], [3]),
  evening: buildHours([['17:00', '23:00']], [1]),
  lateNight: buildHours([
    ['11:30', '15:00'],
    ['18:00', '02:00'],
  ]),
  allDay: buildHours([['00:00', '24:00']]),
  unlisted: {},
} satisfies Record<string, WeeklyHours>;

export type HoursPattern = keyof typeof HOURS_PATTERNS;
