import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';

export type LoggerOptions = FastifyServerOptions['logger'];

interface LoggedError {
  [key: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/** Messages are withheld, because those of PostgreSQL and SMTP quote the values that they refuse. */
function serializeError(error: NodeJS.ErrnoException): LoggedError {
  return {
    type: error.constructor.name,
    code: error.code,
    message: '[withheld]',
    stack: error.stack?.replace(error.message, '') ?? '',
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** JSON lines without personal data. A route's pattern replaces the URL, which holds coordinates. */
export const PRODUCTION_LOGGER_OPTIONS = {
  level: 'info',
  serializers: {
    err: serializeError,
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
  },
} satisfies LoggerOptions;

/** Logs one line per request, where Fastify would log two. */
export class RequestLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info(
      { req: request, res: reply, err: error ?? undefined, durationMs },
      'Request completed',
    );
  }
}
