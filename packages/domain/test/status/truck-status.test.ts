import { describe, expect, it } from 'vitest';
import { getListingPosition } from '../../src/listing/listing-position';
import { getOpenStatus } from '../../src/status/open-status';
import { parseJapanTime } from '../../src/time/japan-time';
import { buildStop, buildTruck, NOON, SHIBUYA, TODAY } from '../factories';

const EBISU = { lat: 35.6467, lng: 139.7101 };

describe('the status of a truck', () => {
  it.each([
    ['10:59', 'closed'],
    ['11:00', 'open'],
    ['13:45', 'closingSoon'],
    ['14:00', 'finishedForToday'],
  ])('at %s is %s, with a stop from 11:00 to 14:00', (time, expectedKind) => {
    expect(getOpenStatus(buildTruck(), parseJapanTime(`${TODAY} ${time}`)).kind).toBe(expectedKind);
  });

  it("names the next stop when today's only stop is cancelled", () => {
    const truck = buildTruck({
      stops: [buildStop({ isCancelled: true }), buildStop({ date: '2027-01-14' })],
    });

    expect(getOpenStatus(truck, NOON)).toEqual({ kind: 'noStopToday', nextStop: truck.stops[1] });
  });
});

describe('the position of a truck', () => {
  const truck = buildTruck({
    stops: [
      buildStop(),
      buildStop({ start: '17:00', end: '24:00', ...EBISU }),
      buildStop({ date: '2027-01-14' }),
    ],
  });

  it.each([
    [`${TODAY} 00:00`, SHIBUYA],
    [`${TODAY} 13:59`, SHIBUYA],
    [`${TODAY} 14:00`, EBISU],
    [`${TODAY} 23:59`, EBISU],
    ['2027-01-13 00:00', null],
  ])('at %s is %j', (dateTime, expected) => {
    expect(getListingPosition(truck, parseJapanTime(dateTime))).toEqual(expected);
  });

  it('never falls back to coordinates stored on the listing', () => {
    expect(getListingPosition(buildTruck({ stops: [], ...SHIBUYA }), NOON)).toBeNull();
  });
});
