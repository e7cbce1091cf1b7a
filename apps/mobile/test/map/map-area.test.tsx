import { MAX_PAGE_SIZE } from '@takeout/domain/nearby/nearby-query';
import { getPointNorthOf, SHIBUYA } from '@takeout/domain/test/factories';
import { screen, waitFor } from '@testing-library/react-native';
import { FAKE_KAMAKURA } from '../../dev/fake-geocoding';
import { FAKE_SETTINGS_URL } from '../../dev/fake-interaction';
import { choosePlace } from '../place-search/place-search-steps';
import { buildShopAt } from '../support/listing-rows';
import { pressButton } from '../support/press-button';
import { actAsync, renderApp, type RenderAppOptions } from '../support/render-app';
import { findPin, getCameraDistance, listPinNames, panMap, pressPin } from './map-steps';

const FAR_POINT = getPointNorthOf(SHIBUYA, 8000);
const nearShop = buildShopAt(400, { name: 'Corner Bento' });
const farShop = buildShopAt(8000, { name: 'Far Diner' });

async function openMap(options: RenderAppOptions = {}) {
  const app = await renderApp({ route: 'Map', listings: [nearShop, farShop], ...options });
  await findPin('Corner Bento');
  return app;
}

async function searchFarArea() {
  await panMap(FAR_POINT);
  await pressButton('Search this area');
  await findPin('Far Diner');
}

describe('"Search this area"', () => {
  it('is not offered until the user moves the map', async () => {
    await openMap();

    expect(screen.queryByText('Search this area')).toBeNull();
  });

  it('replaces the pins with those of the visible region', async () => {
    await openMap();

    await searchFarArea();

    expect(listPinNames()).toEqual(['Far Diner']);
  });

  it('keeps measuring distances from the reference point', async () => {
    await openMap();
    await searchFarArea();

    await pressPin('Far Diner');

    expect(await screen.findByTestId('listing-row')).toHaveTextContent(/8\.0 km/);
  });

  it('says when the area has no takeout', async () => {
    await openMap();
    await panMap(getPointNorthOf(SHIBUYA, 20_000));

    await pressButton('Search this area');

    expect(await screen.findByText('No takeout in this area')).toBeVisible();
  });

  it('works without a reference point', async () => {
    await renderApp({ route: 'Map', listings: [farShop], permission: 'denied' });
    await screen.findByText('Location is off');

    await searchFarArea();

    expect(await findPin('Far Diner')).toHaveAccessibleName('Far Diner, Bento, Shop, Open');
  });

  it('says to zoom in when the region is wider than one query', async () => {
    await openMap();
    await panMap(getPointNorthOf(SHIBUYA, 70_000), 80_000);

    await pressButton('Search this area');

    expect(await screen.findByText('Zoom in to see every place')).toBeVisible();
    expect(screen.queryByText('No takeout in this area')).toBeNull();
  });
});

describe('the camera', () => {
  it('follows the user until they move the map', async () => {
    const app = await openMap();
    const newPosition = getPointNorthOf(SHIBUYA, 300);

    await actAsync(() => app.services.location.emitPosition(newPosition));

    await waitFor(() => expect(getCameraDistance(newPosition)).toBe(0));
  });

  it('stays where the user left it when they walk on', async () => {
    const app = await openMap();
    await searchFarArea();

    await actAsync(() => app.services.location.emitPosition(getPointNorthOf(SHIBUYA, 300)));

    expect(getCameraDistance(FAR_POINT)).toBe(0);
  });

  it('returns to my location and its results', async () => {
    await openMap();
    await searchFarArea();

    await pressButton('Go to my location');

    await waitFor(() => expect(listPinNames()).toEqual(['Corner Bento']));
    expect(getCameraDistance(SHIBUYA)).toBe(0);
  });

  it('moves to a place that is chosen in the search box', async () => {
    await openMap();
    await searchFarArea();

    await pressButton('Search for a place');
    await choosePlace('Kamakura');

    await waitFor(() => expect(getCameraDistance(FAKE_KAMAKURA)).toBe(0));
  });

  it('returns to the same place when it is chosen again', async () => {
    await openMap();
    await pressButton('Search for a place');
    await choosePlace('Kamakura');
    await panMap(FAR_POINT);

    await pressButton(/Now showing Kamakura/);
    await choosePlace('Kamakura');

    await waitFor(() => expect(getCameraDistance(FAKE_KAMAKURA)).toBe(0));
  });

  it('offers Settings when my location is denied', async () => {
    const app = await renderApp({ route: 'Map', permission: 'denied' });

    await pressButton('Go to my location');
    await app.answerDialog(true);

    expect(app.services.linking.openedUrls).toEqual([FAKE_SETTINGS_URL]);
  });
});

describe('states', () => {
  it('shows progress while the results load', async () => {
    await renderApp({
      route: 'Map',
      prepare: ({ server }) => server.holdResponses('GET /listings'),
    });

    expect(await screen.findByText('Searching…')).toBeVisible();
  });

  it('says to zoom in when the area holds more than one page', async () => {
    const listings = Array.from({ length: MAX_PAGE_SIZE + 1 }, (_, index) => buildShopAt(index));

    await renderApp({ route: 'Map', listings });

    expect(await screen.findByText('Zoom in to see every place')).toBeVisible();
  });

  it('widens an empty radius', async () => {
    await renderApp({ route: 'Map', listings: [buildShopAt(4000, { name: 'Corner Bento' })] });
    await screen.findByText('No takeout within 3 km');

    await pressButton('Widen radius to 5 km');

    expect(await findPin('Corner Bento')).toBeVisible();
  });

  it('offers to clear filters that hide every pin', async () => {
    await openMap();
    await pressButton('Ramen');

    await pressButton('Clear filters');

    expect(await findPin('Corner Bento')).toBeVisible();
  });

  it('offers a retry, and not the empty state, after a failure', async () => {
    await renderApp({
      route: 'Map',
      listings: [nearShop],
      prepare: ({ server }) => server.failRequests('GET /listings', 'internal_error', 1),
    });
    await screen.findByText('That didn’t load');
    expect(screen.queryByText(/No takeout/)).toBeNull();

    await pressButton('Retry');

    expect(await findPin('Corner Bento')).toBeVisible();
  });

  it('keeps the pins under the offline banner', async () => {
    const app = await openMap();

    await app.setOffline(true);

    expect(await screen.findByText('Offline, showing saved data')).toBeVisible();
    expect(listPinNames()).toEqual(['Corner Bento']);
  });

  it('says that the app covers Japan when the user is abroad', async () => {
    await renderApp({ route: 'Map', position: { lat: 51.5, lng: -0.12 } });

    expect(await screen.findByText('This app covers Japan only')).toBeVisible();
  });
});
