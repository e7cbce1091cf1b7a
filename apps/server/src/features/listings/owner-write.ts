import { idSchema } from '@takeout/domain/api/common-schemas';
import {
  listingDetailSchema,
  type Listing,
  type ListingDetail,
} from '@takeout/domain/listing/listing';
import { toListingDetail } from '@takeout/domain/listing/listing-responses';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { getUserId, SIGN_IN_REQUIRED } from '../../http/authentication';
import { updateListing } from './update-listing';

export const listingParamsSchema = z.object({ id: idSchema });

/** The part of a route's schema that the writes under `/listings/:id` share. */
export const OWNER_WRITE_SCHEMA = {
  security: SIGN_IN_REQUIRED,
  params: listingParamsSchema,
  response: { 200: listingDetailSchema },
};

/** Applies the requesting user's change to the listing of the `id` parameter. */
export async function handleOwnerWrite(
  { database, clock }: Dependencies,
  request: FastifyRequest & { params: { id: string } },
  getChanges: (listing: Listing, now: Date) => Partial<Listing>,
): Promise<ListingDetail> {
  const now = clock.now();
  const write = { listingId: request.params.id, userId: getUserId(request), now };
  const listing = await updateListing(database, write, (previous) => getChanges(previous, now));
  return toListingDetail(listing, now);
}
