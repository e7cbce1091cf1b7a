import type { ListingDetail } from '@takeout/domain/listing/listing';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiClient } from '../../services/api/api-client';
import { useApiClient } from '../app-state-context';
import { useOwnListingsCache } from './use-own-listings';

/** Sends a write and shows the listing that it returns on every screen. */
export function useListingMutation<Variables = void>(
  write: (apiClient: ApiClient, variables: Variables) => Promise<ListingDetail>,
): UseMutationResult<ListingDetail, Error, Variables> {
  const apiClient = useApiClient();
  const { saveListing, refreshListings } = useOwnListingsCache();
  return useMutation({
    mutationFn: (variables) => write(apiClient, variables),
    onSuccess: saveListing,
    // A failed request may still have been applied, and concurrent responses can arrive in any order.
    onSettled: () => void refreshListings(),
  });
}
