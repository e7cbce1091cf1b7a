import type { Place } from '@takeout/domain/places/place';
import { SHIBUYA } from '@takeout/domain/test/factories';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeGeocoder, FAKE_KAMAKURA, FAKE_SHIBUYA } from '../../dev/fake-geocoding';
import { FAKE_SETTINGS_URL } from '../../dev/fake-interaction';
import { flushPromises } from '../support/flush-promises';
import { pressButton } from '../support/press-button';
import { actAsync, renderApp, type RenderAppOptions } from '../support/render-app';
import { choosePlace, typePlace } from './place-search-steps';

const route = { name: 'PlaceSearch' } as const;

async function openSearch(options: RenderAppOptions = {}) {
  const search = jest.fn(createFakeGeocoder().search);
  const app = await renderApp({ route, services: { geocoder: { search } }, ...options });
  await screen.findByRole('searchbox');
  return { app, search };
}

describe('searching', () => {
  it('sends one request for quickly typed text, biased to the reference point', async () => {
    const { search } = await openSearch();
    const field = screen.getByRole('searchbox');

    for (const text of ['k', 'ka', 'kama ']) fireEvent.changeText(field, text);
    await screen.findByText('Kamakura');

    expect(search.mock.calls).toEqual([['kama', SHIBUYA.lat, SHIBUYA.lng, 10]]);
  });

  it('discards the response to a superseded query', async () => {
    const { search } = await openSearch();
    let resolveFirstSearch = (_places: Place[]) => {};
    search.mockReturnValueOnce(new Promise((resolve) => (resolveFirstSearch = resolve)));
    await typePlace('shi');
    await waitFor(() => expect(search).toHaveBeenCalled());
    await typePlace('kama');
    await screen.findByText('Kamakura');

    await actAsync(() => resolveFirstSearch([FAKE_SHIBUYA]));
    await actAsync(flushPromises);

    expect(screen.queryByText('Shibuya')).toBeNull();
  });

  it.each([
    { language: 'en', expectedRow: 'Kamakura鎌倉 · Kamakura, Kanagawa' },
    { language: 'ja', expectedRow: '鎌倉神奈川県鎌倉市' },
  ] as const)('names a result for a reader of $language', async ({ language, expectedRow }) => {
    await openSearch({ language });

    await typePlace('kama');

    expect(await screen.findByRole('button', { name: /鎌倉/ })).toHaveTextContent(expectedRow);
  });

  it('shows the Japanese name in English when there is no Latin spelling', async () => {
    const { search } = await openSearch();
    search.mockResolvedValue([{ ...FAKE_KAMAKURA, romanizedName: null, romanizedCity: null }]);

    await typePlace('kama');

    expect(await screen.findByText('鎌倉')).toBeVisible();
  });

  it('says when nothing matches', async () => {
    await openSearch();

    await typePlace('zzz');

    expect(await screen.findByText('No places found')).toBeVisible();
  });

  it.each([
    ['overlong text', 'a'.repeat(201)],
    ['a NUL', 'a\u0000'],
  ])('treats %s as no match without sending it', async (_description, text) => {
    const { search } = await openSearch();

    await typePlace(text);

    expect(await screen.findByText('No places found')).toBeVisible();
    expect(search).not.toHaveBeenCalled();
  });

  it('shows "Search unavailable" after a failure, and retries', async () => {
    const { search } = await openSearch();
    search.mockRejectedValueOnce(new Error('Geocoder is unreachable'));
    await typePlace('kama');
    await screen.findByText('Search unavailable');

    await pressButton('Retry');

    expect(await screen.findByText('Kamakura')).toBeVisible();
  });
});

describe('recent places', () => {
  it('lists each place once, latest first, after a restart', async () => {
    const { app } = await openSearch();

    for (const name of ['Kamakura', 'Shibuya', 'Kamakura']) {
      await choosePlace(name);
      await app.restart(route);
    }

    const names = await screen.findAllByText(/^(Kamakura|Shibuya)$/);
    expect(names.map(({ props }) => props.children)).toEqual(['Kamakura', 'Shibuya']);
  });

  it('can be cleared', async () => {
    const { app } = await openSearch();
    await choosePlace('Kamakura');
    await app.restart(route);

    await pressButton('Clear recent places');

    expect(screen.queryByText('Kamakura')).toBeNull();
  });
});

describe('"Use my location"', () => {
  it('replaces a chosen place', async () => {
    const { app } = await openSearch();
    await choosePlace('Kamakura');
    await app.restart(route);

    await pressButton('Use my location');

    expect(await screen.findByText('Your location')).toBeVisible();
  });

  it('leads to the system settings after a denial', async () => {
    const { app } = await openSearch({ permission: 'denied' });

    await pressButton('Open Settings');

    expect(app.services.linking.openedUrls).toEqual([FAKE_SETTINGS_URL]);
  });

  it('withdraws the denial notice once location is allowed in Settings', async () => {
    const { app } = await openSearch({ permission: 'denied' });
    await pressButton('Use my location');
    await screen.findByText(/Location is off for this app/);

    app.services.location.setPermission('granted');
    await app.returnToForeground();

    await waitFor(() => expect(screen.queryByText(/Location is off for this app/)).toBeNull());
  });

  it('stays open and says why when the device is outside Japan', async () => {
    const { app } = await openSearch({ position: { lat: 51.5, lng: -0.12 } });
    await choosePlace('Kamakura');
    await app.restart(route);

    await pressButton('Use my location');

    expect(await screen.findByText(/covers Japan only/)).toBeVisible();
  });
});
