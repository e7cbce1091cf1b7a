import type { ListingDetail } from '@takeout/domain/listing/listing';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApiClient } from '../app-state-context';
import { useListingCache } from '../listings/use-listing-cache';
import { useSession } from '../session/use-session';

function useOwnListingsKey(): [string, string | undefined] {
  return ['own-listings', useSession().user?.id];
}

/** The signed-in user's listings of every status, oldest first. Idle for a guest. */
export function useOwnListings(): UseQueryResult<ListingDetail[]> {
  const apiClient = useApiClient();
  const { user } = useSession();
  return useQuery({
    queryKey: useOwnListingsKey(),
    queryFn: ({ signal }) => apiClient.listOwnListings(signal),
    enabled: user !== null,
  });
}

interface OwnListingsCache {
  saveListing(listing: ListingDetail): void;
  removeListing(listingId: string): void;
  /** Resolves when the refetch has ended, and never rejects. */
  refreshListings(): Promise<void>;
}

/** Applies the result of a write to the operator's screens and to the diner's. */
export function useOwnListingsCache(): OwnListingsCache {
  const queryClient = useQueryClient();
  const queryKey = useOwnListingsKey();
  const dinerCache = useListingCache();

  function updateListings(update: (listings: ListingDetail[]) => ListingDetail[]): void {
    queryClient.setQueryData<ListingDetail[]>(queryKey, (listings = []) => update(listings));
  }

  return {
    saveListing(listing) {
      dinerCache.saveListing(listing);
      updateListings((listings) =>
        listings.some(({ id }) => id === listing.id)
          ? listings.map((other) => (other.id === listing.id ? listing : other))
          : [...listings, listing],
      );
    },
    removeListing(listingId) {
      dinerCache.removeListing(listingId);
      updateListings((listings) => listings.filter(({ id }) => id !== listingId));
    },
    refreshListings: () => queryClient.invalidateQueries({ queryKey }),
  };
}
