import type { PlaceQuery, PlaceSuggestion } from '@takeout/domain/places/place';
import { toNameKey, toPlaceKey } from '@takeout/domain/places/place-key';
import type { Queryable } from '../../database/database';
import { getGazetteer } from './gazetteer/gazetteer';
import { findImportedPlaces } from './imported-places';
import { findPublishedShops } from './published-shops';
import { getNearnessPoints, getOrigin, selectBest } from './ranking';

/** Permit registers list a business once per permit, so some rows will be merged. */
const ROWS_PER_SUGGESTION = 3;
/** Three decimals are about 100 m. */
const SAME_POSITION_DECIMAL_COUNT = 3;

function findStations(text: string): PlaceSuggestion[] {
  const key = toPlaceKey(text);
  return getGazetteer()
    .findCandidates(key)
    .filter((candidate) => candidate.place.placeType === 'station' && candidate.key.startsWith(key))
    .map(({ place: { name, city, lat, lng } }) => ({ name, address: city, lat, lng }));
}

function getIdentity({ name, lat, lng }: PlaceSuggestion): string {
  const position = [lat, lng].map((degrees) => degrees.toFixed(SAME_POSITION_DECIMAL_COUNT));
  return [toNameKey(name), ...position].join();
}

/** Finds published shops, imported places and stations by the start of their name, nearest first. */
export async function suggestPlaces(
  database: Queryable,
  query: PlaceQuery,
): Promise<PlaceSuggestion[]> {
  const key = toNameKey(query.q);
  if (key === '') return [];
  const origin = getOrigin(query);
  const suggestions = [
    ...(await findPublishedShops(database, {
      keyColumn: 'nameKey',
      keyPrefix: key,
      origin,
      limit: query.limit,
    })),
    ...(await findImportedPlaces(database, key, origin, query.limit * ROWS_PER_SUGGESTION)),
    ...findStations(query.q),
  ];
  const scoredSuggestions = suggestions.map((item) => ({
    item,
    points: origin ? getNearnessPoints(item, origin) : -item.name.length,
  }));
  return selectBest(scoredSuggestions, query.limit, getIdentity);
}
