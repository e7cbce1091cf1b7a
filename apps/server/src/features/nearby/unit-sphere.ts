/**
 * Positions are indexed as points on the unit sphere. The straight line (chord) between two of them
 * grows with their great-circle distance, so the index returns them in exact haversine order.
 */
import type { Coordinates } from '@takeout/domain/geo/coordinates';

/** The radius with which `getDistanceMeters` computes. */
const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the text form of a three-dimensional `cube` point. */
export function formatSpherePoint({ lat, lng }: Coordinates): string {
  const latRadians = lat * RADIANS_PER_DEGREE;
  const lngRadians = lng * RADIANS_PER_DEGREE;
  const x = Math.cos(latRadians) * Math.cos(lngRadians);
  const y = Math.cos(latRadians) * Math.sin(lngRadians);
  return `(${x},${y},${Math.sin(latRadians)})`;
}

export function toChordLength(distanceMeters: number): number {
  return 2 * Math.sin(distanceMeters / (2 * EARTH_RADIUS_METERS));
}
