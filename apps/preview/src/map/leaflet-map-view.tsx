import type { MapViewProps } from '@takeout/mobile/src/services/map-view';
import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { addBaseMap } from './base-map';
import { centerPosition, fitRegion, getRegion } from './map-camera';
import { createDraggablePin, createImageMarker, createUserMarker } from './map-markers';
import './map.css';
import type { RailNetwork } from './rail-network';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

type CameraMove = (map: L.Map, padding: typeof NO_PADDING) => void;

export function LeafletMapView(props: MapViewProps & { railNetwork: RailNetwork }): ReactElement {
  const { markers, draggablePin, userPosition, padding = NO_PADDING, isInteractive = true } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const isGestureRef = useRef(false);
  const [map, setMap] = useState<L.Map | null>(null);
  const [cameraMove, setCameraMove] = useState<{ run: CameraMove } | null>(null);

  /** Waits for a size, because a hidden screen has none to fit `initialRegion` into. */
  function handleLayout(): void {
    const container = containerRef.current;
    if (!container?.clientHeight) return;
    if (map) return void map.invalidateSize();
    const newMap = L.map(container, {
      zoomSnap: 0,
      maxZoom: 20,
      zoomControl: false,
      attributionControl: false,
    });
    addBaseMap(newMap, props.railNetwork);
    fitRegion(newMap, props.initialRegion, padding);
    setMap(newMap);
  }

  useImperativeHandle(
    props.cameraRef,
    () => ({
      moveToRegion: (region) =>
        setCameraMove({ run: (target, edges) => fitRegion(target, region, edges) }),
      moveToPosition: (position) =>
        setCameraMove({ run: (target, edges) => centerPosition(target, position, edges) }),
    }),
    [],
  );

  const runCameraMove = useEffectEvent((target: L.Map, move: CameraMove) => {
    isGestureRef.current = false;
    move(target, padding);
  });
  const reportRegion = useEffectEvent((target: L.Map) =>
    props.onRegionChange?.(getRegion(target, padding), { isGesture: isGestureRef.current }),
  );
  const reportPress = useEffectEvent((position: L.LatLng) => props.onPress?.({ ...position }));
  const reportMarkerPress = useEffectEvent((markerId: string) => props.onMarkerPress?.(markerId));

  useEffect(() => {
    if (!map) return;
    map.on('moveend', () => reportRegion(map));
    map.on('click', ({ latlng }) => reportPress(latlng));
    reportRegion(map);
    return () => void map.remove();
  }, [map]);

  useEffect(() => {
    if (map && cameraMove) runCameraMove(map, cameraMove.run);
  }, [map, cameraMove]);

  useEffect(() => {
    if (!map) return;
    const layer = L.layerGroup().addTo(map);
    for (const marker of markers ?? []) {
      layer.addLayer(createImageMarker(marker, () => reportMarkerPress(marker.id)));
    }
    if (draggablePin) layer.addLayer(createDraggablePin(draggablePin));
    if (userPosition) layer.addLayer(createUserMarker(userPosition));
    return () => void layer.remove();
  }, [map, markers, draggablePin, userPosition]);

  const markGesture = (): void => void (isGestureRef.current = true);

  return (
    <View style={props.style} onLayout={handleLayout}>
      <div
        ref={containerRef}
        className="map"
        role="region"
        aria-label={props.accessibilityLabel}
        inert={!isInteractive}
        onPointerDownCapture={markGesture}
        onWheelCapture={markGesture}
      />
    </View>
  );
}
