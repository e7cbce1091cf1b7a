import { randomUUID } from 'node:crypto';
import {
  buildShop,
  buildStop,
  buildTruck,
  getPointNorthOf,
  NOON,
  SHIBUYA,
} from '@takeout/domain/test/factories';
import { expect, it } from 'vitest';
import { addOwnedListings, getNearby, listNearbyNames } from '../support/listing-fixtures';
import { setUpListings } from '../support/set-up-listings';
import { setUpTestServer } from '../support/set-up-test-server';

it('changes only the fields that are sent', async () => {
  const shop = buildShop({ description: 'Since 1980', phone: '03-0000-0000' });
  const { owner } = await setUpListings(shop);
  const previous = (await owner.get(`/listings/${shop.id}`)).json();

  await owner.patch(`/listings/${shop.id}`, { name: ' Renamed ', hours: {} });

  const response = await owner.get(`/listings/${shop.id}`);
  expect(response.json()).toEqual({ ...previous, name: 'Renamed', hours: {} });
});

it('ignores fields that an owner may not set', async () => {
  const shop = buildShop({ isSuspended: true });
  const { owner } = await setUpListings(shop);

  const response = await owner.patch(`/listings/${shop.id}`, {
    ownerId: randomUUID(),
    isSuspended: false,
  });

  expect(response.json()).toMatchObject({ ownerId: owner.user.id, isSuspended: true });
});

it('shows a listing in searches once it is published', async () => {
  const shop = buildShop({ status: 'draft' });
  const { owner, guest } = await setUpListings(shop);

  await owner.patch(`/listings/${shop.id}`, { status: 'published' });

  expect(await listNearbyNames(guest)).toEqual([shop.name]);
});

it('removes a listing from searches once it is hidden', async () => {
  const shop = buildShop();
  const { owner, guest } = await setUpListings(shop);

  await owner.patch(`/listings/${shop.id}`, { status: 'hidden' });

  expect(await listNearbyNames(guest)).toEqual([]);
});

it('shows an edit in the next search', async () => {
  const shop = buildShop();
  const { owner, guest } = await setUpListings(shop);

  await owner.patch(`/listings/${shop.id}`, { name: 'Moved', ...getPointNorthOf(SHIBUYA, 400) });

  const response = await getNearby(guest, { q: 'moved' });
  expect(response.json().items).toMatchObject([{ name: 'Moved', distanceMeters: 400 }]);
});

it('names what is missing to publish', async () => {
  const shop = buildShop({ status: 'draft', category: null, lat: null, lng: null, menu: [] });
  const { owner } = await setUpListings(shop);

  const response = await owner.patch(`/listings/${shop.id}`, { status: 'published' });

  expect(response.json().error).toMatchObject({
    code: 'not_publishable',
    fields: { category: 'required', position: 'required', menu: 'required' },
  });
});

it('saves no field of an edit that would make a published listing incomplete', async () => {
  const shop = buildShop();
  const { owner } = await setUpListings(shop);

  const response = await owner.patch(`/listings/${shop.id}`, { name: 'Renamed', ecoBox: true });

  expect(response.json().error.fields).toEqual({ ecoPerk: 'required' });
  expect((await owner.get(`/listings/${shop.id}`)).json().name).toBe(shop.name);
});

it('saves nothing when the last statement of a write fails', async () => {
  const shop = buildShop();
  const testServer = await setUpTestServer({ logger: false });
  const owner = await addOwnedListings(testServer, [shop]);
  await testServer.database.pool.query('ALTER TABLE search_texts ADD CHECK (false) NOT VALID');

  const response = await owner.patch(`/listings/${shop.id}`, { name: 'Renamed' });

  expect(response.statusCode).toBe(500);
  expect((await owner.get(`/listings/${shop.id}`)).json().name).toBe(shop.name);
  expect(await listNearbyNames(testServer.guest)).toEqual([shop.name]);
});

it('records the time of the first publish as the acceptance of the terms', async () => {
  const shops = [buildShop({ status: 'draft' }), buildShop({ status: 'draft' })];
  const { owner, clock } = await setUpListings(...shops);

  for (const shop of shops) {
    await owner.patch(`/listings/${shop.id}`, { status: 'published' });
    clock.advance(1000);
  }

  expect((await owner.get('/me')).json().termsAcceptedAt).toBe(NOON.toISOString());
});

it('does not disclose the position that a truck had as a shop', async () => {
  const stops = [buildStop({ date: '2027-01-13' })];
  const shop = buildTruck({ type: 'shop', ...SHIBUYA, address: '東京都渋谷区', stops });
  const { owner, guest } = await setUpListings(shop);

  await owner.patch(`/listings/${shop.id}`, { type: 'truck' });

  const response = await guest.get(`/listings/${shop.id}`);
  expect(response.json()).toMatchObject({ lat: null, lng: null, address: null });
  expect(await listNearbyNames(guest)).toEqual([]);
});
