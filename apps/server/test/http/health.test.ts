import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/set-up-test-server';

it('reports a healthy server', async () => {
  const { guest } = await setUpTestServer();

  const response = await guest.get('/health');

  expect(response.json()).toEqual({ status: 'ok' });
});
