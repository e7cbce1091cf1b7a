import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { listWeekIntervals, MINUTES_PER_WEEK } from '../../src/hours/weekly-hours';
import { getOpenStatus, isOnSale } from '../../src/status/open-status';
import { MINUTE_MS, parseJapanTime } from '../../src/time/japan-time';
import { hoursArbitrary, instantArbitrary } from '../arbitraries';
import { buildDailyHours, buildShop, MONDAY, NOON, TODAY, TUESDAY } from '../factories';

describe('the status of a shop', () => {
  it('is closed at 18:25 in Japan, although it is 09:25 in GMT', () => {
    const shop = buildShop({ hours: buildDailyHours(['10:00', '18:00']) });

    expect(getOpenStatus(shop, new Date('2027-01-12T09:25:00Z')).kind).toBe('closed');
  });

  it.each([
    ['09:59', 'closed'],
    ['10:00', 'open'],
    ['17:29', 'open'],
    ['17:30', 'closingSoon'],
    ['18:00', 'closed'],
  ])('at %s is %s, with hours from 10:00 to 18:00', (time, expectedKind) => {
    const shop = buildShop({ hours: buildDailyHours(['10:00', '18:00']) });

    expect(getOpenStatus(shop, parseJapanTime(`${TODAY} ${time}`)).kind).toBe(expectedKind);
  });

  it("stays open into a day off until the previous day's interval closes", () => {
    const shop = buildShop({ hours: { [MONDAY]: [{ open: '19:00', close: '04:00' }] } });

    const status = getOpenStatus(shop, parseJapanTime('2027-01-12 02:00'));

    expect(status).toMatchObject({ kind: 'open', closesAt: parseJapanTime('2027-01-12 04:00') });
  });

  it.each([
    ['2027-01-12 16:00', false],
    ['2027-01-13 00:30', true],
  ])('at %s has food on sale: %s, with a lunch and an overnight interval', (dateTime, expected) => {
    const shop = buildShop({ hours: buildDailyHours(['09:00', '14:00'], ['19:00', '01:00']) });

    expect(isOnSale(getOpenStatus(shop, parseJapanTime(dateTime)))).toBe(expected);
  });

  it('names the time of a later interval today', () => {
    const shop = buildShop({ hours: buildDailyHours(['17:00', '20:00'], ['11:00', '14:00']) });

    expect(getOpenStatus(shop, NOON)).toMatchObject({
      reopensAt: parseJapanTime(`${TODAY} 17:00`),
    });
  });

  it('names the opening time, not a countdown, 30 seconds before opening', () => {
    const shop = buildShop({ hours: buildDailyHours(['09:00', '18:00']) });

    const status = getOpenStatus(shop, parseJapanTime(`${TODAY} 08:59:30`));

    expect(status).toEqual({ kind: 'closed', opensAt: parseJapanTime(`${TODAY} 09:00`) });
  });

  it('has 1 minute left, not 0, 30 seconds before closing', () => {
    expect(getOpenStatus(buildShop(), parseJapanTime(`${TODAY} 19:59:30`))).toMatchObject({
      minutesLeft: 1,
    });
  });

  it('follows touching intervals across midnight to the real closing time', () => {
    const shop = buildShop({
      hours: {
        [MONDAY]: [{ open: '18:00', close: '24:00' }],
        [TUESDAY]: [{ open: '00:00', close: '02:00' }],
      },
    });

    const status = getOpenStatus(shop, parseJapanTime('2027-01-11 23:50'));

    expect(status).toMatchObject({ kind: 'open', closesAt: parseJapanTime('2027-01-12 02:00') });
  });

  it('has no closing time when it is open 24 hours', () => {
    const shop = buildShop({ hours: buildDailyHours(['00:00', '24:00']) });

    expect(getOpenStatus(shop, parseJapanTime(`${TODAY} 23:50`))).toMatchObject({
      kind: 'open',
      closesAt: null,
    });
  });

  it.each([{}, { [MONDAY]: [] }])('is "hours not listed" with the hours %j', (hours) => {
    expect(getOpenStatus(buildShop({ hours }), NOON).kind).toBe('hoursNotListed');
  });

  it('has food on sale exactly in the minutes that its weekly hours cover', () => {
    const sundayMidnight = parseJapanTime('2027-01-10 00:00');

    fc.assert(
      fc.property(hoursArbitrary, instantArbitrary, (hours, now) => {
        const minute = ((now.getTime() - sundayMidnight.getTime()) / MINUTE_MS) % MINUTES_PER_WEEK;
        const isCovered = listWeekIntervals(hours).some(({ startMinute, endMinute }) =>
          [minute, minute + MINUTES_PER_WEEK].some(
            (value) => value >= startMinute && value < endMinute,
          ),
        );

        expect(isOnSale(getOpenStatus(buildShop({ hours }), now))).toBe(isCovered);
      }),
      { numRuns: 500 },
    );
  });
});

describe('closures and holidays', () => {
  it('puts the next opening after the last closed date', () => {
    const shop = buildShop({
      hours: buildDailyHours(['09:00', '18:00']),
      closures: ['2027-01-10', '2027-01-11', '2027-01-12'],
    });

    const status = getOpenStatus(shop, parseJapanTime('2027-01-11 08:00'));

    expect(status).toEqual({ kind: 'closedToday', opensAt: parseJapanTime('2027-01-13 09:00') });
  });

  it.each([
    ['2027-01-12', false],
    ['2027-01-13', true],
  ])('with a closure on %s has food on sale at 01:00 on the 13th: %s', (closure, expected) => {
    const shop = buildShop({ hours: buildDailyHours(['18:00', '02:00']), closures: [closure] });

    expect(isOnSale(getOpenStatus(shop, parseJapanTime('2027-01-13 01:00')))).toBe(expected);
  });

  it.each([
    [true, 'closedToday'],
    [false, 'open'],
  ])('with closedOnHolidays %s is %s on Coming of Age Day', (closedOnHolidays, expectedKind) => {
    const status = getOpenStatus(
      buildShop({ closedOnHolidays }),
      parseJapanTime('2027-01-11 12:00'),
    );

    expect(status.kind).toBe(expectedKind);
  });

  it('shows a closure of a shop that lists no hours', () => {
    expect(getOpenStatus(buildShop({ hours: {}, closures: [TODAY] }), NOON).kind).toBe(
      'closedToday',
    );
  });
});
