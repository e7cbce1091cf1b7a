import { parseInput } from '@takeout/domain/api/api-error';
import { getDistanceMeters } from '@takeout/domain/geo/distance';
import { isPubliclyVisible } from '@takeout/domain/listing/listing';
import { toListingSummary } from '@takeout/domain/listing/listing-responses';
import { nearbyQuerySchema } from '@takeout/domain/nearby/nearby-query';
import {
  compareNearestFirst,
  getMatchingDistance,
  matchSearchText,
} from '@takeout/domain/nearby/nearby-rules';
import { placeQuerySchema, reverseQuerySchema } from '@takeout/domain/places/place';
import { normalizeSearchText } from '@takeout/domain/text/search-text';
import type { RouteContext, Routes } from './router';

const MAX_REVERSE_DISTANCE_METERS = 5000;

function listPublicListings({ state }: RouteContext) {
  return [...state.listings.values()].filter(isPubliclyVisible);
}

function searchByName<Item extends { name: string }>(items: Item[], context: RouteContext) {
  const { q, limit } = parseInput(placeQuerySchema, context.query);
  const searchText = normalizeSearchText(q);
  return items.filter(({ name }) => normalizeSearchText(name).includes(searchText)).slice(0, limit);
}

export const searchRoutes: Routes = {
  'GET /listings': (context) => {
    const query = parseInput(nearbyQuerySchema, context.query);
    const matches = listPublicListings(context)
      .flatMap((listing) => {
        const distanceMeters = getMatchingDistance(listing, query, context.now);
        const textMatch = matchSearchText(listing, query.q);
        if (distanceMeters === null || !textMatch) return [];
        return { ...toListingSummary(listing, context.now), distanceMeters, ...textMatch };
      })
      .sort(compareNearestFirst);
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + query.limit;
    return {
      items: matches.slice(startIndex, endIndex),
      nextCursor: endIndex < matches.length ? String(endIndex) : null,
    };
  },

  'GET /places/search': (context) => ({ items: searchByName(context.state.places, context) }),

  'GET /places/suggest': (context) => ({
    items: searchByName(listPublicListings(context), context)
      .filter(({ type }) => type === 'shop')
      .map(({ name, address, lat, lng }) => ({ name, address, lat, lng })),
  }),

  'GET /places/reverse': ({ state, query }) => {
    const point = parseInput(reverseQuerySchema, query);
    const [nearest] = state.places
      .filter((place) => getDistanceMeters(point, place) <= MAX_REVERSE_DISTANCE_METERS)
      .sort((left, right) => getDistanceMeters(point, left) - getDistanceMeters(point, right));
    return { address: nearest ? nearest.city + nearest.name : null };
  },
};
