import { randomUUID } from 'node:crypto';
import { MAX_PHOTO_COUNT } from '@takeout/domain/listing/photo';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { BACKENDS } from './backends';
import { createDraft } from './listing-fixtures';

const jpeg = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'orange' } })
  .jpeg()
  .toBuffer();
const IMAGE = { bytes: Uint8Array.from(jpeg).buffer, contentType: 'image/jpeg' };

describe.each(BACKENDS)('photos on the $name', ({ setUp }) => {
  async function setUpWithPhotos(photoCount: number) {
    const owner = await (await setUp()).signIn();
    const id = await createDraft(owner);
    const photoIds = Array.from({ length: photoCount }, () => randomUUID());
    for (const photoId of photoIds) await owner.uploadPhoto(id, photoId, IMAGE);
    return { owner, id, photoIds };
  }

  it('adds no photo when an upload is repeated', async () => {
    const { owner, id, photoIds } = await setUpWithPhotos(1);

    const { photos } = await owner.uploadPhoto(id, photoIds[0], IMAGE);

    expect(photos).toMatchObject([{ id: photoIds[0], url: expect.stringMatching(/^\/photos\//) }]);
  });

  it('makes the first photo of a new order the cover', async () => {
    const { owner, id, photoIds } = await setUpWithPhotos(2);

    const { photos, coverPhoto } = await owner.reorderPhotos(id, photoIds.toReversed());

    expect(photos[0]).toMatchObject({ id: photoIds[1], thumbnailUrl: coverPhoto?.thumbnailUrl });
  });

  it('deletes a photo', async () => {
    const { owner, id, photoIds } = await setUpWithPhotos(1);

    expect(await owner.deletePhoto(id, photoIds[0])).toMatchObject({
      photos: [],
      coverPhoto: null,
    });
  });

  it('refuses a seventh photo', async () => {
    const { owner, id } = await setUpWithPhotos(MAX_PHOTO_COUNT);

    await expect(owner.uploadPhoto(id, randomUUID(), IMAGE)).rejects.toMatchObject({
      code: 'limit_reached',
      fields: { photos: 'too_many' },
    });
  });

  it('refuses an empty file', async () => {
    const { owner, id } = await setUpWithPhotos(0);

    const upload = owner.uploadPhoto(id, randomUUID(), { ...IMAGE, bytes: new ArrayBuffer(0) });

    await expect(upload).rejects.toMatchObject({ code: 'invalid_image' });
  });
});
