import sharp from 'sharp';

const COLUMN_COUNT = 4;
const GAP_PIXELS = 24;
const SHEET_WIDTH_PIXELS = 2000;

/** Lays `images` out in rows, so that one look covers them all. */
export async function writeContactSheet(images: Buffer[], outputFile: string): Promise<void> {
  // sharp joins two images or more.
  const join = {
    across: Math.min(COLUMN_COUNT, images.length),
    shim: GAP_PIXELS,
    background: '#808080',
  };
  const sheet = images.length > 1 ? sharp(images, { join }) : sharp(images[0]);
  await sharp(await sheet.png({ compressionLevel: 1 }).toBuffer())
    .resize({ width: SHEET_WIDTH_PIXELS, withoutEnlargement: true })
    .toFile(outputFile);
}
