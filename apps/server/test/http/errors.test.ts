import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/set-up-test-server';

it.each([
  ['malformed JSON', 'application/json', '{"email":', 400, 'invalid_input'],
  ['an empty body', 'application/json', '', 400, 'invalid_input'],
  ['another content type', 'application/xml', '<email/>', 400, 'invalid_input'],
  [
    'a body over 512 KB',
    'application/json',
    `"${'a'.repeat(512 * 1024)}"`,
    413,
    'payload_too_large',
  ],
])('answers %s in the error format', async (_, contentType, payload, status, code) => {
  const { guest } = await setUpTestServer();

  const response = await guest.sendRequest({
    method: 'POST',
    url: '/auth/code',
    headers: { 'content-type': contentType },
    payload,
  });

  expect([response.statusCode, response.json().error.code]).toEqual([status, code]);
});

it.each([
  ['/unknown', 'not_found'],
  ['/listings/%E0%A4%A', 'invalid_input'],
])('answers the path %s with %s', async (url, expectedCode) => {
  const { guest } = await setUpTestServer();

  const response = await guest.get(url);

  expect(response.json().error.code).toBe(expectedCode);
});

it('discloses nothing of an unexpected error', async () => {
  const { database, signIn } = await setUpTestServer({ logger: false });
  const diner = await signIn();
  await database.schema.dropTable('accessTokens').execute();

  const response = await diner.get('/me');

  expect(response.json()).toEqual({
    error: { code: 'internal_error', message: 'Internal server error' },
  });
});
