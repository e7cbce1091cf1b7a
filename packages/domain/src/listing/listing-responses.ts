import { addDays, getJapanDate } from '../time/japan-time';
import type { Listing, ListingDetail, ListingSummary } from './listing';
import { getListingPosition } from './listing-position';

const SUMMARY_STOP_DAY_COUNT = 7;

export function toListingSummary(listing: Listing, now: Date): ListingSummary {
  const today = getJapanDate(now);
  const yesterday = addDays(today, -1);
  const lastStopDate = addDays(today, SUMMARY_STOP_DAY_COUNT);
  const position = getListingPosition(listing, now);
  const [coverPhoto] = listing.photos;
  const [firstMenuItem] = listing.menu;
  return {
    id: listing.id,
    ownerId: listing.ownerId,
    name: listing.name,
    type: listing.type,
    category: listing.category,
    status: listing.status,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    ecoBox: listing.ecoBox,
    ecoPerk: listing.ecoPerk,
    hours: listing.hours,
    closedOnHolidays: listing.closedOnHolidays,
    // Yesterday's closure still removes an interval that would pass midnight.
    closures: listing.closures.filter((date) => date >= yesterday),
    soldOutUntil: listing.soldOutUntil,
    stops: listing.stops.filter((stop) => stop.date >= today && stop.date <= lastStopDate),
    coverPhoto: coverPhoto
      ? { thumbnailUrl: coverPhoto.thumbnailUrl, blurhash: coverPhoto.blurhash }
      : null,
    firstMenuItem: firstMenuItem
      ? { name: firstMenuItem.name, priceYen: firstMenuItem.priceYen }
      : null,
  };
}

export function toListingDetail(listing: Listing, now: Date): ListingDetail {
  const today = getJapanDate(now);
  return {
    ...toListingSummary(listing, now),
    stops: listing.stops.filter((stop) => stop.date >= today),
    description: listing.description,
    phone: listing.phone,
    // An address left from when a truck was a shop could be the operator's home.
    address: listing.type === 'shop' ? listing.address : null,
    photos: listing.photos,
    photoUrls: listing.photos.map((photo) => photo.url),
    menu: listing.menu,
    isSuspended: listing.isSuspended,
    updatedAt: listing.updatedAt,
  };
}
