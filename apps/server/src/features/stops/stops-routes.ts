import { randomUUID } from 'node:crypto';
import { createCollectionSchema, idSchema } from '@takeout/domain/api/common-schemas';
import { toListingDetail } from '@takeout/domain/listing/listing-responses';
import { scheduleStopSchema, stopInputSchema } from '@takeout/domain/stops/schedule-stop';
import { upsertStop } from '@takeout/domain/stops/stop-rules';
import {
  copyWeek,
  weekCopyRequestSchema,
  weekCopyResultSchema,
} from '@takeout/domain/stops/week-copy';
import type { RoutePlugin } from '../../http/route-plugin';
import { loadReadableListing } from '../listings/load-listings';
import { handleOwnerWrite, listingParamsSchema, OWNER_WRITE_SCHEMA } from '../listings/owner-write';

const STOP_SCHEMA = {
  ...OWNER_WRITE_SCHEMA,
  params: listingParamsSchema.extend({ stopId: idSchema }),
};

export const stopsRoutes: RoutePlugin = async (server, dependencies) => {
  const { database, clock } = dependencies;

  server.get(
    '/listings/:id/stops',
    {
      schema: {
        summary: 'List the stops from today on, and for the owner the recent past stops too',
        params: listingParamsSchema,
        response: { 200: createCollectionSchema(scheduleStopSchema) },
      },
    },
    async ({ params, userId }) => {
      const listing = await loadReadableListing(database, params.id, userId);
      const { stops } =
        listing.ownerId === userId ? listing : toListingDetail(listing, clock.now());
      return { items: stops };
    },
  );

  server.put(
    '/listings/:id/stops/:stopId',
    {
      schema: {
        ...STOP_SCHEMA,
        summary: 'Add, replace, cancel or restore a stop',
        body: stopInputSchema,
      },
    },
    (request) =>
      handleOwnerWrite(dependencies, request, ({ id, stops }, now) => ({
        stops: upsertStop(
          stops,
          { id: request.params.stopId, listingId: id, ...request.body },
          now,
        ),
      })),
  );

  server.delete(
    '/listings/:id/stops/:stopId',
    { schema: { ...STOP_SCHEMA, summary: 'Delete a stop' } },
    (request) =>
      handleOwnerWrite(dependencies, request, ({ stops }) => ({
        stops: stops.filter(({ id }) => id !== request.params.stopId),
      })),
  );

  server.post(
    '/listings/:id/stops/copy',
    {
      schema: {
        ...OWNER_WRITE_SCHEMA,
        summary: 'Copy one Monday-to-Sunday week to the next',
        body: weekCopyRequestSchema,
        response: { 200: weekCopyResultSchema },
      },
    },
    async (request) => {
      let counts = { copiedCount: 0, skippedCount: 0 };
      await handleOwnerWrite(dependencies, request, (listing, now) => {
        const options = { ...request.body, now, createId: randomUUID };
        const { stops, ...result } = copyWeek(listing.stops, options);
        counts = result;
        return { stops };
      });
      return counts;
    },
  );
};
