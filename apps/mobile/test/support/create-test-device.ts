import { NOON } from '@takeout/domain/test/factories';
import initSqlJs from 'sql.js';
import { createFakeClock } from '../../dev/fake-clock';
import {
  createFakeAppState,
  createFakeNetwork,
  createFakeSecureStorage,
} from '../../dev/fake-device';
import { createSqlJsDatabase } from '../../dev/sql-js-database';
import { loadAppState, type StateServices } from '../../src/state/app-state';
import { startAppState } from '../../src/state/start-app-state';
import { createInMemoryServer } from '../in-memory-server/in-memory-server';
import { flushPromises } from './flush-promises';

const runningApps = new Set<() => void>();

afterEach(() => runningApps.forEach((stopApp) => stopApp()));

/** A phone that runs the app's state without screens. Its storage outlives each start. */
export async function createTestDevice() {
  const clock = createFakeClock(NOON);
  const server = createInMemoryServer(clock);
  const services = {
    clock,
    apiUrl: server.apiUrl,
    fetch: server.fetch,
    database: createSqlJsDatabase(await initSqlJs()),
    secureStorage: createFakeSecureStorage(),
    network: createFakeNetwork(),
    appState: createFakeAppState(),
  };
  let stopApp = () => {};

  /** Kills the running app, which can then neither send nor write, and starts a new one. */
  async function startApp(overrides: Partial<StateServices> = {}) {
    stopApp();
    let isRunning = true;
    const { fetch, database } = { ...services, ...overrides };
    const appServices: StateServices = {
      ...services,
      ...overrides,
      fetch: (...request) => (isRunning ? fetch(...request) : Promise.reject(new Error('Killed'))),
      database: {
        ...database,
        runTransaction: (task) =>
          isRunning ? database.runTransaction(task) : Promise.reject(new Error('Killed')),
      },
    };
    await flushPromises();
    const app = await loadAppState(appServices);
    const unsubscribe = startAppState(app, appServices);
    stopApp = () => {
      isRunning = false;
      unsubscribe();
    };
    runningApps.add(stopApp);
    return app;
  }

  function setOnline(isOnline: boolean) {
    server.setOffline(!isOnline);
    services.network.setIsConnected(isOnline);
  }

  return { server, services, startApp, setOnline };
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;
