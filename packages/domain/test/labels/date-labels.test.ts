import { expect, it } from 'vitest';
import {
  formatDate,
  formatDateRange,
  formatFullDate,
  formatTimeRange,
  formatUpcomingTime,
} from '../../src/labels/date-labels';
import { NOON, TODAY } from '../factories';

it.each([
  ['en', 'Tue 12 Jan'],
  ['ja', '1月12日(火)'],
])('formats a date in %s', (locale, expected) => {
  expect(formatDate(TODAY, locale)).toBe(expected);
});

it.each([
  ['en', 'Fri 31 Dec 2027'],
  ['ja', '2027年12月31日(金)'],
])('formats a full date with the Gregorian year in %s', (locale, expected) => {
  expect(formatFullDate('2027-12-31', locale)).toBe(expected);
});

it.each([
  ['2027-01-11', '2027-01-17', '11–17 Jan', '1月11日〜17日'],
  ['2026-12-28', '2027-01-03', '28 Dec–3 Jan', '12月28日〜1月3日'],
  [TODAY, TODAY, 'Tue 12 Jan', '1月12日(火)'],
])('formats the range from %s to %s', (startDate, endDate, english, japanese) => {
  expect(formatDateRange(startDate, endDate, 'en')).toBe(english);
  expect(formatDateRange(startDate, endDate, 'ja')).toBe(japanese);
});

it.each([
  ['14:00', '11:00〜14:00'],
  ['02:00', '11:00〜翌02:00'],
])('marks an end of %s as the next day only after midnight', (end, expected) => {
  expect(formatTimeRange('11:00', end, 'ja')).toBe(expected);
});

it.each([
  [TODAY, '17:00', '17:00'],
  ['2027-01-13', 'tomorrow 17:00', '明日17:00'],
  ['2027-01-18', 'Mon 17:00', '月曜17:00'],
  ['2027-01-19', '19 Jan 17:00', '1月19日17:00'],
])('formats an upcoming time on %s as "%s"', (date, english, japanese) => {
  expect(formatUpcomingTime({ date, time: '17:00' }, NOON, 'en')).toBe(english);
  expect(formatUpcomingTime({ date, time: '17:00' }, NOON, 'ja')).toBe(japanese);
});
