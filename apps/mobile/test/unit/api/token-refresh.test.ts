import { buildShop } from '@takeout/domain/test/factories';
import { createInMemoryServer } from '../../in-memory-server/in-memory-server';
import { createTestClient } from '../../support/create-test-client';
import { flushPromises } from '../../support/flush-promises';

function setUpWithExpiredToken() {
  const server = createInMemoryServer();
  const shop = buildShop();
  const session = server.signIn();
  server.addListings(shop);
  server.expireAccessTokens();
  return { server, shop, session, client: createTestClient(server, session) };
}

it('runs one refresh for concurrent requests', async () => {
  const { server, client } = setUpWithExpiredToken();

  await Promise.all([client.getUser(), client.listFavourites(), client.listOwnListings()]);

  expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
});

it('reuses the new token for a request whose 401 arrives after the refresh', async () => {
  const { server, client } = setUpWithExpiredToken();
  const releaseResponse = server.holdResponses('GET /favourites', 1);
  const favourites = client.listFavourites();
  await client.getUser();

  releaseResponse();
  await favourites;

  expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
});

it('signs nobody out when the response to a refresh is lost', async () => {
  const { server, client, session } = setUpWithExpiredToken();
  server.loseResponses('POST /auth/refresh', 2);

  await expect(client.getUser()).rejects.toMatchObject({ name: 'NetworkError' });

  await expect(client.getUser()).resolves.toEqual(session.user);
});

it.each(['internal_error', 'service_unavailable', 'rate_limited'] as const)(
  'keeps the session when the refresh fails with %s',
  async (code) => {
    const { server, client, session } = setUpWithExpiredToken();
    server.failRequests('POST /auth/refresh', code);

    await expect(client.getUser()).rejects.toMatchObject({ code });

    expect(client.session).toBe(session);
  },
);

it('expires the session when the refresh token is refused', async () => {
  const { server, client } = setUpWithExpiredToken();
  server.revokeSessions();

  await expect(client.getUser()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(client.session).toBeNull();
});

it('loads a listing as a guest when the refresh fails', async () => {
  const { server, client, shop } = setUpWithExpiredToken();
  server.failRequests('POST /auth/refresh');

  await expect(client.getListing(shop.id)).resolves.toMatchObject({ id: shop.id });
});

it('keeps a request with its own account when another user signs in during the refresh', async () => {
  const { server, client, shop, session } = setUpWithExpiredToken();
  const releaseResponse = server.holdResponses('POST /auth/refresh');
  const addition = client.addFavourite(shop.id);
  await flushPromises();
  const otherSession = server.signIn('ren@example.com');
  client.session = otherSession;

  releaseResponse();
  await addition;

  expect(server.state.favourites).toEqual([{ userId: session.user.id, listingId: shop.id }]);
  expect(client.session).toBe(otherSession);
});

it("keeps the new user's session when the previous user's refresh is refused", async () => {
  const { server, client } = setUpWithExpiredToken();
  server.revokeSessions();
  const releaseResponse = server.holdResponses('POST /auth/refresh');
  const request = client.getUser();
  await flushPromises();
  const otherSession = server.signIn('ren@example.com');
  client.session = otherSession;

  releaseResponse();
  await expect(request).rejects.toMatchObject({ code: 'unauthorized' });

  expect(client.session).toBe(otherSession);
});

it('rejects a response that does not match the schema', async () => {
  const client = createTestClient({ apiUrl: '', fetch: async () => new Response('{"id":1}') });

  await expect(client.getListing('id')).rejects.toMatchObject({ name: 'ZodError' });
});
