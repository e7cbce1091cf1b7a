import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useServices } from '../../../services/services-context';
import type { LocationForm } from './location-form';

interface PinPlacement {
  placePin: (position: Coordinates) => void;
  /** The address at the pin, once it has been looked up. */
  pinAddress: string | null;
  hasLookupFailed: boolean;
}

/** Fills in the address at the pin, unless the operator has typed one. */
export function usePinPlacement(form: LocationForm): PinPlacement {
  const { reverseGeocoder } = useServices();
  const filledAddress = useRef<string | null>(null);
  const lookup = useMutation({
    mutationFn: ({ lat, lng }: Coordinates) => reverseGeocoder.lookup(lat, lng),
  });

  function fillAddress(pinAddress: string | null): void {
    const address = form.getValues('address');
    const isTyped = Boolean(address?.trim()) && address !== filledAddress.current;
    if (pinAddress === null || isTyped) return;
    filledAddress.current = pinAddress;
    form.setValue('address', pinAddress);
  }

  return {
    placePin(position) {
      form.setValue('lat', position.lat);
      form.setValue('lng', position.lng);
      form.setValue('isPinGeocoded', false);
      form.clearErrors('lat');
      // react-query calls this `onSuccess` only for the latest lookup.
      lookup.mutate(position, { onSuccess: fillAddress });
    },
    pinAddress: lookup.data ?? null,
    hasLookupFailed: lookup.isError || lookup.data === null,
  };
}
