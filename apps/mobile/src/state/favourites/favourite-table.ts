import type { SqlExecutor } from '../../services/sql-database';
import { parseStoredJson } from '../storage/parse-stored-json';
import { favouriteContentSchema, type FavouriteEntry, type SyncState } from './favourite-entry';

export type FavouritesByUser = Record<string, FavouriteEntry[]>;

interface FavouriteRow {
  user_id: string;
  listing_id: string;
  sync_state: SyncState;
  sort_order: number;
  content_json: string;
}

/** A row with unreadable content keeps its sync state, and the next pull restores the content. */
export async function readFavourites(database: SqlExecutor): Promise<FavouritesByUser> {
  const rows = await database.query<FavouriteRow>(
    'SELECT * FROM favourites ORDER BY sort_order DESC',
  );
  const favouritesByUser: FavouritesByUser = {};
  for (const row of rows) {
    const content = parseStoredJson(favouriteContentSchema, row.content_json);
    (favouritesByUser[row.user_id] ??= []).push({
      listingId: row.listing_id,
      syncState: row.sync_state,
      sortOrder: row.sort_order,
      name: content?.name ?? null,
      listing: content?.listing ?? null,
    });
  }
  return favouritesByUser;
}

/** Writes the difference between `previous` and `next`, comparing entries by identity. */
export async function writeFavourites(
  transaction: SqlExecutor,
  userId: string,
  previous: FavouriteEntry[],
  next: FavouriteEntry[],
): Promise<void> {
  const deletedEntries = previous.filter((entry) => !next.includes(entry));
  const insertedEntries = next.filter((entry) => !previous.includes(entry));
  for (const { listingId } of deletedEntries) {
    await transaction.execute('DELETE FROM favourites WHERE user_id = ? AND listing_id = ?', [
      userId,
      listingId,
    ]);
  }
  for (const { listingId, syncState, sortOrder, name, listing } of insertedEntries) {
    await transaction.execute('REPLACE INTO favourites VALUES (?, ?, ?, ?, ?)', [
      userId,
      listingId,
      syncState,
      sortOrder,
      JSON.stringify({ name, listing }),
    ]);
  }
}
