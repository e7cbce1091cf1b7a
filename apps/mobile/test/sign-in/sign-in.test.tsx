import { MAX_ATTEMPTS_PER_CODE } from '@takeout/domain/account/sign-in';
import { buildShop, NOON } from '@takeout/domain/test/factories';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../support/press-button';
import { openTab, renderApp, type RenderAppOptions } from '../support/render-app';
import { completeSignIn, enterCode, submitEmail } from '../support/sign-in-steps';

const WRONG_CODE = '000000';

function addSeconds(seconds: number) {
  return new Date(NOON.getTime() + seconds * 1000);
}

async function openEmailStep(options: RenderAppOptions = {}) {
  const app = await renderApp({ route: 'Account', ...options });
  await pressButton('Sign in');
  return app;
}

async function openCodeStep() {
  const app = await openEmailStep();
  await submitEmail();
  await screen.findByText('Check your email');
  return app;
}

describe('the email step', () => {
  it('accepts an address with spaces, capitals and a full-width at sign', async () => {
    await openEmailStep();

    await submitEmail(' Aki＠Example.com ');

    expect(await screen.findByText('Enter the code sent to aki@example.com.')).toBeVisible();
  });

  it.each([
    ['', 'Enter your email address.'],
    ['aki@example', 'Enter an email address such as name@example.com.'],
  ])('refuses %j without a request', async (email, expectedMessage) => {
    const { server } = await openEmailStep();

    await submitEmail(email);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(server.listRequests('POST /auth')).toEqual([]);
  });

  it("requests the mail in the app's language", async () => {
    const { server } = await renderApp({ route: { name: 'SignIn' }, language: 'ja' });

    fireEvent.changeText(await screen.findByLabelText('メールアドレス'), 'aki@example.com');
    await pressButton('コードを送信');

    await screen.findByText('メールをご確認ください');
    expect(server.state.sentCodes).toMatchObject([{ locale: 'ja' }]);
  });

  it('says that sign-in is unavailable when the server is unreachable', async () => {
    const app = await openEmailStep();
    await app.setOffline(true);

    await submitEmail();

    expect(await screen.findByText('Sign-in unavailable, try again')).toBeVisible();
  });

  it('says how long to wait at an hourly or daily limit', async () => {
    const error = { code: 'too_many_attempts', message: '' };
    const response = { status: 429, headers: { 'Retry-After': '1500' } };
    const fetch = async () => new Response(JSON.stringify({ error }), response);
    await openEmailStep({ services: { fetch } });

    await submitEmail();

    expect(await screen.findByText('Too many attempts. Try again in 25 minutes.')).toBeVisible();
  });
});

describe('the code step', () => {
  it('offers one-time-code autofill', async () => {
    await openCodeStep();

    expect(screen.getByLabelText('6-digit code')).toHaveProp('autoComplete', 'one-time-code');
  });

  it('signs in for good with a pasted code', async () => {
    const app = await openCodeStep();

    await enterCode(app.server.getLastCode().replace(/^.../, '$& '));
    await screen.findByRole('button', { name: 'Sign out' });
    await app.restart('Account');

    expect(await screen.findByText('aki@example.com')).toBeVisible();
    expect(screen.queryByText('Check your email')).toBeNull();
  });

  it('accepts the right code after a wrong one', async () => {
    const { server } = await openCodeStep();

    await enterCode(WRONG_CODE);
    expect(await screen.findByText(/That code isn’t right/)).toBeVisible();
    await enterCode(server.getLastCode());

    expect(await screen.findByRole('button', { name: 'Sign out' })).toBeVisible();
  });

  it('asks for a new code after too many attempts', async () => {
    await openCodeStep();

    for (let attempt = 0; attempt < MAX_ATTEMPTS_PER_CODE; attempt++) {
      await enterCode(WRONG_CODE);
      await screen.findByText(/That code isn’t right/);
      await enterCode('0');
    }
    await enterCode(WRONG_CODE);

    expect(await screen.findByText('Too many attempts. Ask for a new code.')).toBeVisible();
  });

  it('replaces an expired code', async () => {
    const app = await openCodeStep();
    await app.returnToForeground(addSeconds(600));

    await enterCode(app.server.getLastCode());
    expect(await screen.findByText(/That code has expired/)).toBeVisible();
    await pressButton('Send a new code');
    await screen.findByText('Resend in 60 s');
    await enterCode(app.server.getLastCode());

    expect(await screen.findByRole('button', { name: 'Sign out' })).toBeVisible();
  });

  it('offers a new code when the response to the right one is lost', async () => {
    const app = await openCodeStep();
    await app.returnToForeground(addSeconds(60));
    app.server.loseResponses('POST /auth/verify', 1);

    await enterCode(app.server.getLastCode());

    expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeVisible();
  });

  it('keeps the typed code for a retry when the server is unreachable', async () => {
    const app = await openCodeStep();
    await app.setOffline(true);
    await enterCode(app.server.getLastCode());
    await screen.findByText('Sign-in unavailable, try again');

    await app.setOffline(false);
    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Sign out' })).toBeVisible();
  });

  it('counts the time in the mail app towards the resend', async () => {
    const app = await openCodeStep();

    await app.returnToForeground(addSeconds(18));
    expect(await screen.findByText('Resend in 42 s')).toBeVisible();
    await app.returnToForeground(addSeconds(60));

    expect(await screen.findByRole('button', { name: 'Resend code' })).toBeVisible();
  });

  it('returns to the typed address on "Change email"', async () => {
    await openCodeStep();

    await pressButton('Change email');

    expect(await screen.findByLabelText('Email address')).toHaveDisplayValue('aki@example.com');
  });

  it('is not reopened after a restart once the code has expired', async () => {
    const app = await openCodeStep();

    app.services.clock.setTime(addSeconds(600));
    await app.restart('Account');

    expect(await screen.findByText('Welcome')).toBeVisible();
    expect(screen.queryByText('Check your email')).toBeNull();
  });
});

describe("a guest's tap on a heart", () => {
  const shop = buildShop({ name: 'Corner Bento' });

  async function tapHeartAndRequestCode() {
    const app = await renderApp({ listings: [shop] });
    await pressButton('Save Corner Bento to favourites');
    await submitEmail();
    await screen.findByText('Corner Bento will then be in your favourites.');
    return app;
  }

  it('is applied even when the OS ends the app while the user reads the mail', async () => {
    const app = await tapHeartAndRequestCode();

    await app.restart();
    await enterCode(app.server.getLastCode());

    expect(await screen.findByLabelText('Remove Corner Bento from favourites')).toBeVisible();
  });

  it('is discarded when the sheet is closed', async () => {
    const app = await tapHeartAndRequestCode();

    await pressButton('Close');
    await openTab('Favourites');
    await pressButton('Sign in');
    await completeSignIn(app);

    expect(await screen.findByText('Tap the heart on any shop to save it.')).toBeVisible();
  });
});
