import fc from 'fast-check';
import { expect, it } from 'vitest';
import { toListingSummary } from '../../src/listing/listing-responses';
import { listSummaryPeriods } from '../../src/nearby/summary-periods';
import { addDays, listDates, toInstant } from '../../src/time/japan-time';
import { buildShop, buildStop, buildTruck, NOON, TODAY } from '../factories';

const DATES = listDates(addDays(TODAY, -3), addDays(TODAY, 20));

it('has one endless period for a shop without closures', () => {
  expect(listSummaryPeriods(buildShop(), NOON)).toMatchObject([{ lastDate: null }]);
});

it('does not start a period on a date that changes nothing', () => {
  const periods = listSummaryPeriods(buildShop({ closures: ['2027-12-31'] }), NOON);

  expect(periods.map(({ lastDate }) => lastDate)).toEqual(['2028-01-01', null]);
});

it('gives the summary of any later time, but for its position', () => {
  const sample = fc.record({
    closures: fc.subarray(DATES, { maxLength: 4 }),
    stopDates: fc.subarray(DATES, { maxLength: 4 }),
    date: fc.constantFrom(...listDates(TODAY, addDays(TODAY, 25))),
    minuteOfDay: fc.integer({ min: 0, max: 1439 }),
  });

  fc.assert(
    fc.property(sample, ({ closures, stopDates, date, minuteOfDay }) => {
      const stops = stopDates.map((stopDate) => buildStop({ date: stopDate }));
      const truck = buildTruck({ closures, stops });

      const period = listSummaryPeriods(truck, NOON).find(
        ({ lastDate }) => lastDate === null || lastDate >= date,
      );

      const { lat, lng, ...expectedSummary } = toListingSummary(
        truck,
        toInstant(date, minuteOfDay),
      );
      expect(period?.summary).toEqual(expectedSummary);
    }),
    { numRuns: 500 },
  );
});
