import { CODE_LIFETIME_MINUTES, MAX_ATTEMPTS_PER_CODE } from '@takeout/domain/account/sign-in';
import { buildShop } from '@takeout/domain/test/factories';
import { MINUTE_MS } from '@takeout/domain/time/japan-time';
import { describe, expect, it } from 'vitest';
import { findUser } from '../../src/features/account/user-queries';
import { setUpListings } from '../support/set-up-listings';
import { openPage } from './page-requests';

async function setUpDeletion() {
  const shop = buildShop();
  const testServer = await setUpListings(shop);
  const { email } = testServer.owner.user;

  function submitForm(fields: Record<string, string>) {
    return openPage(testServer.guest, {
      method: 'POST',
      url: '/account/delete?lang=en',
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      payload: new URLSearchParams(fields).toString(),
    });
  }

  return {
    ...testServer,
    shop,
    email,
    submitForm,
    submitCode: (code: string) => submitForm({ email, code, step: 'delete' }),
    hasAccount: async () => (await findUser(testServer.database, 'email', email)) !== undefined,
  };
}

const getWrongCode = (code: string) => (code === '000000' ? '111111' : '000000');

describe('/account/delete', () => {
  it('mails a deletion code in the language of the page, and deletes nothing yet', async () => {
    const { submitForm, email, mailer, hasAccount } = await setUpDeletion();

    await submitForm({ email: ` ${email.toUpperCase()} ` });

    expect(mailer.sentMails).toMatchObject([
      { to: email, subject: expect.stringContaining('delete') },
    ]);
    expect(await hasAccount()).toBe(true);
  });

  it('deletes the account and its listings once the code is entered', async () => {
    const { submitForm, submitCode, email, mailer, hasAccount, guest, shop } =
      await setUpDeletion();
    await submitForm({ email });

    const page = await submitCode(mailer.getLastCode(email));

    expect(page.getText('h1')).toBe('Your account is deleted');
    expect(await hasAccount()).toBe(false);
    expect((await guest.get(`/l/${shop.id}`)).statusCode).toBe(404);
  });

  it('shows the same page for an address without an account', async () => {
    const { submitForm, email } = await setUpDeletion();

    const knownPage = await submitForm({ email });
    const unknownPage = await submitForm({ email: 'nobody@example.com' });

    expect(unknownPage.response.body).toBe(
      knownPage.response.body.replaceAll(email, 'nobody@example.com'),
    );
  });

  it.each([getWrongCode, () => 'abc'])(
    'keeps the account after a wrong code (%#)',
    async (getCode) => {
      const { submitForm, submitCode, email, mailer, hasAccount } = await setUpDeletion();
      await submitForm({ email });

      const page = await submitCode(getCode(mailer.getLastCode(email)));

      expect(page.getText('[role=alert]')).toContain('That code isn’t right');
      expect(await hasAccount()).toBe(true);
    },
  );

  it('refuses an expired code', async () => {
    const { submitForm, submitCode, email, mailer, clock } = await setUpDeletion();
    await submitForm({ email });
    clock.advance(CODE_LIFETIME_MINUTES * MINUTE_MS);

    const page = await submitCode(mailer.getLastCode(email));

    expect(page.getText('[role=alert]')).toContain('expired');
  });

  it('refuses even the right code after too many attempts', async () => {
    const { submitForm, submitCode, email, mailer, hasAccount } = await setUpDeletion();
    await submitForm({ email });
    const code = mailer.getLastCode(email);
    for (let attempt = 0; attempt < MAX_ATTEMPTS_PER_CODE; attempt++)
      await submitCode(getWrongCode(code));

    const page = await submitCode(code);

    expect(page.response.statusCode).toBe(429);
    expect(await hasAccount()).toBe(true);
  });

  it('keeps an invalid address in its field, as text', async () => {
    const { submitForm } = await setUpDeletion();

    const page = await submitForm({ email: '"><b>aki' });

    expect(page.select('input[name=email][aria-invalid=true]').val()).toBe('"><b>aki');
  });

  it('says when the mail could not be sent', async () => {
    const { submitForm, email, mailer } = await setUpDeletion();
    mailer.isAvailable = false;

    const page = await submitForm({ email });

    expect(page.response.statusCode).toBe(503);
    expect(page.getText('[role=alert]')).toContain('couldn’t send');
  });
});
