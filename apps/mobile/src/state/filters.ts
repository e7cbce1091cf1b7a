import type { Category } from '@takeout/domain/listing/category';
import { DEFAULT_RADIUS_KM } from '@takeout/domain/nearby/nearby-query';
import { atom } from 'jotai';

export interface Filters {
  radiusKm: number;
  categories: Category[];
  ecoBoxOnly: boolean;
  trucksOnly: boolean;
  openNow: boolean;
}

export const DEFAULT_FILTERS: Filters = {
  radiusKm: DEFAULT_RADIUS_KM,
  categories: [],
  ecoBoxOnly: false,
  trucksOnly: false,
  openNow: false,
};

/** Shared by Nearby and Map. */
export const filtersAtom = atom(DEFAULT_FILTERS);

/** Counts each category and toggle, but not the radius. */
export function countActiveFilters(filters: Filters): number {
  const toggles = [filters.ecoBoxOnly, filters.trucksOnly, filters.openNow];
  return filters.categories.length + toggles.filter(Boolean).length;
}

/** Keeps the radius. */
export function clearFilters({ radiusKm }: Filters): Filters {
  return { ...DEFAULT_FILTERS, radiusKm };
}
