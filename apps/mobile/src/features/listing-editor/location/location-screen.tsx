import { MAX_ADDRESS_LENGTH } from '@takeout/domain/listing/listing-input';
import { useRef, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { EditorScreen } from '../../../components/operator/editor-screen';
import { SaveButton } from '../../../components/operator/save-button';
import { useServices } from '../../../services/services-context';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { useEditedListing } from '../edited-listing';
import { EditorTextField } from '../editor-text-field';
import { useSectionForm } from '../use-section-form';
import { locationFormSchema, type LocationOutput } from './location-form';
import { PinField } from './pin-field';
import { useAddressSearch } from './use-address-search';

export function LocationScreen(): ReactNode {
  const { t } = useTranslation(['listing-sections', 'common']);
  const { alerts } = useServices();
  const listing = useEditedListing();
  const { form, isRestored, savePatch, isSaving, error } = useSectionForm(
    'Location',
    locationFormSchema,
    { address: listing.address ?? '', lat: listing.lat, lng: listing.lng, isPinGeocoded: false },
  );
  const [address, lat] = useWatch({ control: form.control, name: ['address', 'lat'] });
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { searchAddress, isSearching, searchedAddress, failure } = useAddressSearch(form, () =>
    scrollRef.current?.scrollToEnd(),
  );
  const [isAddressTyped, setIsAddressTyped] = useState(false);
  const hasAddress = Boolean(address?.trim());
  const isSearchNext = hasAddress && lat === null && (address !== searchedAddress || isSearching);

  const searchAction = {
    icon: 'search' as const,
    label: t('location.search'),
    isBusy: isSearching,
    onPress() {
      Keyboard.dismiss();
      void searchAddress();
    },
  };

  async function saveLocation({ isPinGeocoded, ...patch }: LocationOutput): Promise<void> {
    const isConfirmed =
      !isPinGeocoded ||
      (await alerts.confirm({
        title: t('location.confirmPin.title'),
        message: t('location.confirmPin.message'),
        confirmLabel: t('location.confirmPin.confirm'),
        cancelLabel: t('location.confirmPin.cancel'),
      }));
    if (isConfirmed) savePatch(patch);
  }

  return (
    <EditorScreen
      title={t('location.title')}
      isRestored={isRestored}
      error={error}
      scrollRef={scrollRef}
      footer={
        isSearchNext ? (
          <SaveButton {...searchAction} />
        ) : (
          <SaveButton
            label={t('common:save')}
            isBusy={isSaving}
            onPress={form.handleSubmit(saveLocation)}
          />
        )
      }
    >
      <EditorTextField
        control={form.control}
        name="address"
        label={t('location.address')}
        placeholder={t('location.addressPlaceholder')}
        maxLength={MAX_ADDRESS_LENGTH}
        autoComplete="street-address"
        returnKeyType="search"
        onChangeText={() => setIsAddressTyped(true)}
        onSubmitEditing={searchAction.onPress}
      />
      {hasAddress && isAddressTyped && !isSearchNext && (
        <Button variant="secondary" {...searchAction} />
      )}
      {failure && address === searchedAddress && (
        <Banner tone="warning" message={t(`location.${failure}`)} />
      )}
      <PinField form={form} />
    </EditorScreen>
  );
}
