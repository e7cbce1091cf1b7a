import type { User } from '@takeout/domain/account/user';
import { ApiError, parseInput } from '@takeout/domain/api/api-error';
import { idSchema } from '@takeout/domain/api/common-schemas';
import { z } from 'zod';
import { findSessionUser, type ServerState } from './server-state';

export interface ServerRequest {
  /** The method and path, such as "GET /listings". */
  route: string;
  query: Record<string, string>;
  body: unknown;
  accessToken: string | undefined;
}

export interface RouteContext extends ServerRequest {
  state: ServerState;
  now: Date;
  params: Record<string, string>;
  user: User | undefined;
}

/** Keys are such as "GET /listings/:id". A handler returns the JSON body, or nothing for a 204. */
export type Routes = Record<string, (context: RouteContext) => unknown>;

export function requireUser({ user }: RouteContext): User {
  if (!user) throw new ApiError('unauthorized', 'The route requires an access token');
  return user;
}

export function getIdParameter({ params }: RouteContext, name = 'id'): string {
  return parseInput(z.object({ [name]: idSchema }), params)[name];
}

export function findTokenUser(state: ServerState, accessToken: string | undefined, now: Date) {
  const token = state.accessTokens.get(accessToken ?? '');
  if (!token || now.getTime() >= token.expiresAt) return undefined;
  return findSessionUser(state, token.refreshToken);
}

function callHandler(routes: Routes, state: ServerState, request: ServerRequest, now: Date) {
  const user = findTokenUser(state, request.accessToken, now);
  if (request.accessToken && !user) {
    throw new ApiError('unauthorized', 'The access token is expired or revoked');
  }
  for (const [pattern, handler] of Object.entries(routes)) {
    const match = request.route.match(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    if (match) return handler({ ...request, state, now, user, params: { ...match.groups } });
  }
  throw new ApiError('not_found', `No route matches ${request.route}`);
}

export function createErrorResponse(error: ApiError): Response {
  const { status, retryAfterSeconds } = error;
  const headers = retryAfterSeconds ? { 'Retry-After': String(retryAfterSeconds) } : undefined;
  return new Response(JSON.stringify(error.toResponse()), { status, headers });
}

export function handleRequest(
  routes: Routes,
  state: ServerState,
  request: ServerRequest,
  now: Date,
): Response {
  try {
    const body = callHandler(routes, state, request, now);
    return body ? new Response(JSON.stringify(body)) : new Response(null, { status: 204 });
  } catch (error) {
    if (error instanceof ApiError) return createErrorResponse(error);
    throw error;
  }
}
