import type { Coordinates } from '@takeout/domain/geo/coordinates';
import type { LocationPermission, LocationService } from '../src/services/location';
import { createEmitter } from './emitter';

export interface FakeLocationOptions {
  permission: LocationPermission;
  /** The user's answer to the system prompt. Defaults to "granted". */
  promptAnswer?: 'granted' | 'denied';
  /** Null means no fix: `getCurrentPosition` never settles, as happens on Android. */
  position: Coordinates | null;
  lastKnownPosition?: Coordinates | null;
}

export interface FakeLocation extends LocationService {
  /** Changes the permission as the system settings would. */
  setPermission(permission: LocationPermission): void;
  /** Changes the position without telling watchers, as when the app is in the background. */
  setPosition(position: Coordinates | null): void;
  /** Changes the position and tells watchers. */
  emitPosition(position: Coordinates): void;
}

export function createFakeLocation(options: FakeLocationOptions): FakeLocation {
  const { promptAnswer = 'granted', lastKnownPosition = null } = options;
  let { permission, position } = options;
  const positions = createEmitter<Coordinates>();
  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = promptAnswer;
      return permission;
    },
    getLastKnownPosition: async () => lastKnownPosition,
    async getCurrentPosition() {
      if (permission !== 'granted') throw new Error(`Location permission is ${permission}`);
      return position ?? new Promise(() => undefined);
    },
    watchPosition: positions.subscribe,
    setPermission(newPermission) {
      permission = newPermission;
    },
    setPosition(newPosition) {
      position = newPosition;
    },
    emitPosition(newPosition) {
      position = newPosition;
      positions.emit(newPosition);
    },
  };
}
