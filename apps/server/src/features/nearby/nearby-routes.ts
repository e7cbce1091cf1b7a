import { nearbyPageSchema, nearbyQuerySchema } from '@takeout/domain/nearby/nearby-query';
import type { FastifyReply } from 'fastify';
import type { RoutePlugin } from '../../http/route-plugin';
import { getNearbyPageJson } from './nearby-page';

/** Fastify sends a string that has a JSON content type without serialising it. */
function sendJson(reply: FastifyReply, json: string): FastifyReply {
  return reply.type('application/json').send(json);
}

export const nearbyRoutes: RoutePlugin = async (server, { database, clock }) => {
  server.get(
    '/listings',
    {
      schema: {
        summary: 'List the published listings around a point, nearest first',
        querystring: nearbyQuerySchema,
        response: { 200: nearbyPageSchema },
      },
    },
    async ({ query }, reply) =>
      sendJson(reply, await getNearbyPageJson(database, query, clock.now())),
  );
};
