import { toMinuteOfDay, MINUTES_PER_DAY } from '@takeout/domain/time/japan-time';
import type { DateTimePickerProps } from '../../services/date-time-picker';

/*
 * The native pickers get Japan's wall-clock values as if they were in the device's zone, because
 * `timeZoneName` with a `minimumDate` can crash iOS. The fields of a `Date` are Gregorian whatever
 * calendar the device displays.
 */

type PickerMode = DateTimePickerProps['mode'];

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

export function toPickerDate(mode: PickerMode, value: string): Date {
  if (mode === 'date') return new Date(`${value}T12:00:00`);
  // No zone changed its offset on this date.
  return new Date(2020, 0, 15, 0, toMinuteOfDay(value) % MINUTES_PER_DAY);
}

export function fromPickerDate(mode: PickerMode, date: Date): string {
  return mode === 'date'
    ? [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padNumber).join('-')
    : [date.getHours(), date.getMinutes()].map(padNumber).join(':');
}

export function getPickerLimits({ minimumDate, maximumDate }: DateTimePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate ? new Date(`${minimumDate}T00:00:00`) : undefined,
    maximumDate: maximumDate ? new Date(`${maximumDate}T23:59:59`) : undefined,
  };
}
