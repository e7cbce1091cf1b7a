import type { ScheduleStop } from '../stops/schedule-stop';
import { MINUTE_MS } from '../time/japan-time';

const CLOSING_SOON_MINUTES = 30;

export type OpenStatus =
  /** `closesAt` is null when the shop stays open for the next 24 hours. `reopensAt` is later today. */
  | { kind: 'open'; closesAt: Date | null; reopensAt: Date | null }
  | { kind: 'closingSoon'; closesAt: Date; minutesLeft: number; reopensAt: Date | null }
  | { kind: 'soldOut'; opensAt: Date | null }
  /** Outside the hours of a working day, or before a truck's stop today. */
  | { kind: 'closed'; opensAt: Date | null }
  /** A shop's day off, holiday or closure. */
  | { kind: 'closedToday'; opensAt: Date | null }
  | { kind: 'hoursNotListed' }
  | { kind: 'noStopToday'; nextStop: ScheduleStop | null }
  | { kind: 'finishedForToday'; nextStop: ScheduleStop | null };

/** Rounds the minutes up, so that the last seconds never read as "0 min". */
export function createOpenStatus(closesAt: Date, reopensAt: Date | null, now: Date): OpenStatus {
  const minutesLeft = Math.ceil((closesAt.getTime() - now.getTime()) / MINUTE_MS);
  return minutesLeft <= CLOSING_SOON_MINUTES
    ? { kind: 'closingSoon', closesAt, minutesLeft, reopensAt }
    : { kind: 'open', closesAt, reopensAt };
}
