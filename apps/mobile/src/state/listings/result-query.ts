import type { Coordinates } from '@takeout/domain/geo/coordinates';
import type { NearbyFilters } from '@takeout/domain/nearby/nearby-rules';
import type { Filters } from '../filters';

/** The prefix of the query keys of Nearby and Map. */
export const RESULTS_QUERY_KEY = 'results';

export type ResultQuery = NearbyFilters & { q: string };

export function buildResultQuery({ lat, lng }: Coordinates, filters: Filters, q = ''): ResultQuery {
  return {
    lat,
    lng,
    radiusKm: filters.radiusKm,
    categories: [...filters.categories].sort(),
    ecoBox: filters.ecoBoxOnly,
    type: filters.trucksOnly ? 'truck' : undefined,
    openNow: filters.openNow,
    q: q.trim(),
  };
}
