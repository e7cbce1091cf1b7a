import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/set-up-test-server';

it.each(['GET', 'PATCH', 'DELETE'] as const)('refuses %s /me to a guest', async (method) => {
  const { guest } = await setUpTestServer();

  const response = await guest.sendRequest({ method, url: '/me' });

  expect(response.statusCode).toBe(401);
});

it('saves a trimmed display name', async () => {
  const diner = await (await setUpTestServer()).signIn();

  await diner.patch('/me', { displayName: '　あき ' });

  expect((await diner.get('/me')).json().displayName).toBe('あき');
});

it('changes no field but the display name', async () => {
  const diner = await (await setUpTestServer()).signIn();

  const response = await diner.patch('/me', { displayName: 'Aki', email: 'other@example.com' });

  expect(response.json()).toEqual({ ...diner.user, displayName: 'Aki' });
});

it("leaves another user's display name unchanged", async () => {
  const { signIn } = await setUpTestServer();
  const [diner, otherDiner] = [await signIn(), await signIn()];

  await diner.patch('/me', { displayName: 'Aki' });

  expect((await otherDiner.get('/me')).json()).toEqual(otherDiner.user);
});

it('refuses a display name of 61 characters', async () => {
  const diner = await (await setUpTestServer()).signIn();

  const response = await diner.patch('/me', { displayName: 'あ'.repeat(61) });

  expect(response.json().error.fields).toEqual({ displayName: 'too_long' });
});
