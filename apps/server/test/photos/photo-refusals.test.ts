import { MAX_PHOTO_COUNT, PHOTO_BYTE_LIMIT } from '@takeout/domain/listing/photo';
import { buildShop } from '@takeout/domain/test/factories';
import { expect, it } from 'vitest';
import { createImage, uploadPhoto } from '../support/listing-fixtures';
import { setUpListings } from '../support/set-up-listings';

const SHOP = buildShop();
const JPEG = await createImage(400, 300).jpeg().toBuffer();

/** Decoders ignore the bytes that follow the end of a JPEG. */
function padJpeg(byteCount: number) {
  return Buffer.concat([JPEG], byteCount);
}

/** Changes only the header, so that decoding the pixels would fail with another error. */
function declareJpegSize(width: number, height: number) {
  const image = Buffer.from(JPEG);
  const frameOffset = image.indexOf('ffc0', 0, 'hex');
  image.writeUInt16BE(height, frameOffset + 5);
  image.writeUInt16BE(width, frameOffset + 7);
  return image;
}

it.each([
  ['5 MB', padJpeg(PHOTO_BYTE_LIMIT), 'payload_too_large'],
  ['an enormous pixel count', declareJpegSize(60_000, 60_000), 'image_too_many_pixels'],
  ['no bytes', Buffer.alloc(0), 'invalid_image'],
  ['text', Buffer.from('not an image'), 'invalid_image'],
  [
    'SVG',
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'invalid_image',
  ],
  ['only a signature', JPEG.subarray(0, 12), 'invalid_image'],
  ['truncated pixels', JPEG.subarray(0, -200), 'invalid_image'],
])('refuses a file of %s', async (_description, image, expectedCode) => {
  const { owner } = await setUpListings(SHOP);

  const response = await uploadPhoto(owner, SHOP.id, { image });

  expect(response.json().error.code).toBe(expectedCode);
});

it('accepts a file just under 5 MB', async () => {
  const { owner } = await setUpListings(SHOP);

  const response = await uploadPhoto(owner, SHOP.id, { image: padJpeg(PHOTO_BYTE_LIMIT - 1) });

  expect(response.statusCode).toBe(200);
});

it('refuses a seventh photo before it reads the image', async () => {
  const { owner } = await setUpListings(SHOP);
  for (let index = 0; index < MAX_PHOTO_COUNT; index++) await uploadPhoto(owner, SHOP.id);

  const response = await uploadPhoto(owner, SHOP.id, { image: Buffer.from('not an image') });

  expect(response.json().error).toMatchObject({
    code: 'limit_reached',
    fields: { photos: 'too_many' },
  });
});

it('stores only six of eight concurrent uploads', async () => {
  const { owner, database } = await setUpListings(SHOP);

  const responses = await Promise.all(Array.from({ length: 8 }, () => uploadPhoto(owner, SHOP.id)));

  const files = await database.selectFrom('photoFiles').select('url').execute();
  expect(responses.filter(({ statusCode }) => statusCode === 409)).toHaveLength(2);
  expect(files).toHaveLength(2 * MAX_PHOTO_COUNT);
});
