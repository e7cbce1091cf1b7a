import { DEFAULT_PAGE_SIZE } from '@takeout/domain/nearby/nearby-query';
import { buildDailyHours, TODAY } from '@takeout/domain/test/factories';
import { parseJapanTime } from '@takeout/domain/time/japan-time';
import { screen } from '@testing-library/react-native';
import { buildShopAt, waitForRowNames } from '../support/listing-rows';
import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';

const LONDON = { lat: 51.5074, lng: -0.1278 };

describe('onboarding', () => {
  it('asks for the location only after Continue', async () => {
    const app = await renderApp({ isFirstLaunch: true, listings: [buildShopAt(100)] });
    expect(await app.services.location.getPermission()).toBe('undetermined');

    await pressButton('Continue');

    await waitForRowNames(['Shop 100']);
  });

  it('offers place search after a denial', async () => {
    await renderApp({ isFirstLaunch: true, promptAnswer: 'denied' });

    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Search for a place' })).toBeOnTheScreen();
  });
});

describe('without a usable position', () => {
  it('leads to the system settings when the permission is denied', async () => {
    const openSettings = jest.fn();
    await renderApp({
      permission: 'denied',
      prepare: ({ services }) => Object.assign(services.linking, { openSettings }),
    });

    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('prompts again on request after a one-time permission has expired', async () => {
    await renderApp({ permission: 'undetermined', listings: [buildShopAt(100)] });

    await pressButton('Use my location');

    await waitForRowNames(['Shop 100']);
  });

  it('lists shops once a retry finds the position', async () => {
    const app = await renderApp({
      listings: [buildShopAt(100)],
      prepare: ({ services }) =>
        jest
          .spyOn(services.location, 'getCurrentPosition')
          .mockRejectedValue(new Error('No provider')),
    });
    await screen.findByText('We couldn’t find you');
    jest.mocked(app.services.location.getCurrentPosition).mockRestore();

    await pressButton('Retry');

    await waitForRowNames(['Shop 100']);
  });

  it('says that the app covers Japan when the user is abroad', async () => {
    await renderApp({ position: LONDON });

    expect(await screen.findByText('Takeout Finder covers Japan')).toBeOnTheScreen();
  });
});

describe('an empty result', () => {
  it('finds a shop further away after widening', async () => {
    await renderApp({ listings: [buildShopAt(4000)] });

    await pressButton('Widen radius to 5 km');

    await waitForRowNames(['Shop 4000']);
  });

  it('offers another place at the widest radius', async () => {
    await renderApp();

    await pressButton('Widen radius to 5 km');
    await pressButton('Widen radius to 10 km');

    expect(await screen.findByRole('button', { name: 'Search another place' })).toBeOnTheScreen();
  });

  it('offers to clear the filters that caused it', async () => {
    await renderApp({ listings: [buildShopAt(100)] });
    await pressButton('Trucks only');

    await pressButton('Clear filters');

    await waitForRowNames(['Shop 100']);
  });

  it('is not reported while the server has another page', async () => {
    const lunchHours = buildDailyHours(['11:00', '14:00']);
    const lunchShops = Array.from({ length: DEFAULT_PAGE_SIZE }, (_, index) =>
      buildShopAt(100 + index, { hours: lunchHours }),
    );
    const app = await renderApp({ listings: [...lunchShops, buildShopAt(900)] });
    await pressButton('Open now');
    await screen.findByRole('button', { name: 'Show more' });
    app.server.holdResponses('GET /listings');

    await app.returnToForeground(parseJapanTime(`${TODAY} 14:00`));

    await waitForRowNames([]);
    expect(screen.queryByText(/No takeout/)).toBeNull();
  });

  it('leads a signed-in user to the operator tools', async () => {
    await renderApp({ isSignedIn: true });

    await pressButton('Run a shop? List it for free');

    expect(await screen.findByRole('button', { name: 'New listing' })).toBeOnTheScreen();
  });
});

describe('a slow or failed request', () => {
  it('shows skeleton rows until the first response', async () => {
    await renderApp({ prepare: ({ server }) => server.holdResponses('GET /listings') });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText(/No takeout/)).toBeNull();
  });

  it('shows an error and not the empty state', async () => {
    await renderApp({ prepare: ({ server }) => server.failRequests('GET /listings') });

    expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
    expect(screen.queryByText(/No takeout/)).toBeNull();
  });

  it('replaces an earlier empty state with the error', async () => {
    const app = await renderApp();
    await screen.findByText(/No takeout/);
    app.server.failRequests('GET /listings');

    await app.returnToForeground();

    expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
    expect(screen.queryByText(/No takeout/)).toBeNull();
  });

  it('points to the connection when no response arrives although the OS is online', async () => {
    await renderApp({ prepare: ({ server }) => server.setOffline(true) });

    expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
  });

  it('loads the list on Retry', async () => {
    await renderApp({
      listings: [buildShopAt(100)],
      prepare: ({ server }) => server.failRequests('GET /listings', 'internal_error', 1),
    });

    await pressButton('Retry');

    await waitForRowNames(['Shop 100']);
  });

  it('keeps the rows beside a Retry button when a refresh fails', async () => {
    const app = await renderApp({ listings: [buildShopAt(100)] });
    await waitForRowNames(['Shop 100']);
    app.server.failRequests('GET /listings');

    await app.restart();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    await waitForRowNames(['Shop 100']);
  });

  it('keeps the rows under a banner when offline', async () => {
    const app = await renderApp({ listings: [buildShopAt(100)] });
    await waitForRowNames(['Shop 100']);

    await app.setOffline(true);

    expect(await screen.findByText('Offline, showing saved data')).toBeOnTheScreen();
    await waitForRowNames(['Shop 100']);
  });
});

it('drops a row whose listing turns out to be unavailable when it is opened', async () => {
  const deletedShop = buildShopAt(100);
  const app = await renderApp({ listings: [deletedShop, buildShopAt(200)] });
  await waitForRowNames(['Shop 100', 'Shop 200']);
  app.server.deleteListing(deletedShop.id);

  await pressButton(/^Shop 100/);
  await pressButton('Find takeout nearby');

  await waitForRowNames(['Shop 200']);
});
