import type { ListingDetail } from '@takeout/domain/listing/listing';
import type { ScheduleStop } from '@takeout/domain/stops/schedule-stop';
import { getJapanDate } from '@takeout/domain/time/japan-time';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApiClient } from '../../state/app-state-context';
import { useNowSelector } from '../../state/now';

const PAST_STOPS_QUERY_KEY = 'past-stops';

/** A listing carries its stops from today on. This adds the earlier ones once they have loaded. */
export function useScheduleStops(listing: ListingDetail): ScheduleStop[] {
  const apiClient = useApiClient();
  const today = useNowSelector(getJapanDate);
  const { data = [] } = useQuery({
    queryKey: [PAST_STOPS_QUERY_KEY, listing.id],
    queryFn: ({ signal }) => apiClient.listStops(listing.id, signal),
  });
  const pastStops = data.filter(
    ({ id, date }) => date < today && !listing.stops.some((stop) => stop.id === id),
  );
  return [...pastStops, ...listing.stops];
}

export function useRefreshPastStops(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: [PAST_STOPS_QUERY_KEY] });
}
