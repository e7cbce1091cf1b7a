import { getGazetteer } from '../gazetteer/gazetteer';
import { isInsideAreas } from '../gazetteer/gazetteer-entry';
import { toPlaceMatch, type PlaceMatch } from './place-match';
import type { SearchTerm } from './search-terms';

/** Finds the bundled places whose key starts with the term's key, or is one of its prefix keys. */
export function findGazetteerMatches(term: SearchTerm): PlaceMatch[] {
  return getGazetteer()
    .findCandidates(term.key)
    .filter(({ key }) => key.startsWith(term.key) || term.prefixKeys.includes(key))
    .filter(({ place }) => isInsideAreas(place, term.areas))
    .map(({ key, place }) => toPlaceMatch(place, key, term));
}
