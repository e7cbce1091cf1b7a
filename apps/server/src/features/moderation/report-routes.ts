import { idSchema } from '@takeout/domain/api/common-schemas';
import { reportInputSchema } from '@takeout/domain/moderation/report';
import { z } from 'zod';
import { NO_CONTENT_RESPONSE, type RoutePlugin } from '../../http/route-plugin';
import { addReport } from './report-queries';

export const reportRoutes: RoutePlugin = async (server, { database, clock }) => {
  server.put(
    '/listings/:id/reports/:reportId',
    {
      schema: {
        summary: 'Report a listing to the moderators',
        params: z.object({ id: idSchema, reportId: idSchema }),
        body: reportInputSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ params, body, userId }, reply) => {
      const report = { ...body, id: params.reportId, listingId: params.id, createdAt: clock.now() };
      await addReport(database, report, userId);
      return reply.status(204).send();
    },
  );
};
