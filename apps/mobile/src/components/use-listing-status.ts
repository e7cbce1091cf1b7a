import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { getDistanceMeters } from '@takeout/domain/geo/distance';
import { getStatusLabel, type StatusLabel } from '@takeout/domain/labels/status-labels';
import type { ListingSummary } from '@takeout/domain/listing/listing';
import { getListingPosition } from '@takeout/domain/listing/listing-position';
import { isKnownClosed } from '@takeout/domain/status/known-closed';
import { getOpenStatus } from '@takeout/domain/status/open-status';
import { findCurrentStop } from '@takeout/domain/stops/current-stop';
import type { ScheduleStop } from '@takeout/domain/stops/schedule-stop';
import { useLocale } from '../i18n/use-locale';
import { useNowSelector } from '../state/now';

export interface CurrentListingStatus {
  label: StatusLabel;
  isClosed: boolean;
  position: Coordinates | null;
  distanceMeters: number | null;
  /** The stop that gives a truck its position. */
  currentStop: ScheduleStop | undefined;
}

/** Everything about `listing` that depends on the time. A tick re-renders only when it changes. */
export function useListingStatus(
  listing: ListingSummary,
  origin: Coordinates | null,
): CurrentListingStatus {
  const locale = useLocale();
  return useNowSelector((now) => {
    const status = getOpenStatus(listing, now);
    const position = getListingPosition(listing, now);
    return {
      label: getStatusLabel(status, now, locale),
      isClosed: isKnownClosed(status),
      position,
      distanceMeters: origin && position && getDistanceMeters(origin, position),
      currentStop: listing.type === 'truck' ? findCurrentStop(listing.stops, now) : undefined,
    };
  });
}
