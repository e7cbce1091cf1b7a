import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { MAX_PAGE_SIZE, MAX_RADIUS_KM } from '@takeout/domain/nearby/nearby-query';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useApiClient } from '../app-state-context';
import { filtersAtom } from '../filters';
import { buildResultQuery, RESULTS_QUERY_KEY } from './result-query';
import { useCurrentResults, type CurrentResults } from './use-current-results';
import { useStablePosition } from './use-stable-position';

export interface MapArea extends Coordinates {
  radiusKm: number;
}

export interface MapListings extends CurrentResults {
  isFetching: boolean;
  /** The area holds more listings than one page. */
  hasMore: boolean;
  refresh(): Promise<void>;
}

/** Distances are measured from `referencePosition`, or from the centre of `area` without one. */
export function useMapListings(
  area: MapArea | null,
  referencePosition: Coordinates | null,
): MapListings {
  const apiClient = useApiClient();
  const filters = useAtomValue(filtersAtom);
  const center = useStablePosition(area);
  const radiusKm = Math.min(area?.radiusKm ?? MAX_RADIUS_KM, MAX_RADIUS_KM);
  const query = useMemo(
    () => center && buildResultQuery(center, { ...filters, radiusKm }),
    [center, filters, radiusKm],
  );

  const { data, isError, isFetching, isPlaceholderData, refetch } = useQuery({
    queryKey: [RESULTS_QUERY_KEY, 'map', query],
    queryFn: query
      ? ({ signal }) => apiClient.listNearby({ ...query, limit: MAX_PAGE_SIZE }, signal)
      : skipToken,
    // Pins that also match the new query stay on the map while it loads.
    placeholderData: keepPreviousData,
  });
  const results = useCurrentResults({
    query,
    fetchedListings: data?.items,
    distanceOrigin: useStablePosition(referencePosition),
    isError,
  });

  return {
    ...results,
    status: isPlaceholderData && results.listings.length === 0 ? 'loading' : results.status,
    isFetching,
    hasMore: !isPlaceholderData && Boolean(data?.nextCursor),
    async refresh() {
      if (query) await refetch();
    },
  };
}
