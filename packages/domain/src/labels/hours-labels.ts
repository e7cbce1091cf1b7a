import type { Locale } from '../account/user';
import { getDayIntervals, groupEqualDays, isAllDay } from '../hours/hours-groups';
import { listOpeningRanges, type ShopCalendar } from '../hours/opening-ranges';
import type { HoursInterval } from '../hours/weekly-hours';
import { DAYS_PER_WEEK, getDayOfWeek, type DayOfWeek } from '../time/japan-time';
import { formatTimeRange, getWeekdayLabel, joinRange } from './date-labels';

const WORDS = {
  en: {
    today: 'Today',
    everyDay: 'Every day',
    holidays: 'Public holidays',
    dayOff: 'Closed',
    closure: 'Closed',
    allDay: '24 hours',
    listSeparator: ', ',
    daySeparator: ', ',
  },
  ja: {
    today: '今日',
    everyDay: '毎日',
    holidays: '祝日',
    dayOff: '定休日',
    closure: '休業',
    allDay: '24時間営業',
    listSeparator: '、',
    daySeparator: '・',
  },
};

export interface HoursRow {
  label: string;
  /** One entry per interval, or one word for a closed day. */
  times: string[];
  isToday: boolean;
}

/** Formats consecutive `days`: "Mon", "Sat, Sun", "Mon–Fri" or "Every day". */
export function formatDays(days: DayOfWeek[], locale: Locale): string {
  if (days.length === DAYS_PER_WEEK) return WORDS[locale].everyDay;
  const labels = days.map((day) => getWeekdayLabel(day, locale));
  if (labels.length <= 2) return labels.join(WORDS[locale].daySeparator);
  return joinRange(`${labels[0]}`, `${labels.at(-1)}`, locale);
}

function listIntervalLabels(intervals: HoursInterval[], locale: Locale): string[] {
  if (intervals.length === 0) return [WORDS[locale].dayOff];
  return intervals.map((interval) =>
    isAllDay(interval)
      ? WORDS[locale].allDay
      : formatTimeRange(interval.open, interval.close, locale),
  );
}

/** "10:30–14:00, 17:00–20:00", "24 hours", or "Closed" when `intervals` is empty. */
export function formatIntervals(intervals: HoursInterval[], locale: Locale): string {
  return listIntervalLabels(intervals, locale).join(WORDS[locale].listSeparator);
}

/** Today as it really is, closures and holidays included, then the regular week from Monday. */
export function listHoursRows(shop: ShopCalendar, today: string, locale: Locale): HoursRow[] {
  const words = WORDS[locale];
  const regularIntervals = getDayIntervals(shop.hours, getDayOfWeek(today));
  const isClosure = regularIntervals.length > 0 && listOpeningRanges(shop, today).length === 0;
  const todayTimes = isClosure ? [words.closure] : listIntervalLabels(regularIntervals, locale);
  const weekRows = groupEqualDays(shop.hours).map(({ days, intervals }) => ({
    label: formatDays(days, locale),
    times: listIntervalLabels(intervals, locale),
    isToday: false,
  }));
  const holidayRow = { label: words.holidays, times: [words.closure], isToday: false };
  return [
    { label: words.today, times: todayTimes, isToday: true },
    ...weekRows,
    ...(shop.closedOnHolidays ? [holidayRow] : []),
  ];
}
