import {
  buildDailyHours,
  buildStop,
  buildTruck,
  getPointNorthOf,
  SHIBUYA,
} from '@takeout/domain/test/factories';
import { parseJapanTime } from '@takeout/domain/time/japan-time';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { CLOSED_PIN_OPACITY } from '../../src/features/map/use-map-markers';
import { getClusterPinImage, getListingPinImage } from '../../src/ui/pin-images';
import { buildShopAt } from '../support/listing-rows';
import { pressButton } from '../support/press-button';
import { actAsync, openTab, renderApp } from '../support/render-app';
import {
  findPin,
  getCameraDistance,
  getMap,
  getPinImage,
  listPinNames,
  panMap,
  pressPin,
} from './map-steps';

const SHOP_PIN = { category: 'bento', type: 'shop', ecoBox: false, isSelected: false } as const;

describe('pins', () => {
  it('describes a listing to screen readers', async () => {
    const shop = buildShopAt(400, { name: 'Corner Bento', ecoBox: true, ecoPerk: '10% off' });
    await renderApp({ route: 'Map', listings: [shop] });

    expect(await findPin('Corner Bento')).toHaveAccessibleName(
      'Corner Bento, Bento, Shop, Eco box, Open, 400 m',
    );
  });

  it('fades a pin when its shop closes', async () => {
    const shop = buildShopAt(400, {
      name: 'Corner Bento',
      hours: buildDailyHours(['10:00', '14:00']),
    });
    const app = await renderApp({ route: 'Map', listings: [shop] });
    expect(await findPin('Corner Bento')).toHaveStyle({ opacity: 1 });

    await app.returnToForeground(parseJapanTime('2027-01-12 14:00'));

    expect(await findPin('Corner Bento')).toHaveStyle({ opacity: CLOSED_PIN_OPACITY });
  });

  it('applies a filter that was chosen in Nearby', async () => {
    await renderApp({ listings: [buildShopAt(400, { name: 'Corner Bento' }), buildTruck()] });
    await pressButton('Trucks only');

    await openTab('Map');

    await waitFor(() => expect(listPinNames()).toEqual(['Spice Wagon']));
  });
});

describe('clusters', () => {
  const neighbours = [
    buildShopAt(400, { name: 'Corner Bento' }),
    buildShopAt(430, { name: 'Next Door' }),
  ];

  it('merges pins that overlap', async () => {
    await renderApp({ route: 'Map', listings: neighbours });

    expect(await getPinImage('2 places. Zoom in')).toEqual(getClusterPinImage(2));
  });

  it('zooms in on a pressed cluster until its pins separate', async () => {
    await renderApp({ route: 'Map', listings: neighbours });

    await pressPin('2 places. Zoom in');

    expect(listPinNames()).toEqual(['Corner Bento', 'Next Door']);
  });

  it.each(['Spice Wagon', 'Taco Van'])('opens %s of two trucks at one coordinate', async (name) => {
    const trucks = ['Spice Wagon', 'Taco Van'].map((truckName) =>
      buildTruck({ name: truckName, description: `About ${truckName}` }),
    );
    await renderApp({ route: 'Map', listings: trucks });

    await pressPin('2 places at this spot');
    await pressButton(new RegExp(`^${name}`));

    expect(await screen.findByText(`About ${name}`)).toBeVisible();
  });

  it('keeps the selected pin visible after zooming out', async () => {
    const shops = [
      buildShopAt(100, { name: 'Corner Bento' }),
      buildShopAt(400, { name: 'Next Door' }),
    ];
    await renderApp({ route: 'Map', listings: shops });
    await pressPin('Corner Bento');

    await panMap(SHIBUYA, 20_000);

    expect(listPinNames()).toEqual(['2 places. Zoom in', 'Corner Bento']);
  });
});

describe('the card', () => {
  const shop = buildShopAt(400, { name: 'Corner Bento', description: 'Fried to order' });

  async function selectShop(options = {}) {
    const app = await renderApp({ route: 'Map', listings: [shop], ...options });
    await pressPin('Corner Bento');
    return { app, card: await screen.findByTestId('listing-row') };
  }

  it('shows the name and distance of the pressed pin', async () => {
    const { card } = await selectShop();

    expect(card).toHaveTextContent(/Corner Bento.*400 m/);
  });

  it('enlarges the pressed pin', async () => {
    await selectShop();

    expect(await getPinImage('Corner Bento')).toEqual(
      getListingPinImage({ ...SHOP_PIN, isSelected: true }),
    );
  });

  it('centres the pin in the area that the card leaves free', async () => {
    await selectShop();

    expect(getCameraDistance(getPointNorthOf(SHIBUYA, 400))).toBe(0);
    expect(getMap().props.padding.bottom).toBeGreaterThan(0);
  });

  it('opens Listing detail', async () => {
    const { card } = await selectShop();

    fireEvent.press(within(card).getByText('Corner Bento'));

    expect(await screen.findByText('Fried to order')).toBeVisible();
  });

  it('saves a favourite', async () => {
    const { app, card } = await selectShop({ isSignedIn: true });

    fireEvent.press(within(card).getByLabelText(/favourites/));

    await waitFor(() => expect(app.server.listFavouriteIds(app.userId)).toEqual([shop.id]));
  });

  it('closes when the map is pressed', async () => {
    await selectShop();

    await actAsync(() => fireEvent(getMap(), 'mapPress', SHIBUYA));

    expect(screen.queryByTestId('listing-row')).toBeNull();
  });

  it('closes on the back action of Android only', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await selectShop();
    const handleBack = addListener.mock.lastCall?.[1] as () => boolean;

    await actAsync(handleBack);

    expect(screen.queryAllByTestId('listing-row')).toHaveLength(Platform.OS === 'android' ? 0 : 1);
  });

  it('closes when a filter removes its listing', async () => {
    await selectShop();

    await pressButton('Ramen');

    await waitFor(() => expect(screen.queryByTestId('listing-row')).toBeNull());
  });
});

it('lists every result, nearest first, for people who cannot use the pins', async () => {
  const truck = buildTruck({ stops: [buildStop(getPointNorthOf(SHIBUYA, 900))] });
  await renderApp({ route: 'Map', listings: [truck, buildShopAt(400, { name: 'Corner Bento' })] });

  await pressButton('Show 2 places as a list');

  const [firstRow, secondRow] = await screen.findAllByTestId('listing-row');
  expect(firstRow).toHaveTextContent(/Corner Bento/);
  expect(secondRow).toHaveTextContent(/Spice Wagon/);
});
