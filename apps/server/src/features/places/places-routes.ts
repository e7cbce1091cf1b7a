import { createCollectionSchema } from '@takeout/domain/api/common-schemas';
import {
  placeQuerySchema,
  placeSchema,
  placeSuggestionSchema,
  reverseQuerySchema,
  reverseResultSchema,
} from '@takeout/domain/places/place';
import type { RoutePlugin } from '../../http/route-plugin';
import { findAddress } from './find-address';
import { getGazetteer } from './gazetteer/gazetteer';
import { searchPlaces } from './search/search-places';
import { suggestPlaces } from './suggest-places';

export const placesRoutes: RoutePlugin = async (server, { database }) => {
  // Otherwise the first request would wait for the data files.
  server.addHook('onListen', async () => void getGazetteer());

  server.get(
    '/places/search',
    {
      schema: {
        summary: 'Find areas, stations, towns and shop addresses by name',
        querystring: placeQuerySchema,
        response: { 200: createCollectionSchema(placeSchema) },
      },
    },
    async (request) => ({ items: await searchPlaces(database, request.query) }),
  );

  server.get(
    '/places/reverse',
    {
      schema: {
        summary: 'Name the town or municipality nearest to a position',
        querystring: reverseQuerySchema,
        response: { 200: reverseResultSchema },
      },
    },
    async (request) => ({ address: await findAddress(database, request.query) }),
  );

  server.get(
    '/places/suggest',
    {
      schema: {
        summary: 'Suggest existing places for the listing editor',
        querystring: placeQuerySchema,
        response: { 200: createCollectionSchema(placeSuggestionSchema) },
      },
    },
    async (request) => ({ items: await suggestPlaces(database, request.query) }),
  );
};
