import { toListingSummary } from '@takeout/domain/listing/listing-responses';
import { buildShop, NOON } from '@takeout/domain/test/factories';
import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../../../dev/sql-js-database';
import { createSqlDatabase } from '../../../src/services/sql-database';
import { favouritesAtom } from '../../../src/state/favourites/favourite-atoms';
import { preferredLocaleAtom } from '../../../src/state/language';
import { cachedResultsAtom, cacheResultPageAtom } from '../../../src/state/listings/result-cache';
import { saveSessionAtom, sessionAtom } from '../../../src/state/session/session-atoms';
import {
  migrateDatabase,
  MIGRATIONS,
  readSchemaVersion,
} from '../../../src/state/storage/migrations';
import { createTestDevice } from '../../support/create-test-device';
import { buildResultPage, DEFAULT_QUERY } from './result-fixtures';

const shop = buildShop();

async function setUpOfflineUser() {
  const device = await createTestDevice();
  device.setOnline(false);
  const app = await device.startApp();
  app.store.set(saveSessionAtom, device.server.signIn());
  return { ...device, ...app };
}

it('replaces a corrupt database file with one that works', async () => {
  const { startApp } = await createTestDevice();
  const initialBytes = new Uint8Array(4096).fill(7);
  const database = createSqlJsDatabase(await initSqlJs(), { initialBytes });

  (await startApp({ database })).store.set(preferredLocaleAtom, 'ja');

  expect((await startApp({ database })).store.get(preferredLocaleAtom)).toBe('ja');
});

it('runs in memory when the database can be neither read nor replaced', async () => {
  const { startApp } = await createTestDevice();
  const fail = () => Promise.reject(new Error('disk I/O error'));
  const database = createSqlDatabase({ execute: fail, query: fail, reset: fail });

  const { store } = await startApp({ database });
  store.set(preferredLocaleAtom, 'ja');

  expect(store.get(preferredLocaleAtom)).toBe('ja');
});

it('replaces a database whose tables cannot be read', async () => {
  const { services, startApp } = await setUpOfflineUser();
  await services.database.execute('DROP TABLE favourites');

  (await startApp()).store.set(preferredLocaleAtom, 'ja');

  expect((await startApp()).store.get(preferredLocaleAtom)).toBe('ja');
});

it('keeps the stored data through a later migration', async () => {
  const { store, services, startApp } = await setUpOfflineUser();
  store.set(preferredLocaleAtom, 'ja');

  await migrateDatabase(services.database, [...MIGRATIONS, ['CREATE TABLE later (id)']]);

  expect((await startApp()).store.get(preferredLocaleAtom)).toBe('ja');
  expect(await readSchemaVersion(services.database)).toBe(MIGRATIONS.length + 1);
});

it('keeps the stored data when a migration fails', async () => {
  const { store, services, startApp } = await setUpOfflineUser();
  store.set(preferredLocaleAtom, 'ja');
  const runTransaction = () => Promise.reject(new Error('database or disk is full'));

  await startApp({ database: { ...services.database, runTransaction } });

  expect((await startApp()).store.get(preferredLocaleAtom)).toBe('ja');
});

it('keeps an unsent favourite whose cached listing is unreadable', async () => {
  const { favouriteSync, services, startApp } = await setUpOfflineUser();
  favouriteSync.addFavourite(toListingSummary(shop, NOON));

  await services.database.execute(`UPDATE favourites SET content_json = '{"name":'`);

  expect((await startApp()).store.get(favouritesAtom)).toMatchObject([
    { listingId: shop.id, syncState: 'pendingAdd' },
  ]);
});

it('keeps both writes when a favourite is tapped during a cache write', async () => {
  const { store, favouriteSync, startApp } = await setUpOfflineUser();

  store.set(cacheResultPageAtom, DEFAULT_QUERY, buildResultPage([shop]));
  await Promise.resolve();
  favouriteSync.addFavourite(toListingSummary(shop, NOON));

  const restarted = await startApp();
  expect(restarted.store.get(cachedResultsAtom)).toHaveLength(1);
  expect(restarted.store.get(favouritesAtom)).toHaveLength(1);
});

it('keeps tokens out of the database', async () => {
  const { store, services } = await setUpOfflineUser();

  const rows = await services.database.query('SELECT * FROM persisted_values');

  expect(await services.secureStorage.getItem('session')).toContain(
    store.get(sessionAtom)?.refreshToken,
  );
  expect(JSON.stringify(rows)).not.toContain(store.get(sessionAtom)?.refreshToken);
});

it('starts as a guest when the stored session is malformed', async () => {
  const { services, startApp } = await createTestDevice();

  await services.secureStorage.setItem('session', '{"accessToken":1}');

  expect((await startApp()).store.get(sessionAtom)).toBeNull();
});
