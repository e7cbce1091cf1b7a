import type { Coordinates } from '@takeout/domain/geo/coordinates';
import type { Ref } from 'react';
import type { ImageRequireSource, StyleProp, ViewStyle } from 'react-native';

/** A centre, and the full height and width of the area in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker {
  id: string;
  position: Coordinates;
  /** A bundled PNG, drawn at its own size in points and centred on `position`. */
  image: ImageRequireSource;
  accessibilityLabel: string;
  opacity?: number;
  zIndex?: number;
}

/** The platform's own pin. A phone starts the drag after a long press. */
export interface DraggablePin {
  position: Coordinates;
  accessibilityLabel: string;
  onDragEnd(position: Coordinates): void;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapCamera {
  /** Fits `region` into the padded area. A call made before the map is ready applies once it is. */
  moveToRegion(region: MapRegion): void;
  /** Centres `position` in the padded area and keeps the zoom. */
  moveToPosition(position: Coordinates): void;
}

export interface MapViewProps {
  initialRegion: MapRegion;
  accessibilityLabel: string;
  cameraRef?: Ref<MapCamera>;
  markers?: readonly MapMarker[];
  draggablePin?: DraggablePin;
  /** Shows the user's position. Pass null without the location permission. */
  userPosition?: Coordinates | null;
  /** The edges that controls cover. The camera and the attribution stay inside them. */
  padding?: MapPadding;
  /** Defaults to true. When false, the map is a picture and touches reach its parent. */
  isInteractive?: boolean;
  style?: StyleProp<ViewStyle>;
  onMarkerPress?(markerId: string): void;
  /** A press on the map itself, not on a marker. */
  onPress?(position: Coordinates): void;
  /** Called when the camera comes to rest. `isGesture` is false after a `MapCamera` call. */
  onRegionChange?(region: MapRegion, details: { isGesture: boolean }): void;
}
