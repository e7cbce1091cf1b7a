import { DAY_MS, MINUTE_MS } from '@takeout/domain/time/japan-time';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/set-up-test-server';
import { findTablesContaining } from '../support/table-contents';
import { createTestClient } from '../support/test-client';

it.each([
  [15 * MINUTE_MS - 1, 200],
  [15 * MINUTE_MS, 401],
])('answers an access token that is %i ms old with %i', async (ageMs, expectedStatus) => {
  const { signIn, clock } = await setUpTestServer();
  const diner = await signIn();
  clock.advance(ageMs);

  const response = await diner.get('/me');

  expect(response.statusCode).toBe(expectedStatus);
});

it('refreshes a session whose expired access token is still in the header', async () => {
  const { server, signIn, clock } = await setUpTestServer();
  const diner = await signIn();
  clock.advance(DAY_MS);

  const response = await diner.post('/auth/refresh', { refreshToken: diner.refreshToken });

  const client = createTestClient(server, response.json().accessToken);
  expect((await client.get('/me')).json()).toEqual(diner.user);
});

it('keeps earlier tokens valid after a refresh, whose response may be lost', async () => {
  const { guest, signIn } = await setUpTestServer();
  const { refreshToken, get } = await signIn();

  await guest.post('/auth/refresh', { refreshToken });

  expect((await get('/me')).statusCode).toBe(200);
  expect((await guest.post('/auth/refresh', { refreshToken })).statusCode).toBe(200);
});

it.each([
  [179, 200],
  [180, 401],
])('answers a refresh %i days after the last one with %i', async (dayCount, expectedStatus) => {
  const { guest, signIn, clock } = await setUpTestServer();
  const { refreshToken } = await signIn();
  clock.advance(100 * DAY_MS);
  await guest.post('/auth/refresh', { refreshToken });
  clock.advance(dayCount * DAY_MS);

  const response = await guest.post('/auth/refresh', { refreshToken });

  expect(response.statusCode).toBe(expectedStatus);
});

it('revokes both tokens on sign-out', async () => {
  const { guest, signIn } = await setUpTestServer();
  const { refreshToken, get } = await signIn();

  await guest.post('/auth/sign-out', { refreshToken });

  expect((await get('/me')).statusCode).toBe(401);
  expect((await guest.post('/auth/refresh', { refreshToken })).statusCode).toBe(401);
});

it('keeps the session of another device on sign-out', async () => {
  const { guest, signIn } = await setUpTestServer();
  const phone = await signIn();
  const tablet = await signIn(phone.user.email);

  await guest.post('/auth/sign-out', { refreshToken: phone.refreshToken });

  expect((await tablet.get('/me')).statusCode).toBe(200);
});

it('accepts a sign-out of an unknown session', async () => {
  const { guest } = await setUpTestServer();

  const response = await guest.post('/auth/sign-out', { refreshToken: 'unknown' });

  expect(response.statusCode).toBe(204);
});

it('refuses a refresh token as an access token', async () => {
  const { server, signIn } = await setUpTestServer();
  const { refreshToken } = await signIn();

  const response = await createTestClient(server, refreshToken).get('/me');

  expect(response.statusCode).toBe(401);
});

it.each(['accessToken', 'refreshToken'] as const)('does not store the %s', async (tokenName) => {
  const { database, signIn } = await setUpTestServer();

  const diner = await signIn();

  expect(await findTablesContaining(database, diner[tokenName])).toEqual([]);
});
