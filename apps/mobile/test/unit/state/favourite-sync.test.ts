import { toListingSummary } from '@takeout/domain/listing/listing-responses';
import { buildShop, NOON } from '@takeout/domain/test/factories';
import { MINUTE_MS } from '@takeout/domain/time/japan-time';
import {
  favouritesAtom,
  pendingFavouritesAtom,
} from '../../../src/state/favourites/favourite-atoms';
import { nowAtom } from '../../../src/state/now';
import { clearAccountAtom, saveSessionAtom } from '../../../src/state/session/session-atoms';
import { createTestDevice } from '../../support/create-test-device';
import { flushPromises } from '../../support/flush-promises';

const shop = buildShop();
const otherShop = buildShop({ name: 'Sushi Minato' });
const summary = toListingSummary(shop, NOON);
const otherSummary = toListingSummary(otherShop, NOON);

async function setUp() {
  const device = await createTestDevice();
  const session = device.server.signIn();
  device.server.addListings(shop, otherShop);
  const { store, favouriteSync } = await device.startApp();
  store.set(saveSessionAtom, session);
  await favouriteSync.syncFavourites();
  const listServerIds = () => device.server.listFavouriteIds(session.user.id);
  return { ...device, ...favouriteSync, store, session, listServerIds };
}

it('sends only the last of several offline taps', async () => {
  const app = await setUp();
  app.setOnline(false);
  app.addFavourite(summary);
  app.removeFavourite(shop.id);
  app.addFavourite(summary);

  app.setOnline(true);
  await app.syncFavourites();

  expect(app.server.listRequests('PUT')).toHaveLength(1);
  expect(app.server.listRequests('DELETE')).toHaveLength(0);
});

it('keeps a removal that is tapped while the add is in flight', async () => {
  const app = await setUp();
  const releaseResponse = app.server.holdResponses('PUT /favourites');
  app.addFavourite(summary);
  await flushPromises();

  app.removeFavourite(shop.id);
  releaseResponse();
  await app.syncFavourites();

  expect(app.listServerIds()).toEqual([]);
});

it('keeps an add that is tapped while a pull is in flight', async () => {
  const app = await setUp();
  const releaseResponse = app.server.holdResponses('GET /favourites');
  const pull = app.syncFavourites();
  await flushPromises();

  app.addFavourite(summary);
  releaseResponse();
  await pull;

  expect(app.store.get(favouritesAtom)).toMatchObject([{ listingId: shop.id }]);
});

it('drops an unsent add when its listing no longer exists', async () => {
  const app = await setUp();
  app.server.deleteListing(shop.id);

  app.addFavourite(summary);
  await app.syncFavourites();

  expect(app.store.get(favouritesAtom)).toEqual([]);
});

it.each(['not_found', 'rate_limited', 'internal_error'] as const)(
  'keeps an unsent add after %s',
  async (code) => {
    const app = await setUp();
    app.server.failRequests('PUT /favourites', code);

    app.addFavourite(summary);
    await app.syncFavourites();

    expect(app.store.get(pendingFavouritesAtom)).toMatchObject([{ syncState: 'pendingAdd' }]);
  },
);

it('sends later changes when the server refuses an earlier one', async () => {
  const app = await setUp();
  app.server.failRequests(`PUT /favourites/${shop.id}`, 'not_found');

  app.addFavourite(summary);
  app.addFavourite(otherSummary);
  await app.syncFavourites();

  expect(app.listServerIds()).toEqual([otherShop.id]);
});

it('retries a failed sync at the next minute, without a network event', async () => {
  const app = await setUp();
  app.server.setOffline(true);
  app.addFavourite(summary);
  await app.syncFavourites();
  app.server.setOffline(false);

  app.store.set(nowAtom, new Date(NOON.getTime() + MINUTE_MS));
  await flushPromises();

  expect(app.listServerIds()).toEqual([shop.id]);
});

it('keeps only the name of a favourite that was hidden', async () => {
  const app = await setUp();
  app.addFavourite(summary);
  await app.syncFavourites();

  app.server.addListings({ ...shop, status: 'hidden' });
  await app.syncFavourites();

  expect(app.store.get(favouritesAtom)).toMatchObject([{ name: shop.name, listing: null }]);
});

it('stores nothing from a pull that ends after sign-out', async () => {
  const app = await setUp();
  app.server.addFavourites(app.session.user.id, shop);
  const releaseResponse = app.server.holdResponses('GET /favourites');
  const pull = app.syncFavourites();
  await flushPromises();

  app.store.set(clearAccountAtom);
  releaseResponse();
  await pull;

  expect(await app.services.database.query('SELECT * FROM favourites')).toEqual([]);
});

it('keeps the order of favourites across a restart', async () => {
  const app = await setUp();
  app.addFavourite(summary);
  await app.syncFavourites();
  app.setOnline(false);
  app.addFavourite(otherSummary);

  const { store } = await app.startApp();

  expect(store.get(favouritesAtom)).toMatchObject([
    { listingId: otherShop.id, syncState: 'pendingAdd' },
    { listingId: shop.id, syncState: 'synced' },
  ]);
});
