import { isApiError } from '@takeout/domain/api/api-error';
import type { ListingDetail } from '@takeout/domain/listing/listing';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useStore } from 'jotai';
import { useApiClient } from '../app-state-context';
import { cacheDetailAtom, evictListingAtom, getDetailQueryKey } from './detail-cache';
import { RESULTS_QUERY_KEY } from './result-query';
import { useCachedDetail } from './use-cached-detail';

export interface ListingDetailResult {
  listing: ListingDetail | undefined;
  /** "unavailable" is the server's answer; "error" is a failure with nothing cached. */
  status: 'loading' | 'ready' | 'unavailable' | 'error';
  /** The listing is shown, but the last request failed. */
  hasRefreshFailed: boolean;
  refresh(): Promise<void>;
}

export function useListingDetail(listingId: string): ListingDetailResult {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const store = useStore();
  const cachedListing = useCachedDetail(listingId);

  const { data, isError, refetch } = useQuery({
    queryKey: getDetailQueryKey(listingId),
    async queryFn({ signal }): Promise<ListingDetail | null> {
      try {
        const listing = await apiClient.getListing(listingId, signal);
        store.set(cacheDetailAtom, listing);
        return listing;
      } catch (error) {
        // A truncated link has a malformed id.
        if (!isApiError(error, 'listing_not_found') && !isApiError(error, 'invalid_input')) {
          throw error;
        }
        store.set(evictListingAtom, listingId);
        void queryClient.invalidateQueries({ queryKey: [RESULTS_QUERY_KEY] });
        return null;
      }
    },
  });

  const listing = data === null ? undefined : (data ?? cachedListing);
  const statusWithoutListing = data === null ? 'unavailable' : isError ? 'error' : 'loading';
  return {
    listing,
    status: listing ? 'ready' : statusWithoutListing,
    hasRefreshFailed: isError && listing !== undefined,
    async refresh() {
      await refetch();
    },
  };
}
