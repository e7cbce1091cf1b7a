import { ApiError } from '@takeout/domain/api/api-error';
import { idSchema } from '@takeout/domain/api/common-schemas';
import { reportInputSchema } from '@takeout/domain/moderation/report';
import { MINUTE_MS } from '@takeout/domain/time/japan-time';
import { z } from 'zod';
import { NO_CONTENT_RESPONSE, type RoutePlugin } from '../../http/route-plugin';
import { addReport } from './report-queries';

/** Per IP and process. Reports need no account, and no other limit bounds their number. */
export const MAX_REPORTS_PER_HOUR = 30;

export const reportRoutes: RoutePlugin = async (server, { database, clock }) => {
  const countReport = server.createRateLimit({
    max: MAX_REPORTS_PER_HOUR,
    timeWindow: 60 * MINUTE_MS,
  });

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
    async (request, reply) => {
      const limit = await countReport(request);
      if (!limit.isAllowed && limit.isExceeded) {
        throw new ApiError('rate_limited', `More than ${MAX_REPORTS_PER_HOUR} reports in an hour`, {
          retryAfterSeconds: limit.ttlInSeconds,
        });
      }
      const { params, body, userId } = request;
      const report = { ...body, id: params.reportId, listingId: params.id, createdAt: clock.now() };
      await addReport(database, report, userId);
      return reply.status(204).send();
    },
  );
};
