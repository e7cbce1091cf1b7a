import { expect, it } from 'vitest';
import { PRODUCTION_LOGGER_OPTIONS } from '../../src/http/logging';
import { EMAIL, receiveCode, requestCode, verifyCode } from '../auth/sign-in-requests';
import { setUpTestServer } from '../support/set-up-test-server';
import { createTestClient } from '../support/test-client';
import type { TestServerOptions } from '../support/test-server';

async function setUpLoggedServer(options?: TestServerOptions) {
  const lines: string[] = [];
  const stream = { write: (line: string) => void lines.push(line) };
  const logger = { ...PRODUCTION_LOGGER_OPTIONS, stream };
  return { ...(await setUpTestServer({ ...options, logger })), lines };
}

it('logs one line with the route and status of a request', async () => {
  const { guest, lines } = await setUpLoggedServer();

  await guest.get('/me');

  expect(lines.map((line) => JSON.parse(line))).toMatchObject([
    { req: { method: 'GET', route: '/me' }, res: { statusCode: 401 } },
  ]);
});

it.each(['/listings', '/places/search', '/unknown'])(
  'logs no coordinates, search text or IP for %s',
  async (url) => {
    const { guest, lines } = await setUpLoggedServer();
    const query = { lat: '35.658', lng: '139.7016', q: 'karaage' };

    await guest.sendRequest({ url, query, remoteAddress: '192.0.2.1' });

    expect(lines).toHaveLength(1);
    expect(lines[0]).not.toMatch(/35\.658|139\.7016|karaage|192\.0\.2\.1/);
  },
);

it('logs no address, code or token of a sign-in', async () => {
  const testServer = await setUpLoggedServer();

  const code = await receiveCode(testServer);
  const { accessToken, refreshToken } = (await verifyCode(testServer, code)).json();
  await createTestClient(testServer.server, accessToken).get('/me');

  expect(testServer.lines).toHaveLength(3);
  expect(testServer.lines.join()).not.toMatch(
    new RegExp(`${EMAIL}|"${code}"|${accessToken}|${refreshToken}`),
  );
});

it('logs the code of a mail error without the address that it quotes', async () => {
  const error = Object.assign(new Error(`550 <${EMAIL}> is unknown`), { code: 'EENVELOPE' });
  const testServer = await setUpLoggedServer({ mailer: { sendMail: () => Promise.reject(error) } });

  await requestCode(testServer);

  expect(testServer.lines.join()).toContain('EENVELOPE');
  expect(testServer.lines.join()).not.toContain(EMAIL);
});
