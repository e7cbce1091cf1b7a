import type { Listing } from '@takeout/domain/listing/listing';
import { assertCanWrite } from '@takeout/domain/listing/listing-access';
import { assertPhotoCapacity, upsertPhoto } from '@takeout/domain/listing/photo-rules';
import type { Queryable } from '../../database/database';
import { loadListing } from '../listings/load-listings';
import { updateListing } from '../listings/update-listing';
import { insertPhotoFile } from './photo-files';
import { processPhoto } from './process-photo';

interface PhotoUpload {
  listingId: string;
  photoId: string;
  userId: string;
  image: Buffer;
  now: Date;
}

/** Adds or replaces a photo. The image is processed before the listing is locked. */
export async function savePhoto(database: Queryable, upload: PhotoUpload): Promise<Listing> {
  const { listingId, photoId } = upload;
  // These checks are repeated under the lock. Here they refuse an upload before it is decoded.
  const listing = await loadListing(database, listingId);
  assertCanWrite(listing, upload.userId);
  assertPhotoCapacity(listing.photos, photoId);

  const { image, thumbnail, blurhash } = await processPhoto(upload.image);
  return updateListing(database, upload, async ({ photos }, transaction) => {
    const url = await insertPhotoFile(transaction, listingId, image);
    const thumbnailUrl = await insertPhotoFile(transaction, listingId, thumbnail);
    return { photos: upsertPhoto(photos, { id: photoId, url, thumbnailUrl, blurhash }) };
  });
}
