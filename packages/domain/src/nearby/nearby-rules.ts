import { getDistanceMeters } from '../geo/distance';
import type { ListingSummary, MenuItemPreview } from '../listing/listing';
import { getListingPosition } from '../listing/listing-position';
import { getOpenStatus, isOnSale, type StatusSource } from '../status/open-status';
import { compareCodePoints } from '../text/compare-text';
import { normalizeSearchText } from '../text/search-text';
import type { NearbyQuery } from './nearby-query';

export type NearbyFilters = Pick<
  NearbyQuery,
  'lat' | 'lng' | 'radiusKm' | 'categories' | 'ecoBox' | 'type' | 'openNow'
>;

type FilterableListing = StatusSource & Pick<ListingSummary, 'category' | 'ecoBox' | 'lat' | 'lng'>;

export interface NearbySortKey {
  distanceMeters: number;
  name: string;
  id: string;
}

/** Rounded, because 1.001 * 1000 is not 1001 in floating point. */
export function toRadiusMeters(radiusKm: number): number {
  return Math.round(radiusKm * 1000);
}

/** Returns the distance in metres when `listing` passes every filter at `now`, otherwise null. */
export function getMatchingDistance(
  listing: FilterableListing,
  filters: NearbyFilters,
  now: Date,
): number | null {
  if (filters.type && listing.type !== filters.type) return null;
  if (filters.ecoBox && !listing.ecoBox) return null;
  const isCategorySelected = filters.categories.some((category) => category === listing.category);
  if (filters.categories.length > 0 && !isCategorySelected) return null;
  const position = getListingPosition(listing, now);
  if (!position) return null;
  const distanceMeters = getDistanceMeters(filters, position);
  if (distanceMeters > toRadiusMeters(filters.radiusKm)) return null;
  if (filters.openNow && !isOnSale(getOpenStatus(listing, now))) return null;
  return distanceMeters;
}

/** Returns null when `q` is in neither the name nor a menu item. An empty `q` matches everything. */
export function matchSearchText(
  listing: { name: string; menu: MenuItemPreview[] },
  q: string,
): { matchedMenuItem: MenuItemPreview | null } | null {
  const searchText = normalizeSearchText(q);
  if (searchText === '') return { matchedMenuItem: null };
  const item = listing.menu.find(({ name }) => normalizeSearchText(name).includes(searchText));
  if (item) return { matchedMenuItem: { name: item.name, priceYen: item.priceYen } };
  return normalizeSearchText(listing.name).includes(searchText) ? { matchedMenuItem: null } : null;
}

export function compareNearestFirst(left: NearbySortKey, right: NearbySortKey): number {
  return (
    left.distanceMeters - right.distanceMeters ||
    compareCodePoints(left.name, right.name) ||
    compareCodePoints(left.id, right.id)
  );
}
