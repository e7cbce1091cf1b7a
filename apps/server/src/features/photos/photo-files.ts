import { randomUUID } from 'node:crypto';
import type { Listing } from '@takeout/domain/listing/listing';
import type { Queryable } from '../../database/database';

export function getPhotoUrl(key: string): string {
  return `/photos/${key}.jpg`;
}

/** Returns the URL of the stored file. Its key is random, because reading it needs no token. */
export async function insertPhotoFile(
  transaction: Queryable,
  listingId: string,
  content: Buffer,
): Promise<string> {
  const url = getPhotoUrl(randomUUID());
  await transaction.insertInto('photoFiles').values({ url, listingId, content }).execute();
  return url;
}

export async function deleteUnusedPhotoFiles(
  transaction: Queryable,
  listing: Listing,
): Promise<void> {
  const usedUrls = listing.photos.flatMap(({ url, thumbnailUrl }) => [url, thumbnailUrl]);
  await transaction
    .deleteFrom('photoFiles')
    .where('listingId', '=', listing.id)
    .$if(usedUrls.length > 0, (query) => query.where('url', 'not in', usedUrls))
    .execute();
}

/** The files of a suspended listing are withheld. Those of a draft are not: its owner needs them. */
export async function findPhotoContent(
  database: Queryable,
  key: string,
): Promise<Buffer | undefined> {
  const file = await database
    .selectFrom('photoFiles')
    .innerJoin('listings', 'listings.id', 'photoFiles.listingId')
    .select('content')
    .where('url', '=', getPhotoUrl(key))
    .where('isSuspended', '=', false)
    .executeTakeFirst();
  return file?.content;
}
