import type { Coordinates } from '@takeout/domain/geo/coordinates';
import type { Place, PlaceQuery } from '@takeout/domain/places/place';
import type { Queryable } from '../../../database/database';
import { getFullName, type RankedPlace } from '../gazetteer/gazetteer-entry';
import { EXACT_MATCH_POINTS, getNearnessPoints, getOrigin, selectBest } from '../ranking';
import { findAddressMatches } from './address-matches';
import { findGazetteerMatches } from './gazetteer-matches';
import { keepLongestMatches, type PlaceMatch } from './place-match';
import { getSearchTerms, type SearchTerm } from './search-terms';
import { findTownMatches } from './town-matches';

const POINTS_BY_MATCH_KIND = { exact: EXACT_MATCH_POINTS, completion: 0, partial: -70 };
const APPROXIMATE_MATCH_POINTS = -15;
/** In an address, 恵比寿 is the town and not the station of that name. */
const ADDRESS_TOWN_POINTS = 50;

function getPoints({ place, kind, term }: PlaceMatch, origin: Coordinates | null): number {
  const isAddressTown = term.isAddress && place.placeType === 'town' && kind !== 'completion';
  return (
    POINTS_BY_MATCH_KIND[kind] +
    (term.isApproximate ? APPROXIMATE_MATCH_POINTS : 0) +
    (isAddressTown ? ADDRESS_TOWN_POINTS : 0) +
    place.importance +
    getNearnessPoints(place, origin)
  );
}

/** Starts with the narrowest term, and stops once a town completes an address. */
async function findStoredMatches(
  database: Queryable,
  terms: SearchTerm[],
  origin: Coordinates | null,
  limit: number,
): Promise<Record<'towns' | 'addresses', PlaceMatch[]>> {
  const towns: PlaceMatch[] = [];
  const addresses: PlaceMatch[] = [];
  const sortedTerms = terms.toSorted(
    (left, right) =>
      left.key.length - right.key.length ||
      Number(left.isApproximate) - Number(right.isApproximate),
  );
  for (const term of sortedTerms) {
    const [termTowns, termAddresses] = await Promise.all([
      findTownMatches(database, term, origin, limit),
      findAddressMatches(database, term, origin, limit),
    ]);
    towns.push(...termTowns);
    addresses.push(...termAddresses);
    if (term.isAddress && !term.isApproximate && termTowns.length > 0) break;
  }
  return { towns, addresses };
}

function toPlace(place: RankedPlace): Place {
  const { name, city, lat, lng, placeType, romanizedName, romanizedCity } = place;
  return { name, city, country: 'Japan', lat, lng, placeType, romanizedName, romanizedCity };
}

/** Ranks areas, stations, towns and shop addresses by match, importance and nearness. */
export async function searchPlaces(database: Queryable, query: PlaceQuery): Promise<Place[]> {
  const origin = getOrigin(query);
  const terms = getSearchTerms(query.q);
  const { towns, addresses } = await findStoredMatches(database, terms, origin, query.limit);
  const nameMatches = keepLongestMatches([...terms.flatMap(findGazetteerMatches), ...towns]);
  const scoredPlaces = [...nameMatches, ...addresses].map((match) => ({
    item: match.place,
    points: getPoints(match, origin),
  }));
  return selectBest(scoredPlaces, query.limit, getFullName).map(toPlace);
}
