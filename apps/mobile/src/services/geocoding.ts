import type { Place, PlaceSuggestion } from '@takeout/domain/places/place';

/** `lat` and `lng` favour near results; both are undefined when there is no reference point. */
export interface Geocoder {
  search(
    text: string,
    lat: number | undefined,
    lng: number | undefined,
    limit: number,
  ): Promise<Place[]>;
}

export interface ReverseGeocoder {
  /** Resolves to null when no place is near. */
  lookup(lat: number, lng: number): Promise<string | null>;
}

/** `lat` and `lng` favour near results; both are undefined when there is no reference point. */
export interface PlaceLookup {
  suggest(
    query: string,
    lat: number | undefined,
    lng: number | undefined,
  ): Promise<PlaceSuggestion[]>;
}
