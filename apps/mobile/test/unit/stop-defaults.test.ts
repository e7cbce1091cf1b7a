import { buildStop, NOON, TODAY } from '@takeout/domain/test/factories';
import { parseJapanTime } from '@takeout/domain/time/japan-time';
import { getNextWeek, getPreviousWeek } from '../../src/features/truck-schedule/schedule-weeks';
import {
  getDefaultDate,
  getDefaultTimes,
  getEndForStart,
  listEarlierLocations,
} from '../../src/features/truck-schedule/stop-defaults';
import {
  isAlreadySaved,
  toggleDay,
  toStopFormValues,
} from '../../src/features/truck-schedule/stop-form-values';

const THIS_MONDAY = '2027-01-11';

describe('getDefaultDate', () => {
  it('is today while lunchtime has not passed', () => {
    expect(getDefaultDate([], THIS_MONDAY, NOON)).toBe(TODAY);
  });

  it('is tomorrow once the default times have passed', () => {
    expect(getDefaultDate([], THIS_MONDAY, parseJapanTime(`${TODAY} 14:00`))).toBe('2027-01-13');
  });

  it('skips a day with a stop, but not one whose stop is cancelled', () => {
    const stops = [buildStop(), buildStop({ date: '2027-01-13', isCancelled: true })];

    expect(getDefaultDate(stops, THIS_MONDAY, NOON)).toBe('2027-01-13');
  });

  it('is the Monday of a later, empty week', () => {
    expect(getDefaultDate([], '2027-01-25', NOON)).toBe('2027-01-25');
  });
});

it('takes the default times from the last stop that is not cancelled', () => {
  const stops = [
    buildStop(),
    buildStop({ start: '17:00', end: '21:00' }),
    buildStop({ isCancelled: true }),
  ];

  expect(getDefaultTimes(stops)).toEqual({ start: '17:00', end: '21:00' });
});

it.each([
  ['13:00', '14:00'],
  ['17:00', '20:00'],
  ['22:30', '24:00'],
])('moves the start of 11:00–14:00 to %s and the end to %s', (newStart, expectedEnd) => {
  expect(getEndForStart(buildStop(), newStart)).toBe(expectedEnd);
});

it('lists each earlier location once, latest first, at its latest position', () => {
  const stops = [
    buildStop({ placeName: 'Park', lat: 35.1 }),
    buildStop({ placeName: 'Square', lat: 35.2 }),
    buildStop({ placeName: 'Park', lat: 35.3 }),
  ];

  expect(listEarlierLocations(stops)).toMatchObject([
    { placeName: 'Park', lat: 35.3 },
    { placeName: 'Square', lat: 35.2 },
  ]);
});

describe('week navigation', () => {
  it('goes no further back than the current week without earlier stops', () => {
    expect(getPreviousWeek(THIS_MONDAY, [buildStop()], TODAY)).toBeNull();
  });

  it('goes back to a week with a past stop', () => {
    const stops = [buildStop({ date: '2027-01-10' })];

    expect(getPreviousWeek(THIS_MONDAY, stops, TODAY)).toBe('2027-01-04');
  });

  it.each([
    ['2027-06-28', '2027-07-05'],
    ['2027-07-05', null],
  ])('goes on from %s to %s, within 180 days', (weekStartDate, expectedWeek) => {
    expect(getNextWeek(weekStartDate, TODAY)).toBe(expectedWeek);
  });
});

describe('toggleDay', () => {
  const tuesday = { id: 'first', date: TODAY };
  const friday = { id: 'second', date: '2027-01-15' };

  it('keeps the days ascending', () => {
    expect(toggleDay([friday], tuesday)).toEqual([tuesday, friday]);
  });

  it('removes a day by its date', () => {
    expect(toggleDay([tuesday, friday], { ...tuesday, id: 'third' })).toEqual([friday]);
  });

  it('keeps the only day', () => {
    expect(toggleDay([tuesday], tuesday)).toEqual([tuesday]);
  });
});

describe('isAlreadySaved', () => {
  const stop = buildStop();

  it('recognises a draft whose save reached the server', () => {
    expect(isAlreadySaved(toStopFormValues(stop), [stop])).toBe(true);
  });

  it('keeps a draft that was edited afterwards', () => {
    expect(isAlreadySaved(toStopFormValues({ ...stop, end: '15:00' }), [stop])).toBe(false);
  });
});
