import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getStopRange, stopInputSchema, type ScheduleStop } from '../../src/stops/schedule-stop';
import { getStopError, MAX_FUTURE_STOP_COUNT, upsertStop } from '../../src/stops/stop-rules';
import { addDays } from '../../src/time/japan-time';
import { stopArbitrary } from '../arbitraries';
import { buildStop, NOON, TODAY } from '../factories';
import { getSchemaErrors } from '../schema-errors';

describe('stopInputSchema', () => {
  it.each([
    [{ start: '14:00', end: '14:00' }, { end: 'end_before_start' }],
    [{ start: '22:00', end: '02:00' }, { end: 'end_before_start' }],
    [{ lat: 37.566, lng: 126.978 }, { lat: 'outside_japan' }],
    [{ start: '22:00', end: '24:00' }, {}],
  ])('gives the stop %j the errors %j', (overrides, expectedErrors) => {
    expect(getSchemaErrors(stopInputSchema, buildStop(overrides))).toEqual(expectedErrors);
  });
});

describe('getStopError', () => {
  const lunchStop = buildStop();

  it('refuses a stop that overlaps another', () => {
    expect(getStopError([lunchStop], buildStop({ start: '13:00', end: '15:00' }), NOON)?.code).toBe(
      'stop_overlap',
    );
  });

  it.each([
    { start: '12:00', end: '14:00' },
    { start: '17:00', end: '20:00' },
  ])('allows a stop from $start to $end beside one from 14:00 to 17:00', (times) => {
    const afternoonStop = buildStop({ start: '14:00', end: '17:00' });

    expect(getStopError([afternoonStop], buildStop(times), NOON)).toBeNull();
  });

  it('allows a stop over a cancelled one', () => {
    expect(getStopError([buildStop({ isCancelled: true })], lunchStop, NOON)).toBeNull();
  });

  it('rechecks overlap when a cancelled stop is restored', () => {
    const cancelledStop = buildStop({ isCancelled: true });

    const error = getStopError(
      [lunchStop, cancelledStop],
      { ...cancelledStop, isCancelled: false },
      NOON,
    );

    expect(error?.code).toBe('stop_overlap');
  });

  it('refuses a new stop that has ended', () => {
    expect(getStopError([], buildStop({ start: '09:00', end: '12:00' }), NOON)?.fields).toEqual({
      end: 'already_ended',
    });
  });

  it('allows ending the active stop early', () => {
    expect(getStopError([lunchStop], { ...lunchStop, end: '11:50' }, NOON)).toBeNull();
  });

  it('refuses moving a stop to a past date', () => {
    expect(getStopError([lunchStop], { ...lunchStop, date: '2027-01-11' }, NOON)?.fields).toEqual({
      end: 'already_ended',
    });
  });

  it.each([
    [180, undefined],
    [181, { date: 'too_far_ahead' }],
  ])('gives a stop %d days ahead the errors %j', (dayCount, expectedErrors) => {
    expect(getStopError([], buildStop({ date: addDays(TODAY, dayCount) }), NOON)?.fields).toEqual(
      expectedErrors,
    );
  });

  it.each([
    ['tomorrow', { date: addDays(TODAY, 1) }, 'limit_reached'],
    ['earlier today', { start: '08:00', end: '09:00' }, 'limit_reached'],
    ['yesterday', { date: addDays(TODAY, -1) }, undefined],
  ])('gives a stop after 1,000 of %s (%j) the error %s', (_, times, expectedCode) => {
    const stops = Array.from({ length: MAX_FUTURE_STOP_COUNT }, () =>
      buildStop({ ...times, isCancelled: true }),
    );

    expect(getStopError(stops, buildStop(), NOON)?.code).toBe(expectedCode);
  });
});

it('keeps a schedule ascending and free of overlap after any sequence of saves', () => {
  fc.assert(
    fc.property(fc.array(stopArbitrary, { maxLength: 40, size: 'max' }), (newStops) => {
      let schedule: ScheduleStop[] = [];
      for (const stop of newStops) {
        if (!getStopError(schedule, stop, NOON)) schedule = upsertStop(schedule, stop, NOON);
      }

      const boundaries = schedule
        .filter((stop) => !stop.isCancelled)
        .map(getStopRange)
        .flatMap(({ start, end }) => [start.getTime(), end.getTime()]);
      expect(boundaries).toEqual(boundaries.toSorted((left, right) => left - right));
    }),
  );
});
