import { getDistanceMeters } from '@takeout/domain/geo/distance';
import {
  nearbyListingSchema,
  type NearbyListing,
  type NearbyPage,
} from '@takeout/domain/nearby/nearby-query';
import { getMatchingDistance, matchSearchText } from '@takeout/domain/nearby/nearby-rules';
import { atom } from 'jotai';
import { z } from 'zod';
import type { SqlExecutor } from '../../services/sql-database';
import { nowAtom } from '../now';
import { writeDatabaseAtom } from '../storage/database-atom';
import { parseStoredJson } from '../storage/parse-stored-json';
import type { ResultQuery } from './result-query';

export const MAX_CACHED_RESULT_COUNT = 200;

/** Listings from earlier Nearby queries. Any position and filters can be evaluated against them. */
export const cachedResultsAtom = atom<NearbyListing[]>([]);

export async function readCachedResults(database: SqlExecutor): Promise<NearbyListing[]> {
  const [row] = await database.query<{ json: string }>('SELECT json FROM cached_results');
  return parseStoredJson(z.array(nearbyListingSchema), row?.json) ?? [];
}

/** A cached listing has no full menu, so `q` is matched against the menu items that it carries. */
export function searchCachedResults(listings: NearbyListing[], q: string): NearbyListing[] {
  return listings.flatMap((listing) => {
    const menu = [listing.firstMenuItem, listing.matchedMenuItem].filter((item) => item !== null);
    const match = matchSearchText({ name: listing.name, menu }, q);
    return match ? { ...listing, ...match } : [];
  });
}

const replaceCachedResultsAtom = atom(null, (_get, set, listings: NearbyListing[]) => {
  set(cachedResultsAtom, listings);
  set(writeDatabaseAtom, (transaction) =>
    transaction.execute('REPLACE INTO cached_results VALUES (1, ?)', [JSON.stringify(listings)]),
  );
});

export const evictCachedResultAtom = atom(null, (get, set, listingId: string) => {
  const remaining = get(cachedResultsAtom).filter(({ id }) => id !== listingId);
  set(replaceCachedResultsAtom, remaining);
});

/** Whether `page` proves that `listing` no longer matches: it would have been on the page. */
function isMissingFromPage(
  listing: NearbyListing,
  query: ResultQuery & { cursor?: string },
  { items, nextCursor }: NearbyPage,
  now: Date,
): boolean {
  const distanceMeters = getMatchingDistance(listing, query, now);
  if (distanceMeters === null || query.q !== '') return false;
  const minMeters = query.cursor ? (items[0]?.distanceMeters ?? Infinity) : -1;
  const maxMeters = nextCursor ? (items.at(-1)?.distanceMeters ?? 0) : Infinity;
  return minMeters < distanceMeters && distanceMeters < maxMeters;
}

/** Merges `page` into the cache, and keeps the listings that are nearest to the query's origin. */
export const cacheResultPageAtom = atom(
  null,
  (get, set, query: ResultQuery & { cursor?: string }, page: NearbyPage) => {
    const pageIds = new Set(page.items.map(({ id }) => id));
    const retained = get(cachedResultsAtom).filter(
      (listing) =>
        !pageIds.has(listing.id) && !isMissingFromPage(listing, query, page, get(nowAtom)),
    );
    const nearest = [...page.items, ...retained]
      .flatMap(({ lat, lng, ...fields }) =>
        lat === null || lng === null
          ? []
          : { ...fields, lat, lng, distanceMeters: getDistanceMeters(query, { lat, lng }) },
      )
      .sort((left, right) => left.distanceMeters - right.distanceMeters)
      .slice(0, MAX_CACHED_RESULT_COUNT);
    set(replaceCachedResultsAtom, nearest);
  },
);
