import type { Listing } from '@takeout/domain/listing/listing';
import type { Queryable } from '../../database/database';
import { deleteUnusedPhotoFiles } from '../photos/photo-files';
import { listClosureRows, listPhotoRows, toListingRow, toStopRow } from './listing-rows';
import { replaceChildRows } from './replace-child-rows';

/** Writes the next state of a locked listing, skipping each list that is still the previous one. */
export async function storeListing(
  transaction: Queryable,
  previous: Listing,
  next: Listing,
): Promise<void> {
  const { id } = next;
  await transaction.updateTable('listings').set(toListingRow(next)).where('id', '=', id).execute();
  if (next.menu !== previous.menu) {
    await replaceChildRows(transaction, 'menuItems', id, next.menu);
  }
  if (next.stops !== previous.stops) {
    await replaceChildRows(transaction, 'stops', id, next.stops.map(toStopRow));
  }
  if (next.closures !== previous.closures) {
    await replaceChildRows(transaction, 'closures', id, listClosureRows(next));
  }
  if (next.photos !== previous.photos) {
    await replaceChildRows(transaction, 'photos', id, listPhotoRows(next));
    await deleteUnusedPhotoFiles(transaction, next);
  }
}
