import { placeSchema, type Place } from '@takeout/domain/places/place';
import { atom } from 'jotai';
import { createPersistedAtom } from '../../state/storage/persisted-atom';
import { getPlaceKey } from '../../state/places/place-key';

const MAX_RECENT_PLACE_COUNT = 6;

/** Most recent first. */
export const recentPlacesAtom = createPersistedAtom<Place[]>({
  key: 'recentPlaces',
  schema: placeSchema.array(),
  defaultValue: [],
});

export const addRecentPlaceAtom = atom(null, (get, set, place: Place) => {
  const others = get(recentPlacesAtom).filter((other) => getPlaceKey(other) !== getPlaceKey(place));
  set(recentPlacesAtom, [place, ...others].slice(0, MAX_RECENT_PLACE_COUNT));
});
