import type { Coordinates } from '@takeout/domain/geo/coordinates';
import type { Listener, Unsubscribe } from './subscription';

/** "undetermined" means that the system prompt can be shown, as after a one-time grant expires. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied';

/** The device position. Screens use `state/location`, which adds the timeout and the fallbacks. */
export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt if the OS still allows it. */
  requestPermission(): Promise<LocationPermission>;
  getLastKnownPosition(): Promise<Coordinates | null>;
  /** Rejects when location services are off. On Android it may never settle. */
  getCurrentPosition(): Promise<Coordinates>;
  watchPosition(listener: Listener<Coordinates>): Unsubscribe;
}
