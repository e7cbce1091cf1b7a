import {
  buildDailyHours,
  buildMenuItem,
  buildStop,
  buildTruck,
  getPointNorthOf,
  SHIBUYA,
  TODAY,
} from '@takeout/domain/test/factories';
import { parseJapanTime } from '@takeout/domain/time/japan-time';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { buildShopAt, getRows, waitForRowNames } from '../support/listing-rows';
import { pressButton } from '../support/press-button';
import { actAsync, renderApp } from '../support/render-app';

async function searchFor(text: string) {
  await pressButton('Search for a dish or shop');
  fireEvent.changeText(await screen.findByPlaceholderText('Search for a dish or shop'), text);
}

function pullToRefresh() {
  return actAsync(screen.getByTestId('nearby-list').props.refreshControl.props.onRefresh);
}

describe('a row', () => {
  it('shows the status, first dish, distance, walking time and badges of a shop', async () => {
    await renderApp({ listings: [buildShopAt(400, { ecoBox: true, ecoPerk: 'Free soup' })] });

    const row = within(await screen.findByTestId('listing-row'));
    for (const text of [
      'Open · until 20:00',
      'Karaage bento',
      '¥680',
      '400 m',
      '7 min',
      'Shop',
      'Eco box',
    ]) {
      expect(row.getByText(text)).toBeOnTheScreen();
    }
  });

  it('names the stop of a truck instead of a dish', async () => {
    await renderApp({ listings: [buildTruck()] });

    expect(await screen.findByText('At Miyashita Park')).toBeOnTheScreen();
    expect(screen.queryByText('Karaage bento')).toBeNull();
  });

  it('omits the walking time beyond 2 km', async () => {
    await renderApp({ listings: [buildShopAt(2001)] });

    await screen.findByText('2.0 km');
    expect(screen.queryByText(/ min/)).toBeNull();
  });

  it('is in Japanese on a Japanese phone', async () => {
    await renderApp({ language: 'ja', listings: [buildShopAt(400)] });

    expect(await screen.findByText('営業中 · 20:00まで')).toBeOnTheScreen();
    expect(screen.getByText('徒歩7分')).toBeOnTheScreen();
  });

  it('has its status recomputed on a return to the foreground while offline', async () => {
    const app = await renderApp({ listings: [buildShopAt(400)] });
    await screen.findByText('Open');
    await app.setOffline(true);

    await app.returnToForeground(parseJapanTime(`${TODAY} 19:40`));

    expect(await screen.findByText('Closes in 20 min')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  const listings = [
    buildShopAt(100, { name: 'Noodles', category: 'ramen' }),
    buildShopAt(200, {
      name: 'Fish',
      category: 'sushi',
      hours: buildDailyHours(['17:00', '22:00']),
    }),
    buildTruck({ name: 'Van', stops: [buildStop(getPointNorthOf(SHIBUYA, 1500))] }),
  ];

  it.each([
    [
      ['Ramen', 'Sushi'],
      ['Noodles', 'Fish'],
    ],
    [['Ramen', 'Sushi', 'Ramen'], ['Fish']],
    [['Open now'], ['Noodles', 'Van']],
    [['Trucks only'], ['Van']],
    [['Ramen', 'Sushi', 'Open now'], ['Noodles']],
  ])('pressing %j leaves %j', async (buttonNames, expectedNames) => {
    await renderApp({ listings });
    await waitForRowNames(['Noodles', 'Fish', 'Van']);

    for (const name of buttonNames) await pressButton(name);

    await waitForRowNames(expectedNames);
  });

  it('narrows the list to the chosen radius', async () => {
    await renderApp({ listings });
    await waitForRowNames(['Noodles', 'Fish', 'Van']);

    await pressButton('Search radius: 3 km');
    await pressButton('1 km', 'radio');

    await waitForRowNames(['Noodles', 'Fish']);
  });
});

describe('search', () => {
  const menu = [
    buildMenuItem({ name: 'のり弁' }),
    buildMenuItem({ name: 'チキンカレー', priceYen: 1200 }),
  ];
  const listings = [buildShopAt(100), buildShopAt(200, { menu })];

  it('shows the dish that matched instead of the first one', async () => {
    await renderApp({ listings });

    await searchFor('かれー');

    expect(await screen.findByText('チキンカレー')).toBeOnTheScreen();
    await waitForRowNames(['Shop 200']);
    expect(within(getRows()[0]).getByText('¥1,200')).toBeOnTheScreen();
  });

  it('names the text that matched nothing', async () => {
    await renderApp({ listings });

    await searchFor('fish & <chips>');

    expect(await screen.findByText('No “fish & <chips>” within 3 km')).toBeOnTheScreen();
  });

  it('finds nothing for text that is too long to send', async () => {
    await renderApp({ listings });

    await searchFor('x'.repeat(201));

    expect(await screen.findByText(/^No “x+” within 3 km$/)).toBeOnTheScreen();
  });

  it('closes on the back action of Android only', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp({ listings });
    await pressButton('Search for a dish or shop');
    const handleBack = addListener.mock.lastCall[1];

    await actAsync(handleBack);

    expect(screen.queryAllByLabelText('Close search')).toHaveLength(
      Platform.OS === 'android' ? 0 : 1,
    );
  });

  it('dismisses the keyboard when a row opens', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await renderApp({ listings });
    await pressButton('Search for a dish or shop');

    await pressButton(/^Shop 200/);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('restores the whole list when it is closed', async () => {
    await renderApp({ listings });
    await searchFor('かれー');
    await screen.findByText('チキンカレー');

    await pressButton('Close search');

    await waitForRowNames(['Shop 100', 'Shop 200']);
  });
});

it('loads new listings on a pull to refresh', async () => {
  const app = await renderApp({ listings: [buildShopAt(200)] });
  await waitForRowNames(['Shop 200']);
  app.server.addListings(buildShopAt(100));

  await pullToRefresh();

  await waitForRowNames(['Shop 100', 'Shop 200']);
});

it('measures from a fresh position on a pull to refresh', async () => {
  const app = await renderApp({ listings: [buildShopAt(200)] });
  await screen.findByText('200 m');
  app.services.location.setPosition(getPointNorthOf(SHIBUYA, 150));

  await pullToRefresh();

  expect(await screen.findByText('50 m')).toBeOnTheScreen();
});

it('reorders the rows when the user has walked past the first shop', async () => {
  const app = await renderApp({ listings: [buildShopAt(100), buildShopAt(600)] });
  await waitForRowNames(['Shop 100', 'Shop 600']);

  await actAsync(() => app.services.location.emitPosition(getPointNorthOf(SHIBUYA, 550)));

  await waitForRowNames(['Shop 600', 'Shop 100']);
  expect(screen.getByText('50 m')).toBeOnTheScreen();
});
