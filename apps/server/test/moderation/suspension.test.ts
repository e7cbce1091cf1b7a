import { randomUUID } from 'node:crypto';
import { buildShop } from '@takeout/domain/test/factories';
import { expect, it } from 'vitest';
import { listNearbyNames } from '../support/listing-fixtures';
import { runAdminCommand } from '../support/run-admin-command';
import { setUpListings } from '../support/set-up-listings';

const shop = buildShop();
const SHOP_URL = `/listings/${shop.id}`;

async function setUpSuspendedShop() {
  const testServer = await setUpListings(shop);
  await runAdminCommand(testServer, 'suspend-listing', shop.id);
  return testServer;
}

it('hides a suspended listing from diners', async () => {
  const { guest } = await setUpSuspendedShop();

  expect(await listNearbyNames(guest)).toEqual([]);
  expect((await guest.get(SHOP_URL)).statusCode).toBe(404);
});

it('shows the suspension to the owner', async () => {
  const { owner } = await setUpSuspendedShop();

  const response = await owner.get('/me/listings');

  expect(response.json().items).toMatchObject([{ status: 'published', isSuspended: true }]);
});

it('does not let the owner republish a suspended listing', async () => {
  const { owner, guest } = await setUpSuspendedShop();
  await owner.patch(SHOP_URL, { status: 'hidden', isSuspended: false });

  const response = await owner.patch(SHOP_URL, { status: 'published' });

  expect(response.json().error.code).toBe('listing_suspended');
  expect(await listNearbyNames(guest)).toEqual([]);
});

it('shows a restored listing to diners again', async () => {
  const testServer = await setUpSuspendedShop();

  await runAdminCommand(testServer, 'restore-listing', shop.id);

  expect(await listNearbyNames(testServer.guest)).toEqual([shop.name]);
});

it.each([
  ['a malformed id', 'corner-bento', 'Expected a UUID'],
  ['an unknown id', randomUUID(), 'does not exist'],
])('names the cause when given %s', async (_, listingId, expectedMessage) => {
  const testServer = await setUpListings(shop);

  const command = runAdminCommand(testServer, 'suspend-listing', listingId);

  await expect(command).rejects.toThrow(expectedMessage);
});
