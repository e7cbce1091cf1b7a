import L from 'leaflet';
import { createElement } from '../create-element';
import type { Position, RailNetwork } from './rail-network';

const MIN_STATION_ZOOM = 12.5;
const CURVE_STEPS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9].map((index) => index / 10);
/** Steps of the golden angle keep the hues of neighbouring lines apart. */
const HUE_STEP_DEGREES = 137.5;
const TILE_URL = process.env.EXPO_PUBLIC_TILE_URL;

/** The data has only the stations of a line, so a Catmull-Rom curve approximates its track. */
function interpolateTrack(line: Position[]): Position[] {
  return line.flatMap((start, index) => {
    const [before = start, end, after = end] = [-1, 1, 2].map((offset) => line[index + offset]);
    if (!end || !after) return [start];
    const interpolate = (axis: 0 | 1, t: number): number =>
      start[axis] * (1 + 2 * t) * (1 - t) ** 2 +
      end[axis] * t ** 2 * (3 - 2 * t) +
      ((end[axis] - before[axis]) * t * (1 - t) ** 2 -
        (after[axis] - start[axis]) * t ** 2 * (1 - t)) /
        2;
    return CURVE_STEPS.map((t): Position => [interpolate(0, t), interpolate(1, t)]);
  });
}

function createRailLine(line: Position[], index: number): L.Polyline {
  const hue = (index * HUE_STEP_DEGREES) % 360;
  return L.polyline(interpolateTrack(line), {
    color: `light-dark(oklch(0.82 0.07 ${hue}), oklch(0.52 0.06 ${hue}))`,
    weight: 4,
    interactive: false,
  });
}

function createStationMarker({ name, position }: RailNetwork['stations'][number]): L.Marker {
  const html = createElement('span', {}, name);
  return L.marker(position, {
    icon: L.divIcon({ className: 'station', html, iconSize: [14, 14] }),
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

  const railLayer = L.layerGroup().addTo(map);
  map.on('moveend', () => {
    railLayer.clearLayers();
    const bounds = map.getBounds().pad(1);
    lines.forEach((line, index) => {
      if (bounds.intersects(line)) railLayer.addLayer(createRailLine(line, index));
    });
    if (map.getZoom() < MIN_STATION_ZOOM) return;
    for (const station of stations.filter(({ position }) => bounds.contains(position))) {
      railLayer.addLayer(createStationMarker(station));
    }
  });
}
