import { randomUUID } from 'node:crypto';
import { buildShop, TODAY } from '@takeout/domain/test/factories';
import { expect, it } from 'vitest';
import { addOwnedListings, listNearbyNames } from '../support/listing-fixtures';
import { setUpListings } from '../support/set-up-listings';

const SHOP = buildShop();
const OTHER_SHOP = buildShop({ name: 'Other Bento', closures: ['2027-01-20'] });

async function setUpTwoOwners() {
  const testServer = await setUpListings(SHOP);
  return { ...testServer, otherOwner: await addOwnedListings(testServer, [OTHER_SHOP]) };
}

it("keeps another listing's closures when a closure is added", async () => {
  const { owner, guest } = await setUpTwoOwners();

  await owner.put(`/listings/${SHOP.id}/closures/${TODAY}`);

  const response = await guest.get(`/listings/${OTHER_SHOP.id}`);
  expect(response.json().closures).toEqual(OTHER_SHOP.closures);
});

it('keeps another listing in searches when one is hidden', async () => {
  const { owner, guest } = await setUpTwoOwners();

  await owner.patch(`/listings/${SHOP.id}`, { status: 'hidden' });

  expect(await listNearbyNames(guest, { q: 'bento' })).toEqual([OTHER_SHOP.name]);
});

it('keeps another listing when one is deleted', async () => {
  const { owner, guest } = await setUpTwoOwners();

  await owner.delete(`/listings/${SHOP.id}`);

  expect(await listNearbyNames(guest)).toEqual([OTHER_SHOP.name]);
});

it('leaves another user unchanged when an operator creates and publishes listings', async () => {
  const { owner, otherOwner } = await setUpTwoOwners();

  await owner.post(`/listings/${randomUUID()}`, { name: 'New', type: 'shop' });
  await owner.patch(`/listings/${SHOP.id}`, { status: 'published' });

  expect((await otherOwner.get('/me')).json()).toEqual(otherOwner.user);
});
