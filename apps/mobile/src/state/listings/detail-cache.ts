import {
  isPubliclyVisible,
  listingDetailSchema,
  type ListingDetail,
} from '@takeout/domain/listing/listing';
import { atom } from 'jotai';
import type { SqlExecutor } from '../../services/sql-database';
import { writeDatabaseAtom } from '../storage/database-atom';
import { parseStoredJson } from '../storage/parse-stored-json';
import { evictCachedResultAtom } from './result-cache';

export const MAX_CACHED_DETAIL_COUNT = 50;

export function getDetailQueryKey(listingId: string): string[] {
  return ['listing', listingId];
}

export async function readCachedDetail(
  database: SqlExecutor,
  listingId: string,
): Promise<ListingDetail | null> {
  const [row] = await database.query<{ json: string }>(
    'SELECT json FROM cached_details WHERE listing_id = ?',
    [listingId],
  );
  return parseStoredJson(listingDetailSchema, row?.json) ?? null;
}

/** Removes a listing that is no longer public from the cached details and results. */
export const evictListingAtom = atom(null, (_get, set, listingId: string) => {
  set(evictCachedResultAtom, listingId);
  set(writeDatabaseAtom, (transaction) =>
    transaction.execute('DELETE FROM cached_details WHERE listing_id = ?', [listingId]),
  );
});

/** The cache is shared by every user of the device, so an owner's draft is never stored in it. */
export const cacheDetailAtom = atom(null, (_get, set, listing: ListingDetail) => {
  if (!isPubliclyVisible(listing)) {
    set(evictListingAtom, listing.id);
    return;
  }
  set(writeDatabaseAtom, async (transaction) => {
    // REPLACE assigns a new rowid, so the highest rowids are the most recently fetched listings.
    await transaction.execute('REPLACE INTO cached_details VALUES (?, ?)', [
      listing.id,
      JSON.stringify(listing),
    ]);
    await transaction.execute(
      `DELETE FROM cached_details
       WHERE rowid NOT IN (SELECT rowid FROM cached_details ORDER BY rowid DESC LIMIT ?)`,
      [MAX_CACHED_DETAIL_COUNT],
    );
  });
});
