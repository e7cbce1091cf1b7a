import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { createRegion, JAPAN_REGION } from '../../services/map-region';
import type { MapCamera, MapRegion } from '../../services/map-view';
import { useReferencePosition } from '../../state/location/use-reference-point';

/** Close enough to tell one building from the next. */
const PIN_RADIUS_METERS = 150;
const REFERENCE_POINT_RADIUS_METERS = 500;

interface PinCamera {
  cameraRef: RefObject<MapCamera | null>;
  initialRegion: MapRegion;
  /** Keeps the camera still when the pin moves to `position`, which was chosen on the map. */
  markAsVisible: (position: Coordinates) => void;
}

function getInitialRegion(pin: Coordinates | null, reference: Coordinates | null): MapRegion {
  if (pin) return createRegion(pin, PIN_RADIUS_METERS);
  return reference ? createRegion(reference, REFERENCE_POINT_RADIUS_METERS) : JAPAN_REGION;
}

export function usePinCamera(pinPosition: Coordinates | null): PinCamera {
  const referencePosition = useReferencePosition();
  const [initialRegion] = useState(() => getInitialRegion(pinPosition, referencePosition));
  const cameraRef = useRef<MapCamera>(null);
  const visiblePosition = useRef(pinPosition);
  const { lat, lng } = pinPosition ?? {};

  useEffect(() => {
    if (lat === undefined || lng === undefined) return;
    if (lat === visiblePosition.current?.lat && lng === visiblePosition.current.lng) return;
    visiblePosition.current = { lat, lng };
    cameraRef.current?.moveToRegion(createRegion({ lat, lng }, PIN_RADIUS_METERS));
  }, [lat, lng]);

  return {
    cameraRef,
    initialRegion,
    markAsVisible(position) {
      visiblePosition.current = position;
    },
  };
}
