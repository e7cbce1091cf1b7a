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
import { FLOATING_SHADOW, RADII, SPACING } from '../../ui/theme/tokens';
import { useIsNarrow } from '../../ui/use-is-narrow';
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
}

export function PinPicker({ position, onChange, error }: PinPickerProps): ReactNode {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { MapView, haptics } = useServices();
  const devicePosition = useDevicePosition();
  const locationRequest = useLocationRequest(useLocationActions().requestLocation, {
    onLocated: onChange,
  });
  const { cameraRef, initialRegion, markAsVisible } = usePinCamera(position);

  function movePin(newPosition: Coordinates): void {
    haptics.play('selection');
    markAsVisible(newPosition);
    onChange(newPosition);
  }

  const currentPositionButton = (
    <Button
      variant="secondary"
      size="small"
      icon="my_location"
      label={t('pin.useCurrentPosition')}
      isBusy={locationRequest.isPending}
      onPress={locationRequest.start}
      style={!isNarrow && styles.floatingButton}
    />
  );
  // The messages come before the map, because a map often continues below the fold.
  return (
    <View style={styles.picker}>
      {error === undefined ? (
        <Text variant="meta" color="secondaryText">
          {t(position ? 'pin.moveHint' : 'pin.addHint')}
        </Text>
      ) : (
        <FieldError message={error} />
      )}
      {isNarrow && currentPositionButton}
      {locationRequest.failure && <LocationNotice reason={locationRequest.failure} />}
      <View style={[styles.frame, error !== undefined && styles.invalid]}>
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
          onPress={movePin}
          style={StyleSheet.absoluteFill}
        />
        {!isNarrow && currentPositionButton}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  picker: { gap: SPACING.sm },
  frame: {
    height: 260,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.divider,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  invalid: { borderWidth: 2, borderColor: colors.error },
  floatingButton: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    backgroundColor: colors.surface,
    ...FLOATING_SHADOW,
  },
}));
