import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { getDistanceMeters } from '@takeout/domain/geo/distance';
import { placeSchema, type Place } from '@takeout/domain/places/place';
import { atom } from 'jotai';
import type { LocationPermission } from '../../services/location';
import { createPersistedAtom } from '../storage/persisted-atom';
import { toLocationResult, type UnavailableReason } from './location-result';

/** The point from which distances are measured. */
export type ReferencePoint =
  | { kind: 'locating' }
  | { kind: 'device'; position: Coordinates }
  | { kind: 'place'; position: Coordinates; place: Place }
  | { kind: 'unavailable'; reason: UnavailableReason };

/** Null until it has been read. */
export const permissionAtom = atom<LocationPermission | null>(null);
export const devicePositionAtom = atom<Coordinates | null>(null);
/** Whether the latest request for a position ended without a fix. */
export const hasFixFailedAtom = atom(false);

export const chosenPlaceAtom = createPersistedAtom({
  key: 'chosenPlace',
  schema: placeSchema.nullable(),
  defaultValue: null,
});

/** Ignores a move of up to `thresholdMeters`, because each new position reloads the results. */
export const moveDeviceAtom = atom(
  null,
  (get, set, position: Coordinates, thresholdMeters: number) => {
    const previous = get(devicePositionAtom);
    if (previous && getDistanceMeters(previous, position) <= thresholdMeters) return;
    set(devicePositionAtom, position);
  },
);

const deviceReferencePointAtom = atom((get): ReferencePoint => {
  const permission = get(permissionAtom);
  const position = get(devicePositionAtom);
  if (permission === null) return { kind: 'locating' };
  if (permission !== 'granted') return { kind: 'unavailable', reason: 'denied' };
  if (!position && !get(hasFixFailedAtom)) return { kind: 'locating' };
  const result = toLocationResult(position);
  return result.kind === 'located' ? { kind: 'device', position: result.position } : result;
});

export const referencePointAtom = atom((get): ReferencePoint => {
  const place = get(chosenPlaceAtom);
  if (!place) return get(deviceReferencePointAtom);
  return { kind: 'place', place, position: { lat: place.lat, lng: place.lng } };
});
