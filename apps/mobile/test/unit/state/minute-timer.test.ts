import { systemClock } from '@takeout/domain/time/clock';
import { getJapanTime, parseJapanTime } from '@takeout/domain/time/japan-time';
import { createStore } from 'jotai';
import { nowAtom, startMinuteTimer } from '../../../src/state/now';

afterEach(() => jest.useRealTimers());

it('ticks at the start of each minute', () => {
  jest.useFakeTimers({ now: parseJapanTime('2027-01-12 08:59:30') });
  const store = createStore();
  const tickTimes: string[] = [];
  store.sub(nowAtom, () => tickTimes.push(getJapanTime(store.get(nowAtom))));
  startMinuteTimer(store, systemClock);

  jest.advanceTimersByTime(90_000);

  expect(tickTimes).toEqual(['09:00', '09:01']);
});
