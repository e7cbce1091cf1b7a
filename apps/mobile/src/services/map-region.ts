import type { Coordinates } from '@takeout/domain/geo/coordinates';
import type { MapRegion } from './map-view';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

/** The four main islands. */
export const JAPAN_REGION: MapRegion = { lat: 37.5, lng: 137.5, latDelta: 15, lngDelta: 17 };

/** The square that reaches `radiusMeters` from `center` in each direction. */
export function createRegion({ lat, lng }: Coordinates, radiusMeters: number): MapRegion {
  const latDelta = (2 * radiusMeters) / METERS_PER_DEGREE_OF_LATITUDE;
  return { lat, lng, latDelta, lngDelta: latDelta / Math.cos((lat * Math.PI) / 180) };
}
