import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { favouriteIdsAtom } from './favourite-atoms';

/** Re-renders only when the state of this listing changes. */
export function useIsFavourite(listingId: string): boolean {
  return useAtomValue(
    useMemo(() => atom((get) => get(favouriteIdsAtom).has(listingId)), [listingId]),
  );
}
