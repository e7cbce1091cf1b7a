import { getDistanceMeters } from '@takeout/domain/geo/distance';
import type { Listing } from '@takeout/domain/listing/listing';
import { toListingSummary } from '@takeout/domain/listing/listing-responses';
import type { NearbyPage } from '@takeout/domain/nearby/nearby-query';
import { NOON, SHIBUYA } from '@takeout/domain/test/factories';
import { DEFAULT_FILTERS } from '../../../src/state/filters';
import { buildResultQuery } from '../../../src/state/listings/result-query';

export const DEFAULT_QUERY = buildResultQuery(SHIBUYA, DEFAULT_FILTERS);

export function buildResultPage(shops: Listing[], nextCursor: string | null = null): NearbyPage {
  const items = shops.map((shop) => ({
    ...toListingSummary(shop, NOON),
    distanceMeters: getDistanceMeters(SHIBUYA, { lat: shop.lat ?? 0, lng: shop.lng ?? 0 }),
    matchedMenuItem: null,
  }));
  return { items, nextCursor };
}
