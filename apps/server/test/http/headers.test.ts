import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/set-up-test-server';

it('sends security headers', async () => {
  const { guest } = await setUpTestServer();

  const { headers } = await guest.get('/health');

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
  });
});

it('grants no other origin access to its responses', async () => {
  const { guest } = await setUpTestServer();

  const { headers } = await guest.sendRequest({
    url: '/health',
    headers: { origin: 'https://other.example' },
  });

  expect(headers).not.toHaveProperty('access-control-allow-origin');
});
