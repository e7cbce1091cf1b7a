import type { Coordinates } from '@takeout/domain/geo/coordinates';
import type { PlaceSuggestion } from '@takeout/domain/places/place';
import type { Queryable } from '../../../database/database';
import { splitAddress } from '../gazetteer/area-prefixes';
import { getFullName, isInsideAreas, type RankedPlace } from '../gazetteer/gazetteer-entry';
import { findPublishedShops } from '../published-shops';
import type { PlaceMatch } from './place-match';
import type { SearchTerm } from './search-terms';

/** Below a town's subdivisions, so that a street full of shops does not hide them. */
const ADDRESS_IMPORTANCE = -18;
const MIN_KEY_LENGTH = 2;

function toAddressPlace({ address, lat, lng }: PlaceSuggestion): RankedPlace {
  const { areas, rest } = splitAddress(address ?? '');
  const [area, otherArea] = areas;
  const isCityKnown = area && !otherArea;
  return {
    placeType: 'address',
    name: isCityKnown ? rest : (address ?? ''),
    city: isCityKnown ? getFullName(area) : '',
    romanizedName: null,
    romanizedCity: null,
    lat,
    lng,
    importance: ADDRESS_IMPORTANCE,
  };
}

/** Finds the addresses of published shops that, after their municipality, start with the term. */
export async function findAddressMatches(
  database: Queryable,
  term: SearchTerm,
  origin: Coordinates | null,
  limit: number,
): Promise<PlaceMatch[]> {
  if (term.key.length < MIN_KEY_LENGTH || term.isApproximate) return [];
  const shops = await findPublishedShops(database, {
    keyColumn: 'addressKey',
    keyPrefix: term.key,
    // The key omits the municipality, so nearness to it narrows the candidates instead.
    origin: term.areas.length === 1 ? (term.areas[0] ?? origin) : origin,
    limit,
  });
  return shops
    .map(toAddressPlace)
    .filter((place) => place.city === '' || isInsideAreas(place, term.areas))
    .map((place) => ({ place, kind: 'completion', unmatchedLength: 0, term }));
}
