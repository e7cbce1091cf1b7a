import { isInJapan, type Coordinates } from '@takeout/domain/geo/coordinates';

export type UnavailableReason = 'denied' | 'no_fix' | 'outside_japan';

export type LocationResult =
  { kind: 'located'; position: Coordinates } | { kind: 'unavailable'; reason: UnavailableReason };

/** `position` is null when the device has no fix. */
export function toLocationResult(position: Coordinates | null): LocationResult {
  if (!position) return { kind: 'unavailable', reason: 'no_fix' };
  if (!isInJapan(position)) return { kind: 'unavailable', reason: 'outside_japan' };
  return { kind: 'located', position };
}
