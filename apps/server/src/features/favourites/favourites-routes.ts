import { favouriteItemSchema } from '@takeout/domain/account/favourite';
import { createCollectionSchema, idSchema } from '@takeout/domain/api/common-schemas';
import { z } from 'zod';
import { getUserId, SIGN_IN_REQUIRED } from '../../http/authentication';
import { NO_CONTENT_RESPONSE, type RoutePlugin } from '../../http/route-plugin';
import { addFavourite, listFavourites, removeFavourite } from './favourite-queries';

const FAVOURITE_WRITE_SCHEMA = {
  security: SIGN_IN_REQUIRED,
  params: z.object({ listingId: idSchema }),
  response: NO_CONTENT_RESPONSE,
};

export const favouritesRoutes: RoutePlugin = async (server, { database, clock }) => {
  server.get(
    '/favourites',
    {
      schema: {
        summary: 'List the favourites, newest first',
        security: SIGN_IN_REQUIRED,
        response: { 200: createCollectionSchema(favouriteItemSchema) },
      },
    },
    async (request) => ({ items: await listFavourites(database, getUserId(request), clock.now()) }),
  );

  server.put(
    '/favourites/:listingId',
    { schema: { ...FAVOURITE_WRITE_SCHEMA, summary: 'Add a favourite' } },
    async (request, reply) => {
      await addFavourite(database, { ...request.params, userId: getUserId(request) }, clock.now());
      return reply.status(204).send();
    },
  );

  server.delete(
    '/favourites/:listingId',
    { schema: { ...FAVOURITE_WRITE_SCHEMA, summary: 'Remove a favourite' } },
    async (request, reply) => {
      await removeFavourite(database, { ...request.params, userId: getUserId(request) });
      return reply.status(204).send();
    },
  );
};
