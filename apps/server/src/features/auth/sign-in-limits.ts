import { ApiError } from '@takeout/domain/api/api-error';
import { DAY_MS, MINUTE_MS } from '@takeout/domain/time/japan-time';
import type { Queryable } from '../../database/database';

export const MAIL_WINDOW_MS = 60 * MINUTE_MS;
export const FAILURE_WINDOW_MS = DAY_MS;

/** The address that a request names and the IP that it comes from. */
export interface Requester {
  emailHash: Buffer;
  ipHash: Buffer;
}

/** At most `maxCount` rows of `table` that match the requester in `columns`, in any `windowMs`. */
interface Limit {
  table: 'signInCodes' | 'signInFailures';
  windowMs: number;
  columns: (keyof Requester)[];
  maxCount: number;
}

export const MAIL_LIMITS: Limit[] = [
  { table: 'signInCodes', windowMs: MAIL_WINDOW_MS, columns: ['emailHash'], maxCount: 5 },
  // Many phones share one carrier IP.
  { table: 'signInCodes', windowMs: MAIL_WINDOW_MS, columns: ['ipHash'], maxCount: 100 },
];

export const FAILURE_LIMITS: Limit[] = [
  {
    table: 'signInFailures',
    windowMs: FAILURE_WINDOW_MS,
    columns: ['emailHash', 'ipHash'],
    maxCount: 10,
  },
  { table: 'signInFailures', windowMs: FAILURE_WINDOW_MS, columns: ['emailHash'], maxCount: 30 },
];

export function createTooManyAttemptsError(message: string, waitMs: number): ApiError {
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  return new ApiError('too_many_attempts', message, { retryAfterSeconds });
}

/** The limit is reached until its `maxCount`-th newest row leaves the window. */
async function getWaitMs(
  database: Queryable,
  { table, windowMs, columns, maxCount }: Limit,
  requester: Requester,
  now: Date,
): Promise<number> {
  const row = await database
    .selectFrom(table)
    .select('createdAt')
    .where((where) => where.and(columns.map((column) => where(column, '=', requester[column]))))
    .orderBy('createdAt', 'desc')
    .offset(maxCount - 1)
    .limit(1)
    .executeTakeFirst();
  return row ? row.createdAt.getTime() + windowMs - now.getTime() : 0;
}

export async function assertWithinLimits(
  database: Queryable,
  limits: Limit[],
  requester: Requester,
  now: Date,
): Promise<void> {
  let waitMs = 0;
  for (const limit of limits) {
    waitMs = Math.max(waitMs, await getWaitMs(database, limit, requester, now));
  }
  if (waitMs > 0) throw createTooManyAttemptsError('Too many sign-in attempts', waitMs);
}
