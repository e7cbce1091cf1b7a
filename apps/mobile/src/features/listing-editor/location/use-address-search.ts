import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/services-context';
import { useReferencePosition } from '../../../state/location/use-reference-point';
import type { LocationForm } from './location-form';

interface AddressSearch {
  searchAddress: () => Promise<void>;
  isSearching: boolean;
  /** The address of the last search, whatever its outcome. */
  searchedAddress: string | undefined;
  failure: 'noMatch' | 'unavailable' | null;
}

/** Moves the pin to the typed address. A pin that the operator placed moves only with consent. */
export function useAddressSearch(form: LocationForm, onPinMoved: () => void): AddressSearch {
  const { t } = useTranslation('listing-sections');
  const { geocoder, alerts } = useServices();
  const origin = useReferencePosition();

  async function confirmPinMove(): Promise<boolean> {
    const { lat, isPinGeocoded } = form.getValues();
    if (lat === null || isPinGeocoded) return true;
    return alerts.confirm({
      title: t('location.movePin.title'),
      message: t('location.movePin.message'),
      confirmLabel: t('location.movePin.confirm'),
      cancelLabel: t('location.movePin.cancel'),
    });
  }

  const search = useMutation({
    mutationFn: (address: string) => geocoder.search(address, origin?.lat, origin?.lng, 1),
  });

  return {
    async searchAddress() {
      const address = form.getValues('address');
      if (!address?.trim() || !(await form.trigger('address'))) return;
      search.mutate(address, {
        async onSuccess([place]) {
          if (!place || !(await confirmPinMove())) return;
          form.setValue('lat', place.lat);
          form.setValue('lng', place.lng);
          form.setValue('isPinGeocoded', true);
          form.clearErrors('lat');
          onPinMoved();
        },
      });
    },
    isSearching: search.isPending,
    searchedAddress: search.variables,
    failure: search.isError ? 'unavailable' : search.data?.length === 0 ? 'noMatch' : null,
  };
}
