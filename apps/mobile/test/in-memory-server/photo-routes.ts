import { randomUUID } from 'node:crypto';
import { ApiError, createInvalidInputError, parseInput } from '@takeout/domain/api/api-error';
import { MAX_PHOTO_COUNT, PHOTO_BYTE_LIMIT, photoOrderSchema } from '@takeout/domain/listing/photo';
import { createWriteHandler } from './listing-access';
import { getIdParameter, type Routes } from './router';

/** Images are not decoded: any non-empty body below the byte limit counts as a photo. */
export const photoRoutes: Routes = {
  'PUT /listings/:id/photos/:photoId': createWriteHandler(({ photos }, context) => {
    const id = getIdParameter(context, 'photoId');
    const byteCount = (context.body as ArrayBuffer | undefined)?.byteLength;
    if (!byteCount) throw new ApiError('invalid_image', 'The body is not an image');
    if (byteCount >= PHOTO_BYTE_LIMIT) {
      throw new ApiError('payload_too_large', `The image has ${byteCount} bytes`);
    }
    const index = photos.findIndex((photo) => photo.id === id);
    if (index === -1 && photos.length >= MAX_PHOTO_COUNT) {
      throw new ApiError('limit_reached', `The limit is ${MAX_PHOTO_COUNT} photos`, {
        fields: { photos: 'too_many' },
      });
    }
    const url = `/photos/${randomUUID()}`;
    const photo = { id, url, thumbnailUrl: `${url}/thumbnail`, blurhash: '00OD:A' };
    return { photos: index === -1 ? [...photos, photo] : photos.with(index, photo) };
  }),

  'DELETE /listings/:id/photos/:photoId': createWriteHandler(({ photos }, context) => ({
    photos: photos.filter(({ id }) => id !== getIdParameter(context, 'photoId')),
  })),

  'PATCH /listings/:id/photos': createWriteHandler(({ photos }, { body }) => {
    const { photoIds } = parseInput(photoOrderSchema, body);
    if (photoIds.length !== photos.length || !photos.every(({ id }) => photoIds.includes(id))) {
      throw createInvalidInputError({ photoIds: 'invalid' });
    }
    return { photos: photoIds.flatMap((id) => photos.filter((photo) => photo.id === id)) };
  }),
};
