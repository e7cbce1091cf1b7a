import {
  buildShop,
  buildStop,
  buildTruck,
  getPointNorthOf,
  SHIBUYA,
  TODAY,
} from '@takeout/domain/test/factories';
import { parseJapanTime } from '@takeout/domain/time/japan-time';
import { screen, waitFor } from '@testing-library/react-native';
import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../../dev/sql-js-database';
import { getRowNames, waitForRowNames } from '../support/listing-rows';
import { pressButton } from '../support/press-button';
import { actAsync, renderApp } from '../support/render-app';

const OFFLINE_BANNER = 'Offline, showing saved data';
const FAILURE_BANNER = 'Couldn’t update, showing saved data';

const shop = buildShop({
  name: 'Corner Bento',
  ecoBox: true,
  ecoPerk: 'Free miso soup',
  ...getPointNorthOf(SHIBUYA, 400),
});
const truck = buildTruck({
  name: 'Spice Wagon',
  stops: [
    buildStop({ start: '11:00', end: '14:00', ...getPointNorthOf(SHIBUYA, 100) }),
    buildStop({ start: '17:00', end: '21:00', ...getPointNorthOf(SHIBUYA, 2500) }),
  ],
});

async function renderWithResults() {
  const app = await renderApp({ listings: [shop, truck] });
  await screen.findByText('Corner Bento');
  return app;
}

describe('a cold start with no network', () => {
  it("recomputes status and a truck's position for the current time", async () => {
    const app = await renderWithResults();
    await app.setOffline(true);

    app.services.clock.setTime(parseJapanTime(`${TODAY} 20:10`));
    await app.restart();

    expect(await screen.findByText(OFFLINE_BANNER)).toBeVisible();
    expect(screen.getByRole('button', { name: /^Corner Bento/ })).toHaveTextContent(/Closed/);
    expect(screen.getByRole('button', { name: /^Spice Wagon/ })).toHaveTextContent(/Open.*2\.5 km/);
  });

  it('recomputes distance and radius for the current position', async () => {
    const app = await renderWithResults();
    await app.setOffline(true);

    await actAsync(() => app.services.location.emitPosition(getPointNorthOf(SHIBUYA, 3300)));
    await app.restart();

    expect(await screen.findByText('2.9 km')).toBeVisible();
    expect(getRowNames()).toEqual(['Corner Bento']);
  });

  it('filters the saved results', async () => {
    const app = await renderWithResults();
    await app.setOffline(true);
    await app.restart();
    await screen.findByText('Corner Bento');

    await pressButton('Trucks only');

    await waitForRowNames(['Spice Wagon']);
  });

  it('opens the menu and the pass of a favourite that was never opened', async () => {
    const app = await renderApp({ listings: [shop], isSignedIn: true });
    await pressButton('Save Corner Bento to favourites');
    await app.setOffline(true);
    await app.restart('Favourites');

    await pressButton(/^Corner Bento/);
    expect(await screen.findByText('Takeout menu')).toBeVisible();
    await pressButton(/Show pass/);

    expect(await screen.findByText('容器を持参しました')).toBeVisible();
  });

  it('opens a listing that was opened before', async () => {
    const route = { name: 'ListingDetail', params: { listingId: shop.id } } as const;
    const app = await renderApp({ listings: [shop], route });
    await screen.findByText('Takeout menu');
    await app.setOffline(true);

    await app.restart(route);

    expect(await screen.findByText('Takeout menu')).toBeVisible();
  });

  it('shows no listing that was gone at the last refresh', async () => {
    const app = await renderWithResults();
    app.server.deleteListing(shop.id);
    await app.returnToForeground();
    await waitForRowNames(['Spice Wagon']);

    await app.setOffline(true);
    await app.restart();

    await screen.findByText(OFFLINE_BANNER);
    expect(getRowNames()).toEqual(['Spice Wagon']);
  });
});

it('shows the saved results first on a slow network', async () => {
  const app = await renderWithResults();
  app.server.addListings({ ...shop, name: 'Corner Deli' });
  const releaseResponses = app.server.holdResponses('GET /listings');

  await app.restart();
  expect(await screen.findByText('Corner Bento')).toBeVisible();
  await actAsync(releaseResponses);

  expect(await screen.findByText('Corner Deli')).toBeVisible();
});

it('keeps the list and offers a retry when the server fails', async () => {
  const app = await renderWithResults();
  app.server.failRequests('GET /listings', 'internal_error', 1);

  await app.returnToForeground();
  await screen.findByText(FAILURE_BANNER);
  expect(screen.getByText('Corner Bento')).toBeVisible();
  await pressButton('Retry');

  await waitFor(() => expect(screen.queryByText(FAILURE_BANNER)).toBeNull());
});

it('clears the banner after a successful request while the network flag stays false', async () => {
  const app = await renderWithResults();
  await app.setOffline(true);
  await screen.findByText(OFFLINE_BANNER);

  app.server.setOffline(false);
  await app.returnToForeground();

  await waitFor(() => expect(screen.queryByText(OFFLINE_BANNER)).toBeNull());
  expect(await app.services.network.getIsConnected()).toBe(false);
});

it('starts when the cache is corrupt', async () => {
  const app = await renderWithResults();
  const initialBytes = new Uint8Array(4096).fill(7);

  app.services.database = createSqlJsDatabase(await initSqlJs(), { initialBytes });
  await app.restart();
  await pressButton('Continue');

  expect(await screen.findByText('Corner Bento')).toBeVisible();
});
