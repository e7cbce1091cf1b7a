import { ApiError, isApiError } from '@takeout/domain/api/api-error';
import type { ListingSummary } from '@takeout/domain/listing/listing';
import type { ApiClient } from '../../services/api/api-client';
import { userIdAtom } from '../session/session-atoms';
import type { Store } from '../store';
import { pendingFavouritesAtom, syncResultAtom, updateFavouritesAtom } from './favourite-atoms';
import {
  acknowledgeEntry,
  mergeServerItems,
  queueAdd,
  queueRemove,
  type FavouriteEntry,
} from './favourite-entry';

export interface FavouriteSync {
  /** Both changes apply at once on the device, and do nothing for a guest. */
  addFavourite(listing: ListingSummary): void;
  removeFavourite(listingId: string): void;
  /** Pushes the pending entries, then pulls. Never rejects: `syncResultAtom` has the outcome. */
  syncFavourites(): Promise<void>;
}

/** Sends one request at a time, so a response never overwrites the result of a later request. */
export function createFavouriteSync(store: Store, apiClient: ApiClient): FavouriteSync {
  let lastSync = Promise.resolve();
  let isSyncQueued = false;

  async function pushEntry(userId: string, entry: FavouriteEntry): Promise<void> {
    try {
      if (entry.syncState === 'pendingAdd') await apiClient.addFavourite(entry.listingId);
      else await apiClient.removeFavourite(entry.listingId);
    } catch (error) {
      // The listing is gone, so the entry can never be sent. The pull then drops it.
      if (!isApiError(error, 'listing_not_found')) throw error;
    }
    store.set(updateFavouritesAtom, userId, (entries) => acknowledgeEntry(entries, entry));
  }

  /** Resolves to whether the server accepted every entry. */
  async function pushThenPull(userId: string): Promise<boolean> {
    const isSignedIn = (): boolean => store.get(userIdAtom) === userId;
    let hasRefusal = false;
    // Oldest first, so that the server orders them as they were tapped.
    for (const entry of [...store.get(pendingFavouritesAtom)].reverse()) {
      if (!isSignedIn() || !store.get(pendingFavouritesAtom).includes(entry)) continue;
      await pushEntry(userId, entry).catch((error: unknown) => {
        // One refused entry must not block the others, but an outage ends the sync.
        if (!(error instanceof ApiError) || error.status >= 429) throw error;
        hasRefusal = true;
      });
    }
    if (!isSignedIn()) return false;
    const items = await apiClient.listFavourites();
    if (!isSignedIn()) return false;
    store.set(updateFavouritesAtom, userId, (entries) => mergeServerItems(entries, items));
    return !hasRefusal;
  }

  async function runQueuedSync(): Promise<void> {
    isSyncQueued = false;
    const userId = store.get(userIdAtom);
    if (userId === null) return;
    const hasSucceeded = await pushThenPull(userId).catch(() => false);
    if (store.get(userIdAtom) !== userId) return;
    store.set(syncResultAtom, hasSucceeded ? 'succeeded' : 'failed');
  }

  function syncFavourites(): Promise<void> {
    if (!isSyncQueued) lastSync = lastSync.then(runQueuedSync);
    isSyncQueued = true;
    return lastSync;
  }

  function queueChange(update: (entries: FavouriteEntry[]) => FavouriteEntry[]): void {
    const userId = store.get(userIdAtom);
    if (userId === null) return;
    store.set(updateFavouritesAtom, userId, update);
    void syncFavourites();
  }

  return {
    addFavourite: (listing) => queueChange((entries) => queueAdd(entries, listing)),
    removeFavourite: (listingId) => queueChange((entries) => queueRemove(entries, listingId)),
    syncFavourites,
  };
}
