/** Dates are formatted from their digits, because `Intl` follows the device's calendar and zone. */
import type { Locale } from '../account/user';
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getDayOfWeek,
  getJapanDate,
  type DayOfWeek,
} from '../time/japan-time';

const WEEKDAY_LABELS = {
  en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  ja: ['日', '月', '火', '水', '木', '金', '土'],
} as const;

const ENGLISH_MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const RANGE_SEPARATORS = { en: '–', ja: '〜' };
const TOMORROW_LABELS = { en: 'tomorrow', ja: '明日' };

export function getWeekdayLabel(dayOfWeek: DayOfWeek, locale: Locale): string {
  return WEEKDAY_LABELS[locale][dayOfWeek];
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8, 10));
}

/** "Jan" or "1月". */
export function formatMonth(date: string, locale: Locale): string {
  const month = Number(date.slice(5, 7));
  return locale === 'ja' ? `${month}月` : `${ENGLISH_MONTHS[month - 1]}`;
}

/** "12 Jan" or "1月12日". */
function formatMonthDay(date: string, locale: Locale): string {
  const [month, day] = [formatMonth(date, locale), getDayOfMonth(date)];
  return locale === 'ja' ? `${month}${day}日` : `${day} ${month}`;
}

/** "Tue 12 Jan" or "1月12日(火)". */
export function formatDate(date: string, locale: Locale): string {
  const weekday = getWeekdayLabel(getDayOfWeek(date), locale);
  const monthDay = formatMonthDay(date, locale);
  return locale === 'ja' ? `${monthDay}(${weekday})` : `${weekday} ${monthDay}`;
}

/** "Tue 12 Jan 2027" or "2027年1月12日(火)". */
export function formatFullDate(date: string, locale: Locale): string {
  const year = date.slice(0, 4);
  return locale === 'ja'
    ? `${year}年${formatDate(date, locale)}`
    : `${formatDate(date, locale)} ${year}`;
}

export function joinRange(start: string, end: string, locale: Locale): string {
  return `${start}${RANGE_SEPARATORS[locale]}${end}`;
}

/** "11–17 Jan" or "1月11日〜17日". A range of one day is formatted like `formatDate`. */
export function formatDateRange(startDate: string, endDate: string, locale: Locale): string {
  if (startDate === endDate) return formatDate(startDate, locale);
  const [start, end] = [formatMonthDay(startDate, locale), formatMonthDay(endDate, locale)];
  if (startDate.slice(0, 7) !== endDate.slice(0, 7)) return joinRange(start, end, locale);
  return locale === 'ja'
    ? joinRange(start, `${getDayOfMonth(endDate)}日`, locale)
    : joinRange(`${getDayOfMonth(startDate)}`, end, locale);
}

/** "11:00–14:00", or "19:00〜翌01:00" in Japanese when the range passes midnight. */
export function formatTimeRange(start: string, end: string, locale: Locale): string {
  return joinRange(start, locale === 'ja' && end < start ? `翌${end}` : end, locale);
}

/** The shortest unambiguous form: "17:00", "tomorrow 10:00", "Thu 10:00" or "20 Jan 10:00". */
export function formatUpcomingTime(
  { date, time }: { date: string; time: string },
  now: Date,
  locale: Locale,
): string {
  const dayCount = countDaysBetween(getJapanDate(now), date);
  if (dayCount === 0) return time;
  const weekday = getWeekdayLabel(getDayOfWeek(date), locale) + (locale === 'ja' ? '曜' : '');
  const laterDay = dayCount < DAYS_PER_WEEK ? weekday : formatMonthDay(date, locale);
  const day = dayCount === 1 ? TOMORROW_LABELS[locale] : laterDay;
  return locale === 'ja' ? `${day}${time}` : `${day} ${time}`;
}
