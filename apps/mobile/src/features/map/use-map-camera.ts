import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { createRegion, JAPAN_REGION } from '../../services/map-region';
import type { MapCamera, MapRegion } from '../../services/map-view';
import { useStablePosition } from '../../state/listings/use-stable-position';

const INITIAL_RADIUS_METERS = 600;

interface CameraTargets {
  /** There is no reference point, and the user has not moved the camera. */
  showsJapan: boolean;
  /** The reference point while the camera follows it, otherwise null. */
  overviewCenter: Coordinates | null;
  /** Null while results load. */
  overviewRadiusMeters: number | null;
  selectedPosition: Coordinates | null;
  /** The camera moves again when this changes, because it moves the centre of the padded area. */
  bottomPadding: number;
}

export interface MapCameraState {
  cameraRef: RefObject<MapCamera | null>;
  initialRegion: MapRegion;
  /** Where the camera last came to rest. */
  region: MapRegion;
  setRegion: (region: MapRegion) => void;
}

export function useMapCamera(targets: CameraTargets): MapCameraState {
  const { showsJapan, overviewRadiusMeters, bottomPadding } = targets;
  const overviewCenter = useStablePosition(targets.overviewCenter);
  const selectedPosition = useStablePosition(targets.selectedPosition);
  const cameraRef = useRef<MapCamera>(null);
  const [initialRegion] = useState(() =>
    overviewCenter ? createRegion(overviewCenter, INITIAL_RADIUS_METERS) : JAPAN_REGION,
  );
  const [region, setRegion] = useState(initialRegion);

  useEffect(() => {
    if (showsJapan) cameraRef.current?.moveToRegion(JAPAN_REGION);
  }, [showsJapan, bottomPadding]);

  useEffect(() => {
    if (!overviewCenter) return;
    if (overviewRadiusMeters === null) cameraRef.current?.moveToPosition(overviewCenter);
    else cameraRef.current?.moveToRegion(createRegion(overviewCenter, overviewRadiusMeters));
  }, [overviewCenter, overviewRadiusMeters, bottomPadding]);

  useEffect(() => {
    if (selectedPosition) cameraRef.current?.moveToPosition(selectedPosition);
  }, [selectedPosition, bottomPadding]);

  return { cameraRef, initialRegion, region, setRegion };
}
