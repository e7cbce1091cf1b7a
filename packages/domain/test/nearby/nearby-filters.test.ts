import { describe, expect, it } from 'vitest';
import { getWiderRadiusKm, nearbyQuerySchema } from '../../src/nearby/nearby-query';
import {
  compareNearestFirst,
  getMatchingDistance,
  matchSearchText,
} from '../../src/nearby/nearby-rules';
import {
  buildMenuItem,
  buildShop,
  buildStop,
  buildTruck,
  getPointNorthOf,
  NOON,
  SHIBUYA,
  TODAY,
} from '../factories';
import { getSchemaErrors } from '../schema-errors';

const ORIGIN_PARAMETERS = { lat: String(SHIBUYA.lat), lng: String(SHIBUYA.lng) };
const DEFAULT_FILTERS = nearbyQuerySchema.parse(ORIGIN_PARAMETERS);

describe('nearbyQuerySchema', () => {
  it('reads "false" as false', () => {
    expect(nearbyQuerySchema.parse({ ...ORIGIN_PARAMETERS, ecoBox: 'false' }).ecoBox).toBe(false);
  });

  it.each([
    [{ lat: '' }, { lat: 'required' }],
    [{ lng: 'east' }, { lng: 'invalid' }],
    [{ radiusKm: '51' }, { radiusKm: 'out_of_range' }],
    [{ limit: '301' }, { limit: 'out_of_range' }],
    [{ categories: 'ramen,tacos' }, { 'categories.1': 'invalid' }],
  ])('names the field in %j', (parameters, expectedErrors) => {
    expect(getSchemaErrors(nearbyQuerySchema, { ...ORIGIN_PARAMETERS, ...parameters })).toEqual(
      expectedErrors,
    );
  });
});

describe('getMatchingDistance', () => {
  it.each([
    [3000.4, 3000],
    [3000.6, null],
  ])('rounds %d m before comparing it with the inclusive radius', (distanceMeters, expected) => {
    const shop = buildShop(getPointNorthOf(SHIBUYA, distanceMeters));

    expect(getMatchingDistance(shop, DEFAULT_FILTERS, NOON)).toBe(expected);
  });

  it("applies the radius to a truck's current stop, not to a later one", () => {
    const truck = buildTruck({
      stops: [
        buildStop(getPointNorthOf(SHIBUYA, 5000)),
        buildStop({ start: '17:00', end: '20:00' }),
      ],
    });

    expect(getMatchingDistance(truck, DEFAULT_FILTERS, NOON)).toBeNull();
  });

  it('matches any one of the categories', () => {
    expect(
      getMatchingDistance(
        buildShop(),
        { ...DEFAULT_FILTERS, categories: ['ramen', 'bento'] },
        NOON,
      ),
    ).toBe(0);
  });

  it.each([{ categories: ['ramen'] }, { ecoBox: true }, { type: 'truck' }, { openNow: true }])(
    'excludes a closed bento shop without the eco box by the filter %j',
    (filter) => {
      expect(
        getMatchingDistance(
          buildShop({ closures: [TODAY] }),
          { ...DEFAULT_FILTERS, ...filter },
          NOON,
        ),
      ).toBeNull();
    },
  );
});

describe('matchSearchText', () => {
  const shop = buildShop({
    name: 'Spice 食堂',
    menu: [buildMenuItem({ name: '親子丼' }), buildMenuItem({ name: 'チキンカレー' })],
  });

  it.each([
    ['かれー', 'チキンカレー'],
    ['ｶﾚｰ', 'チキンカレー'],
    ['丼', '親子丼'],
  ])('finds "%s" in the dish %s', (q, expectedName) => {
    expect(matchSearchText(shop, q)?.matchedMenuItem?.name).toBe(expectedName);
  });

  it('finds a full-width, upper-case word in the name', () => {
    expect(matchSearchText(shop, 'ＳＰＩＣＥ')).toEqual({ matchedMenuItem: null });
  });

  it('does not match across two dishes', () => {
    expect(matchSearchText(shop, '丼チキン')).toBeNull();
  });
});

it('sorts by distance, then name, then id', () => {
  const expected = [
    { distanceMeters: 5, name: 'z', id: '9' },
    { distanceMeters: 10, name: 'B', id: '3' },
    { distanceMeters: 10, name: 'a', id: '1' },
    { distanceMeters: 10, name: 'a', id: '2' },
  ];

  expect(expected.toReversed().sort(compareNearestFirst)).toEqual(expected);
});

it('widens the radius through 1, 3, 5 and 10 km', () => {
  expect([1, 3, 5, 10].map(getWiderRadiusKm)).toEqual([3, 5, 10, null]);
});
