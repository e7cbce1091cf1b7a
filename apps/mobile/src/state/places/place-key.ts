import type { Place } from '@takeout/domain/places/place';

/** Places have no id, and neither a name nor a position is unique by itself. */
export function getPlaceKey({ placeType, name, lat, lng }: Place): string {
  return [placeType, name, lat, lng].join('|');
}
