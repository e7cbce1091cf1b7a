import { MAX_STOP_NAME_LENGTH, type ScheduleStop } from '@takeout/domain/stops/schedule-stop';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PinPicker } from '../../components/pin-picker/pin-picker';
import { PlaceSearchSheet } from '../../components/place-search/place-search-sheet';
import { useErrorMessages } from '../../i18n/use-error-messages';
import { useIsOffline } from '../../state/connectivity';
import { Chip } from '../../ui/chip';
import { FormTextField } from '../../ui/form-text-field';
import { useTheme } from '../../ui/theme/theme-provider';
import { SPACING } from '../../ui/theme/tokens';
import { listEarlierLocations } from './stop-defaults';
import type { StopForm } from './stop-form-values';
import { useStopLocation } from './use-stop-location';

interface StopLocationFieldsProps {
  form: StopForm;
  stops: ScheduleStop[];
}

export function StopLocationFields({ form, stops }: StopLocationFieldsProps): ReactNode {
  const { t } = useTranslation(['truck-schedule', 'place-search']);
  const { colors } = useTheme();
  const { getFieldMessage } = useErrorMessages();
  const isOffline = useIsOffline();
  const [isSearching, setIsSearching] = useState(false);
  const { control } = form;
  const [placeName, lat, lng] = useWatch({ control, name: ['placeName', 'lat', 'lng'] });
  const pinErrorCode = useFormState({ control }).errors.lat?.message;
  const earlierLocations = listEarlierLocations(stops);
  const { reuseLocation, selectPlace, movePin } = useStopLocation(form, earlierLocations);

  return (
    <>
      <View style={styles.chips}>
        <Chip
          icon="search"
          iconTint={colors.accent}
          label={t('place-search:title')}
          onPress={() => setIsSearching(true)}
        />
        {earlierLocations.map((location) => (
          <Chip
            key={location.placeName}
            icon="history"
            label={location.placeName}
            isSelected={location.placeName === placeName && lat !== null}
            onPress={() => reuseLocation(location)}
          />
        ))}
      </View>
      <FormTextField
        control={control}
        name="placeName"
        label={t('placeName')}
        placeholder={t('placeNameExample')}
        maxLength={MAX_STOP_NAME_LENGTH}
        editable={!isOffline}
        returnKeyType="done"
      />
      <PinPicker
        position={lat === null || lng === null ? null : { lat, lng }}
        error={pinErrorCode === 'required' ? t('pinRequired') : getFieldMessage(pinErrorCode)}
        onChange={movePin}
      />
      <PlaceSearchSheet
        isOpen={isSearching}
        onClose={() => setIsSearching(false)}
        onSelect={(place) => {
          setIsSearching(false);
          selectPlace(place);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginTop: -SPACING.xs },
});
