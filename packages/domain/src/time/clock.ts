/** The source of the current time. Entry points pass `systemClock`; tests pass a fake. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
