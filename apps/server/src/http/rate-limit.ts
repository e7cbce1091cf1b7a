import fastifyRateLimit from '@fastify/rate-limit';
import { ApiError } from '@takeout/domain/api/api-error';
import { MINUTE_MS } from '@takeout/domain/time/japan-time';
import type { FastifyInstance } from 'fastify';

const TRACKED_IP_COUNT = 100_000;

/** Counts per IP in the memory of this process, before a request reaches the database. */
export async function addRateLimit(scope: FastifyInstance, maxPerMinute: number): Promise<void> {
  await scope.register(fastifyRateLimit, {
    max: maxPerMinute,
    timeWindow: MINUTE_MS,
    cache: TRACKED_IP_COUNT,
    errorResponseBuilder: () =>
      new ApiError('rate_limited', `More than ${maxPerMinute} requests in a minute`),
  });
}
