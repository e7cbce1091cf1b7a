import { getDistanceMeters } from '@takeout/domain/geo/distance';
import { toListingSummary } from '@takeout/domain/listing/listing-responses';
import { buildShop, getPointNorthOf, NOON, SHIBUYA } from '@takeout/domain/test/factories';
import fc from 'fast-check';
import {
  getClusterRegion,
  getOverviewRadiusMeters,
  getSearchArea,
  getZoom,
} from '../../src/features/map/map-framing';
import { groupPins, type PinGroup } from '../../src/features/map/pin-groups';
import { createRegion } from '../../src/services/map-region';

const SMALL_PHONE_WIDTH = 320;
const AREA = { ...SHIBUYA, radiusKm: 3 };

function buildPin(position: { lat: number; lng: number }) {
  const summary = toListingSummary(buildShop(), NOON);
  return { ...summary, ...position, distanceMeters: 0, matchedMenuItem: null };
}

const listMembers = (group: PinGroup) =>
  group.kind === 'single' ? [group.listing] : group.listings;

/** Offsets from about a metre to a few kilometres, so that pins coincide, overlap and stand apart. */
const offsetArbitrary = fc
  .tuple(fc.integer({ min: -30, max: 30 }), fc.constantFrom(1e-5, 1e-4, 1e-3))
  .map(([stepCount, stepDegrees]) => stepCount * stepDegrees);
const pinsArbitrary = fc.array(
  fc
    .tuple(offsetArbitrary, offsetArbitrary)
    .map(([north, east]) => buildPin({ lat: SHIBUYA.lat + north, lng: SHIBUYA.lng + east })),
  { maxLength: 40, size: 'max' },
);
const zoomArbitrary = fc.integer({ min: 0, max: 84 }).map((quarterCount) => quarterCount / 4);

describe('groupPins', () => {
  it('puts each listing in exactly one group', () => {
    fc.assert(
      fc.property(pinsArbitrary, zoomArbitrary, (pins, zoom) => {
        const groupedPins = groupPins(pins, zoom).flatMap(listMembers);

        expect(groupedPins.map(({ id }) => id).sort()).toEqual(pins.map(({ id }) => id).sort());
      }),
    );
  });

  it('splits any cluster at the region that pressing it moves to', () => {
    fc.assert(
      fc.property(pinsArbitrary, zoomArbitrary, (pins, zoom) => {
        for (const group of groupPins(pins, zoom).filter(({ kind }) => kind === 'cluster')) {
          const region = getClusterRegion(group.position, listMembers(group));

          const newGroups = groupPins(pins, getZoom(region, SMALL_PHONE_WIDTH));

          expect(newGroups.map(({ id }) => id)).not.toContain(group.id);
        }
      }),
    );
  });

  it.each([5, 15, 21])('stacks pins at one coordinate at zoom %i', (zoom) => {
    const groups = groupPins([buildPin(SHIBUYA), buildPin(SHIBUYA)], zoom);

    expect(groups).toMatchObject([{ kind: 'stack' }]);
  });
});

describe('getSearchArea', () => {
  it('reaches every corner of the region', () => {
    const region = createRegion(SHIBUYA, 5000);

    const { radiusKm } = getSearchArea(region);

    for (const latSign of [-1, 1]) {
      const lat = region.lat + (latSign * region.latDelta) / 2;
      const corner = { lat, lng: region.lng + region.lngDelta / 2 };
      expect(getDistanceMeters(region, corner)).toBeLessThanOrEqual(Math.round(radiusKm * 1000));
    }
  });
});

describe('getOverviewRadiusMeters', () => {
  it.each([
    { title: 'the whole radius without listings', distances: [], expectedMeters: 3000 },
    { title: 'a few streets around a close listing', distances: [20], expectedMeters: 400 },
    { title: 'a distant listing with a margin', distances: [2000], expectedMeters: 2500 },
    {
      title: 'the nearest six only',
      distances: [...Array(6).fill(400), 2000],
      expectedMeters: 500,
    },
  ])('frames $title', ({ distances, expectedMeters }) => {
    const positions = distances.map((distance) => getPointNorthOf(SHIBUYA, distance));

    expect(getOverviewRadiusMeters(AREA, positions)).toBe(expectedMeters);
  });
});
