import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addDays,
  getDayOfWeek,
  getJapanClosingTime,
  getJapanDate,
  getJapanTime,
  getWeekStartDate,
  listDates,
  parseJapanTime,
  toInstant,
  toMinuteOfDay,
} from '../../src/time/japan-time';
import { dateSchema } from '../../src/time/time-schemas';
import { TUESDAY } from '../factories';

describe('Japan time', () => {
  it.each([
    ['2027-01-11T14:59:59Z', '2027-01-11'],
    ['2027-01-11T15:00:00Z', '2027-01-12'],
  ])('gives %s the date %s', (instant, expectedDate) => {
    expect(getJapanDate(new Date(instant))).toBe(expectedDate);
  });

  it('converts any instant to a date and time and back to the same minute', () => {
    const instantArbitrary = fc.date({
      min: new Date('2020-01-01'),
      max: new Date('2050-01-01'),
      noInvalidDate: true,
    });

    fc.assert(
      fc.property(instantArbitrary, (instant) => {
        const converted = toInstant(getJapanDate(instant), toMinuteOfDay(getJapanTime(instant)));

        expect(converted.getTime()).toBe(Math.floor(instant.getTime() / 60_000) * 60_000);
      }),
    );
  });

  it('writes a closing time at midnight as 24:00', () => {
    expect(getJapanClosingTime(parseJapanTime('2027-01-13 00:00'))).toBe('24:00');
  });

  it('adds days across a daylight saving change of another zone', () => {
    expect(addDays('2027-03-13', 2)).toBe('2027-03-15');
  });

  it('lists both ends of a date range', () => {
    expect(listDates('2028-02-28', '2028-03-01')).toEqual([
      '2028-02-28',
      '2028-02-29',
      '2028-03-01',
    ]);
  });

  it('numbers the days of the week from Sunday', () => {
    expect(getDayOfWeek('2027-01-12')).toBe(TUESDAY);
  });

  it.each(['2027-01-11', '2027-01-14', '2027-01-17'])('starts the week of %s on Monday', (date) => {
    expect(getWeekStartDate(date)).toBe('2027-01-11');
  });

  it.each(['2027-02-29', '2027-13-01', '0000-01-01', '2027-1-5'])('rejects the date %s', (date) => {
    expect(dateSchema.safeParse(date).error?.issues[0].message).toBe('invalid_date');
  });
});
