import fastifyAccepts from '@fastify/accepts';
import type { RoutePlugin } from '../../http/route-plugin';
import { accountDeletionRoutes } from './account-deletion/account-deletion-routes';
import { documentRoutes } from './documents/document-routes';
import { handlePageError } from './error-page';
import { listingPageRoutes } from './listing/listing-page-routes';

/** The pages for browsers. None of them needs a script. */
export const webPagesRoutes: RoutePlugin = async (server, dependencies) => {
  await server.register(fastifyAccepts);
  server.setErrorHandler(handlePageError);
  server.register(listingPageRoutes, { ...dependencies, prefix: '/l' });
  server.register(documentRoutes, dependencies);
  server.register(accountDeletionRoutes, dependencies);
};
