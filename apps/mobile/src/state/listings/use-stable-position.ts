import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { useMemo } from 'react';

/** Returns an object whose identity changes only when the coordinates do. */
export function useStablePosition(position: Coordinates | null): Coordinates | null {
  const lat = position?.lat;
  const lng = position?.lng;
  return useMemo(() => (lat === undefined || lng === undefined ? null : { lat, lng }), [lat, lng]);
}
