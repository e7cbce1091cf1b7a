import { gunzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/set-up-test-server';

it('compresses a large response', async () => {
  const { guest } = await setUpTestServer();
  const url = '/openapi.json';

  const response = await guest.sendRequest({ url, headers: { 'accept-encoding': 'gzip' } });

  expect(gunzipSync(response.rawPayload).toString()).toBe((await guest.get(url)).body);
});
