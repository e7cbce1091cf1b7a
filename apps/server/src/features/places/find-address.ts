import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { getDistanceMeters } from '@takeout/domain/geo/distance';
import type { Queryable } from '../../database/database';
import { getGazetteer } from './gazetteer/gazetteer';
import { getFullName } from './gazetteer/gazetteer-entry';
import { createDistanceOrder } from './sql-fragments';

/** About 3 km. */
const TOWN_RANGE_DEGREES = 0.03;
/** About 20 km. */
const MUNICIPALITY_RANGE_DEGREES = 0.2;

async function findNearestTown(database: Queryable, point: Coordinates): Promise<string | null> {
  const town = await database
    .selectFrom('towns')
    .select(['city', 'name'])
    .where((where) => where.not('isDerived'))
    .where((where) =>
      where.between('lat', point.lat - TOWN_RANGE_DEGREES, point.lat + TOWN_RANGE_DEGREES),
    )
    .where((where) =>
      where.between('lng', point.lng - TOWN_RANGE_DEGREES, point.lng + TOWN_RANGE_DEGREES),
    )
    .orderBy(createDistanceOrder(point))
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  return town ? getFullName(town) : null;
}

/** The municipality of the nearest station or municipal office. */
function findNearestMunicipality(point: Coordinates): string | null {
  const [nearest] = getGazetteer()
    .entries.filter(
      ({ placeType, lat, lng }) =>
        placeType !== 'prefecture' &&
        Math.abs(lat - point.lat) <= MUNICIPALITY_RANGE_DEGREES &&
        Math.abs(lng - point.lng) <= MUNICIPALITY_RANGE_DEGREES,
    )
    .map((entry) => ({ entry, distanceMeters: getDistanceMeters(point, entry) }))
    .sort((left, right) => left.distanceMeters - right.distanceMeters);
  if (!nearest) return null;
  return nearest.entry.placeType === 'station' ? nearest.entry.city : getFullName(nearest.entry);
}

/** Names the nearest imported town, or else the nearest municipality. Null when neither is near. */
export async function findAddress(database: Queryable, point: Coordinates): Promise<string | null> {
  return (await findNearestTown(database, point)) ?? findNearestMunicipality(point);
}
