import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { weeklyHoursInputSchema, type WeeklyHours } from '../../src/hours/weekly-hours';
import { uncheckedHoursArbitrary } from '../arbitraries';
import { MONDAY, SATURDAY, SUNDAY, TUESDAY } from '../factories';
import { getSchemaErrors } from '../schema-errors';

/** Every hour of the week that each interval covers, with repeats. */
function listCoveredHours(hours: WeeklyHours) {
  return Object.entries(hours).flatMap(([day, intervals]) =>
    intervals.flatMap(({ open, close }) => {
      const length = (parseInt(close) - parseInt(open) + 24) % 24 || (open === '00:00' ? 24 : 0);
      return Array.from(
        { length },
        (_, index) => (Number(day) * 24 + parseInt(open) + index) % 168,
      );
    }),
  );
}

describe('weeklyHoursInputSchema', () => {
  it('keeps a lunch interval and an overnight interval on one day', () => {
    const hours = {
      [MONDAY]: [
        { open: '09:00', close: '14:00' },
        { open: '19:00', close: '01:00' },
      ],
    };

    expect(weeklyHoursInputSchema.parse(hours)).toEqual(hours);
  });

  it.each([
    [{ open: '09:00', close: '09:00' }, { '1.0.close': 'open_equals_close' }],
    [{ open: '24:00', close: '02:00' }, { '1.0.open': 'invalid_time' }],
    [{ open: '09:00', close: '25:00' }, { '1.0.close': 'invalid_time' }],
  ])('rejects the interval %j', (interval, expectedErrors) => {
    expect(getSchemaErrors(weeklyHoursInputSchema, { [MONDAY]: [interval] })).toEqual(
      expectedErrors,
    );
  });

  it.each([
    [MONDAY, TUESDAY],
    [SATURDAY, SUNDAY],
  ])(
    'reports an overlap between the night of day %d and the morning of day %d',
    (firstDay, secondDay) => {
      const hours = {
        [firstDay]: [{ open: '19:00', close: '04:00' }],
        [secondDay]: [{ open: '03:00', close: '09:00' }],
      };

      expect(getSchemaErrors(weeklyHoursInputSchema, hours)).toEqual({
        [`${secondDay}.0.open`]: 'overlap',
      });
    },
  );

  it('names only the first of several keys that are not days', () => {
    expect(getSchemaErrors(weeklyHoursInputSchema, { mon: [], tue: [] })).toEqual({
      mon: 'invalid',
    });
  });

  it('accepts hours exactly when no hour of the week is covered twice', () => {
    fc.assert(
      fc.property(uncheckedHoursArbitrary, (hours) => {
        const coveredHours = listCoveredHours(hours);

        expect(weeklyHoursInputSchema.safeParse(hours).success).toBe(
          new Set(coveredHours).size === coveredHours.length,
        );
      }),
      { numRuns: 500 },
    );
  });
});
