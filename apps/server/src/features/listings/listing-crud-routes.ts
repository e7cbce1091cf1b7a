import { createCollectionSchema } from '@takeout/domain/api/common-schemas';
import { listingDetailSchema } from '@takeout/domain/listing/listing';
import {
  createDraftListing,
  listingCreateSchema,
  listingPatchSchema,
} from '@takeout/domain/listing/listing-input';
import { toListingDetail } from '@takeout/domain/listing/listing-responses';
import { getUserId, SIGN_IN_REQUIRED } from '../../http/authentication';
import { NO_CONTENT_RESPONSE, type RoutePlugin } from '../../http/route-plugin';
import { createListing } from './create-listing';
import { deleteListing } from './delete-listing';
import { loadOwnedListings, loadReadableListing } from './load-listings';
import { handleOwnerWrite, listingParamsSchema, OWNER_WRITE_SCHEMA } from './owner-write';

export const listingCrudRoutes: RoutePlugin = async (server, dependencies) => {
  const { database, clock } = dependencies;

  server.get(
    '/me/listings',
    {
      schema: {
        summary: "List the user's own listings, oldest first",
        security: SIGN_IN_REQUIRED,
        response: { 200: createCollectionSchema(listingDetailSchema) },
      },
    },
    async (request) => {
      const listings = await loadOwnedListings(database, getUserId(request));
      return { items: listings.map((listing) => toListingDetail(listing, clock.now())) };
    },
  );

  server.get(
    '/listings/:id',
    {
      schema: {
        summary: "Get a published listing, or one of the user's own",
        params: listingParamsSchema,
        response: { 200: listingDetailSchema },
      },
    },
    async ({ params, userId }) =>
      toListingDetail(await loadReadableListing(database, params.id, userId), clock.now()),
  );

  server.post(
    '/listings/:id',
    {
      schema: {
        ...OWNER_WRITE_SCHEMA,
        summary: 'Create a draft with an id that the client generates',
        body: listingCreateSchema,
        response: { 200: listingDetailSchema, 201: listingDetailSchema },
      },
    },
    async (request, reply) => {
      const now = clock.now();
      const identity = { id: request.params.id, ownerId: getUserId(request) };
      const draft = createDraftListing(identity, request.body, now);
      const { listing, isCreated } = await createListing(database, draft);
      return reply.status(isCreated ? 201 : 200).send(toListingDetail(listing, now));
    },
  );

  server.patch(
    '/listings/:id',
    {
      schema: {
        ...OWNER_WRITE_SCHEMA,
        summary: 'Change the fields that are sent, including the status',
        body: listingPatchSchema,
      },
    },
    (request) => handleOwnerWrite(dependencies, request, () => request.body),
  );

  server.delete(
    '/listings/:id',
    {
      schema: {
        ...OWNER_WRITE_SCHEMA,
        summary: 'Delete a listing with its menu, stops, photos and favourites',
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await deleteListing(database, request.params.id, getUserId(request));
      return reply.status(204).send();
    },
  );
};
