import type { Place } from '@takeout/domain/places/place';
import { useStore } from 'jotai';
import { useMemo } from 'react';
import { useServices } from '../../services/services-context';
import { chosenPlaceAtom, devicePositionAtom, permissionAtom } from './location-atoms';
import { toLocationResult, type LocationResult } from './location-result';
import { refreshLocation } from './refresh-location';

interface LocationActions {
  /** `place` stays the reference point, across restarts, until `selectDeviceLocation` succeeds. */
  choosePlace(place: Place): void;
  /** Shows the system prompt, and does not wait for the fix that follows. */
  requestPermission(): Promise<void>;
  /** Shows the system prompt if needed and waits for a new fix. A chosen place stays in effect. */
  requestLocation(): Promise<LocationResult>;
  /** Makes the device the reference point. Unlike `requestLocation`, accepts an earlier position. */
  selectDeviceLocation(): Promise<LocationResult>;
  openSettings(): Promise<void>;
}

export function useLocationActions(): LocationActions {
  const { location, linking } = useServices();
  const store = useStore();

  return useMemo(() => {
    async function requestLocation(): Promise<LocationResult> {
      await location.requestPermission();
      return refreshLocation(store, location);
    }

    return {
      choosePlace: (place) => store.set(chosenPlaceAtom, place),
      async requestPermission() {
        store.set(permissionAtom, await location.requestPermission());
        void refreshLocation(store, location);
      },
      requestLocation,
      async selectDeviceLocation() {
        const previousPlace = store.get(chosenPlaceAtom);
        const newResult = await requestLocation();
        const earlierPosition = store.get(devicePositionAtom);
        const result =
          newResult.kind === 'unavailable' && earlierPosition
            ? toLocationResult(earlierPosition)
            : newResult;
        // A place that was chosen while waiting for the fix is the user's later choice.
        if (result.kind === 'located' && store.get(chosenPlaceAtom) === previousPlace) {
          store.set(chosenPlaceAtom, null);
        }
        return result;
      },
      openSettings: () => linking.openSettings(),
    };
  }, [linking, location, store]);
}
