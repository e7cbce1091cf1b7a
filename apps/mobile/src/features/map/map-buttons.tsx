import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocationRequest } from '../../components/place-search/use-location-request';
import { useLocationActions } from '../../state/location/use-location-actions';
import { useReferencePoint } from '../../state/location/use-reference-point';
import { IconButton } from '../../ui/icon-button';
import { SPACING } from '../../ui/theme/tokens';
import type { MapModel } from './use-map-model';
import { useLocationFailureAlert } from './use-location-failure-alert';

export function MapButtons({ model }: { model: MapModel }): ReactNode {
  const { t } = useTranslation('map');
  const { areaSearch, listings, selection } = model;
  const isAtDevice = useReferencePoint().kind === 'device';
  const locationRequest = useLocationRequest(useLocationActions().selectDeviceLocation, {
    onLocated: returnToReferencePoint,
    onFailed: useLocationFailureAlert(),
  });

  function returnToReferencePoint(): void {
    selection.clear();
    areaSearch.reset();
  }

  function showMyLocation(): void {
    // A fresh fix can take seconds, and the known position is at most 200 m out of date.
    if (isAtDevice) returnToReferencePoint();
    else locationRequest.start();
  }

  return (
    <View style={styles.buttons}>
      {listings.length > 0 && selection.listings.length === 0 && (
        <IconButton
          variant="floating"
          icon="format_list_bulleted"
          label={t('showList', { count: listings.length })}
          onPress={() => selection.select('all')}
        />
      )}
      <IconButton
        variant="floating"
        icon={isAtDevice && areaSearch.isFollowing ? 'my_location-fill' : 'my_location'}
        color="accent"
        label={t('myLocation')}
        isDisabled={locationRequest.isPending}
        onPress={showMyLocation}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
});
