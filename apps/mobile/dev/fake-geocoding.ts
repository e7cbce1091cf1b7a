import type { Place, PlaceSuggestion } from '@takeout/domain/places/place';
import type { Geocoder, PlaceLookup, ReverseGeocoder } from '../src/services/geocoding';

export const FAKE_SHIBUYA: Place = {
  name: '渋谷',
  city: '東京都渋谷区',
  country: 'Japan',
  lat: 35.658,
  lng: 139.7016,
  placeType: 'station',
  romanizedName: 'Shibuya',
  romanizedCity: 'Shibuya, Tokyo',
};

export const FAKE_KAMAKURA: Place = {
  name: '鎌倉',
  city: '神奈川県鎌倉市',
  country: 'Japan',
  lat: 35.319,
  lng: 139.5504,
  placeType: 'station',
  romanizedName: 'Kamakura',
  romanizedCity: 'Kamakura, Kanagawa',
};

export const FAKE_ADDRESS = '東京都渋谷区道玄坂二丁目';

export const FAKE_SUGGESTION: PlaceSuggestion = {
  name: 'Dogenzaka Deli',
  address: FAKE_ADDRESS,
  lat: 35.659,
  lng: 139.698,
};

function containsIgnoringCase(text: string, part: string): boolean {
  return text.toLowerCase().includes(part.toLowerCase());
}

/** Finds a place by a part of either of its names, or by an address that contains its name. */
export function createFakeGeocoder(places = [FAKE_SHIBUYA, FAKE_KAMAKURA]): Geocoder {
  return {
    search: async (text, _lat, _lng, limit) =>
      places
        .filter(
          ({ name, romanizedName }) =>
            containsIgnoringCase(`${name} ${romanizedName ?? ''}`, text) || text.includes(name),
        )
        .slice(0, limit),
  };
}

export function createFakeReverseGeocoder(): ReverseGeocoder {
  return { lookup: async () => FAKE_ADDRESS };
}

export function createFakePlaceLookup(): PlaceLookup {
  return {
    suggest: async (query) =>
      [FAKE_SUGGESTION].filter(({ name }) => containsIgnoringCase(name, query)),
  };
}
