import { nearbyPageSchema } from '@takeout/domain/nearby/nearby-query';
import {
  buildShop,
  buildStop,
  buildTruck,
  getPointNorthOf,
  NOON,
  SHIBUYA,
  TODAY,
} from '@takeout/domain/test/factories';
import { parseJapanTime } from '@takeout/domain/time/japan-time';
import { expect, it } from 'vitest';
import { getNearby, listNearbyNames } from '../support/listing-fixtures';
import { setUpListings } from '../support/set-up-listings';

function buildShopAt(distanceMeters: number, name = `${distanceMeters} m`) {
  return buildShop({ name, ...getPointNorthOf(SHIBUYA, distanceMeters) });
}

function encodeJson(value: unknown) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

it('returns an empty page from an empty database', async () => {
  const { guest } = await setUpListings();

  expect((await getNearby(guest)).json()).toEqual({ items: [], nextCursor: null });
});

it('returns exactly the fields of the schema', async () => {
  const { guest } = await setUpListings(buildShop({ name: '"𠮷" \\ }' }), buildTruck());

  const page = (await getNearby(guest)).json();

  expect(page.items).toHaveLength(2);
  expect(nearbyPageSchema.parse(page)).toEqual(page);
});

it('lists nearest first, up to the whole metre of the radius', async () => {
  const { guest } = await setUpListings(
    ...[3000.6, 1200, 3000.4, 400].map((meters) => buildShopAt(meters)),
  );

  expect(await listNearbyNames(guest)).toEqual(['400 m', '1200 m', '3000.4 m']);
});

it('sorts hundreds of shops within one metre by name', async () => {
  const shops = Array.from({ length: 300 }, (_, index) =>
    buildShopAt(100 + index / 1000, `${999 - index}`),
  );
  const { guest } = await setUpListings(...shops);

  expect(await listNearbyNames(guest, { limit: 2 })).toEqual(['700', '701']);
});

it('evaluates later pages at the time of the first', async () => {
  const truck = buildTruck({
    stops: [buildStop({ end: '14:00', ...getPointNorthOf(SHIBUYA, 500) })],
  });
  const { guest, clock } = await setUpListings(buildShopAt(100), truck);
  const { nextCursor } = (await getNearby(guest, { limit: 1 })).json();

  clock.setTime(parseJapanTime(`${TODAY} 15:00`));

  expect(await listNearbyNames(guest, { cursor: nextCursor })).toEqual([truck.name]);
});

it('continues after an item that has been deleted since', async () => {
  const firstShop = buildShopAt(100);
  const { guest, owner } = await setUpListings(firstShop, buildShopAt(200));
  const { nextCursor } = (await getNearby(guest, { limit: 1 })).json();

  await owner.delete(`/listings/${firstShop.id}`);

  expect(await listNearbyNames(guest, { cursor: nextCursor })).toEqual(['200 m']);
});

const CURSOR = { distanceMeters: 0, name: '', id: '', now: NOON };

it.each([
  'not a cursor',
  encodeJson(null),
  encodeJson({ ...CURSOR, distanceMeters: -1 }),
  encodeJson({ ...CURSOR, distanceMeters: 1e300 }),
  encodeJson({ ...CURSOR, name: 1 }),
  encodeJson({ ...CURSOR, now: '0000-01-01T00:00:00.000Z' }),
  encodeJson({ ...CURSOR, now: '2027-02-30T00:00:00.000Z' }),
])('refuses the forged cursor %#', async (cursor) => {
  const { guest } = await setUpListings();

  const response = await getNearby(guest, { cursor });

  expect(response.json().error.fields).toEqual({ cursor: 'invalid' });
});

it('treats the name and id of a forged cursor as text', async () => {
  const { guest } = await setUpListings(buildShopAt(100), buildShop({ status: 'hidden' }));
  const cursor = encodeJson({ ...CURSOR, name: '\0', id: "' OR true" });

  expect(await listNearbyNames(guest, { cursor })).toEqual(['100 m']);
});

it.each([
  { lat: '' },
  { lng: 181 },
  { radiusKm: 51 },
  { limit: 301 },
  { type: 'boat' },
  { q: '\0' },
])('names the invalid parameter of %o', async (query) => {
  const { guest } = await setUpListings();

  const response = await getNearby(guest, query);

  expect(Object.keys(response.json().error.fields)).toEqual(Object.keys(query));
});
