import L from 'leaflet';
import { createElement } from '../create-element';
import type { RailNetwork } from './rail-network';

const MIN_STATION_ZOOM = 12.5;
const TILE_URL = process.env.EXPO_PUBLIC_TILE_URL;

function createStationMarker({ name, position }: RailNetwork['stations'][number]): L.Marker {
  const html = createElement('span', {}, name);
  return L.marker(position, {
    icon: L.divIcon({ className: 'station', html, iconSize: [10, 10] }),
    pane: 'overlayPane',
    interactive: false,
    keyboard: false,
  });
}

/** Draws tiles if `EXPO_PUBLIC_TILE_URL` is set, otherwise rail lines and station names. */
export function addBaseMap(map: L.Map, { lines, stations }: RailNetwork): void {
  if (TILE_URL) {
    L.tileLayer(TILE_URL).addTo(map);
    return;
  }

  L.polyline(lines, { className: 'rail-line', interactive: false }).addTo(map);
  const stationLayer = L.layerGroup().addTo(map);
  map.on('moveend', () => {
    stationLayer.clearLayers();
    if (map.getZoom() < MIN_STATION_ZOOM) return;
    const bounds = map.getBounds().pad(0.5);
    for (const station of stations.filter(({ position }) => bounds.contains(position))) {
      stationLayer.addLayer(createStationMarker(station));
    }
  });
}
