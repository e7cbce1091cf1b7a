import { randomUUID } from 'node:crypto';
import { createDraftListing } from '../src/listing/listing-input';
import type { Listing } from '../src/listing/listing';
import type { MenuItem } from '../src/listing/menu-item';
import type { ScheduleStop } from '../src/stops/schedule-stop';
import { DAYS_OF_WEEK_MONDAY_FIRST, parseJapanTime } from '../src/time/japan-time';

export const [SUNDAY, MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY] = [
  0, 1, 2, 3, 4, 5, 6,
];

/** A Tuesday. The day before is a public holiday. */
export const TODAY = '2027-01-12';
export const NOON = parseJapanTime(`${TODAY} 12:00`);

export const SHIBUYA = { lat: 35.658, lng: 139.7016 };

const METERS_PER_DEGREE_OF_LATITUDE = 111_195.08;

export function getPointNorthOf(origin: { lat: number; lng: number }, distanceMeters: number) {
  return { lat: origin.lat + distanceMeters / METERS_PER_DEGREE_OF_LATITUDE, lng: origin.lng };
}

export function buildDailyHours(...intervals: [open: string, close: string][]) {
  return Object.fromEntries(
    DAYS_OF_WEEK_MONDAY_FIRST.map((day) => [
      day,
      intervals.map(([open, close]) => ({ open, close })),
    ]),
  );
}

export function buildMenuItem(overrides: Partial<MenuItem> = {}): MenuItem {
  return {
    id: randomUUID(),
    listingId: '',
    name: 'Karaage bento',
    priceYen: 680,
    note: null,
    sortOrder: 0,
    ...overrides,
  };
}

/** A stop at Shibuya from 11:00 to 14:00 today. */
export function buildStop(overrides: Partial<ScheduleStop> = {}): ScheduleStop {
  return {
    id: randomUUID(),
    listingId: '',
    date: TODAY,
    start: '11:00',
    end: '14:00',
    placeName: 'Miyashita Park',
    ...SHIBUYA,
    isCancelled: false,
    ...overrides,
  };
}

/** A published shop at Shibuya, open daily from 10:00 to 20:00, with one menu item. */
export function buildShop(overrides: Partial<Listing> = {}): Listing {
  const listing: Listing = {
    ...createDraftListing(
      { id: randomUUID(), ownerId: randomUUID() },
      { name: 'Corner Bento', type: 'shop', category: 'bento', ...SHIBUYA },
      NOON,
    ),
    status: 'published',
    hours: buildDailyHours(['10:00', '20:00']),
    menu: [buildMenuItem()],
    ...overrides,
  };
  return {
    ...listing,
    menu: listing.menu.map((item, sortOrder) => ({ ...item, listingId: listing.id, sortOrder })),
    stops: listing.stops.map((stop) => ({ ...stop, listingId: listing.id })),
  };
}

/** A published truck with the default stop. */
export function buildTruck(overrides: Partial<Listing> = {}): Listing {
  return buildShop({
    name: 'Spice Wagon',
    type: 'truck',
    category: 'curry',
    lat: null,
    lng: null,
    hours: {},
    stops: [buildStop()],
    ...overrides,
  });
}
