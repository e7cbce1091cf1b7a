import { describe, expect, it } from 'vitest';
import { addClosures, groupClosures, removeClosures } from '../../src/hours/closures';
import { getBusinessDate } from '../../src/hours/opening-ranges';
import { parseJapanTime } from '../../src/time/japan-time';
import { buildDailyHours, buildShop, NOON } from '../factories';

describe('addClosures', () => {
  it('adds each date of a range once, in order', () => {
    const closures = addClosures(
      ['2027-01-21'],
      { date: '2027-01-20', endDate: '2027-01-22' },
      NOON,
    );

    expect(closures).toEqual(['2027-01-20', '2027-01-21', '2027-01-22']);
  });

  it.each([
    [{ date: '2027-01-10' }, { date: 'already_ended' }],
    [{ date: '2028-01-14' }, { date: 'too_far_ahead' }],
    [{ date: '2027-01-20', endDate: '2099-01-01' }, { endDate: 'too_far_ahead' }],
    [{ date: '2027-01-20', endDate: '2027-01-19' }, { endDate: 'end_before_start' }],
  ])('rejects the range %j', (range, fields) => {
    expect(() => addClosures([], range, NOON)).toThrow(expect.objectContaining({ fields }));
  });
});

it('removes only the closures inside a range', () => {
  const closures = removeClosures(['2027-01-20', '2027-01-21', '2027-01-22'], {
    date: '2027-01-21',
  });

  expect(closures).toEqual(['2027-01-20', '2027-01-22']);
});

it('groups consecutive closures into ranges', () => {
  expect(groupClosures(['2027-01-31', '2027-02-01', '2027-02-03'])).toEqual([
    { date: '2027-01-31', endDate: '2027-02-01' },
    { date: '2027-02-03', endDate: '2027-02-03' },
  ]);
});

describe('getBusinessDate', () => {
  const hours = buildDailyHours(['18:00', '02:00']);

  it.each([
    ['2027-01-13 01:00', '2027-01-12'],
    ['2027-01-13 02:00', '2027-01-13'],
  ])('gives an overnight shop at %s the date %s', (dateTime, expectedDate) => {
    expect(getBusinessDate(buildShop({ hours }), parseJapanTime(dateTime))).toBe(expectedDate);
  });

  it('keeps the date after it has been closed, so that the closure can be undone', () => {
    const shop = buildShop({ hours, closures: ['2027-01-12'] });

    expect(getBusinessDate(shop, parseJapanTime('2027-01-13 01:00'))).toBe('2027-01-12');
  });
});
