import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/set-up-test-server';

it('describes its routes in OpenAPI', async () => {
  const { guest } = await setUpTestServer();

  const response = await guest.get('/openapi.json');

  expect(response.json().paths).toHaveProperty(['/health', 'get']);
});
