import { ApiError } from '@takeout/domain/api/api-error';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Dependencies } from '../dependencies';
import { findAccessTokenUserId } from '../features/auth/sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Null for a guest. */
    userId: string | null;
  }
}

const BEARER_HEADER = /^Bearer (\S+)$/i;

/** As a route's `schema.security`, refuses a guest before the body is read, and tells OpenAPI so. */
export const SIGN_IN_REQUIRED = [{ bearerToken: [] }];

function createMissingTokenError(): ApiError {
  return new ApiError('unauthorized', 'This route requires an access token');
}

export function getUserId(request: FastifyRequest): string {
  if (!request.userId) throw createMissingTokenError();
  return request.userId;
}

/** Sets `request.userId` on the routes of `scope`. An invalid token is a 401, never a guest. */
export function addAuthentication(scope: FastifyInstance, { database, clock }: Dependencies): void {
  scope.decorateRequest('userId', null);
  scope.addHook('preParsing', async (request) => {
    const { authorization } = request.headers;
    if (authorization === undefined) {
      if (request.routeOptions.schema?.security) throw createMissingTokenError();
      return;
    }
    const accessToken = BEARER_HEADER.exec(authorization)?.[1];
    const userId = accessToken && (await findAccessTokenUserId(database, accessToken, clock.now()));
    if (!userId) throw new ApiError('unauthorized', 'The access token is expired or revoked');
    request.userId = userId;
  });
}
