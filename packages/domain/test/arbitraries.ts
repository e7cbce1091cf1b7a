import fc from 'fast-check';
import { weeklyHoursInputSchema } from '../src/hours/weekly-hours';
import {
  addDays,
  DAYS_PER_WEEK,
  MINUTE_MS,
  MINUTES_PER_DAY,
  toInstant,
} from '../src/time/japan-time';
import { buildStop, TODAY } from './factories';

function formatHour(hour: number) {
  return `${String(hour).padStart(2, '0')}:00`;
}

const intervalArbitrary = fc
  .record({ open: fc.integer({ min: 0, max: 23 }), close: fc.integer({ min: 0, max: 24 }) })
  .filter(({ open, close }) => open !== close)
  .map(({ open, close }) => ({ open: formatHour(open), close: formatHour(close) }));

/** Whole-hour intervals, which may pass midnight and may overlap. */
export const uncheckedHoursArbitrary = fc.dictionary(
  fc.constantFrom('0', '1', '2', '3', '4', '5', '6'),
  fc.array(intervalArbitrary, { maxLength: 2 }),
  { noNullPrototype: true },
);

export const hoursArbitrary = uncheckedHoursArbitrary.filter(
  (hours) => weeklyHoursInputSchema.safeParse(hours).success,
);

/** A quarter-hour in the week that starts today, so that opening and closing minutes are hit. */
export const instantArbitrary = fc
  .nat({ max: (DAYS_PER_WEEK * MINUTES_PER_DAY) / 15 })
  .map((quarterCount) => new Date(toInstant(TODAY, 0).getTime() + quarterCount * 15 * MINUTE_MS));

/** A stop within the two weeks that start tomorrow. */
export const stopArbitrary = fc
  .record({
    dayOffset: fc.integer({ min: 1, max: 14 }),
    startHour: fc.integer({ min: 8, max: 18 }),
    hourCount: fc.integer({ min: 1, max: 6 }),
    isCancelled: fc.boolean(),
  })
  .map(({ dayOffset, startHour, hourCount, isCancelled }) =>
    buildStop({
      date: addDays(TODAY, dayOffset),
      start: formatHour(startHour),
      end: formatHour(startHour + hourCount),
      isCancelled,
    }),
  );
