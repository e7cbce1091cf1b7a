import { getBusinessDate } from '@takeout/domain/hours/opening-ranges';
import type { ListingDetail } from '@takeout/domain/listing/listing';
import { getOpenStatus } from '@takeout/domain/status/open-status';
import { getSoldOutDeadline } from '@takeout/domain/status/sold-out';
import { findCurrentStop } from '@takeout/domain/stops/current-stop';
import { hasStopEnded, type ScheduleStop } from '@takeout/domain/stops/schedule-stop';
import { getJapanDate } from '@takeout/domain/time/japan-time';
import type { ApiClient } from '../../services/api/api-client';

/** A change to today's status, which expires by itself. */
export type Correction =
  | { kind: 'soldOut'; endsAt: Date }
  | { kind: 'closure'; date: string }
  | { kind: 'cancellation'; stop: ScheduleStop };

interface Corrections {
  available: Correction[];
  applied: Correction[];
}

export function getCorrections(listing: ListingDetail, now: Date): Corrections {
  const available: Correction[] = [];
  const applied: Correction[] = [];
  const status = getOpenStatus(listing, now);

  const endsAt = getSoldOutDeadline(listing, now);
  if (endsAt && status.kind !== 'closedToday') {
    (status.kind === 'soldOut' ? applied : available).push({ kind: 'soldOut', endsAt });
  }

  if (listing.type === 'shop') {
    const date = getBusinessDate(listing, now);
    if (listing.closures.includes(date)) applied.push({ kind: 'closure', date });
    else if (status.kind !== 'closedToday') available.push({ kind: 'closure', date });
    return { available, applied };
  }

  const currentStop = findCurrentStop(listing.stops, now);
  if (currentStop) available.push({ kind: 'cancellation', stop: currentStop });
  for (const stop of listing.stops) {
    if (stop.isCancelled && stop.date === getJapanDate(now) && !hasStopEnded(stop, now)) {
      applied.push({ kind: 'cancellation', stop });
    }
  }
  return { available, applied };
}

export interface CorrectionChange {
  correction: Correction;
  /** False undoes the correction. */
  isApplied: boolean;
}

export function sendCorrection(
  apiClient: ApiClient,
  listingId: string,
  { correction, isApplied }: CorrectionChange,
): Promise<ListingDetail> {
  switch (correction.kind) {
    case 'soldOut':
      return isApplied ? apiClient.markSoldOut(listingId) : apiClient.clearSoldOut(listingId);
    case 'closure':
      return isApplied
        ? apiClient.addClosure(listingId, correction)
        : apiClient.removeClosure(listingId, correction);
    case 'cancellation': {
      const { id, ...stop } = correction.stop;
      return apiClient.saveStop(listingId, id, { ...stop, isCancelled: isApplied });
    }
  }
}
