import { expect, it } from 'vitest';
import { formatDays, formatIntervals, listHoursRows } from '../../src/labels/hours-labels';
import { buildDailyHours, buildShop, SUNDAY, TODAY } from '../factories';

const PUBLIC_HOLIDAY = '2027-01-11';

it.each([
  [[1], 'Mon', '月'],
  [[6, 0], 'Sat, Sun', '土・日'],
  [[1, 2, 3, 4, 5], 'Mon–Fri', '月〜金'],
  [[1, 2, 3, 4, 5, 6, 0], 'Every day', '毎日'],
])('formats the days %j as "%s"', (days, english, japanese) => {
  expect(formatDays(days, 'en')).toBe(english);
  expect(formatDays(days, 'ja')).toBe(japanese);
});

it.each([
  [[], 'Closed'],
  [[{ open: '00:00', close: '24:00' }], '24 hours'],
  [
    [
      { open: '09:00', close: '14:00' },
      { open: '19:00', close: '01:00' },
    ],
    '09:00–14:00, 19:00–01:00',
  ],
])('formats the intervals %j as "%s"', (intervals, expected) => {
  expect(formatIntervals(intervals, 'en')).toBe(expected);
});

it('lists today first and merges equal days', () => {
  const shop = buildShop({ hours: { ...buildDailyHours(['10:00', '20:00']), [SUNDAY]: [] } });

  expect(listHoursRows(shop, TODAY, 'en')).toEqual([
    { label: 'Today', times: ['10:00–20:00'], isToday: true },
    { label: 'Mon–Sat', times: ['10:00–20:00'], isToday: false },
    { label: 'Sun', times: ['Closed'], isToday: false },
  ]);
});

it.each([{ closures: [PUBLIC_HOLIDAY] }, { closedOnHolidays: true }])(
  'shows today as closed with %j',
  (overrides) => {
    const [todayRow] = listHoursRows(buildShop(overrides), PUBLIC_HOLIDAY, 'ja');

    expect(todayRow.times).toEqual(['休業']);
  },
);

it('ends with public holidays when the shop closes on them', () => {
  const rows = listHoursRows(buildShop({ closedOnHolidays: true }), TODAY, 'en');

  expect(rows.at(-1)).toMatchObject({ label: 'Public holidays', times: ['Closed'] });
});
