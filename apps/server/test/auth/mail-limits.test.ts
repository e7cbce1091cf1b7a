import { MINUTE_MS } from '@takeout/domain/time/japan-time';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/set-up-test-server';
import type { TestServer } from '../support/test-server';
import { receiveCode, requestCode, verifyCode } from './sign-in-requests';

async function requestFiveCodesInFiveMinutes(testServer: TestServer) {
  for (let minute = 0; minute < 5; minute++) {
    await requestCode(testServer);
    testServer.clock.advance(MINUTE_MS);
  }
}

it('accepts a repeat within 60 s and sends nothing', async () => {
  const testServer = await setUpTestServer();
  await requestCode(testServer);
  testServer.clock.advance(MINUTE_MS - 1);

  const response = await requestCode(testServer);

  expect(response.statusCode).toBe(204);
  expect(testServer.mailer.sentMails).toHaveLength(1);
});

it('sends one mail for concurrent requests', async () => {
  const testServer = await setUpTestServer();

  await Promise.all(
    [1, 2, 3, 4, 5].map((host) => requestCode(testServer, { ip: `192.0.2.${host}` })),
  );

  expect(testServer.mailer.sentMails).toHaveLength(1);
});

it('refuses a sixth mail in an hour and says when to retry', async () => {
  const testServer = await setUpTestServer();
  await requestFiveCodesInFiveMinutes(testServer);

  const response = await requestCode(testServer);

  expect(response.statusCode).toBe(429);
  expect(response.headers['retry-after']).toBe(String(55 * 60));
});

it('sends again when the first of five mails is an hour old', async () => {
  const testServer = await setUpTestServer();
  await requestFiveCodesInFiveMinutes(testServer);
  testServer.clock.advance(55 * MINUTE_MS);

  await requestCode(testServer);

  expect(testServer.mailer.sentMails).toHaveLength(6);
});

it('sends 100 mails an hour for the IPs of one IPv6 subscriber', async () => {
  const testServer = await setUpTestServer();

  await Promise.all(
    Array.from({ length: 105 }, (_, index) =>
      requestCode(testServer, { email: `user${index}@example.com`, ip: `2001:db8::${index}` }),
    ),
  );

  expect(testServer.mailer.sentMails).toHaveLength(100);
});

it('reports a mail that could not be sent', async () => {
  const testServer = await setUpTestServer();
  testServer.mailer.isAvailable = false;

  const response = await requestCode(testServer);

  expect([response.statusCode, response.json().error.code]).toEqual([503, 'mail_unavailable']);
});

it('does not start the resend interval with a mail that could not be sent', async () => {
  const testServer = await setUpTestServer();
  testServer.mailer.isAvailable = false;
  await requestCode(testServer);
  testServer.mailer.isAvailable = true;

  await requestCode(testServer);

  expect(testServer.mailer.sentMails).toHaveLength(1);
});

it('keeps the previous code valid when a resend fails', async () => {
  const testServer = await setUpTestServer();
  const code = await receiveCode(testServer);
  testServer.clock.advance(MINUTE_MS);
  testServer.mailer.isAvailable = false;
  await requestCode(testServer);

  const response = await verifyCode(testServer, code);

  expect(response.statusCode).toBe(200);
});
