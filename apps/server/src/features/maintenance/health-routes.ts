import { sql } from 'kysely';
import { z } from 'zod';
import type { RoutePlugin } from '../../http/route-plugin';

export const healthRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/health',
    {
      schema: {
        summary: 'Check that the server can reach its database',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await sql`SELECT 1`.execute(database);
      return { status: 'ok' as const };
    },
  );
};
