import { randomUUID } from 'node:crypto';
import { buildShop, buildTruck, TODAY } from '@takeout/domain/test/factories';
import { expect, it } from 'vitest';
import { addOwnedListings, listNearbyNames, uploadPhoto } from '../support/listing-fixtures';
import { setUpListings } from '../support/set-up-listings';
import { findTablesContaining } from '../support/table-contents';

const shop = buildShop({ closures: [TODAY] });
const truck = buildTruck();
const otherShop = buildShop({ name: 'Other Bento' });

/** Deletes an account that has a row in every table that can refer to one. */
async function setUpDeletedAccount() {
  const testServer = await setUpListings(shop, truck);
  const { owner } = testServer;
  const otherOwner = await addOwnedListings(testServer, [otherShop]);
  const [photoUrl] = (await uploadPhoto(owner, shop.id)).json().photoUrls;
  await owner.post('/auth/code', { email: owner.user.email });
  await owner.put(`/favourites/${otherShop.id}`);
  await owner.put(`/listings/${otherShop.id}/reports/${randomUUID()}`, { reason: 'other' });
  await otherOwner.put(`/favourites/${shop.id}`);
  await otherOwner.put(`/listings/${shop.id}/reports/${randomUUID()}`, { reason: 'other' });
  await owner.delete('/me');
  return { ...testServer, photoUrl };
}

it.each(['id', 'email'] as const)("leaves the user's %s in no table", async (field) => {
  const { database, owner } = await setUpDeletedAccount();

  expect(await findTablesContaining(database, owner.user[field])).toEqual([]);
});

it.each([shop, truck])('leaves nothing of a $type but its reserved id', async ({ id }) => {
  const { database } = await setUpDeletedAccount();

  expect(await findTablesContaining(database, id)).toEqual(['deleted_listings']);
});

it('stops serving the photos', async () => {
  const { guest, photoUrl } = await setUpDeletedAccount();

  expect((await guest.get(photoUrl)).statusCode).toBe(404);
});

it('revokes the access token', async () => {
  const { owner } = await setUpDeletedAccount();

  expect((await owner.get('/favourites')).statusCode).toBe(401);
});

it("keeps other users' listings", async () => {
  const { guest } = await setUpDeletedAccount();

  expect(await listNearbyNames(guest)).toEqual([otherShop.name]);
});
