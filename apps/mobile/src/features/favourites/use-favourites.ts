import { useFocusEffect } from '@react-navigation/native';
import { atom, useAtomValue } from 'jotai';
import { useCallback } from 'react';
import { useFavouriteSync } from '../../state/app-state-context';
import { blockedOwnerIdsAtom } from '../../state/blocked-operators';
import {
  favouritesAtom,
  syncResultAtom,
  type SyncResult,
} from '../../state/favourites/favourite-atoms';
import type { FavouriteEntry } from '../../state/favourites/favourite-entry';

const unblockedFavouritesAtom = atom((get) => {
  const blockedOwnerIds = get(blockedOwnerIdsAtom);
  return get(favouritesAtom).filter(
    ({ listing }) => !listing || !blockedOwnerIds.has(listing.ownerId),
  );
});

interface Favourites {
  entries: FavouriteEntry[];
  syncResult: SyncResult;
  refresh(): Promise<void>;
}

/** Returns the entries on the device at once, and syncs whenever the screen gains focus. */
export function useFavourites(): Favourites {
  const { syncFavourites } = useFavouriteSync();
  useFocusEffect(useCallback(() => void syncFavourites(), [syncFavourites]));
  return {
    entries: useAtomValue(unblockedFavouritesAtom),
    syncResult: useAtomValue(syncResultAtom),
    refresh: syncFavourites,
  };
}
