import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { Dependencies } from './dependencies';
import { listingsRoutes } from './features/listings/listings-routes';
import { healthRoutes } from './features/maintenance/health-routes';
import { placesRoutes } from './features/places/places-routes';
import { webPagesRoutes } from './features/web-pages/web-pages-routes';
import { addAuthentication } from './http/authentication';
import { handleError, handleNotFound } from './http/error-handler';
import { addOpenApi } from './http/openapi';
import { compileValidator } from './http/validation';

/** Builds the server without listening. The caller owns the dependencies and closes them. */
export function buildServer(dependencies: Dependencies): FastifyInstance {
  const server = Fastify({
    trustProxy: dependencies.config.trustProxy,
    logger: { level: 'error' },
  });
  server.setValidatorCompiler(compileValidator);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleNotFound);

  server.register(async (root) => {
    await addOpenApi(root);
    root.register(healthRoutes, dependencies);
    root.register(webPagesRoutes, dependencies);
    root.register(async (api) => {
      addAuthentication(api, dependencies);
      api.register(listingsRoutes, dependencies);
      api.register(placesRoutes, dependencies);
    });
  });
  return server;
}
