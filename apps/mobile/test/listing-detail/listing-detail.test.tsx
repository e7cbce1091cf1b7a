import {
  buildMenuItem,
  buildShop,
  buildStop,
  buildTruck,
  getPointNorthOf,
  SHIBUYA,
  TODAY,
} from '@takeout/domain/test/factories';
import { parseJapanTime } from '@takeout/domain/time/japan-time';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildShopAt } from '../support/listing-rows';
import { pressButton } from '../support/press-button';
import { renderApp, type RenderAppOptions } from '../support/render-app';

function openListing(listing, options: RenderAppOptions = {}, name = 'ListingDetail') {
  return renderApp({
    listings: [listing],
    route: { name, params: { listingId: listing.id } },
    ...options,
  });
}

function buildPhotos(photoCount: number) {
  return Array.from({ length: photoCount }, (_, index) => ({
    id: `photo-${index}`,
    url: `/photos/${index}`,
    thumbnailUrl: `/photos/${index}-thumbnail`,
    blurhash: 'LEHV6nWB2yk8pyo0adR*.7kCMdnj',
  }));
}

describe('a shop', () => {
  it('shows its facts, description, menu, hours, closures and address', async () => {
    await openListing(
      buildShopAt(400, {
        description: 'Fried to order.',
        address: '渋谷区道玄坂2丁目',
        closures: ['2027-01-20', '2027-01-21'],
        menu: [buildMenuItem({ name: 'Nori bento', priceYen: 1200, note: 'With pickles' })],
      }),
    );

    const content = within(await screen.findByTestId('detail-scroll'));
    for (const text of [
      'Bento · 400 m · 7 min walk',
      'Open · until 20:00',
      'Fried to order.',
      'Nori bento',
      '¥1,200',
      'With pickles',
      'Every day',
      'Closed 20–21 Jan',
      '渋谷区道玄坂2丁目',
    ]) {
      expect(await content.findByText(text)).toBeOnTheScreen();
    }
  });

  it('has no eco box panel when it has left the scheme', async () => {
    await openListing(buildShop({ ecoBox: false, ecoPerk: 'Free soup' }));

    await screen.findByText('Takeout menu');
    expect(screen.queryByText('Free soup')).toBeNull();
  });

  it('expands a long menu on request', async () => {
    const menu = Array.from({ length: 13 }, (_, index) =>
      buildMenuItem({ name: `Dish ${index + 1}` }),
    );
    await openListing(buildShop({ menu }));

    await pressButton('Show 3 more');

    expect(screen.getByText('Dish 13')).toBeOnTheScreen();
  });

  it('repeats its name in the bar once the heading has scrolled away', async () => {
    await openListing(buildShop());
    const scrollView = await screen.findByTestId('detail-scroll');
    expect(screen.getAllByText('Corner Bento')).toHaveLength(1);

    fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 400 } } });

    expect(screen.getAllByText('Corner Bento')).toHaveLength(2);
  });
});

describe('a truck', () => {
  const laterPosition = getPointNorthOf(SHIBUYA, 1400);
  const truck = buildTruck({
    stops: [
      buildStop({ start: '07:00', end: '09:00', placeName: 'Morning Market' }),
      buildStop(),
      buildStop({ date: '2027-01-13', placeName: 'Ebisu', isCancelled: true }),
      buildStop({ date: '2027-01-14', placeName: 'Aoyama', ...laterPosition }),
    ],
  });

  it('lists the stops that have not ended', async () => {
    await openListing(truck);

    expect(await screen.findByText('Open · 11:00–14:00')).toBeOnTheScreen();
    expect(await screen.findByText('11:00–14:00 · 1.4 km')).toBeOnTheScreen();
    expect(screen.queryByText('Morning Market')).toBeNull();
  });

  it('strikes a cancelled stop through and offers no directions to it', async () => {
    await openListing(truck);

    expect(await screen.findByText('Ebisu')).toHaveStyle({ textDecorationLine: 'line-through' });
    expect(screen.queryByRole('button', { name: 'Directions to Ebisu' })).toBeNull();
  });

  it('gives directions to a later stop', async () => {
    const app = await openListing(truck);

    await pressButton('Directions to Aoyama');

    expect(app.services.linking.destinations).toEqual([laterPosition]);
  });

  it('names the next stop and has no main Directions button after the last stop of the day', async () => {
    await openListing(truck, { now: parseJapanTime(`${TODAY} 15:00`) });

    expect(
      await screen.findByText('Finished for today · Next: Thu 11:00, Aoyama'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Directions' })).toBeNull();
  });
});

describe('actions', () => {
  const shop = buildShopAt(400, { phone: '03-0000-0000' });

  it('hands the position to the maps app', async () => {
    const app = await openListing(shop);

    await pressButton('Directions');

    expect(app.services.linking.destinations).toEqual([{ lat: shop.lat, lng: shop.lng }]);
  });

  it('calls the phone number', async () => {
    const app = await openListing(shop);

    await pressButton('Call');

    expect(app.services.linking.openedUrls).toEqual(['tel:03-0000-0000']);
  });

  it('says so when no app can place the call', async () => {
    const app = await openListing(shop);
    jest.spyOn(app.services.linking, 'openUrl').mockRejectedValue(new Error('No handler for tel:'));

    await pressButton('Call');

    expect(app.services.toast.messages).toEqual(['No app can open this']);
  });

  it('shares the name and the public page', async () => {
    const app = await openListing(shop);

    await pressButton('Share');

    expect(app.services.share.contents).toEqual([
      { title: shop.name, url: `${app.server.apiUrl}/l/${shop.id}` },
    ]);
  });
});

it('opens the photo viewer on the photo that was swiped to', async () => {
  await openListing(buildShop({ photos: buildPhotos(3) }));
  const contentOffset = { x: 2 * Dimensions.get('window').width };
  fireEvent.scroll(await screen.findByTestId('photo-pager'), { nativeEvent: { contentOffset } });

  await pressButton('Photo 3 of 3');

  expect(await screen.findByRole('button', { name: 'Next photo' })).toBeDisabled();
  expect(screen.getByText('3 / 3')).toBeOnTheScreen();
});

describe('states', () => {
  it('shows a skeleton while loading', async () => {
    await openListing(buildShop(), {
      prepare: ({ server }) => server.holdResponses('GET /listings'),
    });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    await openListing(buildShop(), {
      prepare: ({ server }) => server.failRequests('GET /listings/', 'internal_error', 1),
    });

    await pressButton('Retry');

    expect(await screen.findByText('Takeout menu')).toBeOnTheScreen();
  });

  it('leads from a hidden listing to Nearby', async () => {
    await openListing(buildShop({ status: 'hidden' }));
    await screen.findByText('Not available now');

    await pressButton('Find takeout nearby');

    expect(await screen.findByText('No takeout within 3 km')).toBeOnTheScreen();
  });

  it('shows a draft to its owner as a preview, without Share or Report', async () => {
    const draft = buildShop({ status: 'draft', category: null, lat: null, lng: null, menu: [] });
    await openListing(draft, { listings: [], ownListings: [draft] });

    expect(await screen.findByText(/This is a preview/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Share|Report/ })).toBeNull();
  });
});

describe('the eco box pass', () => {
  const shop = buildShop({ ecoBox: true, ecoPerk: 'Free miso soup' });

  it('includes Japanese for staff on an English phone', async () => {
    await openListing(shop, {}, 'EcoBoxPass');

    for (const text of [
      'Eco box',
      'エコボックス',
      '容器を持参しました',
      '2027年1月12日(火)',
      'Tue 12 Jan',
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('changes its date at midnight in Japan', async () => {
    const app = await openListing(shop, {}, 'EcoBoxPass');

    await app.returnToForeground(parseJapanTime('2027-01-13 00:00'));

    expect(await screen.findByText('2027年1月13日(水)')).toBeOnTheScreen();
  });

  it('is not shown for a shop that has left the scheme', async () => {
    await openListing({ ...shop, ecoBox: false }, {}, 'EcoBoxPass');

    expect(await screen.findByText('No eco box here now')).toBeOnTheScreen();
    expect(screen.queryByTestId('pass-ticket')).toBeNull();
  });
});
