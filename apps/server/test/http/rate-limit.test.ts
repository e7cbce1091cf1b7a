import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/set-up-test-server';

it('refuses the requests of an IP beyond the limit, across routes', async () => {
  const { guest } = await setUpTestServer({ config: { rateLimitPerMinute: 1 } });
  await guest.get('/health');

  const response = await guest.get('/me');

  expect([response.statusCode, response.json().error.code]).toEqual([429, 'rate_limited']);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

it.each([
  ['counts each forwarded IP of a trusted proxy', 'loopback', 200],
  ['ignores X-Forwarded-For without a trusted proxy', undefined, 429],
])('%s', async (_, trustProxy, expectedStatus) => {
  const { guest } = await setUpTestServer({ config: { rateLimitPerMinute: 1, trustProxy } });
  await guest.sendRequest({ url: '/health', headers: { 'x-forwarded-for': '192.0.2.1' } });

  const response = await guest.sendRequest({
    url: '/health',
    headers: { 'x-forwarded-for': '192.0.2.2' },
  });

  expect(response.statusCode).toBe(expectedStatus);
});
