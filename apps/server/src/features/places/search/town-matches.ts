import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { sql } from 'kysely';
import type { Queryable } from '../../../database/database';
import { getFullName } from '../gazetteer/gazetteer-entry';
import { createDistanceOrder, createPrefixCondition } from '../sql-fragments';
import { toPlaceMatch, type PlaceMatch } from './place-match';
import type { SearchTerm } from './search-terms';

const TOWN_IMPORTANCE = -8;
const SUBDIVISION_IMPORTANCE = -13;
/** One character or two Latin letters start tens of thousands of towns. */
const SHORT_KEY = /^(?:.|[a-z]{2})$/u;

/** Finds imported towns as `findGazetteerMatches` finds bundled places: the best `limit` of them. */
export async function findTownMatches(
  database: Queryable,
  term: SearchTerm,
  origin: Coordinates | null,
  limit: number,
): Promise<PlaceMatch[]> {
  const areaNames = term.areas.map(getFullName);
  const keysInAreas = database
    .selectFrom('townKeys')
    .select(['key', 'townId', 'isSubdivision', 'lat', 'lng'])
    .$if(areaNames.length > 0, (query) => query.where(sql<boolean>`city ^@ ANY(${areaNames})`));
  const isPrefixSearch = areaNames.length > 0 || !SHORT_KEY.test(term.key);
  const matchingKeys = keysInAreas
    .where(
      isPrefixSearch ? createPrefixCondition('key', term.key) : sql<boolean>`key = ${term.key}`,
    )
    .unionAll(keysInAreas.where(sql<boolean>`key = ANY(${term.prefixKeys})`));
  const bestKeys = database
    .selectFrom(matchingKeys.as('matchingKeys'))
    .select(['key', 'townId', 'isSubdivision'])
    .orderBy(sql`least(octet_length(key), octet_length(${term.key}))`, 'desc')
    .orderBy(sql`key = ${term.key}`, 'desc')
    .orderBy('isSubdivision')
    .orderBy(origin ? createDistanceOrder(origin) : 'key')
    .limit(limit);

  const rows = await database
    .selectFrom(bestKeys.as('bestKeys'))
    .innerJoin('towns', 'towns.id', 'bestKeys.townId')
    .select([
      'key',
      'isSubdivision',
      'name',
      'city',
      'romanizedName',
      'romanizedCity',
      'lat',
      'lng',
    ])
    .orderBy('towns.id')
    .execute();
  return rows.map(({ key, isSubdivision, ...town }) => {
    const importance = isSubdivision ? SUBDIVISION_IMPORTANCE : TOWN_IMPORTANCE;
    return toPlaceMatch({ ...town, placeType: 'town', importance }, key, term);
  });
}
