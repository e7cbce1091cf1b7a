import { addDays } from '@takeout/domain/time/japan-time';
import fc from 'fast-check';
import { fromPickerDate, toPickerDate } from '../../src/native/date-time-picker/picker-value';

it('returns any date unchanged', () => {
  fc.assert(
    fc.property(fc.nat(3650), (dayCount) => {
      const date = addDays('2027-01-01', dayCount);
      expect(fromPickerDate('date', toPickerDate('date', date))).toBe(date);
    }),
  );
});

it('returns any time unchanged', () => {
  fc.assert(
    fc.property(fc.nat(23), fc.nat(59), (...fields) => {
      const time = fields.map((field) => String(field).padStart(2, '0')).join(':');
      expect(fromPickerDate('time', toPickerDate('time', time))).toBe(time);
    }),
  );
});

it('shows 24:00 as midnight', () => {
  expect(fromPickerDate('time', toPickerDate('time', '24:00'))).toBe('00:00');
});

it('reads the Gregorian year on a device that is set to the Japanese calendar', () => {
  const date = new Date(2027, 0, 12);
  const format = new Intl.DateTimeFormat('ja-JP-u-ca-japanese');
  const formatAsDevice = () => format.format(date);
  Object.assign(date, { toLocaleDateString: formatAsDevice, toLocaleString: formatAsDevice });

  expect(fromPickerDate('date', date)).toBe('2027-01-12');
});
