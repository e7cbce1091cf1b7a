import { buildShop, buildTruck, SHIBUYA } from '@takeout/domain/test/factories';
import { describe, expect, it } from 'vitest';
import { setUpListings } from '../support/set-up-listings';
import { searchPlaces, suggestPlaces } from './place-fixtures';

const SHOP = { name: 'Corner Bento', address: '東京都渋谷区神南1-2-3 さくらビル' };

const INVISIBLE_LISTINGS = {
  'a draft': () => buildShop({ ...SHOP, status: 'draft' }),
  'a hidden shop': () => buildShop({ ...SHOP, status: 'hidden' }),
  'a suspended shop': () => buildShop({ ...SHOP, isSuspended: true }),
  'a truck with a stored address': () => buildTruck({ ...SHOP, ...SHIBUYA }),
};

describe('GET /places/search', () => {
  it.each([SHOP.address, '渋谷区神南一丁目2番3号', '神南１－２－３', '神南'])(
    "finds a published shop's address by %s",
    async (query) => {
      const { guest } = await setUpListings(buildShop(SHOP));

      const places = await searchPlaces(guest, query);

      expect(places[0]).toMatchObject({
        placeType: 'address',
        city: '東京都渋谷区',
        name: '神南1-2-3 さくらビル',
        ...SHIBUYA,
      });
    },
  );

  it('omits the same street address in another municipality', async () => {
    const { guest } = await setUpListings(buildShop(SHOP));

    const places = await searchPlaces(guest, '福山市神南1-2-3');

    expect(places.map(({ name }) => name)).toEqual(['福山市']);
  });

  it('follows an edit of the address', async () => {
    const shop = buildShop(SHOP);
    const { guest, owner } = await setUpListings(shop);

    await owner.patch(`/listings/${shop.id}`, { address: '渋谷区松濤2-4' });

    expect(await searchPlaces(guest, '神南1-2')).toEqual([]);
    expect(await searchPlaces(guest, '松濤2-4')).toHaveLength(1);
  });
});

describe('GET /places/suggest', () => {
  it('suggests a published shop by the start of its name', async () => {
    const { guest } = await setUpListings(buildShop(SHOP));

    expect(await suggestPlaces(guest, 'ｃｏｒｎ')).toEqual([{ ...SHOP, ...SHIBUYA }]);
  });
});

it.each(Object.entries(INVISIBLE_LISTINGS))('discloses nothing of %s', async (_, buildListing) => {
  const { guest } = await setUpListings(buildListing());

  expect(await searchPlaces(guest, '神南1-2-3')).toEqual([]);
  expect(await suggestPlaces(guest, SHOP.name)).toEqual([]);
});
