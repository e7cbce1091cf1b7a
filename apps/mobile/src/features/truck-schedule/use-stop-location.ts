import type { Coordinates } from '@takeout/domain/geo/coordinates';
import type { Place } from '@takeout/domain/places/place';
import type { ScheduleStop } from '@takeout/domain/stops/schedule-stop';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { getPlaceLabel } from '../../components/place-search/place-label';
import { useLocale } from '../../i18n/use-locale';
import { useServices } from '../../services/services-context';
import { setStopTimes, type StopForm } from './stop-form-values';

interface StopLocationActions {
  reuseLocation: (stop: ScheduleStop) => void;
  selectPlace: (place: Place) => void;
  movePin: (position: Coordinates) => void;
}

/** Sets a stop's pin, and suggests its name without ever replacing one that the operator typed. */
export function useStopLocation(form: StopForm, earlierStops: ScheduleStop[]): StopLocationActions {
  const locale = useLocale();
  const { reverseGeocoder } = useServices();
  const suggestedName = useRef('');
  // A failed lookup leaves the name for the operator to type.
  const addressLookup = useMutation({
    mutationFn: ({ lat, lng }: Coordinates) => reverseGeocoder.lookup(lat, lng),
  });

  function setPosition({ lat, lng }: Coordinates): void {
    form.setValue('lat', lat);
    form.setValue('lng', lng);
    form.clearErrors(['lat', 'lng']);
  }

  function setName(placeName: string): void {
    suggestedName.current = placeName;
    form.setValue('placeName', placeName);
    form.clearErrors('placeName');
  }

  function isNameBlank(): boolean {
    return form.getValues('placeName').trim() === '';
  }

  return {
    reuseLocation(stop) {
      setPosition(stop);
      setName(stop.placeName);
      if (!form.getValues('areTimesChosen'))
        setStopTimes(form, { start: stop.start, end: stop.end });
    },
    selectPlace(place) {
      const name = form.getValues('placeName');
      const namesAnotherPlace =
        name === suggestedName.current || earlierStops.some(({ placeName }) => placeName === name);
      setPosition(place);
      if (isNameBlank() || namesAnotherPlace) setName(getPlaceLabel(place, locale).name);
    },
    movePin(position) {
      setPosition(position);
      if (!isNameBlank()) return;
      addressLookup.mutate(position, {
        onSuccess: (address) => address !== null && isNameBlank() && setName(address),
      });
    },
  };
}
