import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { copyWeek, weekCopyRequestSchema } from '../../src/stops/week-copy';
import { stopArbitrary } from '../arbitraries';
import { buildStop, NOON } from '../factories';
import { getSchemaErrors } from '../schema-errors';

const options = { weekStartDate: '2027-01-11', now: NOON, createId: randomUUID };

describe('copyWeek', () => {
  it('copies Monday to Sunday, including the days that have passed', () => {
    const stops = ['2027-01-10', '2027-01-11', '2027-01-17'].map((date) => buildStop({ date }));

    const newStops = copyWeek(stops, options).stops.slice(stops.length);

    expect(newStops.map((stop) => stop.date)).toEqual(['2027-01-18', '2027-01-24']);
  });

  it('counts cancelled and overlapping stops as skipped', () => {
    const stops = [
      buildStop({ date: '2027-01-12' }),
      buildStop({ date: '2027-01-13', isCancelled: true }),
      buildStop({ date: '2027-01-14' }),
      buildStop({ date: '2027-01-21', start: '13:00', end: '15:00' }),
    ];

    expect(copyWeek(stops, options)).toMatchObject({ copiedCount: 1, skippedCount: 2 });
  });

  it('adds nothing when repeated', () => {
    fc.assert(
      fc.property(fc.array(stopArbitrary), (stops) => {
        const firstCopy = copyWeek(stops, options);

        expect(copyWeek(firstCopy.stops, options).stops).toEqual(firstCopy.stops);
      }),
    );
  });

  it('requires the week to start on a Monday', () => {
    expect(getSchemaErrors(weekCopyRequestSchema, { weekStartDate: '2027-01-12' })).toEqual({
      weekStartDate: 'invalid_date',
    });
  });
});
