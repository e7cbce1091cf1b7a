import type { Clock } from '@takeout/domain/time/clock';

export interface FakeClock extends Clock {
  setTime(instant: Date): void;
}

export function createFakeClock(initialTime: Date): FakeClock {
  let currentTime = initialTime;
  return {
    now: () => currentTime,
    setTime(instant) {
      currentTime = instant;
    },
  };
}
