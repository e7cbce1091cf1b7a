import type { Unsubscribe } from '../services/subscription';
import type { AppState, StateServices } from './app-state';
import { isOfflineAtom, setNetworkConnectedAtom } from './connectivity';
import { syncResultAtom } from './favourites/favourite-atoms';
import { RESULTS_QUERY_KEY } from './listings/result-query';
import { nowAtom, startMinuteTimer } from './now';
import { sessionAtom, userIdAtom } from './session/session-atoms';
import { writeStoredSession } from './session/session-storage';
import { localUserIdAtom } from './storage/persisted-atom';

/** Connects the state to the clock, the network and the app's lifecycle, and starts the first sync. */
export function startAppState(appState: AppState, services: StateServices): Unsubscribe {
  const { store, queryClient, favouriteSync } = appState;
  let lastSessionWrite = Promise.resolve();
  let previousUserId = store.get(localUserIdAtom);

  function saveSession(): void {
    // In order, so that a refreshed token cannot overwrite a later sign-out. After a failed write
    // the session still lasts until the app closes.
    lastSessionWrite = lastSessionWrite
      .then(() => writeStoredSession(services.secureStorage, store.get(sessionAtom)))
      .catch(() => undefined);
  }

  function setNetworkConnected(isConnected: boolean): void {
    store.set(setNetworkConnectedAtom, isConnected);
  }

  function refreshAll(): void {
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    void favouriteSync.syncFavourites();
  }

  /** A weak signal can recover without any event from the OS. */
  function retryFailures(): void {
    void queryClient.refetchQueries(
      { type: 'active', predicate: (query) => query.state.status === 'error' },
      { cancelRefetch: false },
    );
    if (store.get(syncResultAtom) === 'failed') void favouriteSync.syncFavourites();
  }

  /** Queries can hold the previous user's drafts. Results are public, and keep their pages. */
  function resetUserQueries(): void {
    if (previousUserId !== null) {
      void queryClient.resetQueries({
        predicate: ({ queryKey }) => queryKey[0] !== RESULTS_QUERY_KEY,
      });
    }
    previousUserId = store.get(localUserIdAtom);
  }

  const subscriptions = [
    startMinuteTimer(store, services.clock),
    services.network.subscribe(setNetworkConnected),
    services.appState.subscribe((isForeground) => {
      if (!isForeground) return;
      store.set(nowAtom, services.clock.now());
      void services.network.getIsConnected().then(setNetworkConnected);
      refreshAll();
    }),
    store.sub(nowAtom, retryFailures),
    store.sub(isOfflineAtom, () => {
      if (!store.get(isOfflineAtom)) refreshAll();
    }),
    store.sub(sessionAtom, saveSession),
    store.sub(userIdAtom, () => {
      store.set(syncResultAtom, 'unknown');
      refreshAll();
    }),
    store.sub(localUserIdAtom, resetUserQueries),
  ];
  void services.network.getIsConnected().then(setNetworkConnected);
  void favouriteSync.syncFavourites();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
