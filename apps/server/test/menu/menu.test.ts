import { randomUUID } from 'node:crypto';
import { MAX_MENU_ITEM_COUNT } from '@takeout/domain/listing/menu-item';
import { buildMenuItem, buildShop } from '@takeout/domain/test/factories';
import { expect, it } from 'vitest';
import { setUpListings } from '../support/set-up-listings';

async function setUpMenu(...names: string[]) {
  const shop = buildShop({ menu: names.map((name) => buildMenuItem({ name })) });
  const { owner, guest } = await setUpListings(shop);
  const url = `/listings/${shop.id}/menu`;
  const listNames = async () => (await guest.get(url)).json().items.map(({ name }) => name);
  return { owner, url, menu: shop.menu, listNames };
}

it('adds an item last, and once when the request is retried', async () => {
  const { owner, url, listNames } = await setUpMenu('のり弁');
  const itemUrl = `${url}/${randomUUID()}`;

  await owner.put(itemUrl, { name: '豚汁', priceYen: 220 });
  await owner.put(itemUrl, { name: '豚汁', priceYen: 220 });

  expect(await listNames()).toEqual(['のり弁', '豚汁']);
});

it('keeps the position of an edited item', async () => {
  const { owner, url, menu, listNames } = await setUpMenu('のり弁', '豚汁');

  await owner.put(`${url}/${menu[0].id}`, { name: '鮭弁', priceYen: 600 });

  expect(await listNames()).toEqual(['鮭弁', '豚汁']);
});

it('reorders the items', async () => {
  const { owner, url, menu, listNames } = await setUpMenu('のり弁', '豚汁');

  await owner.patch(url, {
    items: menu.map((item) => ({ ...item, sortOrder: 1 - item.sortOrder })),
  });

  expect(await listNames()).toEqual(['豚汁', 'のり弁']);
});

it('saves no item of a pasted menu that has an invalid one', async () => {
  const { owner, url, listNames } = await setUpMenu('のり弁');

  const response = await owner.patch(url, {
    items: [buildMenuItem(), buildMenuItem({ priceYen: 100_001 })],
  });

  expect(response.json().error.fields).toEqual({ 'items.1.priceYen': 'out_of_range' });
  expect(await listNames()).toEqual(['のり弁']);
});

it('refuses items beyond the limit', async () => {
  const { owner, url } = await setUpMenu('のり弁');

  const response = await owner.patch(url, {
    items: Array.from({ length: MAX_MENU_ITEM_COUNT }, () => buildMenuItem()),
  });

  expect(response.json().error.code).toBe('limit_reached');
});

it('deletes an item, and succeeds when the request is retried', async () => {
  const { owner, url, menu, listNames } = await setUpMenu('のり弁', '豚汁');
  await owner.delete(`${url}/${menu[0].id}`);

  const response = await owner.delete(`${url}/${menu[0].id}`);

  expect(response.statusCode).toBe(200);
  expect(await listNames()).toEqual(['豚汁']);
});

it('keeps one item of a published listing when all are deleted concurrently', async () => {
  const { owner, url, menu, listNames } = await setUpMenu('のり弁', '鮭弁', '豚汁');

  const responses = await Promise.all(menu.map(({ id }) => owner.delete(`${url}/${id}`)));

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 200, 400]);
  expect(await listNames()).toHaveLength(1);
});
