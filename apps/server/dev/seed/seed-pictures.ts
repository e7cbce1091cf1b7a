import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { CATEGORIES, type Category } from '@takeout/domain/listing/category';

export const SEED_PICTURE_DIRECTORY = fileURLToPath(new URL('pictures', import.meta.url));

/** Encoded images for each category. */
export type PictureSet = Map<Category, Buffer[]>;

/** Files are named `<category>-<anything>`. Images with any other name go to the category "other". */
export async function readPictureSet(photoDirectory: string): Promise<PictureSet> {
  const fileNames = (await readdir(photoDirectory))
    .filter((name) => /\.(jpe?g|png|webp)$/i.test(name))
    .sort();
  if (fileNames.length === 0) {
    throw new Error(`--photo-directory holds no JPEG, PNG or WebP file: ${photoDirectory}`);
  }
  const pictureSet: PictureSet = new Map();
  for (const fileName of fileNames) {
    const category = CATEGORIES.find((name) => fileName.startsWith(`${name}-`)) ?? 'other';
    pictureSet.set(category, [
      ...(pictureSet.get(category) ?? []),
      await readFile(join(photoDirectory, fileName)),
    ]);
  }
  return pictureSet;
}
