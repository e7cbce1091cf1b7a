import type { ListingDetail } from '@takeout/domain/listing/listing';
import { useQueryClient } from '@tanstack/react-query';
import { useStore } from 'jotai';
import { useMemo } from 'react';
import { cacheDetailAtom, evictListingAtom, getDetailQueryKey } from './detail-cache';
import { RESULTS_QUERY_KEY } from './result-query';

interface ListingCache {
  saveListing(listing: ListingDetail): void;
  removeListing(listingId: string): void;
}

/** Shows the result of an operator's write on the diner's screens. */
export function useListingCache(): ListingCache {
  const queryClient = useQueryClient();
  const store = useStore();

  return useMemo(() => {
    function updateQueries(listingId: string, listing: ListingDetail | null): void {
      const queryKey = getDetailQueryKey(listingId);
      // A response that was requested before the write would overwrite it.
      void queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, listing);
      void queryClient.invalidateQueries({ queryKey: [RESULTS_QUERY_KEY] });
    }

    return {
      saveListing(listing) {
        store.set(cacheDetailAtom, listing);
        updateQueries(listing.id, listing);
      },
      removeListing(listingId) {
        store.set(evictListingAtom, listingId);
        updateQueries(listingId, null);
      },
    };
  }, [queryClient, store]);
}
