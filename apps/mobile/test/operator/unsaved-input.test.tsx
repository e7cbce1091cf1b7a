import { buildShop } from '@takeout/domain/test/factories';
import { screen } from '@testing-library/react-native';
import { writeStoredSession } from '../../src/state/session/session-storage';
import { pressButton } from '../support/press-button';
import { renderApp, type TestApp } from '../support/render-app';
import { completeSignIn } from '../support/sign-in-steps';
import { pickValue, renderEditor, typeText } from './editor-steps';

const DESCRIPTION_LABEL = 'Description (optional)';
const DESCRIPTION = 'Made to order';

async function typeDescription() {
  const app = await renderEditor(buildShop(), ['Basics']);
  await typeText(DESCRIPTION_LABEL, DESCRIPTION);
  return app;
}

async function restartAs(app: TestApp, email: string) {
  await writeStoredSession(app.services.secureStorage, app.server.signIn(email));
  await app.restart({ name: 'ListingEditor' });
}

describe('leaving', () => {
  it('stays on the form when the operator keeps editing', async () => {
    const app = await typeDescription();
    await pressButton('Back');

    const dialog = await app.answerDialog(false);

    expect(dialog.title).toBe('Discard your changes?');
    expect(screen.getByLabelText(DESCRIPTION_LABEL)).toHaveDisplayValue(DESCRIPTION);
  });

  it('forgets input that the operator discards', async () => {
    const app = await typeDescription();
    await pressButton('Back');

    await app.answerDialog(true);
    await pressButton('Basics');

    expect(screen.getByLabelText(DESCRIPTION_LABEL)).toHaveDisplayValue('');
  });

  it('does not ask when the change was reverted', async () => {
    await typeDescription();
    await typeText(DESCRIPTION_LABEL, '');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Preview' })).toBeOnTheScreen();
  });

  it('leaves no draft after a save', async () => {
    await typeDescription();

    await pressButton('Save');

    await screen.findByRole('button', { name: 'Preview' });
    expect(screen.queryByText('Unsaved changes')).toBeNull();
  });
});

describe('offline', () => {
  it('disables the editor', async () => {
    const app = await typeDescription();

    await app.setOffline(true);

    expect(screen.getByText(/You’re offline, so editing is paused/)).toBeOnTheScreen();
    expect(screen.getByLabelText(DESCRIPTION_LABEL)).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('saves the kept input after reconnecting', async () => {
    const app = await typeDescription();
    await app.setOffline(true);
    await app.setOffline(false);

    await pressButton('Save');

    await app.expectSaved({ description: DESCRIPTION });
  });

  it('keeps the input of an operator who leaves', async () => {
    const app = await typeDescription();
    await app.setOffline(true);
    await pressButton('Back');
    await app.answerDialog(true);

    await app.setOffline(false);
    await pressButton('Basics');

    expect(screen.getByLabelText(DESCRIPTION_LABEL)).toHaveDisplayValue(DESCRIPTION);
  });
});

describe('restart', () => {
  it('marks the section that has unsaved input', async () => {
    const app = await typeDescription();

    await app.restart(app.route);

    expect(await screen.findByRole('button', { name: 'Unsaved changes' })).toHaveTextContent(
      /^Basics/,
    );
  });

  it('restores typed text', async () => {
    const app = await typeDescription();

    await app.restart(app.route);
    await pressButton('Basics');

    expect(screen.getByLabelText(DESCRIPTION_LABEL)).toHaveDisplayValue(DESCRIPTION);
  });

  it('restores picked hours', async () => {
    const app = await renderEditor(buildShop(), ['Opening hours']);
    await pickValue(/^Closes,/, '14:00');

    await app.restart(app.route);
    await pressButton('Opening hours');

    expect(screen.getByRole('button', { name: 'Closes, 14:00' })).toBeOnTheScreen();
  });
});

describe('accounts', () => {
  async function typeNewListingName() {
    const app = await renderApp({ isSignedIn: true, route: { name: 'ListingEditor' } });
    await typeText('Name', 'Naan Stand');
    return app;
  }

  it('restores the input after an expired session and a new sign-in', async () => {
    const app = await typeNewListingName();
    app.server.expireAccessTokens();
    app.server.revokeSessions();
    await pressButton('Continue');

    await pressButton('Sign in');
    await completeSignIn(app);

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Naan Stand');
  });

  it('does not show the input to another user', async () => {
    const app = await typeNewListingName();

    await restartAs(app, 'other@example.com');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
  });

  it('clears the input on a deliberate sign-out', async () => {
    const app = await typeNewListingName();
    await app.restart('Account');
    await pressButton('Sign out');
    await app.answerDialog(true);
    await screen.findByRole('button', { name: 'Sign in' });

    await restartAs(app, 'aki@example.com');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
  });
});
