import { expect, it } from 'vitest';
import { MINUTES_PER_WEEK } from '../../src/hours/weekly-hours';
import { getMinuteOfWeek, listSearchRows } from '../../src/nearby/search-rows';
import { parseJapanTime } from '../../src/time/japan-time';
import { buildShop, buildStop, buildTruck, NOON, SATURDAY, TODAY } from '../factories';

it.each([{ status: 'draft' }, { status: 'hidden' }, { isSuspended: true }] as const)(
  'has no row for a listing with %o',
  (fields) => {
    expect(listSearchRows(buildShop(fields), NOON)).toEqual([]);
  },
);

it('continues the hours of Saturday night at the start of the week', () => {
  const shop = buildShop({ hours: { [SATURDAY]: [{ open: '22:00', close: '02:00' }] } });

  const [row] = listSearchRows(shop, NOON);

  expect(row.openMinutes).toEqual([
    { startMinute: MINUTES_PER_WEEK - 120, endMinute: MINUTES_PER_WEEK },
    { startMinute: 0, endMinute: 120 },
  ]);
});

it('shows a stop from midnight, or from the end of the previous uncancelled stop', () => {
  const stops = [
    buildStop({ date: '2027-01-11' }),
    buildStop({ start: '11:00', end: '14:00' }),
    buildStop({ start: '15:00', end: '16:00', isCancelled: true }),
    buildStop({ start: '17:00', end: '20:00' }),
  ];

  const rows = listSearchRows(buildTruck({ stops }), NOON);

  expect(rows.map(({ visibleRange }) => visibleRange)).toEqual([
    { start: parseJapanTime(`${TODAY} 00:00`), end: parseJapanTime(`${TODAY} 14:00`) },
    { start: parseJapanTime(`${TODAY} 14:00`), end: parseJapanTime(`${TODAY} 20:00`) },
  ]);
});

it('counts the minutes of the week from Sunday midnight in Japan', () => {
  expect(getMinuteOfWeek(parseJapanTime('2027-01-10 00:30'))).toBe(30);
});
