import { isOnSale } from './open-status';
import type { OpenStatus } from './status-types';

/** False for a shop that lists no hours, which may well be open. */
export function isKnownClosed(status: OpenStatus): boolean {
  return !isOnSale(status) && status.kind !== 'hoursNotListed';
}
