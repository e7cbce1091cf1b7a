import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { getDistanceMeters } from '@takeout/domain/geo/distance';
import { getListingPosition } from '@takeout/domain/listing/listing-position';
import type { NearbyListing } from '@takeout/domain/nearby/nearby-query';
import { compareNearestFirst, getMatchingDistance } from '@takeout/domain/nearby/nearby-rules';
import { replaceEqualDeep } from '@tanstack/react-query';
import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { blockedOwnerIdsAtom } from '../blocked-operators';
import { nowAtom } from '../now';
import { cachedResultsAtom, searchCachedResults } from './result-cache';
import type { ResultQuery } from './result-query';

export interface CurrentResults {
  /** Nearest first, with the position and distance of the current minute. */
  listings: NearbyListing[];
  /** "error" means that there is nothing to show. "ready" with no listings is a real empty result. */
  status: 'loading' | 'ready' | 'error';
  /** Listings are shown, but the last request failed. */
  hasRefreshFailed: boolean;
}

interface ResultSource {
  query: ResultQuery | null;
  /** Undefined until the server has answered `query`; the cache is shown meanwhile. */
  fetchedListings: NearbyListing[] | undefined;
  distanceOrigin: Coordinates | null;
  isError: boolean;
}

/** Keeps the identity of an unchanged listing, so that its memoised row does not re-render. */
const lastRecomputedListings = new WeakMap<NearbyListing, NearbyListing>();

function recomputeListings(
  listings: NearbyListing[],
  query: ResultQuery,
  distanceOrigin: Coordinates,
  now: Date,
): NearbyListing[] {
  // A listing that moves between two page requests can be on both pages.
  const listingsById = new Map<string, NearbyListing>();
  for (const listing of listings) {
    const position = getListingPosition(listing, now);
    if (!position || getMatchingDistance(listing, query, now) === null) continue;
    const recomputed = replaceEqualDeep(lastRecomputedListings.get(listing) ?? listing, {
      ...listing,
      ...position,
      distanceMeters: getDistanceMeters(distanceOrigin, position),
    });
    lastRecomputedListings.set(listing, recomputed);
    listingsById.set(listing.id, recomputed);
  }
  return [...listingsById.values()].sort(compareNearestFirst);
}

/** Applies the domain's rules to fetched or cached listings again, for the current minute. */
export function useCurrentResults(source: ResultSource): CurrentResults {
  const { query, fetchedListings, distanceOrigin, isError } = source;
  const listingsAtom = useMemo(() => {
    const candidatesAtom = atom(
      (get) => fetchedListings ?? searchCachedResults(get(cachedResultsAtom), query?.q ?? ''),
    );
    return atom((get) => {
      if (!query) return [];
      const blockedOwnerIds = get(blockedOwnerIdsAtom);
      const allowed = get(candidatesAtom).filter(({ ownerId }) => !blockedOwnerIds.has(ownerId));
      return recomputeListings(allowed, query, distanceOrigin ?? query, get(nowAtom));
    });
  }, [query, fetchedListings, distanceOrigin]);
  const listings = useAtomValue(listingsAtom);

  if (listings.length > 0) return { listings, status: 'ready', hasRefreshFailed: isError };
  if (isError) return { listings, status: 'error', hasRefreshFailed: false };
  return { listings, status: fetchedListings ? 'ready' : 'loading', hasRefreshFailed: false };
}
