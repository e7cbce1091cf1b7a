import { useImperativeHandle, useState, type ReactElement } from 'react';
import { Image, Pressable, View } from 'react-native';
import type { MapRegion, MapViewProps } from '../src/services/map-view';

export const FAKE_MAP_TEST_ID = 'map';

/**
 * Renders each marker as a button that contains its image. The other events are props of the
 * element `FAKE_MAP_TEST_ID` and of the pin, for `fireEvent`; `region` is where the camera is.
 */
export function FakeMapView(props: MapViewProps): ReactElement {
  const { cameraRef, markers = [], draggablePin, onMarkerPress, onRegionChange } = props;
  const [region, setRegion] = useState(props.initialRegion);

  function changeRegion(newRegion: MapRegion, isGesture: boolean): void {
    setRegion(newRegion);
    onRegionChange?.(newRegion, { isGesture });
  }

  useImperativeHandle(cameraRef, () => ({
    moveToRegion: (newRegion) => changeRegion(newRegion, false),
    moveToPosition: ({ lat, lng }) => changeRegion({ ...region, lat, lng }, false),
  }));

  const inspectableProps = {
    region,
    padding: props.padding,
    userPosition: props.userPosition,
    onMapPress: props.onPress,
    onPan: (newRegion: MapRegion) => changeRegion(newRegion, true),
  };

  return (
    <View
      testID={FAKE_MAP_TEST_ID}
      accessibilityLabel={props.accessibilityLabel}
      {...inspectableProps}
    >
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          accessibilityLabel={marker.accessibilityLabel}
          style={{ opacity: marker.opacity }}
          onPress={() => onMarkerPress?.(marker.id)}
        >
          <Image testID="marker-image" source={marker.image} />
        </Pressable>
      ))}
      {draggablePin && <View {...draggablePin} />}
    </View>
  );
}
