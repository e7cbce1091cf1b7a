import type { TestServer } from '../support/test-server';

export const EMAIL = 'aki@example.com';

interface RequestOptions {
  email?: string;
  ip?: string;
}

export function requestCode({ guest }: TestServer, { email = EMAIL, ip }: RequestOptions = {}) {
  const payload = { email };
  return guest.sendRequest({ method: 'POST', url: '/auth/code', payload, remoteAddress: ip });
}

/** Requests a code and reads it from the mail. */
export async function receiveCode(testServer: TestServer, options: RequestOptions = {}) {
  await requestCode(testServer, options);
  return testServer.mailer.getLastCode(options.email ?? EMAIL);
}

export function verifyCode(
  { guest }: TestServer,
  code: string,
  { email = EMAIL, ip }: RequestOptions = {},
) {
  const payload = { email, code };
  return guest.sendRequest({ method: 'POST', url: '/auth/verify', payload, remoteAddress: ip });
}

export function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}
