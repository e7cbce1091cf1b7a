import { useAtomValue, useStore } from 'jotai';
import { useEffect, useState } from 'react';
import { useServices } from '../../services/services-context';
import { moveDeviceAtom, permissionAtom } from './location-atoms';
import { refreshLocation } from './refresh-location';

const REFRESH_DISTANCE_METERS = 200;

/** Refreshes the position at start, on each return to the foreground, and as the user moves. */
export function useLocationTracking(): void {
  const { location, appState } = useServices();
  const store = useStore();
  const isGranted = useAtomValue(permissionAtom) === 'granted';
  const [isForeground, setIsForeground] = useState(true);

  useEffect(() => {
    void refreshLocation(store, location);
    return appState.subscribe((isNowForeground) => {
      setIsForeground(isNowForeground);
      if (isNowForeground) void refreshLocation(store, location);
    });
  }, [appState, location, store]);

  useEffect(() => {
    if (!isForeground || !isGranted) return;
    return location.watchPosition((position) =>
      store.set(moveDeviceAtom, position, REFRESH_DISTANCE_METERS),
    );
  }, [isForeground, isGranted, location, store]);
}
