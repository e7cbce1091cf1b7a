import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { MapPadding } from '../../services/map-view';
import { useServices } from '../../services/services-context';
import { useDevicePosition } from '../../state/location/use-reference-point';
import { getClusterRegion, getZoom } from './map-framing';
import { groupPins } from './pin-groups';
import { useMapMarkers } from './use-map-markers';
import type { MapModel } from './use-map-model';

interface ResultsMapProps {
  model: MapModel;
  padding: MapPadding;
}

export function ResultsMap({ model, padding }: ResultsMapProps): ReactNode {
  const { t } = useTranslation('map');
  const { MapView, haptics } = useServices();
  const { areaSearch, results, listings, selection, camera } = model;
  const devicePosition = useDevicePosition();
  const zoom = getZoom(camera.region, useWindowDimensions().width);
  const groups = useMemo(() => groupPins(listings, zoom), [listings, zoom]);
  const markers = useMapMarkers(groups, selection.singleListing);

  function handleMarkerPress(markerId: string): void {
    const group = groups.find(({ id }) => id === markerId);
    if (!group) return;
    haptics.play('selection');
    areaSearch.stopFollowing();
    if (group.kind === 'single') return selection.select([group.listing.id]);
    if (group.kind === 'stack') return selection.select(group.listings.map(({ id }) => id));
    selection.clear();
    camera.cameraRef.current?.moveToRegion(getClusterRegion(group.position, group.listings));
    if (results.hasMore) areaSearch.offerAreaSearch();
  }

  return (
    <MapView
      cameraRef={camera.cameraRef}
      initialRegion={camera.initialRegion}
      accessibilityLabel={t('map')}
      markers={markers}
      userPosition={devicePosition}
      padding={padding}
      onMarkerPress={handleMarkerPress}
      onPress={selection.clear}
      onRegionChange={(region, { isGesture }) => {
        camera.setRegion(region);
        if (isGesture) areaSearch.offerAreaSearch();
      }}
      style={StyleSheet.absoluteFill}
    />
  );
}
