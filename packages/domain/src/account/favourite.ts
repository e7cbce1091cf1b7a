import { z } from 'zod';
import { listingDetailSchema } from '../listing/listing';

/** A hidden or suspended listing discloses only its id. `GET /favourites` returns the newest first. */
export const favouriteItemSchema = z.discriminatedUnion('isAvailable', [
  listingDetailSchema.extend({ isAvailable: z.literal(true) }),
  z.object({ id: z.string(), isAvailable: z.literal(false) }),
]);

export type FavouriteItem = z.infer<typeof favouriteItemSchema>;
