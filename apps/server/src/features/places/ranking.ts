import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { getDistanceMeters } from '@takeout/domain/geo/distance';
import type { PlaceQuery } from '@takeout/domain/places/place';

export const EXACT_MATCH_POINTS = 25;

const POINTS_PER_DISTANCE_DOUBLING = 4;
/** Distances well below this make little difference. */
const NEAR_DISTANCE_METERS = 5000;

export function getOrigin({ lat, lng }: PlaceQuery): Coordinates | null {
  return lat === undefined || lng === undefined ? null : { lat, lng };
}

/** 0 at the origin, -4 at 5 km, and about -25 across half of Japan. */
export function getNearnessPoints(position: Coordinates, origin: Coordinates | null): number {
  if (!origin) return 0;
  const doublingCount = Math.log2(1 + getDistanceMeters(origin, position) / NEAR_DISTANCE_METERS);
  return -POINTS_PER_DISTANCE_DOUBLING * doublingCount;
}

export interface Scored<Item> {
  item: Item;
  points: number;
}

/** Returns the `limit` items with the most points, keeping the best of those with one identity. */
export function selectBest<Item>(
  scoredItems: Scored<Item>[],
  limit: number,
  getIdentity: (item: Item) => string,
): Item[] {
  const bestItems = new Map<string, Item>();
  for (const { item } of scoredItems.toSorted((left, right) => right.points - left.points)) {
    if (bestItems.size === limit) break;
    const identity = getIdentity(item);
    if (!bestItems.has(identity)) bestItems.set(identity, item);
  }
  return [...bestItems.values()];
}
