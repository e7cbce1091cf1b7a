import type { Listing } from '@takeout/domain/listing/listing';
import type { Queryable } from '../../database/database';
import { insertRows } from '../../database/insert-rows';
import { deleteUnusedPhotoFiles } from '../photos/photo-files';
import { listClosureRows, listPhotoRows, toListingRow, toStopRow } from './listing-rows';

/** Compares by identity: the domain's rules keep the objects that they do not change. */
function subtractItems<Item>(items: Item[], otherItems: Item[]): Item[] {
  const otherItemSet = new Set(otherItems);
  return items.filter((item) => !otherItemSet.has(item));
}

async function deleteChildRows(
  transaction: Queryable,
  table: 'menuItems' | 'stops',
  listingId: string,
  children: { id: string }[],
): Promise<void> {
  if (children.length === 0) return;
  const ids = children.map(({ id }) => id);
  await transaction
    .deleteFrom(table)
    .where('listingId', '=', listingId)
    .where('id', 'in', ids)
    .execute();
}

/** Writes the difference between two states of a locked listing. A changed child is reinserted. */
export async function storeListing(
  transaction: Queryable,
  previous: Listing,
  next: Listing,
): Promise<void> {
  const { id } = next;
  await transaction.updateTable('listings').set(toListingRow(next)).where('id', '=', id).execute();

  await deleteChildRows(transaction, 'menuItems', id, subtractItems(previous.menu, next.menu));
  await insertRows(transaction, 'menuItems', subtractItems(next.menu, previous.menu));

  await deleteChildRows(transaction, 'stops', id, subtractItems(previous.stops, next.stops));
  await insertRows(transaction, 'stops', subtractItems(next.stops, previous.stops).map(toStopRow));

  if (next.closures !== previous.closures) {
    await transaction.deleteFrom('closures').where('listingId', '=', id).execute();
    await insertRows(transaction, 'closures', listClosureRows(next));
  }
  if (next.photos !== previous.photos) {
    await transaction.deleteFrom('photos').where('listingId', '=', id).execute();
    await insertRows(transaction, 'photos', listPhotoRows(next));
    await deleteUnusedPhotoFiles(transaction, next);
  }
}
