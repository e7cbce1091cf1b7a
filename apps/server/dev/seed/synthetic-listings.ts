import type { Coordinates } from '@takeout/domain/geo/coordinates';
import type { Category } from '@takeout/domain/listing/category';
import type { Listing } from '@takeout/domain/listing/listing';
import { createDraftListing, MAX_NAME_LENGTH } from '@takeout/domain/listing/listing-input';
import type { ScheduleStop } from '@takeout/domain/stops/schedule-stop';
import { addDays, getJapanDate } from '@takeout/domain/time/japan-time';
import { HOURS_PATTERNS, type HoursPattern } from './hours-patterns';
import { createRandom, getCyclicItem, jitterPosition, type Random } from './random';
import { createSeedId } from './seed-ids';
import { buildSeedMenu } from './seed-menu';

export interface SourcePlace extends Coordinates {
  name: string;
  address: string | null;
}

const RANDOM_SEED = 1;
const TRUCK_SHARE = 0.05;
const ECO_BOX_SHARE = 0.1;
const STOPS_PER_TRUCK = 10;
const JITTER_DEGREES = 0.003;
const STOP_SPREAD_DEGREES = 0.02;

function expandPercentages<Key extends string>(percentages: Partial<Record<Key, number>>): Key[] {
  return (Object.entries(percentages) as [Key, number][]).flatMap(([key, percentage]) =>
    Array<Key>(percentage).fill(key),
  );
}

const WEIGHTED_CATEGORIES = expandPercentages<Category>({
  bento: 25,
  washoku: 18,
  cafe_sweets: 15,
  ramen: 10,
  chinese: 8,
  curry: 6,
  sushi: 5,
  western: 5,
  other: 3,
  burger: 2,
  pizza: 2,
  korean: 1,
});

/** 1% of shops are open at 03:00. */
const WEIGHTED_HOURS = expandPercentages<HoursPattern>({
  lunchAndDinner: 28,
  daytime: 25,
  daytimeExceptTuesday: 12,
  weekdayLunch: 10,
  cafe: 9,
  evening: 8,
  lateNight: 5,
  morning: 2,
  allDay: 1,
});

/** A lunch stop and a dinner stop on each of five days from today. */
function buildStops(
  listingId: string,
  origin: Coordinates,
  today: string,
  random: Random,
): ScheduleStop[] {
  return Array.from({ length: STOPS_PER_TRUCK }, (_, index) => ({
    id: createSeedId(`${listingId} stop ${index}`),
    listingId,
    date: addDays(today, Math.floor(index / 2)),
    ...(index % 2 === 0
      ? { start: '11:00', end: '14:00', placeName: '駅前広場' }
      : { start: '17:00', end: '21:00', placeName: '中央公園' }),
    ...jitterPosition(origin, STOP_SPREAD_DEGREES, random),
    isCancelled: false,
  }));
}

interface SyntheticListingOptions {
  places: SourcePlace[];
  listingCount: number;
  /** Listings are dealt to these accounts in turn. */
  ownerIds: string[];
  now: Date;
}

/**
 * Yields published listings with the names and positions of `places`. Fewer listings than places are
 * spread evenly through the file; more reuse the places at jittered positions.
 */
export function* generateSyntheticListings({
  places,
  listingCount,
  ownerIds,
  now,
}: SyntheticListingOptions): Generator<Listing> {
  const random = createRandom(RANDOM_SEED);
  const stride = Math.max(1, places.length / listingCount);
  const today = getJapanDate(now);

  for (let index = 0; index < listingCount; index++) {
    const place = getCyclicItem(places, Math.floor(index * stride));
    const position =
      index < places.length
        ? { lat: place.lat, lng: place.lng }
        : jitterPosition(place, JITTER_DEGREES, random);
    const id = createSeedId(`synthetic listing ${index}`);
    const name = Array.from(place.name).slice(0, MAX_NAME_LENGTH).join('');
    const category = random.pickItem(WEIGHTED_CATEGORIES);
    const type = random.nextFloat() < TRUCK_SHARE ? 'truck' : 'shop';
    const ecoBox = random.nextFloat() < ECO_BOX_SHARE;
    yield {
      ...createDraftListing(
        { id, ownerId: getCyclicItem(ownerIds, index) },
        { name, type, category },
        now,
      ),
      ...(type === 'truck'
        ? { stops: buildStops(id, position, today, random) }
        : {
            ...position,
            address: place.address,
            hours: HOURS_PATTERNS[random.pickItem(WEIGHTED_HOURS)],
          }),
      status: 'published',
      ecoBox,
      ecoPerk: ecoBox ? '容器持参で50円引き' : null,
      menu: buildSeedMenu({
        listingId: id,
        category,
        locale: 'ja',
        variantIndex: random.nextInteger(0, 4),
      }),
    };
  }
}
