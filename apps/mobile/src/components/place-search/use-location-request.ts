import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { useMutation } from '@tanstack/react-query';
import type { LocationResult, UnavailableReason } from '../../state/location/location-result';

/** Neither is called after the component has unmounted. */
interface LocationCallbacks {
  onLocated: (position: Coordinates) => void;
  onFailed?: (reason: UnavailableReason) => void;
}

interface LocationRequest {
  start: () => void;
  isPending: boolean;
  /** Why the last request found no usable position. */
  failure: UnavailableReason | null;
}

/** Tracks one button's request for the device position. */
export function useLocationRequest(
  request: () => Promise<LocationResult>,
  { onLocated, onFailed }: LocationCallbacks,
): LocationRequest {
  const { mutate, isPending, data } = useMutation({ mutationFn: () => request() });
  return {
    start: () =>
      mutate(undefined, {
        onSuccess: (result) =>
          result.kind === 'located' ? onLocated(result.position) : onFailed?.(result.reason),
      }),
    isPending,
    failure: data?.kind === 'unavailable' ? data.reason : null,
  };
}
