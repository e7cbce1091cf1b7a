import type { Coordinates } from '@takeout/domain/geo/coordinates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { useLocationActions } from '../../state/location/use-location-actions';
import { useDevicePosition } from '../../state/location/use-reference-point';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field-error';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme/create-styles';
import { DISABLED_OPACITY, RADII, SPACING } from '../../ui/theme/tokens';
import { LocationNotice } from '../place-search/location-notice';
import { useLocationRequest } from '../place-search/use-location-request';
import { usePinCamera } from './use-pin-camera';

interface PinPickerProps {
  /** The camera follows a change that did not come from the map itself. */
  position: Coordinates | null;
  /** Called for the operator's own drag, tap or "Use my current position". */
  onChange: (position: Coordinates) => void;
  /** A translated message. */
  error?: string;
  isDisabled?: boolean;
}

export function PinPicker({
  position,
  onChange,
  error,
  isDisabled = false,
}: PinPickerProps): ReactNode {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { MapView, haptics } = useServices();
  const devicePosition = useDevicePosition();
  const locationRequest = useLocationRequest(useLocationActions().requestLocation, {
    onLocated: onChange,
  });
  const { cameraRef, initialRegion, markAsVisible } = usePinCamera(position);

  function movePin(newPosition: Coordinates): void {
    if (isDisabled) return;
    haptics.play('selection');
    markAsVisible(newPosition);
    onChange(newPosition);
  }

  return (
    <View style={styles.picker}>
      <View
        style={[styles.frame, error !== undefined && styles.invalid, isDisabled && styles.disabled]}
      >
        <MapView
          cameraRef={cameraRef}
          initialRegion={initialRegion}
          accessibilityLabel={t('pin.map')}
          draggablePin={
            position
              ? { position, accessibilityLabel: t('pin.label'), onDragEnd: movePin }
              : undefined
          }
          userPosition={devicePosition}
          isInteractive={!isDisabled}
          onPress={movePin}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {error === undefined ? (
        <Text variant="meta" color="secondaryText">
          {t(position ? 'pin.moveHint' : 'pin.addHint')}
        </Text>
      ) : (
        <FieldError message={error} />
      )}
      <Button
        variant="secondary"
        icon="my_location"
        label={t('pin.useCurrentPosition')}
        isBusy={locationRequest.isPending}
        isDisabled={isDisabled}
        onPress={locationRequest.start}
      />
      {locationRequest.failure && <LocationNotice reason={locationRequest.failure} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  picker: { gap: SPACING.sm },
  frame: {
    height: 220,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.divider,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  invalid: { borderWidth: 2, borderColor: colors.error },
  disabled: { opacity: DISABLED_OPACITY },
}));
