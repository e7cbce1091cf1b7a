import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';

/** A group of routes. Its options are the server's dependencies. */
export type RoutePlugin = FastifyPluginAsyncZod<Dependencies>;

/** The `schema.response` of a route that answers 204. */
export const NO_CONTENT_RESPONSE = { 204: z.undefined().describe('No content') };
