import { getFieldErrors, type FieldErrorCode } from '@takeout/domain/api/field-errors';
import type { HoursGroup } from '@takeout/domain/hours/hours-groups';
import { hoursFormSchema } from './hours-form';

/** Returns the error of each interval of each group. The schema reports errors by day. */
export function getIntervalErrors(groups: HoursGroup[]): (FieldErrorCode | undefined)[][] {
  const { error } = hoursFormSchema.safeParse({ groups, closedOnHolidays: false });
  const errors = error ? getFieldErrors(error) : {};
  return groups.map(({ days, intervals }) =>
    intervals.map((_interval, index) =>
      days
        .map((day) => errors[`hours.${day}.${index}.close`] ?? errors[`hours.${day}.${index}.open`])
        .find((code) => code !== undefined),
    ),
  );
}
