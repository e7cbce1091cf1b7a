import { isUtf8 } from 'node:buffer';
import { ApiError } from '@takeout/domain/api/api-error';
import type { FastifyInstance } from 'fastify';

/**
 * Replaces Fastify's body parsers in `scope`. Those refuse an empty body that has a Content-Type,
 * which many clients send with every request, and replace invalid UTF-8 with U+FFFD.
 */
export function addJsonBodyParser(scope: FastifyInstance): void {
  const parseJson = scope.getDefaultJsonParser('error', 'error');
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (request, body, done) => {
    if (body.length === 0) {
      done(null, undefined);
    } else if (request.mediaType !== 'application/json') {
      done(new ApiError('invalid_input', 'Content-Type must be application/json'));
    } else if (!isUtf8(body)) {
      done(new ApiError('invalid_input', 'The body must be encoded as UTF-8'));
    } else {
      parseJson(request, body.toString(), done);
    }
  });
}
