import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/set-up-test-server';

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
