import {
  buildDailyHours,
  buildMenuItem,
  buildShop,
  buildStop,
  buildTruck,
  getPointNorthOf,
  NOON,
  SATURDAY,
  SHIBUYA,
  TODAY,
} from '@takeout/domain/test/factories';
import { addDays, listDates } from '@takeout/domain/time/japan-time';
import fc from 'fast-check';

const CATEGORIES = ['bento', 'curry', 'sushi'] as const;
const DATES = listDates(addDays(TODAY, -1), addDays(TODAY, 9));
const STOP_TIMES = [
  { start: '00:00', end: '08:00' },
  { start: '11:00', end: '14:00' },
  { start: '14:00', end: '17:00' },
  { start: '20:00', end: '24:00' },
];

function pickRarely<Value>(commonValue: Value, ...rareValues: Value[]) {
  return fc.oneof(
    { arbitrary: fc.constant(commonValue), weight: 3 },
    { arbitrary: fc.constantFrom(...rareValues), weight: 1 },
  );
}

/** Many positions are equal, share a whole metre, or lie on either side of a radius. */
const positionArbitrary = fc.oneof(
  fc
    .constantFrom(0, 99.6, 100, 100.4, 1000.4, 1000.6, 3000)
    .map((distanceMeters) => getPointNorthOf(SHIBUYA, distanceMeters)),
  fc.record({
    lat: fc.integer({ min: -300, max: 300 }).map((step) => SHIBUYA.lat + step / 10_000),
    lng: fc.integer({ min: -300, max: 300 }).map((step) => SHIBUYA.lng + step / 10_000),
  }),
);

const sharedFields = {
  id: fc.noBias(fc.uuid({ version: 4 })),
  name: fc.constantFrom('Aoi', 'aoi', 'ｱｵｲ', '𠮷田', 'カレー屋'),
  category: fc.constantFrom(...CATEGORIES),
  ecoBox: fc.boolean(),
  status: pickRarely<'published' | 'hidden'>('published', 'hidden'),
  soldOutUntil: pickRarely<string | null>(null, `${addDays(TODAY, 2)}T05:00:00.000Z`),
  menu: fc
    .shuffledSubarray(['のり弁', 'キーマカレー', '丼', 'Ramen'], { minLength: 1 })
    .map((names) => names.map((name) => buildMenuItem({ name }))),
};

const shopArbitrary = fc
  .record({
    ...sharedFields,
    position: positionArbitrary,
    hours: fc.constantFrom(
      {},
      buildDailyHours(['00:00', '24:00']),
      buildDailyHours(['11:00', '14:00'], ['19:00', '02:00']),
      { [SATURDAY]: [{ open: '18:00', close: '12:00' }] },
    ),
    closures: fc.oneof(fc.constant([]), fc.subarray(DATES)),
  })
  .map(({ position, ...fields }) => buildShop({ ...fields, ...position }));

const stopsArbitrary = fc
  .subarray(DATES.flatMap((date) => STOP_TIMES.map((times) => ({ date, ...times }))))
  .chain((slots) =>
    fc.tuple(
      ...slots.map((slot) =>
        fc
          .tuple(positionArbitrary, pickRarely(false, true))
          .map(([position, isCancelled]) => buildStop({ ...slot, ...position, isCancelled })),
      ),
    ),
  );

const truckArbitrary = fc.record({ ...sharedFields, stops: stopsArbitrary }).map(buildTruck);

export const listingArbitrary = fc.oneof(shopArbitrary, shopArbitrary, truckArbitrary);

export const queryArbitrary = fc
  .record({
    origin: fc.oneof(fc.constant(SHIBUYA), positionArbitrary),
    radiusKm: fc.constantFrom(0.1, 1, 3, 50),
    categories: fc.oneof(fc.constant([]), fc.subarray([...CATEGORIES])),
    ecoBox: pickRarely(false, true),
    type: pickRarely<string | undefined>(undefined, 'shop', 'truck'),
    openNow: fc.boolean(),
    q: pickRarely('', 'かれー', '丼', 'のり', 'RAM', 'あおい', '𠮷'),
    limit: fc.constantFrom(3, 10, 50, 300),
  })
  .map(({ origin, ...query }) => ({ ...origin, ...query }));

/** Whole hours for a week, so that many times are the first or last minute of an interval. */
export const timeArbitrary = fc
  .integer({ min: 0, max: 7 * 24 })
  .map((hourCount) => new Date(NOON.getTime() + hourCount * 3_600_000));
