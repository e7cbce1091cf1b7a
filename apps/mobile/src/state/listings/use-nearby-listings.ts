import { searchTextParameterSchema } from '@takeout/domain/api/common-schemas';
import type { Coordinates } from '@takeout/domain/geo/coordinates';
import type { NearbyPage } from '@takeout/domain/nearby/nearby-query';
import { skipToken, useInfiniteQuery } from '@tanstack/react-query';
import { useAtomValue, useSetAtom } from 'jotai';
import { useMemo } from 'react';
import { useApiClient } from '../app-state-context';
import { filtersAtom } from '../filters';
import { cacheResultPageAtom } from './result-cache';
import { buildResultQuery, RESULTS_QUERY_KEY } from './result-query';
import { useCurrentResults, type CurrentResults } from './use-current-results';
import { useStablePosition } from './use-stable-position';

const EMPTY_PAGE: NearbyPage = { items: [], nextCursor: null };

export interface NearbyListings extends CurrentResults {
  /** The server has a next page, or has not answered yet. */
  hasMore: boolean;
  isLoadingMore: boolean;
  /** Does nothing during a request or after the last page. */
  loadMore(): void;
  refresh(): Promise<void>;
}

export function useNearbyListings(position: Coordinates | null, searchText = ''): NearbyListings {
  const apiClient = useApiClient();
  const cacheResultPage = useSetAtom(cacheResultPageAtom);
  const filters = useAtomValue(filtersAtom);
  const origin = useStablePosition(position);
  const query = useMemo(
    () => origin && buildResultQuery(origin, filters, searchText),
    [origin, filters, searchText],
  );

  const { data, isError, isFetching, isFetchingNextPage, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: [RESULTS_QUERY_KEY, 'nearby', query],
      queryFn: query
        ? async ({ pageParam: cursor, signal }) => {
            // The API refuses overlong and unprintable text, which no listing can match.
            if (!searchTextParameterSchema.safeParse(query.q).success) return EMPTY_PAGE;
            const page = await apiClient.listNearby({ ...query, cursor }, signal);
            cacheResultPage({ ...query, cursor }, page);
            return page;
          }
        : skipToken,
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.nextCursor,
    });
  const fetchedListings = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);

  return {
    ...useCurrentResults({ query, fetchedListings, distanceOrigin: origin, isError }),
    hasMore: hasNextPage || data === undefined,
    isLoadingMore: isFetchingNextPage,
    loadMore() {
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
    async refresh() {
      if (query) await refetch();
    },
  };
}
