import type { Locale } from '@takeout/domain/account/user';
import type { Place } from '@takeout/domain/places/place';

interface PlaceLabel {
  name: string;
  /** The municipality and prefecture. Empty for a prefecture. */
  area: string;
}

/** English uses the Latin spelling where the gazetteer has one. */
export function getPlaceLabel(place: Place, locale: Locale): PlaceLabel {
  if (locale === 'ja') return { name: place.name, area: place.city };
  return { name: place.romanizedName ?? place.name, area: place.romanizedCity ?? place.city };
}
