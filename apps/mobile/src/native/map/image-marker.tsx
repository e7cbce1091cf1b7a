import type { ReactElement } from 'react';
import { Image, Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../../services/map-view';
import { toLatLng } from './map-geometry';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface ImageMarkerProps {
  marker: MapMarker;
  onPress(): void;
}

/**
 * Android clips or omits a marker's child views, so it gets the `image` prop. iOS loads that prop
 * through the legacy bridge, which React Native no longer has, so it gets a child view.
 * See https://github.com/react-native-maps/react-native-maps/issues/5909 and /5912.
 */
export function ImageMarker({ marker, onPress }: ImageMarkerProps): ReactElement {
  const markerProps = {
    coordinate: toLatLng(marker.position),
    accessibilityLabel: marker.accessibilityLabel,
    opacity: marker.opacity,
    onPress,
  };
  if (Platform.OS === 'android') {
    return (
      <Marker
        {...markerProps}
        image={marker.image}
        zIndex={marker.zIndex}
        anchor={CENTER_ANCHOR}
        tracksViewChanges={false}
      />
    );
  }
  // A change of `zIndex` makes every marker flicker on iOS, which raises a tapped marker by itself.
  return (
    <Marker {...markerProps}>
      <Image source={marker.image} accessible accessibilityLabel={marker.accessibilityLabel} />
    </Marker>
  );
}
