import { randomUUID } from 'node:crypto';
import { buildMenuItem, buildStop, buildTruck, TODAY } from '@takeout/domain/test/factories';
import { getWeekStartDate } from '@takeout/domain/time/japan-time';
import { describe, expect, it } from 'vitest';
import { addOwnedListings, createImage, uploadPhoto } from '../support/listing-fixtures';
import { setUpListings } from '../support/set-up-listings';

const [LISTING_ID, ITEM_ID, STOP_ID, PHOTO_ID] = Array.from({ length: 4 }, () => randomUUID());
const MENU_ITEM = { name: 'Changed', priceYen: 1 };
const STOP = buildStop({ date: '2027-01-13', placeName: 'Changed' });

const CHILD_WRITES = [
  { method: 'PATCH', path: '/menu', payload: { items: [{ ...MENU_ITEM, id: ITEM_ID }] } },
  { method: 'PUT', path: '/menu/:itemId', payload: MENU_ITEM },
  { method: 'DELETE', path: '/menu/:itemId' },
  { method: 'PUT', path: '/stops/:stopId', payload: STOP },
  { method: 'DELETE', path: '/stops/:stopId' },
  { method: 'PATCH', path: '/photos', payload: { photoIds: [PHOTO_ID] } },
  {
    method: 'PUT',
    path: '/photos/:photoId',
    payload: await createImage().jpeg().toBuffer(),
    headers: { 'content-type': 'image/jpeg' },
  },
  { method: 'DELETE', path: '/photos/:photoId' },
];

const WRITES = [
  ...CHILD_WRITES,
  { method: 'PATCH', path: '', payload: { name: 'Changed' } },
  { method: 'DELETE', path: '' },
  { method: 'POST', path: '/stops/copy', payload: { weekStartDate: getWeekStartDate(TODAY) } },
  { method: 'PUT', path: '/closures/:date' },
  { method: 'DELETE', path: '/closures/:date' },
  { method: 'PUT', path: '/sold-out' },
  { method: 'DELETE', path: '/sold-out' },
];

function sendWrite(client, { path, ...options }, listingId = LISTING_ID) {
  const values = { itemId: ITEM_ID, stopId: STOP_ID, photoId: PHOTO_ID, date: TODAY };
  const url = `/listings/${listingId}${path.replace(/:(\w+)/, (_, name) => values[name])}`;
  return client.sendRequest({ ...options, url });
}

async function setUpTruck(fields = {}) {
  const menu = [buildMenuItem({ id: ITEM_ID }), buildMenuItem()];
  const stops = [buildStop({ id: STOP_ID })];
  const testServer = await setUpListings(buildTruck({ id: LISTING_ID, menu, stops, ...fields }));
  const truck = (await uploadPhoto(testServer.owner, LISTING_ID, { photoId: PHOTO_ID })).json();
  // Any write would now change `updatedAt`.
  testServer.clock.advance(1000);
  const getTruck = async () => (await testServer.owner.get(`/listings/${LISTING_ID}`)).json();
  return { ...testServer, truck, getTruck };
}

describe.each(WRITES)('$method /listings/:id$path', (write) => {
  it('is open to the owner only', async () => {
    const { guest, owner, signIn, truck, getTruck } = await setUpTruck();

    expect((await sendWrite(guest, write)).json().error.code).toBe('unauthorized');
    expect((await sendWrite(await signIn(), write)).json().error.code).toBe('not_owner');
    expect(await getTruck()).toEqual(truck);
    expect((await sendWrite(owner, write)).statusCode).toBeLessThan(300);
  });

  it('does not disclose a hidden listing to another user', async () => {
    const { signIn } = await setUpTruck({ status: 'hidden' });

    const response = await sendWrite(await signIn(), write);

    expect(response.json().error.code).toBe('listing_not_found');
  });
});

it.each(CHILD_WRITES)(
  "$method $path under the user's own listing leaves another listing's child of that id alone",
  async (write) => {
    const { truck, getTruck, ...testServer } = await setUpTruck();
    const otherTruck = buildTruck();
    const otherOwner = await addOwnedListings(testServer, [otherTruck]);

    await sendWrite(otherOwner, write, otherTruck.id);

    expect(await getTruck()).toEqual(truck);
    expect((await testServer.guest.get(truck.photoUrls[0])).statusCode).toBe(200);
  },
);

it('covers every write to a listing that the API describes', async () => {
  const { guest } = await setUpListings();
  const { paths } = (await guest.get('/openapi.json')).json();

  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations)
      .filter(([, { security }]) => security && path.startsWith('/listings/'))
      .map(([method]) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`),
  );

  const coveredRoutes = WRITES.map(({ method, path }) => `${method} /listings/:id${path}`);
  expect(routes.sort()).toEqual([...coveredRoutes, 'POST /listings/:id'].sort());
});

it.each([
  { method: 'GET', url: '/me/listings' },
  { method: 'POST', url: `/listings/${LISTING_ID}`, payload: { name: 'New', type: 'shop' } },
])('refuses $method of listings by a guest', async (request) => {
  const { guest } = await setUpListings();

  expect((await guest.sendRequest(request)).statusCode).toBe(401);
});
