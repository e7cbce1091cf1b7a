import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'jotai';
import { createApiClient, type ApiClient } from '../services/api/api-client';
import type { Services } from '../services/services';
import { isServerReachableAtom } from './connectivity';
import { createFavouriteSync, type FavouriteSync } from './favourites/favourite-sync';
import { nowAtom } from './now';
import { saveSessionAtom, sessionAtom } from './session/session-atoms';
import { readStoredSession } from './session/session-storage';
import { loadDatabase } from './storage/load-database';
import type { Store } from './store';

const STALE_TIME_MS = 15_000;

export type StateServices = Pick<
  Services,
  'apiUrl' | 'fetch' | 'clock' | 'database' | 'secureStorage' | 'network' | 'appState'
>;

export interface AppState {
  store: Store;
  queryClient: QueryClient;
  apiClient: ApiClient;
  favouriteSync: FavouriteSync;
}

/** The API client retries by itself, and a request is tried whatever the OS says of the network. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', staleTime: STALE_TIME_MS },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Reads the device's storage and sends no request. Unreadable storage gives a guest's empty state. */
export async function loadAppState(services: StateServices): Promise<AppState> {
  const store = createStore();
  const [session] = await Promise.all([
    readStoredSession(services.secureStorage),
    loadDatabase(store, services.database),
  ]);
  if (session) store.set(saveSessionAtom, session);
  store.set(nowAtom, services.clock.now());

  const apiClient = createApiClient({
    apiUrl: services.apiUrl,
    fetch: services.fetch,
    onReachabilityChange: (isReachable) => store.set(isServerReachableAtom, isReachable),
    sessionStore: {
      getSession: () => store.get(sessionAtom),
      saveRefreshedSession: (refreshed) => store.set(saveSessionAtom, refreshed),
      expireSession: () => store.set(sessionAtom, null),
    },
  });
  return {
    store,
    apiClient,
    queryClient: createQueryClient(),
    favouriteSync: createFavouriteSync(store, apiClient),
  };
}
