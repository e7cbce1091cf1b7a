import { toListingSummary } from '@takeout/domain/listing/listing-responses';
import { buildShop, NOON } from '@takeout/domain/test/factories';
import fc from 'fast-check';
import type { Fetch } from '../../../src/services/services';
import {
  favouriteIdsAtom,
  pendingFavouritesAtom,
} from '../../../src/state/favourites/favourite-atoms';
import { saveSessionAtom, sessionAtom } from '../../../src/state/session/session-atoms';
import { findTokenUser } from '../../in-memory-server/router';
import { createTestDevice } from '../../support/create-test-device';
import { flushPromises } from '../../support/flush-promises';

const EMAILS = ['aki@example.com', 'ren@example.com'];
const SHOPS = [buildShop(), buildShop(), buildShop()];

const EVENTS = [
  'disconnect',
  'reconnect',
  'loseResponses',
  'failRequests',
  'holdResponse',
  'releaseResponses',
  'expireAccessTokens',
  'restart',
  'switchAccount',
] as const;

/** A number is a tap on that shop. The next step starts after `delay` microtasks, or when idle. */
const stepArbitrary = fc.record({
  action: fc.oneof(fc.nat(SHOPS.length - 1), fc.constantFrom(...EVENTS)),
  delay: fc.option(fc.nat(40), { freq: 3 }),
});

async function createSimulation() {
  const { server, startApp, setOnline } = await createTestDevice();
  server.addListings(...SHOPS);
  const expectedIdsByEmail = new Map(EMAILS.map((email) => [email, new Set<string>()]));
  /** Each item is an email, a method and a listing id. */
  const taps = new Set<string>();
  const writes = new Set<string>();
  const releases: (() => void)[] = [];
  const faultRemovers: (() => void)[] = [];

  const fetch: Fetch = (url, init) => {
    const token = new Headers(init?.headers).get('Authorization')?.replace('Bearer ', '');
    const user = findTokenUser(server.state, token, NOON);
    const listingId = url.split('/favourites/')[1];
    if (user && listingId) writes.add(`${user.email} ${init?.method} ${listingId}`);
    return server.fetch(url, init);
  };
  let app = await startApp({ fetch });
  let email = EMAILS[0];

  function signIn(nextEmail: string) {
    email = nextEmail;
    // A session that expires leaves the user's queue on the device, unlike a sign-out.
    app.store.set(sessionAtom, null);
    app.store.set(saveSessionAtom, server.signIn(email));
  }

  function tapShop(index: number) {
    const shop = SHOPS[index];
    const isAdd = !app.store.get(favouriteIdsAtom).has(shop.id);
    if (isAdd) app.favouriteSync.addFavourite(toListingSummary(shop, NOON));
    else app.favouriteSync.removeFavourite(shop.id);
    expectedIdsByEmail.get(email)?.[isAdd ? 'add' : 'delete'](shop.id);
    taps.add(`${email} ${isAdd ? 'PUT' : 'DELETE'} ${shop.id}`);
  }

  const events = {
    disconnect: () => setOnline(false),
    reconnect: () => setOnline(true),
    loseResponses: () => faultRemovers.push(server.loseResponses('', 2)),
    failRequests: () => faultRemovers.push(server.failRequests('', 'service_unavailable', 2)),
    holdResponse: () => releases.push(server.holdResponses('', 1)),
    releaseResponses: () => releases.forEach((release) => release()),
    expireAccessTokens: server.expireAccessTokens,
    restart: async () => (app = await startApp({ fetch })),
    switchAccount: () => signIn(email === EMAILS[0] ? EMAILS[1] : EMAILS[0]),
  };

  /** Ends every fault, syncs the user, and returns what the device and the server then hold. */
  async function syncUser(userEmail: string) {
    for (const endFault of [...faultRemovers, ...releases]) endFault();
    setOnline(true);
    signIn(userEmail);
    await app.favouriteSync.syncFavourites();
    return {
      serverIds: new Set(server.listFavouriteIds(server.signIn(userEmail).user.id)),
      deviceIds: app.store.get(favouriteIdsAtom),
      pendingEntries: app.store.get(pendingFavouritesAtom),
    };
  }

  signIn(email);
  const listShownIds = () => app.store.get(favouriteIdsAtom);
  const listExpectedIds = () => expectedIdsByEmail.get(email);
  return { events, tapShop, syncUser, listShownIds, listExpectedIds, taps, writes };
}

it("delivers each user's last tap, and nothing for another account, in any interleaving", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 40, size: 'max' }), async (steps) => {
      const simulation = await createSimulation();

      for (const { action, delay } of steps) {
        if (typeof action === 'number') simulation.tapShop(action);
        else await simulation.events[action]();
        if (delay === null) await flushPromises();
        for (let tick = 0; tick < (delay ?? 0); tick++) await Promise.resolve();
        expect(simulation.listShownIds()).toEqual(simulation.listExpectedIds());
      }

      for (const email of EMAILS) {
        const outcome = await simulation.syncUser(email);
        const expectedIds = simulation.listExpectedIds();
        expect(outcome).toEqual({
          serverIds: expectedIds,
          deviceIds: expectedIds,
          pendingEntries: [],
        });
      }
      expect([...simulation.writes].filter((write) => !simulation.taps.has(write))).toEqual([]);
    }),
    { numRuns: 100 },
  );
});
