import { expect, it } from 'vitest';
import { groupEqualDays } from '../../src/hours/hours-groups';
import { buildDailyHours, WEDNESDAY } from '../factories';

it('merges consecutive days with equal hours, Monday first', () => {
  const hours = { ...buildDailyHours(['11:00', '14:00']), [WEDNESDAY]: [] };

  expect(groupEqualDays(hours).map((group) => group.days)).toEqual([[1, 2], [3], [4, 5, 6, 0]]);
});
