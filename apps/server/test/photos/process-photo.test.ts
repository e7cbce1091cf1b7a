import { decode } from 'blurhash';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { processPhoto } from '../../src/features/photos/process-photo';
import { createImage } from '../support/listing-fixtures';

const ROTATE_CLOCKWISE = 6;

/** As a phone held upright saves it: the pixels lie on their side, and the top half is on the left. */
async function createPhonePhoto() {
  const blueHalf = { width: 200, height: 200, channels: 3, background: 'blue' } as const;
  return createImage(400, 200)
    .composite([{ input: { create: blueHalf }, gravity: 'west' }])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 39/1 29/1' } })
    .withMetadata({ orientation: ROTATE_CLOCKWISE })
    .jpeg()
    .toBuffer();
}

async function readPixel(image: Buffer, left: number, top: number) {
  const [red, , blue] = await sharp(image)
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return { red, blue };
}

it.each(['image', 'thumbnail'] as const)('turns the %s of a rotated photo upright', async (key) => {
  const photo = await processPhoto(await createPhonePhoto());

  expect(await sharp(photo[key]).metadata()).toMatchObject({ width: 200, height: 400 });
  expect((await readPixel(photo[key], 100, 50)).blue).toBeGreaterThan(200);
  expect((await readPixel(photo[key], 100, 350)).blue).toBeLessThan(50);
});

it.each(['image', 'thumbnail'] as const)('leaves no GPS metadata in the %s', async (key) => {
  const upload = await createPhonePhoto();

  const photo = await processPhoto(upload);

  expect(await sharp(upload).metadata()).toHaveProperty('exif');
  expect(await sharp(photo[key]).metadata()).not.toHaveProperty('exif');
});

it.each(['jpeg', 'png', 'webp'] as const)('shrinks a large %s image to JPEGs', async (format) => {
  const { image, thumbnail } = await processPhoto(
    await createImage(2000, 1500).toFormat(format).toBuffer(),
  );

  expect(await sharp(image).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1600,
    height: 1200,
  });
  expect(await sharp(thumbnail).metadata()).toMatchObject({
    format: 'jpeg',
    width: 480,
    height: 360,
  });
});

it('puts a transparent image on white', async () => {
  const create = { width: 10, height: 10, channels: 4, background: 'transparent' } as const;

  const { image } = await processPhoto(await sharp({ create }).png().toBuffer());

  expect(await readPixel(image, 5, 5)).toEqual({ red: 255, blue: 255 });
});

it('makes a placeholder in the colours of a greyscale image', async () => {
  const upload = await createImage().toColourspace('b-w').jpeg().toBuffer();

  const { blurhash } = await processPhoto(upload);

  const [red, green, blue] = decode(blurhash, 1, 1);
  expect(red).toBeGreaterThan(100);
  expect([green, blue]).toEqual([red, red]);
});
