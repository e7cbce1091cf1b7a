import type { Listing } from '@takeout/domain/listing/listing';
import type { Database } from '../../src/database/database';
import { insertListings } from '../insert-listings';
import { savePhoto } from '../../src/features/photos/save-photo';
import { buildDemoListings, getDemoOwnerEmail, getVariantIndex } from './demo-listings';
import { getCyclicItem } from './random';
import { createSeedId } from './seed-ids';
import { deleteSeedOwners, insertSeedOwners } from './seed-owners';
import { readPictureSet, SEED_PICTURE_DIRECTORY, type PictureSet } from './seed-pictures';

const NAMES_WITHOUT_PHOTOS = ['Sushi Minato', 'Trattoria Vento', 'キンパ日和'];
const GALLERY_PHOTO_COUNT = 3;

/** The first listing of each category gets a gallery, and the others a cover. */
function selectPictures(listing: Listing, pictureSet: PictureSet): Buffer[] {
  if (NAMES_WITHOUT_PHOTOS.includes(listing.name)) return [];
  const pictures = pictureSet.get(listing.category ?? 'other');
  if (!pictures) return [];
  const variantIndex = getVariantIndex(listing);
  return variantIndex === 0
    ? pictures.slice(0, GALLERY_PHOTO_COUNT)
    : [getCyclicItem(pictures, variantIndex)];
}

async function saveDemoPhotos(
  database: Database,
  listing: Listing,
  images: Buffer[],
  now: Date,
): Promise<void> {
  for (const [index, image] of images.entries()) {
    const photoId = createSeedId(`${listing.id} photo ${index}`);
    await savePhoto(database, {
      listingId: listing.id,
      photoId,
      userId: listing.ownerId,
      image,
      now,
    });
  }
}

/** Replaces any earlier seed with the fictional listings, and returns how many it added. */
export async function seedDemoListings(
  database: Database,
  {
    now,
    photoDirectory = SEED_PICTURE_DIRECTORY,
  }: { now: Date; photoDirectory?: string | undefined },
): Promise<number> {
  const pictureSet = await readPictureSet(photoDirectory);
  const listings = buildDemoListings(now);
  await deleteSeedOwners(database);
  await insertSeedOwners(
    database,
    [...new Set(listings.map(({ name }) => getDemoOwnerEmail(name)))],
    now,
  );
  await insertListings(database, listings, now);
  await Promise.all(
    listings.map((listing) =>
      saveDemoPhotos(database, listing, selectPictures(listing, pictureSet), now),
    ),
  );
  return listings.length;
}
