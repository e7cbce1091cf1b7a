import type { Database } from '../../database/database';
import { FAILURE_WINDOW_MS, MAIL_WINDOW_MS } from '../auth/sign-in-limits';
import { deleteExpiredListingRows } from '../listings/delete-expired-rows';

/** Only frees space: every query that reads these rows checks their time itself. */
export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  const mailWindowStart = new Date(now.getTime() - MAIL_WINDOW_MS);
  const failureWindowStart = new Date(now.getTime() - FAILURE_WINDOW_MS);
  await database.deleteFrom('signInCodes').where('createdAt', '<=', mailWindowStart).execute();
  await database
    .deleteFrom('signInFailures')
    .where('createdAt', '<=', failureWindowStart)
    .execute();
  await database.deleteFrom('accessTokens').where('expiresAt', '<=', now).execute();
  await database.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
  await deleteExpiredListingRows(database, now);
}
