import { randomUUID } from 'node:crypto';
import { buildShop } from '@takeout/domain/test/factories';
import { expect, it } from 'vitest';
import { runAdminCommand } from '../support/run-admin-command';
import { setUpListings } from '../support/set-up-listings';
import type { TestClient } from '../support/test-client';

async function listFavourites(client: TestClient) {
  return (await client.get('/favourites')).json().items;
}

async function setUpFavourite() {
  const shop = buildShop();
  const testServer = await setUpListings(shop);
  const diner = await testServer.signIn();
  await diner.put(`/favourites/${shop.id}`);
  return { ...testServer, shop, diner };
}

it('lists a favourite with its whole detail', async () => {
  const { diner, guest, shop } = await setUpFavourite();

  const detail = (await guest.get(`/listings/${shop.id}`)).json();

  expect(await listFavourites(diner)).toEqual([{ ...detail, isAvailable: true }]);
});

it('lists the newest first, and a repeated add changes nothing', async () => {
  const [first, second] = [buildShop(), buildShop()];
  const diner = await (await setUpListings(first, second)).signIn();

  for (const shop of [first, second, first]) await diner.put(`/favourites/${shop.id}`);

  expect(await listFavourites(diner)).toMatchObject([{ id: second.id }, { id: first.id }]);
});

it("does not list another user's favourites", async () => {
  const { signIn } = await setUpFavourite();

  expect(await listFavourites(await signIn())).toEqual([]);
});

it('removes only the favourite that is named', async () => {
  const [removedShop, keptShop] = [buildShop(), buildShop()];
  const diner = await (await setUpListings(removedShop, keptShop)).signIn();
  for (const shop of [removedShop, keptShop]) await diner.put(`/favourites/${shop.id}`);

  await diner.delete(`/favourites/${removedShop.id}`);

  expect(await listFavourites(diner)).toMatchObject([{ id: keptShop.id }]);
});

it("accepts the removal of an absent favourite and keeps another user's", async () => {
  const { diner, shop, signIn } = await setUpFavourite();

  const response = await (await signIn()).delete(`/favourites/${shop.id}`);

  expect(response.statusCode).toBe(204);
  expect(await listFavourites(diner)).toHaveLength(1);
});

it('discloses only the id of a favourite whose listing is hidden', async () => {
  const { diner, owner, shop } = await setUpFavourite();

  await owner.patch(`/listings/${shop.id}`, { status: 'hidden' });

  expect(await listFavourites(diner)).toEqual([{ id: shop.id, isAvailable: false }]);
});

it('discloses only the id of a favourite whose listing is suspended', async () => {
  const { diner, shop, ...testServer } = await setUpFavourite();

  await runAdminCommand(testServer, 'suspend-listing', shop.id);

  expect(await listFavourites(diner)).toEqual([{ id: shop.id, isAvailable: false }]);
});

it('drops a favourite whose listing is deleted', async () => {
  const { diner, owner, shop } = await setUpFavourite();

  await owner.delete(`/listings/${shop.id}`);

  expect(await listFavourites(diner)).toEqual([]);
});

it.each([
  ['a draft', { status: 'draft' }],
  ['a hidden listing', { status: 'hidden' }],
  ['a suspended listing', { isSuspended: true }],
  ['an unknown id', { id: randomUUID() }],
] as const)('refuses to add %s', async (_, overrides) => {
  const shop = buildShop();
  const diner = await (await setUpListings(buildShop({ id: shop.id, ...overrides }))).signIn();

  const response = await diner.put(`/favourites/${shop.id}`);

  expect(response.json().error.code).toBe('listing_not_found');
});

it.each([
  ['GET', '/favourites'],
  ['PUT', `/favourites/${randomUUID()}`],
  ['DELETE', `/favourites/${randomUUID()}`],
] as const)('refuses a guest who sends %s', async (method, url) => {
  const { guest } = await setUpListings();

  const response = await guest.sendRequest({ method, url });

  expect(response.statusCode).toBe(401);
});
