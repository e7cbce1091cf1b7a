import type { Coordinates } from '@takeout/domain/geo/coordinates';
import type { DraggablePin, MapMarker } from '@takeout/mobile/src/services/map-view';
import { Asset } from 'expo-asset';
import L from 'leaflet';

/** Leaflet adds a marker's y coordinate in pixels to its z-index. */
const Z_INDEX_STEP = 10_000;

export function createImageMarker(marker: MapMarker, onPress: () => void): L.Marker {
  const { uri, width, height } = Asset.fromModule(marker.image);
  // On the web, Metro resolves an image to its 1x file.
  const iconRetinaUrl = uri.replace('.png', '@3x.png');
  return L.marker(marker.position, {
    icon: L.icon({ iconUrl: uri, iconRetinaUrl, iconSize: [width ?? 0, height ?? 0] }),
    alt: marker.accessibilityLabel,
    opacity: marker.opacity ?? 1,
    zIndexOffset: (marker.zIndex ?? 0) * Z_INDEX_STEP,
  }).on('click', onPress);
}

export function createDraggablePin({
  position,
  accessibilityLabel,
  onDragEnd,
}: DraggablePin): L.Marker {
  const pin = L.marker(position, {
    icon: L.divIcon({ className: 'draggable-pin', iconSize: [32, 40], iconAnchor: [16, 40] }),
    title: accessibilityLabel,
    draggable: true,
  });
  return pin.on('dragend', () => onDragEnd({ ...pin.getLatLng() }));
}

export function createUserMarker(position: Coordinates): L.Marker {
  return L.marker(position, {
    icon: L.divIcon({ className: 'user-position', iconSize: [18, 18] }),
    zIndexOffset: -Z_INDEX_STEP,
    interactive: false,
    keyboard: false,
  });
}
