import { MINUTE_MS } from '@takeout/domain/time/japan-time';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/set-up-test-server';
import { findTablesContaining } from '../support/table-contents';
import { createTestClient } from '../support/test-client';
import { EMAIL, getWrongCode, receiveCode, requestCode, verifyCode } from './sign-in-requests';

it('exchanges the mailed code for a session of a new diner', async () => {
  const testServer = await setUpTestServer();

  const response = await verifyCode(testServer, await receiveCode(testServer));

  const client = createTestClient(testServer.server, response.json().accessToken);
  expect((await client.get('/me')).json()).toMatchObject({ email: EMAIL, role: 'diner' });
});

it('signs a known address in to its existing account', async () => {
  const testServer = await setUpTestServer();
  const { user } = await testServer.signIn(EMAIL);

  const response = await verifyCode(testServer, await receiveCode(testServer));

  expect(response.json().user).toEqual(user);
});

it('gives the same reply for a known and an unknown address', async () => {
  const testServer = await setUpTestServer();
  await testServer.signIn(EMAIL);

  const known = await requestCode(testServer);
  const unknown = await requestCode(testServer, { email: 'unknown@example.com' });

  expect([known.statusCode, known.body]).toEqual([204, '']);
  expect([unknown.statusCode, unknown.body]).toEqual([204, '']);
});

it('accepts the address and the code as people type them', async () => {
  const testServer = await setUpTestServer();
  await requestCode(testServer, { email: ' Aki@Example.com ' });
  const code = testServer.mailer.getLastCode(EMAIL);

  const response = await verifyCode(testServer, `${code.slice(0, 3)} ${code.slice(3)}`, {
    email: 'aki＠example.com',
  });

  expect(response.json().user.email).toBe(EMAIL);
});

it.each([
  ['ja', 'ログイン'],
  ['en', 'sign-in'],
])('writes the mail in the locale %s', async (locale, expectedWord) => {
  const { guest, mailer } = await setUpTestServer();

  await guest.post('/auth/code', { email: EMAIL, locale });

  expect(mailer.sentMails[0]?.subject).toContain(expectedWord);
});

it('names the field of an invalid address', async () => {
  const response = await requestCode(await setUpTestServer(), { email: 'aki@' });

  expect(response.statusCode).toBe(400);
  expect(response.json().error.fields).toEqual({ email: 'invalid_email' });
});

it('refuses a wrong code', async () => {
  const testServer = await setUpTestServer();

  const response = await verifyCode(testServer, getWrongCode(await receiveCode(testServer)));

  expect(response.json().error.code).toBe('invalid_code');
});

it('refuses the code of another address', async () => {
  const testServer = await setUpTestServer();

  const response = await verifyCode(testServer, await receiveCode(testServer), {
    email: 'other@example.com',
  });

  expect(response.json().error.code).toBe('code_expired');
});

it.each([
  [10 * MINUTE_MS - 1, 200],
  [10 * MINUTE_MS, 400],
])('answers a code that is %i ms old with %i', async (ageMs, expectedStatus) => {
  const testServer = await setUpTestServer();
  const code = await receiveCode(testServer);
  testServer.clock.advance(ageMs);

  const response = await verifyCode(testServer, code);

  expect(response.statusCode).toBe(expectedStatus);
});

it('accepts only the newest code', async () => {
  const testServer = await setUpTestServer();
  const firstCode = await receiveCode(testServer);
  testServer.clock.advance(MINUTE_MS);
  await requestCode(testServer);

  const response = await verifyCode(testServer, firstCode);

  expect(response.json().error.code).toBe('invalid_code');
});

it('lets exactly one of several concurrent requests use a code', async () => {
  const testServer = await setUpTestServer();
  const code = await receiveCode(testServer);

  const responses = await Promise.all(
    [1, 2, 3, 4, 5].map((host) => verifyCode(testServer, code, { ip: `192.0.2.${host}` })),
  );

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 400, 400, 400, 400]);
});

it('stores neither the address nor the IP of a code request', async () => {
  const testServer = await setUpTestServer();

  await requestCode(testServer, { ip: '192.0.2.1' });

  expect(await findTablesContaining(testServer.database, EMAIL)).toEqual([]);
  expect(await findTablesContaining(testServer.database, '192.0.2.1')).toEqual([]);
});
