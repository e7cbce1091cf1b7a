import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PinPicker } from '../../../components/pin-picker/pin-picker';
import { useErrorMessages } from '../../../i18n/use-error-messages';
import { Banner } from '../../../ui/banner';
import type { LocationForm } from './location-form';
import { usePinPlacement } from './use-pin-placement';

export function PinField({ form }: { form: LocationForm }): ReactNode {
  const { t } = useTranslation('listing-sections');
  const { getFieldMessage } = useErrorMessages();
  const { control } = form;
  const { errors } = useFormState({ control });
  const [address, lat, lng, isPinGeocoded] = useWatch({
    control,
    name: ['address', 'lat', 'lng', 'isPinGeocoded'],
  });
  const { placePin, pinAddress, hasLookupFailed } = usePinPlacement(form);
  const isPinAddressOffered =
    pinAddress !== null && !isPinGeocoded && !address?.includes(pinAddress);
  return (
    <>
      {isPinGeocoded && (
        <Banner tone="warning" icon="location_on-fill" message={t('location.approximatePin')} />
      )}
      <PinPicker
        position={lat === null || lng === null ? null : { lat, lng }}
        onChange={placePin}
        error={getFieldMessage(errors.lat?.message)}
      />
      {hasLookupFailed && !address && <Banner message={t('location.lookupFailed')} />}
      {isPinAddressOffered && (
        <Banner
          message={t('location.pinAddress', { address: pinAddress })}
          action={{
            label: t('location.usePinAddress'),
            onPress: () => form.setValue('address', pinAddress),
          }}
        />
      )}
    </>
  );
}
