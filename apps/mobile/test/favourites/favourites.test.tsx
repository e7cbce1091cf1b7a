import {
  buildShop,
  buildStop,
  buildTruck,
  getPointNorthOf,
  SHIBUYA,
  TODAY,
} from '@takeout/domain/test/factories';
import type { Listing } from '@takeout/domain/listing/listing';
import { parseJapanTime } from '@takeout/domain/time/japan-time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/press-button';
import { actAsync, openTab, renderApp } from '../support/render-app';
import { completeSignIn } from '../support/sign-in-steps';

const EMPTY_MESSAGE = 'Tap the heart on any shop to save it.';
const shop = buildShop({ name: 'Corner Bento', ...getPointNorthOf(SHIBUYA, 400) });

async function renderFavourite(listing: Listing = shop) {
  const app = await renderApp({
    route: 'Favourites',
    listings: [listing],
    isSignedIn: true,
    prepare: ({ server, userId }) => server.addFavourites(userId, listing),
  });
  await screen.findByText(listing.name);
  return app;
}

describe('the heart', () => {
  it('fills, with a haptic and a toast, before the server replies', async () => {
    const { server, services } = await renderApp({ listings: [shop], isSignedIn: true });
    const releaseResponses = server.holdResponses('PUT /favourites');

    await pressButton('Save Corner Bento to favourites');

    expect(screen.getByLabelText('Remove Corner Bento from favourites')).toBeVisible();
    expect(services.haptics.effects).toEqual(['light']);
    expect(services.toast.messages).toEqual(['Saved to favourites']);
    releaseResponses();
  });

  it('says offline that the change will be synced', async () => {
    const app = await renderFavourite();
    await app.setOffline(true);

    await pressButton('Remove Corner Bento from favourites');

    expect(app.services.toast.messages).toEqual(['Removed, will sync later']);
  });
});

describe('the Favourites tab', () => {
  it('measures the distance from the current position', async () => {
    const { services } = await renderFavourite();
    await screen.findByText('400 m');

    await actAsync(() => services.location.emitPosition(getPointNorthOf(SHIBUYA, 1600)));

    expect(await screen.findByText('1.2 km')).toBeVisible();
  });

  it("names a truck's next stop once today's have ended", async () => {
    const stops = [buildStop(), buildStop({ date: '2027-01-14', placeName: 'Ebisu' })];
    const app = await renderFavourite(buildTruck({ stops }));

    await app.returnToForeground(parseJapanTime(`${TODAY} 14:00`));

    expect(await screen.findByText('Finished for today')).toBeVisible();
    expect(screen.getByText('Next: Thu 11:00, Ebisu')).toBeVisible();
  });

  it("removes a row with the swipe's button", async () => {
    const app = await renderFavourite();

    fireEvent.press(screen.getByText('Remove', { includeHiddenElements: true }));

    expect(await screen.findByText(EMPTY_MESSAGE)).toBeVisible();
    await waitFor(() => expect(app.server.listFavouriteIds(app.userId)).toEqual([]));
  });

  it('keeps a hidden listing as its name only', async () => {
    const app = await renderFavourite();

    app.server.addListings({ ...shop, status: 'hidden' });
    await app.returnToForeground();

    await screen.findByText('Not available now');
    expect(screen.getByText('Corner Bento')).toBeVisible();
    expect(screen.queryByText('Karaage bento')).toBeNull();
  });

  it('picks up a favourite from another device on focus', async () => {
    const app = await renderApp({ route: 'Account', listings: [shop], isSignedIn: true });
    await screen.findByText('Sign out');

    app.server.addFavourites(app.userId, shop);
    await openTab('Favourites');

    expect(await screen.findByText('Corner Bento')).toBeVisible();
  });

  it('offers a retry, not the empty state, when the first load fails', async () => {
    let endFailure = () => {};
    await renderApp({
      route: 'Favourites',
      isSignedIn: true,
      prepare: ({ server }) => void (endFailure = server.failRequests('GET /favourites')),
    });
    await screen.findByText('That didn’t load');
    expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();

    endFailure();
    await pressButton('Retry');

    expect(await screen.findByText(EMPTY_MESSAGE)).toBeVisible();
  });
});

describe('a revoked session', () => {
  async function renderRevokedSession() {
    const app = await renderFavourite();
    app.server.revokeSessions();
    await app.returnToForeground();
    await screen.findByText(/You were signed out/);
    return app;
  }

  it('drops to guest with the favourites still shown, also after a restart', async () => {
    const app = await renderRevokedSession();

    await app.restart('Favourites');

    expect(await screen.findByText('Corner Bento')).toBeVisible();
    expect(await app.services.secureStorage.getItem('session')).toBeNull();
  });

  it('asks to sign in instead of removing a favourite', async () => {
    const app = await renderRevokedSession();

    await pressButton('Remove Corner Bento from favourites');
    await completeSignIn(app);

    expect(await screen.findByText('Corner Bento')).toBeVisible();
  });

  it('shows nothing of its favourites to the next user', async () => {
    const app = await renderRevokedSession();

    await pressButton('Sign in');
    await completeSignIn(app, 'ren@example.com');

    expect(await screen.findByText(EMPTY_MESSAGE)).toBeVisible();
  });
});
