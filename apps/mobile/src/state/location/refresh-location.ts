import type { Coordinates } from '@takeout/domain/geo/coordinates';
import type { LocationService } from '../../services/location';
import type { Store } from '../store';
import {
  devicePositionAtom,
  hasFixFailedAtom,
  moveDeviceAtom,
  permissionAtom,
} from './location-atoms';
import { toLocationResult, type LocationResult } from './location-result';

export const FIX_TIMEOUT_MS = 8000;

/** Two fixes this close are measurement noise. */
const FIX_NOISE_METERS = 25;

/** Resolves to null after a rejection or `FIX_TIMEOUT_MS`. */
async function getFixWithTimeout(location: LocationService): Promise<Coordinates | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
  });
  const fix = await Promise.race([location.getCurrentPosition().catch(() => null), timeout]);
  clearTimeout(timer);
  return fix;
}

/** Gives the screens a position to start with while the first fix is pending. */
async function loadLastKnownPosition(store: Store, location: LocationService): Promise<void> {
  const position = await location.getLastKnownPosition().catch(() => null);
  store.set(devicePositionAtom, (current) => current ?? position);
}

/** Reads the permission, without a prompt, and returns a new fix. Without one, the atom is kept. */
export async function refreshLocation(
  store: Store,
  location: LocationService,
): Promise<LocationResult> {
  const permission = await location.getPermission();
  store.set(permissionAtom, permission);
  if (permission !== 'granted') {
    store.set(devicePositionAtom, null);
    return { kind: 'unavailable', reason: 'denied' };
  }

  store.set(hasFixFailedAtom, false);
  void loadLastKnownPosition(store, location);
  const fix = await getFixWithTimeout(location);
  if (fix) store.set(moveDeviceAtom, fix, FIX_NOISE_METERS);
  store.set(hasFixFailedAtom, !fix);
  return toLocationResult(fix);
}
