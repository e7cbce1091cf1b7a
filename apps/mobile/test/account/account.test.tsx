import { buildShop } from '@takeout/domain/test/factories';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/press-button';
import { actAsync, openTab, renderApp } from '../support/render-app';
import { completeSignIn } from '../support/sign-in-steps';

const shop = buildShop({ name: 'Corner Bento' });

function renderSignedInAccount() {
  return renderApp({
    route: 'Account',
    listings: [shop],
    isSignedIn: true,
    prepare: ({ server, userId }) => server.addFavourites(userId, shop),
  });
}

describe('a guest', () => {
  it('switches the language for good', async () => {
    const app = await renderApp({ route: 'Account' });

    await pressButton(/Language/);
    await pressButton('日本語', 'radio');
    expect(await screen.findByText('ようこそ')).toBeVisible();
    await app.restart('Account');

    expect(await screen.findByText('ようこそ')).toBeVisible();
  });

  it('reaches the dashboard from "My listings" by signing in', async () => {
    const app = await renderApp({ route: 'Account' });

    await pressButton(/My listings/);
    await completeSignIn(app);

    expect(await screen.findByRole('button', { name: 'New listing' })).toBeVisible();
  });

  it.each([
    ['Terms of use', '/terms'],
    ['Privacy policy', '/privacy'],
    ['Help and support', '/support'],
  ])('opens "%s" in the browser', async (name, path) => {
    const { services } = await renderApp({ route: 'Account' });

    await pressButton(name);

    expect(services.linking.openedUrls).toEqual([`${services.apiUrl}${path}?lang=en`]);
  });

  it("reads the data attribution and a package's licence", async () => {
    await renderApp({ route: 'Account' });

    await pressButton('Licences and data');
    expect(await screen.findByText(/© OpenStreetMap contributors/)).toBeVisible();
    await pressButton(/@babel\/runtime/);

    expect(await screen.findByText(/Permission is hereby granted/)).toBeVisible();
  });
});

describe('the display name', () => {
  async function submitName(name: string) {
    await pressButton(/Add your name/);
    fireEvent.changeText(await screen.findByLabelText('Display name'), name);
    await pressButton('Save');
  }

  it('shows on the Account tab after a save', async () => {
    await renderSignedInAccount();

    await submitName(' Aki ');

    expect(await screen.findByText('Aki')).toBeVisible();
  });

  it('is not discarded without a question', async () => {
    const app = await renderSignedInAccount();
    await pressButton(/Add your name/);
    fireEvent.changeText(await screen.findByLabelText('Display name'), 'Aki');

    await pressButton('Back');
    await app.answerDialog(false);

    expect(screen.getByLabelText('Display name')).toBeVisible();
  });

  it('states its limit', async () => {
    await renderSignedInAccount();

    await submitName('あ'.repeat(61));

    expect(await screen.findByText('Use 60 characters or fewer.')).toBeVisible();
  });

  it('is saved by a retry after a failure', async () => {
    const { server } = await renderSignedInAccount();
    server.failRequests('PATCH /me', 'internal_error', 1);

    await submitName('Aki');
    await screen.findByText(/Something went wrong/);
    await pressButton('Save');

    expect(await screen.findByText('Aki')).toBeVisible();
  });
});

describe('sign-out', () => {
  async function removeFavouriteOffline() {
    const app = await renderSignedInAccount();
    await openTab('Favourites');
    await screen.findByText('Corner Bento');
    await app.setOffline(true);
    await pressButton('Remove Corner Bento from favourites');
    await openTab('Account');
    return app;
  }

  it('clears the favourites from the device', async () => {
    const app = await renderSignedInAccount();

    await pressButton('Sign out');
    await app.answerDialog(true);
    await app.restart('Favourites');

    expect(await screen.findByText('Keep your regular spots')).toBeVisible();
  });

  it("hides the user's draft from the guest", async () => {
    const draft = buildShop({ name: 'Naan Stand', status: 'draft' });
    const link = `takeoutfinder://l/${draft.id}`;
    const app = await renderApp({ route: 'Account', ownListings: [draft] });
    await actAsync(() => app.services.linking.emitUrl(link));
    await screen.findByText('Takeout menu');
    await pressButton('Back');
    await pressButton('Sign out');
    await app.answerDialog(true);
    await app.setOffline(true);

    await actAsync(() => app.services.linking.emitUrl(link));

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.queryByText('Takeout menu')).toBeNull();
  });

  it('revokes the session on the server', async () => {
    const app = await renderSignedInAccount();

    await pressButton('Sign out');
    await app.answerDialog(true);

    await waitFor(() => expect(app.server.state.userIdsByRefreshToken.size).toBe(0));
  });

  it('warns of unsent changes, and keeps them when cancelled', async () => {
    const app = await removeFavouriteOffline();

    await pressButton('Sign out');
    const dialog = await app.answerDialog(false);
    await app.setOffline(false);

    expect(dialog.message).toBe('1 change to your favourites hasn’t been sent and will be lost.');
    await waitFor(() => expect(app.server.listFavouriteIds(app.userId)).toEqual([]));
  });

  it('works offline', async () => {
    const app = await removeFavouriteOffline();

    await pressButton('Sign out');
    await app.answerDialog(true);

    expect(await screen.findByText('Welcome')).toBeVisible();
  });
});

describe('account deletion', () => {
  async function requestDeletion() {
    const app = await renderSignedInAccount();
    await pressButton('Delete account');
    await pressButton('Delete my account');
    return app;
  }

  it('deletes the user and returns to a guest’s Account tab', async () => {
    const app = await requestDeletion();

    await app.answerDialog(true);

    expect(await screen.findByText('Welcome')).toBeVisible();
    expect(app.server.state.users.size).toBe(0);
  });

  it('deletes nothing when cancelled', async () => {
    const app = await requestDeletion();

    await app.answerDialog(false);

    expect(app.server.listRequests('DELETE')).toEqual([]);
  });

  it('shows a failure and keeps the session', async () => {
    const app = await requestDeletion();
    await app.setOffline(true);

    await app.answerDialog(true);

    expect(await screen.findByText('Check your connection and try again.')).toBeVisible();
    expect(await app.services.secureStorage.getItem('session')).not.toBeNull();
  });

  it('does not claim success when the session was revoked', async () => {
    const app = await requestDeletion();
    app.server.revokeSessions();

    await app.answerDialog(true);

    expect(await screen.findByText(/We couldn’t confirm the deletion/)).toBeVisible();
  });
});
