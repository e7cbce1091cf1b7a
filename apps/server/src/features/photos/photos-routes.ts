import { ApiError } from '@takeout/domain/api/api-error';
import { idSchema } from '@takeout/domain/api/common-schemas';
import { toListingDetail } from '@takeout/domain/listing/listing-responses';
import { PHOTO_BYTE_LIMIT, photoOrderSchema } from '@takeout/domain/listing/photo';
import { reorderPhotos } from '@takeout/domain/listing/photo-rules';
import { z } from 'zod';
import { getUserId } from '../../http/authentication';
import type { RoutePlugin } from '../../http/route-plugin';
import { handleOwnerWrite, listingParamsSchema, OWNER_WRITE_SCHEMA } from '../listings/owner-write';
import { findPhotoContent, getPhotoUrl } from './photo-files';
import { savePhoto } from './save-photo';

const CACHE_MAX_AGE_SECONDS = 3600;

const PHOTO_SCHEMA = {
  ...OWNER_WRITE_SCHEMA,
  params: listingParamsSchema.extend({ photoId: idSchema }),
};

/** A plugin of its own, so that only this route reads its body as bytes. */
const photoUploadRoute: RoutePlugin = async (server, { database, clock }) => {
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  server.put(
    '/listings/:id/photos/:photoId',
    {
      bodyLimit: PHOTO_BYTE_LIMIT - 1,
      schema: {
        ...PHOTO_SCHEMA,
        summary: 'Add or replace a photo. The body is the image',
        consumes: ['image/jpeg', 'image/png', 'image/webp'],
        body: z.instanceof(Buffer, { error: 'required' }),
      },
    },
    async (request) => {
      const now = clock.now();
      const { id: listingId, photoId } = request.params;
      const upload = { listingId, photoId, userId: getUserId(request), image: request.body, now };
      return toListingDetail(await savePhoto(database, upload), now);
    },
  );
};

export const photosRoutes: RoutePlugin = async (server, dependencies) => {
  server.register(photoUploadRoute, dependencies);

  server.patch(
    '/listings/:id/photos',
    {
      schema: {
        ...OWNER_WRITE_SCHEMA,
        summary: 'Set the order of the photos',
        body: photoOrderSchema,
      },
    },
    (request) =>
      handleOwnerWrite(dependencies, request, ({ photos }) => ({
        photos: reorderPhotos(photos, request.body.photoIds),
      })),
  );

  server.delete(
    '/listings/:id/photos/:photoId',
    { schema: { ...PHOTO_SCHEMA, summary: 'Delete a photo' } },
    (request) =>
      handleOwnerWrite(dependencies, request, ({ photos }) => ({
        photos: photos.filter(({ id }) => id !== request.params.photoId),
      })),
  );

  server.get(
    getPhotoUrl(':key'),
    {
      schema: { summary: 'Get a photo or thumbnail as JPEG', params: z.object({ key: idSchema }) },
    },
    async ({ params }, reply) => {
      const content = await findPhotoContent(dependencies.database, params.key);
      if (!content) throw new ApiError('not_found', `No photo has the key ${params.key}`);
      return reply
        .type('image/jpeg')
        .header('cache-control', `public, max-age=${CACHE_MAX_AGE_SECONDS}`)
        .header('cross-origin-resource-policy', 'cross-origin')
        .send(content);
    },
  );
};
