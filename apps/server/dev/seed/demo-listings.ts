import type { Locale } from '@takeout/domain/account/user';
import type { Listing, ListingType } from '@takeout/domain/listing/listing';
import { createDraftListing } from '@takeout/domain/listing/listing-input';
import { getSoldOutDeadline } from '@takeout/domain/status/sold-out';
import type { ScheduleStop } from '@takeout/domain/stops/schedule-stop';
import { addDays, getJapanDate } from '@takeout/domain/time/japan-time';
import { DEMO_AREAS, DEMO_STOP_LOCATIONS } from './demo-areas';
import { DEMO_SHOPS, DEMO_TRUCKS, type DemoBusiness } from './demo-businesses';
import { HOURS_PATTERNS } from './hours-patterns';
import { createRandom, getCyclicItem, jitterPosition } from './random';
import { createSeedId } from './seed-ids';
import { buildSeedMenu } from './seed-menu';
import { getSeedOwnerId, SEED_EMAIL_DOMAIN } from './seed-owners';

/** Signing in with this address opens the operator tools on a shop and a truck. */
export const DEMO_OPERATOR_EMAIL = `operator@${SEED_EMAIL_DOMAIN}`;
const DEMO_OPERATOR_LISTING_NAMES = ['Corner Bento', 'Spice Wagon'];

const RANDOM_SEED = 7;
const AREA_RADIUS_DEGREES = 0.0028;
const SCHEDULE_DAY_COUNT = 10;
const SOLD_OUT_SHOP_NAME = 'Daikan Burger';

const STOP_TIMES = [
  { start: '11:00', end: '14:00' },
  { start: '11:30', end: '15:00' },
  { start: '10:00', end: '21:00' },
  { start: '17:00', end: '23:00' },
];

/** The id of the demo listing called `name`. It is the same in every database. */
export function getDemoListingId(name: string): string {
  return createSeedId(`demo listing ${name}`);
}

export function getDemoOwnerEmail(name: string): string {
  if (DEMO_OPERATOR_LISTING_NAMES.includes(name)) return DEMO_OPERATOR_EMAIL;
  return `${getDemoListingId(name).slice(0, 8)}@${SEED_EMAIL_DOMAIN}`;
}

/** The index of a business among those of its category, which selects its leading dish and picture. */
export function getVariantIndex({ name, category }: Pick<Listing, 'name' | 'category'>): number {
  return [...DEMO_SHOPS, ...DEMO_TRUCKS]
    .filter((other) => other.category === category)
    .findIndex((other) => other.name === name);
}

function getBusinessLocale(business: DemoBusiness): Locale {
  return /^[A-Z]/.test(business.name) ? 'en' : 'ja';
}

function buildPublishedListing(business: DemoBusiness, type: ListingType, now: Date): Listing {
  const { name, category, description, ecoPerk = null } = business;
  const id = getDemoListingId(name);
  return {
    ...createDraftListing(
      { id, ownerId: getSeedOwnerId(getDemoOwnerEmail(name)) },
      { name, type, category, description, ecoPerk },
      now,
    ),
    status: 'published',
    ecoBox: ecoPerk !== null,
    // Tokyo numbers never start with 03-0, so this reaches nobody.
    phone: '03-0000-0000',
    menu: buildSeedMenu({
      listingId: id,
      category,
      locale: getBusinessLocale(business),
      variantIndex: getVariantIndex(business),
    }),
  };
}

/** Trucks take turns at the locations, rest every fourth day, and each has one cancelled stop. */
function buildDemoStops(truck: DemoBusiness, truckIndex: number, today: string): ScheduleStop[] {
  const listingId = getDemoListingId(truck.name);
  const dayOffsets = Array.from({ length: SCHEDULE_DAY_COUNT }, (_, dayOffset) => dayOffset);
  return dayOffsets
    .filter((dayOffset) => (dayOffset + 3 * truckIndex) % 4 !== 3)
    .map((dayOffset, stopIndex) => {
      const { name, lat, lng } = getCyclicItem(DEMO_STOP_LOCATIONS, truckIndex + dayOffset);
      return {
        id: createSeedId(`${listingId} stop ${dayOffset}`),
        listingId,
        date: addDays(today, dayOffset),
        ...getCyclicItem(STOP_TIMES, truckIndex + dayOffset),
        placeName: name[getBusinessLocale(truck)],
        lat,
        lng,
        isCancelled: stopIndex === 1,
      };
    });
}

export function buildDemoListings(now: Date): Listing[] {
  const random = createRandom(RANDOM_SEED);
  const shops = DEMO_SHOPS.map((business) => {
    const area = DEMO_AREAS[business.area];
    const shop = {
      ...buildPublishedListing(business, 'shop', now),
      ...jitterPosition(area, AREA_RADIUS_DEGREES, random),
      address: area.address,
      hours: HOURS_PATTERNS[business.hours],
      closedOnHolidays: business.hours === 'weekdayLunch',
    };
    const soldOutUntil = shop.name === SOLD_OUT_SHOP_NAME ? getSoldOutDeadline(shop, now) : null;
    return { ...shop, soldOutUntil: soldOutUntil?.toISOString() ?? null };
  });
  const trucks = DEMO_TRUCKS.map((business, truckIndex) => ({
    ...buildPublishedListing(business, 'truck', now),
    stops: buildDemoStops(business, truckIndex, getJapanDate(now)),
  }));
  return [...shops, ...trucks];
}
