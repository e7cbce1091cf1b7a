import type { RankedPlace } from '../gazetteer/gazetteer-entry';
import type { SearchTerm } from './search-terms';

export interface PlaceMatch {
  place: RankedPlace;
  /** The place's key equals the term's, continues it, or is only its start. */
  kind: 'exact' | 'completion' | 'partial';
  /** The number of the term's characters that follow the place's key. */
  unmatchedLength: number;
  term: SearchTerm;
}

export function toPlaceMatch(place: RankedPlace, placeKey: string, term: SearchTerm): PlaceMatch {
  const unmatchedLength = Math.max(0, term.key.length - placeKey.length);
  const wholeKind = placeKey === term.key ? 'exact' : 'completion';
  return {
    place,
    kind: unmatchedLength > 0 ? 'partial' : wholeKind,
    unmatchedLength,
    term,
  };
}

/** Keeps the matches that explain most of the query, so that a town hides its municipality. */
export function keepLongestMatches(matches: PlaceMatch[]): PlaceMatch[] {
  const minLength = matches.reduce((min, match) => Math.min(min, match.unmatchedLength), Infinity);
  return matches.filter(({ unmatchedLength }) => unmatchedLength === minLength);
}
