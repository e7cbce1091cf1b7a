import type { ListingDetail } from '@takeout/domain/listing/listing';
import type { ScheduleStop } from '@takeout/domain/stops/schedule-stop';
import { getJapanDate } from '@takeout/domain/time/japan-time';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApiClient } from '../../state/app-state-context';
import { useNowSelector } from '../../state/now';

const PAST_STOPS_QUERY_KEY = 'past-stops';

interface ScheduleStops {
  stops: ScheduleStop[];
  /** Unless it is "ready", `stops` lacks the stops before today. */
  pastStatus: 'loading' | 'ready' | 'error';
}

/** A listing carries its stops from today on. This adds the earlier ones once they have loaded. */
export function useScheduleStops(listing: ListingDetail): ScheduleStops {
  const apiClient = useApiClient();
  const today = useNowSelector(getJapanDate);
  const { data, isError } = useQuery({
    queryKey: [PAST_STOPS_QUERY_KEY, listing.id],
    queryFn: ({ signal }) => apiClient.listStops(listing.id, signal),
  });
  if (!data) return { stops: listing.stops, pastStatus: isError ? 'error' : 'loading' };

  const pastStops = data.filter(
    ({ id, date }) => date < today && !listing.stops.some((stop) => stop.id === id),
  );
  return { stops: [...pastStops, ...listing.stops], pastStatus: 'ready' };
}

export function useRefreshPastStops(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: [PAST_STOPS_QUERY_KEY] });
}
