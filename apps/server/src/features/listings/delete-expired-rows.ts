import { addDays, getJapanDate } from '@takeout/domain/time/japan-time';
import type { Queryable } from '../../database/database';

/** Operators copy past weeks and reuse their locations. */
const PAST_STOP_RETENTION_DAYS = 35;

/** Deletes the stops, closures and search entries whose dates no response includes any longer. */
export async function deleteExpiredListingRows(database: Queryable, now: Date): Promise<void> {
  const today = getJapanDate(now);
  const yesterday = addDays(today, -1);
  const oldestStopDate = addDays(today, -PAST_STOP_RETENTION_DAYS);
  await database.deleteFrom('stops').where('date', '<', oldestStopDate).execute();
  await database.deleteFrom('closures').where('date', '<', yesterday).execute();
  // A cursor from before midnight still reads yesterday's search entries.
  await database.deleteFrom('searchSummaries').where('lastDate', '<', yesterday).execute();
  await database
    .deleteFrom('searchRows')
    .where('type', '=', 'truck')
    .where('stopDate', '<', yesterday)
    .execute();
}
