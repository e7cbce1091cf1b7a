import fastifyCompress from '@fastify/compress';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { Dependencies } from './dependencies';
import { accountRoutes } from './features/account/account-routes';
import { authRoutes } from './features/auth/auth-routes';
import { favouritesRoutes } from './features/favourites/favourites-routes';
import { listingsRoutes } from './features/listings/listings-routes';
import { healthRoutes } from './features/maintenance/health-routes';
import { reportRoutes } from './features/moderation/report-routes';
import { placesRoutes } from './features/places/places-routes';
import { webPagesRoutes } from './features/web-pages/web-pages-routes';
import { addAuthentication } from './http/authentication';
import { handleError, handleNotFound } from './http/error-handler';
import { addJsonBodyParser } from './http/json-body';
import { RequestLogController, type LoggerOptions } from './http/logging';
import { addOpenApi } from './http/openapi';
import { addRateLimit } from './http/rate-limit';
import type { RoutePlugin } from './http/route-plugin';
import { setSecurityHeaders } from './http/security-headers';
import { compileValidator } from './http/validation';

const MAX_BODY_BYTES = 512 * 1024;
/** The time allowed to receive a request. The app gives a photo upload 60 s. */
const REQUEST_TIMEOUT_MS = 70_000;

/** The routes that read the Authorization header. */
const authenticatedRoutes: RoutePlugin = async (scope, dependencies) => {
  addAuthentication(scope, dependencies);
  scope.register(accountRoutes, dependencies);
  scope.register(listingsRoutes, dependencies);
  scope.register(favouritesRoutes, dependencies);
  scope.register(reportRoutes, dependencies);
  scope.register(placesRoutes, dependencies);
};

const allRoutes: RoutePlugin = async (scope, dependencies) => {
  await addRateLimit(scope, dependencies.config.rateLimitPerMinute);
  await addOpenApi(scope);
  addJsonBodyParser(scope);
  scope.register(healthRoutes, dependencies);
  scope.register(authRoutes, dependencies);
  scope.register(webPagesRoutes, dependencies);
  scope.register(authenticatedRoutes, dependencies);
};

/** Builds the server without listening. The caller owns the dependencies and closes them. */
export function buildServer(
  dependencies: Dependencies,
  logger: LoggerOptions = false,
): FastifyInstance {
  const server = Fastify({
    logger,
    logController: new RequestLogController(),
    trustProxy: dependencies.config.trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    return503OnClosing: false,
  });
  server.setValidatorCompiler(compileValidator);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleNotFound);
  server.addHook('onRequest', setSecurityHeaders);
  server.register(fastifyCompress, { globalDecompression: false });
  server.register(allRoutes, dependencies);
  return server;
}
