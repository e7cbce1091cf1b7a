import { atom } from 'jotai';
import { writeDatabaseAtom } from '../storage/database-atom';
import { localUserIdAtom } from '../storage/persisted-atom';
import { isPending, type FavouriteEntry } from './favourite-entry';
import { writeFavourites, type FavouritesByUser } from './favourite-table';

/** Also holds the unsent changes of a user whose session expired before another user signed in. */
export const favouritesByUserAtom = atom<FavouritesByUser>({});

const localEntriesAtom = atom((get) => {
  const userId = get(localUserIdAtom);
  return userId === null ? [] : (get(favouritesByUserAtom)[userId] ?? []);
});

export const favouritesAtom = atom((get) =>
  get(localEntriesAtom).filter(({ syncState }) => syncState !== 'pendingRemove'),
);

export const favouriteIdsAtom = atom(
  (get) => new Set(get(favouritesAtom).map(({ listingId }) => listingId)),
);

export const pendingFavouritesAtom = atom((get) => get(localEntriesAtom).filter(isPending));

export type SyncResult = 'unknown' | 'succeeded' | 'failed';

/** The outcome of the current user's last sync. "unknown" until the first one ends. */
export const syncResultAtom = atom<SyncResult>('unknown');

export const updateFavouritesAtom = atom(
  null,
  (get, set, userId: string, update: (entries: FavouriteEntry[]) => FavouriteEntry[]) => {
    const favouritesByUser = get(favouritesByUserAtom);
    const previous = favouritesByUser[userId] ?? [];
    const next = update(previous);
    set(favouritesByUserAtom, { ...favouritesByUser, [userId]: next });
    set(writeDatabaseAtom, (transaction) => writeFavourites(transaction, userId, previous, next));
  },
);
