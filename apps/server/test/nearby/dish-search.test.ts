import { buildMenuItem, buildShop, getPointNorthOf, SHIBUYA } from '@takeout/domain/test/factories';
import { expect, it } from 'vitest';
import { MAX_SORTED_MATCH_COUNT } from '../../src/features/nearby/text-filter';
import { getNearby, listNearbyNames } from '../support/listing-fixtures';
import { setUpListings } from '../support/set-up-listings';

function buildShopWithMenu(name: string, distanceMeters: number, ...dishNames: string[]) {
  const menu = dishNames.map((dishName) => buildMenuItem({ name: dishName, priceYen: 900 }));
  return buildShop({ name, menu, ...getPointNorthOf(SHIBUYA, distanceMeters) });
}

const SHOP = buildShopWithMenu('葵食堂', 0, 'キーマカレー', '親子丼', '鮭寿司', 'ＢＬＴ Sand');

it.each([
  ['カレー', 'キーマカレー'],
  ['かれー', 'キーマカレー'],
  ['ｶﾚｰ', 'キーマカレー'],
  ['丼', '親子丼'],
  ['寿司', '鮭寿司'],
  ['blt sAND', 'ＢＬＴ Sand'],
])('finds %s and returns the dish %s', async (q, name) => {
  const { guest } = await setUpListings(SHOP, buildShop());

  const response = await getNearby(guest, { q });

  expect(response.json().items).toMatchObject([{ matchedMenuItem: { name, priceYen: 900 } }]);
});

it('finds a shop by its name, with no matched dish', async () => {
  const { guest } = await setUpListings(SHOP, buildShop());

  const response = await getNearby(guest, { q: '葵' });

  expect(response.json().items).toMatchObject([{ name: '葵食堂', matchedMenuItem: null }]);
});

it.each(['%', '_', '\\', "'", '"', '{,}', 'NULL', '🍛', '丼鮭', 'ーマカレーマ'])(
  'finds nothing for %s',
  async (q) => {
    const { guest } = await setUpListings(SHOP);

    expect(await listNearbyNames(guest, { q })).toEqual([]);
  },
);

it('finds characters that are special in SQL when a name has them', async () => {
  const { guest } = await setUpListings(buildShopWithMenu('Deli', 0, '100% "beef" {a,b}\\'));

  expect(await listNearbyNames(guest, { q: '% "beef" {a,b}\\' })).toEqual(['Deli']);
});

it.each([
  ['rare', 0],
  ['common', MAX_SORTED_MATCH_COUNT],
])('lists the matches of a %s dish nearest first', async (_frequency, distantShopCount) => {
  const { guest } = await setUpListings(
    ...Array.from({ length: distantShopCount }, () => buildShopWithMenu('Distant', 9000, 'カレー')),
    buildShopWithMenu('Far', 2000, 'カレー'),
    buildShopWithMenu('Near', 400, 'のり弁', 'カツカレー'),
    buildShopWithMenu('No curry', 100, 'のり弁'),
  );

  expect(await listNearbyNames(guest, { q: 'カレー' })).toEqual(['Near', 'Far']);
});

it('no longer finds a dish that has been deleted', async () => {
  const { owner, guest } = await setUpListings(SHOP);

  await owner.delete(`/listings/${SHOP.id}/menu/${SHOP.menu[0].id}`);

  expect(await listNearbyNames(guest, { q: 'カレー' })).toEqual([]);
});
