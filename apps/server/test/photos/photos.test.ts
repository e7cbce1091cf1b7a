import { randomUUID } from 'node:crypto';
import { buildShop } from '@takeout/domain/test/factories';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { getNearby, uploadPhoto } from '../support/listing-fixtures';
import { setUpListings } from '../support/set-up-listings';

const SHOP = buildShop();
const PHOTOS_URL = `/listings/${SHOP.id}/photos`;

async function setUpTwoPhotos(shop = SHOP) {
  const testServer = await setUpListings(shop);
  await uploadPhoto(testServer.owner, shop.id);
  const { photos } = (await uploadPhoto(testServer.owner, shop.id)).json();
  return { ...testServer, photos };
}

it.each(['url', 'thumbnailUrl'])('serves the %s of a draft without a token', async (key) => {
  const { guest, photos } = await setUpTwoPhotos({ ...SHOP, status: 'draft' });

  const response = await guest.get(photos[0][key]);

  expect(response.headers).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'public, max-age=3600',
  });
  expect((await sharp(response.rawPayload).metadata()).format).toBe('jpeg');
});

it('replaces the photo in its position when an upload is retried', async () => {
  const { owner, guest, photos } = await setUpTwoPhotos();

  const response = await uploadPhoto(owner, SHOP.id, { photoId: photos[0].id });

  expect(response.json().photos).toMatchObject([{ id: photos[0].id }, photos[1]]);
  expect((await guest.get(photos[0].url)).statusCode).toBe(404);
});

it('makes the first photo of a new order the cover in searches', async () => {
  const { owner, guest, photos } = await setUpTwoPhotos();

  await owner.patch(PHOTOS_URL, { photoIds: [photos[1].id, photos[0].id] });

  const [{ coverPhoto }] = (await getNearby(guest)).json().items;
  expect(coverPhoto.thumbnailUrl).toBe(photos[1].thumbnailUrl);
  expect((await guest.get(coverPhoto.thumbnailUrl)).statusCode).toBe(200);
});

it.each([
  ['omits', (id) => [id]],
  ['repeats', (id) => [id, id]],
  ['invents', (id) => [id, randomUUID()]],
])('refuses an order that %s a photo', async (_description, listIds) => {
  const { owner, photos } = await setUpTwoPhotos();

  const response = await owner.patch(PHOTOS_URL, { photoIds: listIds(photos[0].id) });

  expect(response.json().error.fields).toEqual({ photoIds: 'invalid' });
});

it('deletes the files of a deleted photo, and no others', async () => {
  const { owner, guest, photos } = await setUpTwoPhotos();

  await owner.delete(`${PHOTOS_URL}/${photos[0].id}`);

  const urls = photos.flatMap(({ url, thumbnailUrl }) => [url, thumbnailUrl]);
  const responses = await Promise.all(urls.map((url) => guest.get(url)));
  expect(responses.map(({ statusCode }) => statusCode)).toEqual([404, 404, 200, 200]);
});

it('withholds the photos of a suspended listing', async () => {
  const { guest, photos } = await setUpTwoPhotos({ ...SHOP, isSuspended: true });

  expect((await guest.get(photos[0].url)).statusCode).toBe(404);
});
