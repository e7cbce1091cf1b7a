import type { Coordinates } from '@takeout/domain/geo/coordinates';
import type { LatLng, Region } from 'react-native-maps';
import type { MapRegion } from '../../services/map-view';

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function fromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

export function toRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lngDelta };
}

export function fromRegion(region: Region): MapRegion {
  return { ...fromLatLng(region), latDelta: region.latitudeDelta, lngDelta: region.longitudeDelta };
}
