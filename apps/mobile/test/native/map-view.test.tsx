import { SHIBUYA } from '@takeout/domain/test/factories';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Image, Platform } from 'react-native';
import { NativeMapView } from '../../src/native/map/native-map-view';
import type { MapCamera } from '../../src/services/map-view';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return createElement('MapView', { testID: 'map', ...props });
  }
  const Marker = (props) => createElement('Marker', { testID: 'marker', ...props });
  return { __esModule: true, default: MapView, Marker };
});

const REGION = { ...SHIBUYA, latDelta: 0.02, lngDelta: 0.01 };
const COORDINATE = { latitude: SHIBUYA.lat, longitude: SHIBUYA.lng };
const NATIVE_REGION = { ...COORDINATE, latitudeDelta: 0.02, longitudeDelta: 0.01 };
const MARKER = { id: 'shop', position: SHIBUYA, image: 7, accessibilityLabel: 'Corner Bento' };

function renderMap(props = {}) {
  const cameraRef = createRef<MapCamera>();
  render(
    <NativeMapView
      accessibilityLabel="Map"
      initialRegion={REGION}
      cameraRef={cameraRef}
      {...props}
    />,
  );
  return { map: screen.getByTestId('map'), camera: cameraRef.current };
}

/** Apple Maps sends no `isGesture`. */
function completeRegionChange(map, isGesture: boolean) {
  fireEvent(map, 'regionChangeComplete', NATIVE_REGION, Platform.OS === 'ios' ? {} : { isGesture });
}

it('gives a marker its image as a prop on Android and as a child on iOS', () => {
  renderMap({ markers: [MARKER] });

  const marker = screen.getByTestId('marker');

  expect({ prop: marker.props.image, child: marker.findAllByType(Image)[0]?.props.source }).toEqual(
    Platform.select({ android: { prop: 7 }, ios: { child: 7 } }),
  );
});

it('reports the id of a pressed marker', () => {
  const onMarkerPress = jest.fn();
  renderMap({ markers: [MARKER], onMarkerPress });

  fireEvent.press(screen.getByTestId('marker'));

  expect(onMarkerPress).toHaveBeenCalledWith('shop');
});

it.each([
  [undefined, [[SHIBUYA]]],
  ['marker-press', []],
])('reports a press with the action %s as the map presses %j', (action, expectedCalls) => {
  const onPress = jest.fn();
  const { map } = renderMap({ onPress });

  fireEvent.press(map, { nativeEvent: { action, coordinate: COORDINATE } });

  expect(onPress.mock.calls).toEqual(expectedCalls);
});

it('reports where the pin was dropped', () => {
  const onDragEnd = jest.fn();
  renderMap({
    draggablePin: { position: { lat: 35, lng: 139 }, accessibilityLabel: 'Pin', onDragEnd },
  });

  fireEvent(screen.getByTestId('marker'), 'dragEnd', { nativeEvent: { coordinate: COORDINATE } });

  expect(onDragEnd).toHaveBeenCalledWith(SHIBUYA);
});

it('defers a camera move until the map is ready', () => {
  const { map, camera } = renderMap();
  mockAnimateToRegion.mockClear();
  act(() => camera.moveToRegion(REGION));
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  fireEvent(map, 'mapReady');

  expect(mockAnimateToRegion).toHaveBeenCalledWith(NATIVE_REGION, expect.any(Number));
});

it('defers the padding until the map is ready', () => {
  const padding = { top: 100, right: 0, bottom: 50, left: 0 };
  const { map } = renderMap({ padding });
  expect(map.props.mapPadding).toBeUndefined();

  fireEvent(map, 'mapReady');

  expect(map.props.mapPadding).toEqual(padding);
});

it('reports a region change after a touch as a gesture', () => {
  const onRegionChange = jest.fn();
  const { map } = renderMap({ onRegionChange });

  fireEvent(map, 'touchStart');
  completeRegionChange(map, true);

  expect(onRegionChange).toHaveBeenCalledWith(REGION, { isGesture: true });
});

it('does not report a camera move that follows a touch as a gesture', () => {
  const onRegionChange = jest.fn();
  const { map, camera } = renderMap({ onRegionChange });
  fireEvent(map, 'mapReady');
  fireEvent(map, 'touchStart');

  act(() => camera.moveToRegion(REGION));
  completeRegionChange(map, false);

  expect(onRegionChange).toHaveBeenCalledWith(REGION, { isGesture: false });
});
