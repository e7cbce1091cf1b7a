import type { Coordinates } from '@takeout/domain/geo/coordinates';
import type { PlaceSuggestion } from '@takeout/domain/places/place';
import { countCodePoints } from '@takeout/domain/text/text-schemas';
import { sql, type RawBuilder } from 'kysely';
import type { Queryable } from '../../database/database';
import { createDistanceOrder, createPrefixCondition } from './sql-fragments';

/** About 11 km. */
const ONE_CHARACTER_RANGE_DEGREES = 0.1;

/** One character starts tens of thousands of names, so it is matched only near the origin's latitude. */
function createKeyCondition(key: string, origin: Coordinates | null): RawBuilder<boolean> {
  if (!origin || countCodePoints(key) > 1) return createPrefixCondition('key', key);
  const [south, north] = [
    origin.lat - ONE_CHARACTER_RANGE_DEGREES,
    origin.lat + ONE_CHARACTER_RANGE_DEGREES,
  ];
  return sql`left(key, 1) = ${key} AND lat BETWEEN ${south} AND ${north}`;
}

/** Finds the nearest imported places that have a key that starts with `key`. */
export function findImportedPlaces(
  database: Queryable,
  key: string,
  origin: Coordinates | null,
  limit: number,
): Promise<PlaceSuggestion[]> {
  const bestKeys = database
    .selectFrom('importedPlaceKeys')
    .select('placeId')
    .where(createKeyCondition(key, origin))
    .orderBy(origin ? createDistanceOrder(origin) : 'key')
    .limit(limit);
  return database
    .selectFrom(bestKeys.as('bestKeys'))
    .innerJoin('importedPlaces', 'importedPlaces.id', 'bestKeys.placeId')
    .select(['name', 'address', 'lat', 'lng'])
    .execute();
}
