import type { Listing } from '../listing/listing';
import { getShopStatus } from './shop-status';
import type { OpenStatus } from './status-types';
import { getTruckStatus } from './truck-status';

export type StatusSource = Pick<
  Listing,
  'type' | 'hours' | 'closedOnHolidays' | 'closures' | 'soldOutUntil' | 'stops'
>;

export function getOpenStatus(listing: StatusSource, now: Date): OpenStatus {
  return listing.type === 'truck' ? getTruckStatus(listing, now) : getShopStatus(listing, now);
}

/** Whether food is on sale, which is what the "open now" filter asks. */
export function isOnSale(status: OpenStatus): boolean {
  return status.kind === 'open' || status.kind === 'closingSoon';
}
