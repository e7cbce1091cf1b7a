import { MAX_ATTEMPTS_PER_CODE } from '@takeout/domain/account/sign-in';
import { parseJapanTime } from '@takeout/domain/time/japan-time';
import { TODAY } from '@takeout/domain/test/factories';
import { describe, expect, it } from 'vitest';
import { BACKENDS } from './backends';

const EMAIL = 'aki@example.com';

function getOtherCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}

describe.each(BACKENDS)('sign-in on the $name', ({ setUp }) => {
  async function setUpWithCode() {
    const backend = await setUp();
    await backend.guest.requestCode(EMAIL, 'en');
    return { ...backend, code: backend.getLastCode(EMAIL) };
  }

  it('exchanges the mailed code for the session of a new diner', async () => {
    const { guest, code } = await setUpWithCode();

    const { user } = await guest.verifyCode(' Aki@Example.com ', code);

    expect(user).toMatchObject({
      email: EMAIL,
      displayName: '',
      role: 'diner',
      termsAcceptedAt: null,
    });
  });

  it('names the field of a malformed address', async () => {
    const { guest } = await setUp();

    await expect(guest.requestCode('aki', 'en')).rejects.toMatchObject({
      code: 'invalid_input',
      fields: { email: 'invalid_email' },
    });
  });

  it('keeps the code when another is requested within a minute', async () => {
    const { guest, code, getLastCode } = await setUpWithCode();

    await guest.requestCode(EMAIL, 'en');

    expect(getLastCode(EMAIL)).toBe(code);
  });

  it('refuses a wrong code', async () => {
    const { guest, code } = await setUpWithCode();

    await expect(guest.verifyCode(EMAIL, getOtherCode(code))).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });

  it('reports a used code as expired', async () => {
    const { guest, code } = await setUpWithCode();

    await guest.verifyCode(EMAIL, code);

    await expect(guest.verifyCode(EMAIL, code)).rejects.toMatchObject({ code: 'code_expired' });
  });

  it('expires a code after ten minutes', async () => {
    const { guest, code, clock } = await setUpWithCode();

    clock.setTime(parseJapanTime(`${TODAY} 12:10`));

    await expect(guest.verifyCode(EMAIL, code)).rejects.toMatchObject({ code: 'code_expired' });
  });

  it('refuses the right code after five wrong ones, and names the wait until a resend', async () => {
    const { guest, code } = await setUpWithCode();

    for (let attempt = 0; attempt < MAX_ATTEMPTS_PER_CODE; attempt++) {
      await guest.verifyCode(EMAIL, getOtherCode(code)).catch(() => undefined);
    }

    await expect(guest.verifyCode(EMAIL, code)).rejects.toMatchObject({
      code: 'too_many_attempts',
      retryAfterSeconds: 60,
    });
  });

  it('replaces an expired access token and keeps the refresh token', async () => {
    const { signIn, clock } = await setUp();
    const diner = await signIn();
    const firstSession = diner.session;
    clock.setTime(parseJapanTime(`${TODAY} 12:15`));

    await diner.getUser();

    expect(diner.session?.accessToken).not.toBe(firstSession?.accessToken);
    expect(diner.session?.refreshToken).toBe(firstSession?.refreshToken);
  });

  it('revokes both tokens on sign-out', async () => {
    const { guest, signIn } = await setUp();
    const diner = await signIn();

    await guest.signOut(diner.session?.refreshToken ?? '');

    await expect(diner.getUser()).rejects.toMatchObject({ code: 'unauthorized' });
    expect(diner.session).toBeNull();
  });
});
