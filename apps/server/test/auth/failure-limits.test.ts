import { DAY_MS, MINUTE_MS } from '@takeout/domain/time/japan-time';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/set-up-test-server';
import type { TestServer } from '../support/test-server';
import { getWrongCode, receiveCode, verifyCode } from './sign-in-requests';

/** Fails five times on each of two codes. */
async function failTenTimes(testServer: TestServer, ip: string) {
  for (let codeIndex = 0; codeIndex < 2; codeIndex++) {
    const wrongCode = getWrongCode(await receiveCode(testServer));
    for (let attempt = 0; attempt < 5; attempt++) await verifyCode(testServer, wrongCode, { ip });
    testServer.clock.advance(30 * MINUTE_MS);
  }
}

it.each([
  [4, 200],
  [5, 429],
])('answers the correct code after %i failures with %i', async (failureCount, expectedStatus) => {
  const testServer = await setUpTestServer();
  const code = await receiveCode(testServer);
  for (let attempt = 0; attempt < failureCount; attempt++) {
    await verifyCode(testServer, getWrongCode(code));
  }

  const response = await verifyCode(testServer, code);

  expect(response.statusCode).toBe(expectedStatus);
});

it('compares only five of many concurrent attempts', async () => {
  const testServer = await setUpTestServer();
  const wrongCode = getWrongCode(await receiveCode(testServer));

  const responses = await Promise.all(
    Array.from({ length: 20 }, (_, host) =>
      verifyCode(testServer, wrongCode, { ip: `192.0.2.${host}` }),
    ),
  );

  expect(responses.filter(({ statusCode }) => statusCode === 400)).toHaveLength(5);
});

it.each([
  ['the same IP', '192.0.2.1', 429],
  ['another IP', '192.0.2.2', 200],
])('after 10 failures answers a new code from %s (%s) with %i', async (_, ip, expectedStatus) => {
  const testServer = await setUpTestServer();
  await failTenTimes(testServer, '192.0.2.1');

  const response = await verifyCode(testServer, await receiveCode(testServer), { ip });

  expect(response.statusCode).toBe(expectedStatus);
});

it('does not count the failures of one address against another behind the same IP', async () => {
  const testServer = await setUpTestServer();
  await failTenTimes(testServer, '192.0.2.1');
  const options = { email: 'other@example.com', ip: '192.0.2.1' };

  const response = await verifyCode(testServer, await receiveCode(testServer, options), options);

  expect(response.statusCode).toBe(200);
});

it('refuses every IP after 30 failures for one address', async () => {
  const testServer = await setUpTestServer();
  for (const ip of ['192.0.2.1', '192.0.2.2', '192.0.2.3']) await failTenTimes(testServer, ip);

  const response = await verifyCode(testServer, await receiveCode(testServer), { ip: '192.0.2.4' });

  expect(response.json().error.code).toBe('too_many_attempts');
});

it('forgets failures after a day', async () => {
  const testServer = await setUpTestServer();
  await failTenTimes(testServer, '192.0.2.1');
  testServer.clock.advance(DAY_MS);

  const response = await verifyCode(testServer, await receiveCode(testServer), { ip: '192.0.2.1' });

  expect(response.statusCode).toBe(200);
});
