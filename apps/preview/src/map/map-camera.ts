import type { Coordinates } from '@takeout/domain/geo/coordinates';
import type { MapPadding, MapRegion } from '@takeout/mobile/src/services/map-view';
import L from 'leaflet';

export function fitRegion(map: L.Map, region: MapRegion, padding: MapPadding): void {
  const { lat, lng, latDelta, lngDelta } = region;
  map.fitBounds(
    [
      [lat - latDelta / 2, lng - lngDelta / 2],
      [lat + latDelta / 2, lng + lngDelta / 2],
    ],
    {
      paddingTopLeft: [padding.left, padding.top],
      paddingBottomRight: [padding.right, padding.bottom],
      animate: false,
    },
  );
}

export function centerPosition(map: L.Map, position: Coordinates, padding: MapPadding): void {
  const offset = L.point(padding.right - padding.left, padding.bottom - padding.top).divideBy(2);
  map.panTo(map.unproject(map.project(position).add(offset)), { animate: false });
}

/** Returns the area inside `padding`, as the phone's maps do. */
export function getRegion(map: L.Map, padding: MapPadding): MapRegion {
  const bounds = L.latLngBounds(
    map.containerPointToLatLng([padding.left, padding.top]),
    map.containerPointToLatLng(map.getSize().subtract([padding.right, padding.bottom])),
  );
  const { lat, lng } = bounds.getCenter();
  return {
    lat,
    lng,
    latDelta: bounds.getNorth() - bounds.getSouth(),
    lngDelta: bounds.getEast() - bounds.getWest(),
  };
}
