import { ApiError } from '@takeout/domain/api/api-error';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isTransientDatabaseError } from '../database/transient-errors';

/** Fastify sets `statusCode` on the errors that it raises for a request that it cannot read. */
function toApiError(error: Error & Partial<FastifyError>): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new ApiError('payload_too_large', error.message);
  if (statusCode < 500) return new ApiError('invalid_input', error.message);
  if (isTransientDatabaseError(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable');
  }
  return new ApiError('internal_error', 'Internal server error');
}

/** Logs `error` if it is the server's fault, and sets the status and headers of `reply`. */
export function prepareErrorReply(error: Error, reply: FastifyReply): ApiError {
  const apiError = toApiError(error);
  if (apiError.status === 500) reply.log.error({ err: error }, apiError.message);
  if (apiError.status === 503) reply.log.warn({ err: error }, apiError.message);
  if (apiError.retryAfterSeconds) reply.header('retry-after', apiError.retryAfterSeconds);
  reply.status(apiError.status);
  return apiError;
}

export function handleError(error: Error, _request: FastifyRequest, reply: FastifyReply): void {
  reply.send(prepareErrorReply(error, reply).toResponse());
}

export function handleNotFound(request: FastifyRequest): never {
  throw new ApiError('not_found', `No ${request.method} route matches the path`);
}
