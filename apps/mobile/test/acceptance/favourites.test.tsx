import { buildShop, buildStop, buildTruck } from '@takeout/domain/test/factories';
import { screen, waitFor } from '@testing-library/react-native';
import { createTestClient } from '../support/create-test-client';
import { pressButton } from '../support/press-button';
import { openTab, renderApp } from '../support/render-app';
import { completeSignIn } from '../support/sign-in-steps';

it('3. asks a guest to sign in, then shows the tapped listing in Favourites', async () => {
  const app = await renderApp({ listings: [buildShop({ name: 'Corner Bento' })] });

  await pressButton('Save Corner Bento to favourites');
  expect(await screen.findByText('Sign in to save Corner Bento to your favourites.')).toBeVisible();
  await completeSignIn(app);
  await openTab('Favourites');

  expect(await screen.findByTestId('favourite-list')).toHaveTextContent(/Corner Bento/);
});

it('4. shows an offline favourite at once, and sends it after reconnecting', async () => {
  const shop = buildShop({ name: 'Corner Bento' });
  const app = await renderApp({ listings: [shop], isSignedIn: true });
  await screen.findByText('Corner Bento');
  await app.setOffline(true);

  await pressButton('Save Corner Bento to favourites');
  await openTab('Favourites');
  expect(await screen.findByTestId('favourite-list')).toHaveTextContent(/Corner Bento/);
  expect(app.server.listFavouriteIds(app.userId)).toEqual([]);
  await app.setOffline(false);

  await waitFor(() => expect(app.server.listFavouriteIds(app.userId)).toEqual([shop.id]));
});

it('8. hides a truck with no stop today from Nearby, and says so in Favourites', async () => {
  const truck = buildTruck({ name: 'Spice Wagon', stops: [buildStop({ date: '2027-01-14' })] });
  await renderApp({
    listings: [truck, buildShop({ name: 'Corner Bento' })],
    isSignedIn: true,
    prepare: ({ server, userId }) => server.addFavourites(userId, truck),
  });

  await screen.findByText('Corner Bento');
  expect(screen.queryByText('Spice Wagon')).toBeNull();
  await openTab('Favourites');

  expect(await screen.findByRole('button', { name: /No stop today/ })).toHaveTextContent(
    /Spice Wagon/,
  );
});

it('11. removes a deleted listing from Favourites at the next refresh', async () => {
  const shop = buildShop({ name: 'Corner Bento' });
  const app = await renderApp({
    isSignedIn: true,
    route: 'Favourites',
    prepare({ server, userId }) {
      server.addListings({ ...shop, ownerId: server.signIn('owner@example.com').user.id });
      server.addFavourites(userId, shop);
    },
  });
  await screen.findByText('Corner Bento');

  const operator = createTestClient(app.server, app.server.signIn('owner@example.com'));
  await operator.deleteListing(shop.id);
  await app.returnToForeground();

  expect(await screen.findByText('Tap the heart on any shop to save it.')).toBeVisible();
  expect(screen.queryByText('Corner Bento')).toBeNull();
});
