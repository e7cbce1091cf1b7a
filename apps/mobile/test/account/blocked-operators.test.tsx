import { buildShop } from '@takeout/domain/test/factories';
import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/press-button';
import { openTab, renderApp } from '../support/render-app';

const shop = buildShop({ name: 'Corner Bento' });

async function blockOperatorOfFavourite() {
  const app = await renderApp({
    listings: [shop, buildShop({ name: 'Sushi Minato' })],
    isSignedIn: true,
    route: { name: 'ListingDetail', params: { listingId: shop.id } },
    prepare: ({ server, userId }) => server.addFavourites(userId, shop),
  });
  await pressButton('Block this operator');
  await app.answerDialog(true);
  return app;
}

it("hides a blocked operator's listing from Favourites", async () => {
  const app = await blockOperatorOfFavourite();

  await app.restart('Favourites');

  expect(await screen.findByText('No favourites yet')).toBeVisible();
});

it('shows the listings again after unblocking', async () => {
  const app = await blockOperatorOfFavourite();
  await app.restart('Account');

  await pressButton('Blocked operators');
  await pressButton('Unblock the operator of Corner Bento');
  await screen.findByText('Nobody is blocked');
  await pressButton('Back');
  await openTab('Nearby');

  expect(await screen.findByText('Corner Bento')).toBeVisible();
});
