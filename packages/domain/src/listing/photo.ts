import { z } from 'zod';
import { idSchema } from '../api/common-schemas';

export const MAX_PHOTO_COUNT = 6;
export const MAX_PHOTO_EDGE_PIXELS = 1600;
/** A photo must be smaller than this. */
export const PHOTO_BYTE_LIMIT = 5_000_000;

/** `url` and `thumbnailUrl` are paths on the API's origin. */
export const photoSchema = z.object({
  id: z.string(),
  url: z.string(),
  thumbnailUrl: z.string(),
  blurhash: z.string(),
});

export type Photo = z.infer<typeof photoSchema>;

/** `photoIds` lists every photo of the listing once. The first becomes the cover. */
export const photoOrderSchema = z.object({
  photoIds: z.array(idSchema).max(MAX_PHOTO_COUNT, 'too_many'),
});
