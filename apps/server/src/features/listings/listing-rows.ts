import type { Listing } from '@takeout/domain/listing/listing';
import type { ScheduleStop } from '@takeout/domain/stops/schedule-stop';
import type { Insertable } from 'kysely';
import type { Tables } from '../../database/tables';
import { getListingKeys } from '../places/listing-keys';

export function toListingRow(listing: Listing): Insertable<Tables['listings']> {
  const { menu, stops, closures, photos, ...row } = listing;
  return { ...row, ...getListingKeys(listing) };
}

export function toStopRow({ start, end, ...stop }: ScheduleStop): Tables['stops'] {
  return { ...stop, startTime: start, endTime: end };
}

export function listClosureRows(listing: Listing): Tables['closures'][] {
  return listing.closures.map((date) => ({ listingId: listing.id, date }));
}

export function listPhotoRows(listing: Listing): Tables['photos'][] {
  return listing.photos.map((photo, sortOrder) => ({ ...photo, listingId: listing.id, sortOrder }));
}
