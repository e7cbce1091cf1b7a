import type { Listing } from '@takeout/domain/listing/listing';
import { NOON } from '@takeout/domain/test/factories';
import type { Clock } from '@takeout/domain/time/clock';
import type { Fetch } from '../../src/services/services';
import { accountRoutes } from './account-routes';
import { authRoutes } from './auth-routes';
import { listingRoutes } from './listing-routes';
import { createNetworkFaults } from './network-faults';
import { photoRoutes } from './photo-routes';
import { handleRequest, type ServerRequest } from './router';
import { scheduleRoutes } from './schedule-routes';
import { searchRoutes } from './search-routes';
import { createServerState, deleteListing, findOrCreateUser, issueSession } from './server-state';

const ROUTES = {
  ...authRoutes,
  ...accountRoutes,
  ...searchRoutes,
  ...listingRoutes,
  ...scheduleRoutes,
  ...photoRoutes,
};

function parseRequest(url: string, { method, headers, body }: RequestInit): ServerRequest {
  const { pathname, searchParams } = new URL(url);
  return {
    route: `${method} ${pathname}`,
    query: Object.fromEntries(searchParams),
    body: typeof body === 'string' ? JSON.parse(body) : body,
    accessToken: new Headers(headers).get('Authorization')?.replace('Bearer ', ''),
  };
}

/** The API as a `fetch` function over Maps. The contract suite keeps it equal to the real server. */
export function createInMemoryServer(clock: Clock = { now: () => NOON }) {
  const state = createServerState();
  const faults = createNetworkFaults();
  const requests: ServerRequest[] = [];

  const fetch: Fetch = (url, init = {}) => {
    const request = parseRequest(url, init);
    requests.push(request);
    return faults.deliverRequest(request.route, () =>
      handleRequest(ROUTES, state, request, clock.now()),
    );
  };

  return {
    apiUrl: 'https://api.takeout.test',
    fetch,
    state,
    ...faults.controls,

    /** Every attempt whose method and path start with `prefix`, failed ones included. */
    listRequests: (prefix = '') => requests.filter(({ route }) => route.startsWith(prefix)),

    /** Inserts each listing, or replaces the one with its id. */
    addListings(...listings: Listing[]) {
      for (const listing of listings) state.listings.set(listing.id, listing);
    },
    deleteListing: (listingId: string) => deleteListing(state, listingId),

    /** Creates the user if needed, and returns a new session. */
    signIn: (email = 'aki@example.com') =>
      issueSession(state, findOrCreateUser(state, email, clock.now()), clock.now()),
    getLastCode: () => state.sentCodes.at(-1)?.code ?? '',
    expireAccessTokens: () => state.accessTokens.clear(),
    revokeSessions: () => state.userIdsByRefreshToken.clear(),

    addFavourites(userId: string, ...listings: { id: string }[]) {
      state.favourites.push(...listings.map(({ id }) => ({ userId, listingId: id })));
    },
    listFavouriteIds: (userId: string) =>
      state.favourites.filter((row) => row.userId === userId).map((row) => row.listingId),
  };
}

export type InMemoryServer = ReturnType<typeof createInMemoryServer>;
