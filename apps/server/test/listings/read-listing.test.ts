import { randomUUID } from 'node:crypto';
import { toListingDetail } from '@takeout/domain/listing/listing-responses';
import {
  buildMenuItem,
  buildShop,
  buildStop,
  buildTruck,
  NOON,
} from '@takeout/domain/test/factories';
import { expect, it } from 'vitest';
import { addOwnedListings } from '../support/listing-fixtures';
import { setUpListings } from '../support/set-up-listings';

it.each([
  buildShop({
    name: '𠮷田の "弁当" \\ 屋',
    description: 'Line one\nLine two',
    phone: '03-0000-0000',
    address: '東京都渋谷区',
    closures: ['2027-01-20', '2027-01-21'],
    soldOutUntil: '2027-01-12T11:00:00.000Z',
    menu: [buildMenuItem({ note: 'Spicy' }), buildMenuItem({ name: 'のり弁' })],
  }),
  buildTruck({ stops: [buildStop(), buildStop({ start: '18:00', end: '24:00' })] }),
])('returns a $type as it was stored', async (listing) => {
  const { guest, owner } = await setUpListings(listing);

  const response = await guest.get(`/listings/${listing.id}`);

  expect(response.json()).toEqual(toListingDetail({ ...listing, ownerId: owner.user.id }, NOON));
});

it.each([{ status: 'draft' }, { status: 'hidden' }, { isSuspended: true }] as const)(
  'shows a listing with %o to its owner only',
  async (fields) => {
    const shop = buildShop(fields);
    const { owner, guest, signIn } = await setUpListings(shop);
    const clients = [owner, await signIn(), guest];

    for (const path of ['', '/menu', '/stops']) {
      const responses = await Promise.all(
        clients.map((client) => client.get(`/listings/${shop.id}${path}`)),
      );

      expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 404, 404]);
    }
  },
);

it('answers 404 for an unknown id', async () => {
  const { guest } = await setUpListings();

  const response = await guest.get(`/listings/${randomUUID()}`);

  expect(response.json().error.code).toBe('listing_not_found');
});

it("lists the user's own listings oldest first, whichever was edited last", async () => {
  const firstShop = buildShop({ name: 'First' });
  const testServer = await setUpListings(firstShop, buildShop({ name: 'Second', status: 'draft' }));
  await addOwnedListings(testServer, [buildShop({ name: "Another user's" })]);
  await testServer.owner.patch(`/listings/${firstShop.id}`, { description: 'Edited' });

  const response = await testServer.owner.get('/me/listings');

  expect(response.json().items).toMatchObject([{ name: 'First' }, { name: 'Second' }]);
});
