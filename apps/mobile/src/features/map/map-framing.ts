import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { getDistanceMeters } from '@takeout/domain/geo/distance';
import { MAX_RADIUS_KM } from '@takeout/domain/nearby/nearby-query';
import { createRegion } from '../../services/map-region';
import type { MapRegion } from '../../services/map-view';
import type { MapArea } from '../../state/listings/use-map-listings';

/** The width of the world, in points, at zoom 0. */
export const TILE_SIZE = 256;

/** Rounding keeps clusters the same while the map is panned. */
const ZOOM_STEP = 0.25;
const FRAMED_LISTING_COUNT = 6;
const MIN_OVERVIEW_RADIUS_METERS = 400;
const MIN_CLUSTER_RADIUS_METERS = 40;
const MIN_SEARCH_RADIUS_METERS = 100;
/** Keeps the outermost pins clear of the edges. */
const MARGIN_FACTOR = 1.25;

/** The zoom level of a map that shows `region` across `mapWidth` points. */
export function getZoom(region: MapRegion, mapWidth: number): number {
  const zoom = Math.log2((360 * mapWidth) / (TILE_SIZE * region.lngDelta));
  return Math.round(zoom / ZOOM_STEP) * ZOOM_STEP;
}

/** The circle through the corners of `region`. */
export function getSearchArea({ lat, lng, latDelta, lngDelta }: MapRegion): MapArea {
  const corner = { lat: lat - latDelta / 2, lng: lng + lngDelta / 2 };
  const radiusMeters = Math.max(MIN_SEARCH_RADIUS_METERS, getDistanceMeters({ lat, lng }, corner));
  return { lat, lng, radiusKm: radiusMeters / 1000 };
}

/** Whether `area` may hold listings that have no pin: beyond one page, or beyond the widest query. */
export function needsZoomIn(area: MapArea, hasMore: boolean): boolean {
  return hasMore || area.radiusKm > MAX_RADIUS_KM;
}

function getEnclosingRadiusMeters(center: Coordinates, positions: Coordinates[]): number {
  return MARGIN_FACTOR * Math.max(...positions.map((point) => getDistanceMeters(center, point)));
}

/** Reaches the nearest few of the ascending `listings`, or the edge of `area` when it is empty. */
export function getOverviewRadiusMeters(area: MapArea, listings: Coordinates[]): number {
  if (listings.length === 0) return area.radiusKm * 1000;
  const radiusMeters = getEnclosingRadiusMeters(area, listings.slice(0, FRAMED_LISTING_COUNT));
  return Math.max(MIN_OVERVIEW_RADIUS_METERS, radiusMeters);
}

export function getClusterRegion(center: Coordinates, members: Coordinates[]): MapRegion {
  const radiusMeters = getEnclosingRadiusMeters(center, members);
  return createRegion(center, Math.max(MIN_CLUSTER_RADIUS_METERS, radiusMeters));
}
