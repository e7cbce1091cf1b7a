import { ApiError } from '@takeout/domain/api/api-error';
import { addClosures, closureQuerySchema, removeClosures } from '@takeout/domain/hours/closures';
import { getSoldOutDeadline } from '@takeout/domain/status/sold-out';
import { dateSchema } from '@takeout/domain/time/time-schemas';
import type { RoutePlugin } from '../../http/route-plugin';
import { handleOwnerWrite, listingParamsSchema, OWNER_WRITE_SCHEMA } from './owner-write';

const CLOSURE_SCHEMA = {
  ...OWNER_WRITE_SCHEMA,
  params: listingParamsSchema.extend({ date: dateSchema }),
  querystring: closureQuerySchema,
};

export const availabilityRoutes: RoutePlugin = async (server, dependencies) => {
  server.put(
    '/listings/:id/closures/:date',
    { schema: { ...CLOSURE_SCHEMA, summary: 'Close on a date, or on every date until endDate' } },
    (request) =>
      handleOwnerWrite(dependencies, request, ({ closures }, now) => ({
        closures: addClosures(closures, { ...request.params, ...request.query }, now),
      })),
  );

  server.delete(
    '/listings/:id/closures/:date',
    { schema: { ...CLOSURE_SCHEMA, summary: 'Reopen on a date, or on every date until endDate' } },
    (request) =>
      handleOwnerWrite(dependencies, request, ({ closures }) => ({
        closures: removeClosures(closures, { ...request.params, ...request.query }),
      })),
  );

  server.put(
    '/listings/:id/sold-out',
    { schema: { ...OWNER_WRITE_SCHEMA, summary: 'Sell out until the interval or stop ends' } },
    (request) =>
      handleOwnerWrite(dependencies, request, (listing, now) => {
        const deadline = getSoldOutDeadline(listing, now);
        if (!deadline) throw new ApiError('not_open', `Listing ${listing.id} is not open now`);
        return { soldOutUntil: deadline.toISOString() };
      }),
  );

  server.delete(
    '/listings/:id/sold-out',
    { schema: { ...OWNER_WRITE_SCHEMA, summary: 'Resume selling' } },
    (request) => handleOwnerWrite(dependencies, request, () => ({ soldOutUntil: null })),
  );
};
