import type { Coordinates } from '@takeout/domain/geo/coordinates';
import * as Location from 'expo-location';
import type { LocationPermission, LocationService } from '../services/location';

const WATCH_DISTANCE_METERS = 50;

const POSITION_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // Closing that Android dialog is a foreground event, which would ask for a position again.
  mayShowUserSettingsDialog: false,
};

function toCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Android reports an expired "Only this time" as denied, although it would prompt again. */
function toPermission({ status, canAskAgain }: Location.PermissionResponse): LocationPermission {
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

async function getPermission(): Promise<LocationPermission> {
  return toPermission(await Location.getForegroundPermissionsAsync());
}

export const nativeLocation: LocationService = {
  getPermission,

  async requestPermission() {
    // On some Android devices, requesting a permission that is already granted never settles.
    if ((await getPermission()) === 'granted') return 'granted';
    return toPermission(await Location.requestForegroundPermissionsAsync());
  },

  async getLastKnownPosition() {
    const location = await Location.getLastKnownPositionAsync();
    return location && toCoordinates(location);
  },

  getCurrentPosition: async () =>
    toCoordinates(await Location.getCurrentPositionAsync(POSITION_OPTIONS)),

  watchPosition(listener) {
    const subscription = Location.watchPositionAsync(
      { ...POSITION_OPTIONS, distanceInterval: WATCH_DISTANCE_METERS },
      (location) => listener(toCoordinates(location)),
      // Watching is rejected while location services are off; the next foreground starts it again.
    ).catch(() => null);
    return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
  },
};
