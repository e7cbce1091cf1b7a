import { NOON } from '@takeout/domain/test/factories';

/** A clock that moves only when told to. */
export function createFakeClock(startTime: Date = NOON) {
  let timeMs = startTime.getTime();
  return {
    now: () => new Date(timeMs),
    setTime(time: Date) {
      timeMs = time.getTime();
    },
    advance(durationMs: number) {
      timeMs += durationMs;
    },
  };
}
