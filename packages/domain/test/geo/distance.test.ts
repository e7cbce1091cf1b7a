import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatDistance, getDistanceMeters, getWalkingMinutes } from '../../src/geo/distance';
import { getPointNorthOf, SHIBUYA } from '../factories';

describe('getDistanceMeters', () => {
  it('measures about 403 km from Tokyo Station to Osaka Station', () => {
    const distanceMeters = getDistanceMeters(
      { lat: 35.6812, lng: 139.7671 },
      { lat: 34.7025, lng: 135.4959 },
    );

    expect(Math.round(distanceMeters / 1000)).toBe(403);
  });

  it('rounds to whole metres', () => {
    expect(getDistanceMeters(SHIBUYA, getPointNorthOf(SHIBUYA, 999.6))).toBe(1000);
  });
});

describe('formatDistance', () => {
  it.each([
    [0, '0 m'],
    [400, '400 m'],
    [999.4, '999 m'],
    [999.6, '1.0 km'],
    [1150, '1.2 km'],
    [9960, '10.0 km'],
  ])('formats %d m as "%s"', (distanceMeters, expected) => {
    expect(formatDistance(distanceMeters)).toBe(expected);
  });

  it('stays within 50 m of any distance shown in kilometres', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1000, max: 3_000_000 }), (distanceMeters) => {
        const shownMeters = Math.round(parseFloat(formatDistance(distanceMeters)) * 1000);

        expect(Math.abs(shownMeters - distanceMeters)).toBeLessThanOrEqual(50);
      }),
    );
  });
});

describe('getWalkingMinutes', () => {
  it.each([
    [0, 1],
    [400, 7],
    [2000, 32],
    [2001, null],
  ])('gives %d m a walk of %s minutes', (distanceMeters, expected) => {
    expect(getWalkingMinutes(distanceMeters)).toBe(expected);
  });
});
