import { describe, expect, it } from 'vitest';
import { getScheduleWarning } from '../../src/stops/schedule-end';
import { addDays } from '../../src/time/japan-time';
import { buildStop, NOON, TODAY } from '../factories';

describe('getScheduleWarning', () => {
  it('warns when the last stop is six days ahead', () => {
    const lastDate = addDays(TODAY, 6);

    const warning = getScheduleWarning([buildStop(), buildStop({ date: lastDate })], NOON);

    expect(warning).toEqual({ kind: 'endsSoon', lastDate });
  });

  it('does not warn when the last stop is seven days ahead', () => {
    expect(getScheduleWarning([buildStop({ date: addDays(TODAY, 7) })], NOON)).toBeNull();
  });

  it.each([
    ['ended', { end: '12:00' }],
    ['cancelled', { date: addDays(TODAY, 7), isCancelled: true }],
  ])('treats a schedule whose only stop is %s as empty', (_state, overrides) => {
    expect(getScheduleWarning([buildStop(overrides)], NOON)).toEqual({ kind: 'empty' });
  });
});
