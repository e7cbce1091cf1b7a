import { buildShop, buildTruck } from '@takeout/domain/test/factories';
import fc from 'fast-check';
import type { RouteOptions } from 'fastify';
import { afterAll, describe, expect, it } from 'vitest';
import { addOwnedListings } from '../support/listing-fixtures';
import { createTestServer } from '../support/test-server';
import { getMalformedRequests, toInjectOptions } from './malformed-requests';
import { buildValidRequest, listRoutes } from './valid-requests';

const TOTAL_REQUEST_COUNT = 10_000;

const testServer = await createTestServer();
afterAll(testServer.close);
const routes = await listRoutes(testServer.server);

/** Each test gets an owner and a listing of its own, because some routes delete them. */
async function setUpValidRequest(route: RouteOptions) {
  const listing = route.url.includes('/stops') ? buildTruck() : buildShop();
  const owner = await addOwnedListings(testServer, [listing]);
  return { owner, parts: buildValidRequest(route, listing) };
}

describe.each(routes)('$method $url', (route) => {
  it('accepts the input from which the malformed requests derive', async () => {
    const { owner, parts } = await setUpValidRequest(route);

    const response = await owner.sendRequest(toInjectOptions(route, parts));

    expect(response.body).not.toContain('invalid_input');
  });

  it('answers no malformed request with a server error', async () => {
    const { owner, parts } = await setUpValidRequest(route);

    await fc.assert(
      fc.asyncProperty(getMalformedRequests(route, parts), async (request) => {
        expect((await owner.sendRequest(request)).statusCode).toBeLessThan(500);
      }),
      { numRuns: Math.ceil(TOTAL_REQUEST_COUNT / routes.length), endOnFailure: true },
    );
  });
});
