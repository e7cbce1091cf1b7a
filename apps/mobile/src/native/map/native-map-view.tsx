import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, type MapStyleElement } from 'react-native-maps';
import type { MapViewProps } from '../../services/map-view';
import { ImageMarker } from './image-marker';
import { fromLatLng, fromRegion, toLatLng, toRegion } from './map-geometry';

const CAMERA_ANIMATION_MS = 350;

/** Hides Google's own business pins. `showsPointsOfInterests` does the same for Apple Maps. */
const GOOGLE_MAP_STYLE: MapStyleElement[] = [
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
];

type CameraMove = (map: MapView) => void;

/** Apple Maps on iOS and Google Maps on Android. */
export function NativeMapView(props: MapViewProps): ReactElement {
  const { markers = [], draggablePin, isInteractive = true } = props;
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [cameraMove, setCameraMove] = useState<{ run: CameraMove } | null>(null);
  // Apple Maps does not say whether a gesture moved the camera.
  const wasTouchedRef = useRef(false);

  useImperativeHandle(
    props.cameraRef,
    () => ({
      moveToRegion: (region) =>
        setCameraMove({ run: (map) => map.animateToRegion(toRegion(region), CAMERA_ANIMATION_MS) }),
      moveToPosition: (position) =>
        setCameraMove({
          run: (map) =>
            map.animateCamera({ center: toLatLng(position) }, { duration: CAMERA_ANIMATION_MS }),
        }),
    }),
    [],
  );

  // The native map drops a move until it is ready. As an effect, a move also follows new padding.
  useEffect(() => {
    if (!isReady || !cameraMove || !mapRef.current) return;
    wasTouchedRef.current = false;
    cameraMove.run(mapRef.current);
  }, [isReady, cameraMove]);

  // A tap that opens a card changes the padding, and so the region, without being a gesture.
  useEffect(() => {
    wasTouchedRef.current = false;
  }, [props.padding?.top, props.padding?.bottom]);

  return (
    <View
      style={props.style}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onTouchStart={() => (wasTouchedRef.current = true)}
    >
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={props.accessibilityLabel}
        initialRegion={toRegion(props.initialRegion)}
        // Android throws when padding is set between layout and `onMapReady`.
        mapPadding={isReady ? props.padding : undefined}
        customMapStyle={GOOGLE_MAP_STYLE}
        showsPointsOfInterests={false}
        showsUserLocation={Boolean(props.userPosition)}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        poiClickEnabled={false}
        pitchEnabled={false}
        rotateEnabled={false}
        onMapReady={() => setIsReady(true)}
        onPress={({ nativeEvent }) => {
          // A marker's press event bubbles to the map.
          if (nativeEvent.action !== 'marker-press')
            props.onPress?.(fromLatLng(nativeEvent.coordinate));
        }}
        onRegionChangeComplete={(region, details) => {
          const isGesture = Platform.OS === 'ios' ? wasTouchedRef.current : details.isGesture;
          props.onRegionChange?.(fromRegion(region), { isGesture: isGesture ?? false });
        }}
      >
        {markers.map((marker) => (
          <ImageMarker
            key={marker.id}
            marker={marker}
            onPress={() => props.onMarkerPress?.(marker.id)}
          />
        ))}
        {draggablePin && (
          <Marker
            draggable
            coordinate={toLatLng(draggablePin.position)}
            accessibilityLabel={draggablePin.accessibilityLabel}
            onDragEnd={({ nativeEvent }) =>
              draggablePin.onDragEnd(fromLatLng(nativeEvent.coordinate))
            }
          />
        )}
      </MapView>
    </View>
  );
}
