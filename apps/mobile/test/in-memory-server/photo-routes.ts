import { randomUUID } from 'node:crypto';
import { ApiError, parseInput } from '@takeout/domain/api/api-error';
import { PHOTO_BYTE_LIMIT, photoOrderSchema } from '@takeout/domain/listing/photo';
import { reorderPhotos, upsertPhoto } from '@takeout/domain/listing/photo-rules';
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
    const url = `/photos/${randomUUID()}`;
    const photo = { id, url, thumbnailUrl: `${url}/thumbnail`, blurhash: '00OD:A' };
    return { photos: upsertPhoto(photos, photo) };
  }),

  'DELETE /listings/:id/photos/:photoId': createWriteHandler(({ photos }, context) => ({
    photos: photos.filter(({ id }) => id !== getIdParameter(context, 'photoId')),
  })),

  'PATCH /listings/:id/photos': createWriteHandler(({ photos }, { body }) => ({
    photos: reorderPhotos(photos, parseInput(photoOrderSchema, body).photoIds),
  })),
};
