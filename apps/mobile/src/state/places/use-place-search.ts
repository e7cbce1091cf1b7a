import { placeQuerySchema, type Place } from '@takeout/domain/places/place';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/services-context';
import { useDebouncedValue } from '../../ui/use-debounced-value';
import { useReferencePosition } from '../location/use-reference-point';

const RESULT_LIMIT = 10;

export type PlaceSearch =
  | { kind: 'blank' }
  | { kind: 'searching' }
  | { kind: 'noMatch' }
  | { kind: 'unavailable'; retry: () => void }
  | { kind: 'found'; places: Place[] };

/** Geocodes `text` as it is typed. Earlier results stay until those of the latest text arrive. */
export function usePlaceSearch(text: string): PlaceSearch {
  const { geocoder } = useServices();
  const origin = useReferencePosition();
  const typedText = text.trim();
  const searchText = useDebouncedValue(typedText);
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['place-search', searchText, origin],
    queryFn: () =>
      // The API refuses blank, overlong and unprintable text, none of which names a place.
      placeQuerySchema.shape.q.safeParse(searchText).success
        ? geocoder.search(searchText, origin?.lat, origin?.lng, RESULT_LIMIT)
        : [],
    placeholderData: keepPreviousData,
  });

  if (typedText === '') return { kind: 'blank' };
  if (data?.length) return { kind: 'found', places: data };
  if (isFetching || typedText !== searchText) return { kind: 'searching' };
  return isError ? { kind: 'unavailable', retry: () => void refetch() } : { kind: 'noMatch' };
}
