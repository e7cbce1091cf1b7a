import { randomUUID } from 'node:crypto';
import { NOON } from '@takeout/domain/test/factories';
import { createTestServer } from '@takeout/server/test/support/test-server';
import { onTestFinished } from 'vitest';
import { createFakeClock } from '../../dev/fake-clock';
import { createInMemoryServer } from '../in-memory-server/in-memory-server';
import { createTestClient } from '../support/create-test-client';

/** The gazetteer of the in-memory server holds this one entry of the bundled gazetteer. */
const SHIBUYA_STATION = {
  name: '渋谷駅',
  city: '東京都渋谷区',
  country: 'Japan',
  lat: 35.6585,
  lng: 139.7013,
  placeType: 'station',
  romanizedName: 'Shibuya Station',
  romanizedCity: 'Shibuya, Tokyo',
} as const;

async function startInMemoryServer() {
  const clock = createFakeClock(NOON);
  const { apiUrl, fetch, state, getLastCode } = createInMemoryServer(clock);
  state.places.push(SHIBUYA_STATION);
  return {
    apiUrl,
    fetch,
    clock,
    getLastCode: (_email: string) => getLastCode(),
  };
}

async function startRealServer(): ReturnType<typeof startInMemoryServer> {
  const { listen, close, clock, mailer } = await createTestServer();
  onTestFinished(close);
  return {
    apiUrl: await listen(),
    fetch,
    clock,
    getLastCode: mailer.getLastCode,
  };
}

function createSetUp(startServer: typeof startInMemoryServer) {
  return async () => {
    const server = await startServer();
    const guest = createTestClient(server);

    async function signIn(email = `${randomUUID()}@example.com`) {
      await guest.requestCode(email, 'en');
      return createTestClient(server, await guest.verifyCode(email, server.getLastCode(email)));
    }

    return { ...server, guest, signIn };
  };
}

/** Each `setUp` starts an empty server whose clock stands at `NOON`. */
export const BACKENDS = [
  { name: 'in-memory server', setUp: createSetUp(startInMemoryServer) },
  { name: 'real server', setUp: createSetUp(startRealServer) },
];
