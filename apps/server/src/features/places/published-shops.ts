import type { Coordinates } from '@takeout/domain/geo/coordinates';
import type { PlaceSuggestion } from '@takeout/domain/places/place';
import { sql } from 'kysely';
import type { Queryable } from '../../database/database';
import type { ListingKeys } from './listing-keys';
import { createDistanceOrder, createPrefixCondition } from './sql-fragments';

/** The predicate of the key indexes. The planner matches it only when written with literals. */
const IS_PUBLISHED_SHOP = sql<boolean>`status = 'published' AND NOT is_suspended AND type = 'shop'`;

export interface ShopQuery {
  keyColumn: keyof ListingKeys;
  keyPrefix: string;
  origin: Coordinates | null;
  limit: number;
}

/** Finds the nearest visible shops whose key starts with `keyPrefix`. A truck has no fixed place. */
export function findPublishedShops(
  database: Queryable,
  { keyColumn, keyPrefix, origin, limit }: ShopQuery,
): Promise<PlaceSuggestion[]> {
  const nearestShops = database
    .selectFrom('listings')
    .select('id')
    .where(IS_PUBLISHED_SHOP)
    .where(createPrefixCondition(keyColumn, keyPrefix))
    .orderBy(origin ? createDistanceOrder(origin) : keyColumn)
    .limit(limit);
  return database
    .selectFrom('listings')
    .select(['name', 'address', 'lat', 'lng'])
    .where('id', 'in', nearestShops)
    .$narrowType<Coordinates>()
    .execute();
}
