import type { Listing } from '../listing/listing';
import { findCurrentStop, findNextStop } from '../stops/current-stop';
import { getStopRange } from '../stops/schedule-stop';
import { getJapanDate } from '../time/japan-time';
import { getActiveSoldOutEnd } from './sold-out';
import { createOpenStatus, type OpenStatus } from './status-types';

export function getTruckStatus(
  truck: Pick<Listing, 'stops' | 'soldOutUntil'>,
  now: Date,
): OpenStatus {
  const currentStop = findCurrentStop(truck.stops, now);
  if (!currentStop) {
    const today = getJapanDate(now);
    const hadStopToday = truck.stops.some((stop) => stop.date === today && !stop.isCancelled);
    return {
      kind: hadStopToday ? 'finishedForToday' : 'noStopToday',
      nextStop: findNextStop(truck.stops, now) ?? null,
    };
  }

  const { start, end } = getStopRange(currentStop);
  if (now < start) return { kind: 'closed', opensAt: start };
  // A later stop is at another position, so neither status names a reopening time.
  if (getActiveSoldOutEnd(truck, now)) return { kind: 'soldOut', opensAt: null };
  return createOpenStatus(end, null, now);
}
