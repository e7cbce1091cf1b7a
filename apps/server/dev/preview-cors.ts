import fastifyCors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

/** The browser preview has another origin than the API. A phone needs no CORS. */
export function allowPreviewOrigin(server: FastifyInstance): void {
  server.register(fastifyCors, {
    origin: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
  });
}
