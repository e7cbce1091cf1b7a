import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { useAtomValue } from 'jotai';
import { devicePositionAtom, referencePointAtom, type ReferencePoint } from './location-atoms';

export function useReferencePoint(): ReferencePoint {
  return useAtomValue(referencePointAtom);
}

/** Null while locating, and when neither the device nor a chosen place gives a position. */
export function useReferencePosition(): Coordinates | null {
  const referencePoint = useReferencePoint();
  return 'position' in referencePoint ? referencePoint.position : null;
}

/** Where the user is, whatever place they have chosen. */
export function useDevicePosition(): Coordinates | null {
  return useAtomValue(devicePositionAtom);
}
