import type { Listing } from '@takeout/domain/listing/listing';
import type { Database } from '../src/database/database';
import { insertRows } from '../src/database/insert-rows';
import { insertSearchEntries } from '../src/features/nearby/search-entries';
import {
  listClosureRows,
  listPhotoRows,
  toListingRow,
  toStopRow,
} from '../src/features/listings/listing-rows';

const BATCH_SIZE = 1000;

function insertBatch(database: Database, listings: Listing[], now: Date): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const menuItems = listings.flatMap(({ menu }) => menu);
    const stops = listings.flatMap(({ stops }) => stops);
    await insertRows(transaction, 'listings', listings.map(toListingRow));
    await insertRows(transaction, 'menuItems', menuItems);
    await insertRows(transaction, 'stops', stops.map(toStopRow));
    await insertRows(transaction, 'closures', listings.flatMap(listClosureRows));
    await insertRows(transaction, 'photos', listings.flatMap(listPhotoRows));
    await insertSearchEntries(transaction, listings, now);
  });
}

/**
 * Bulk-loads new, valid listings whose owners exist, with one transaction per batch.
 * It applies no rule, and holds only one batch in memory when `listings` is a generator.
 */
export async function insertListings(
  database: Database,
  listings: Iterable<Listing> | AsyncIterable<Listing>,
  now: Date,
): Promise<void> {
  const batch: Listing[] = [];
  for await (const listing of listings) {
    batch.push(listing);
    if (batch.length === BATCH_SIZE) await insertBatch(database, batch.splice(0), now);
  }
  await insertBatch(database, batch, now);
}
