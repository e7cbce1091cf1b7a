import { randomUUID } from 'node:crypto';
import { ApiError, parseInput } from '@takeout/domain/api/api-error';
import { addClosures, closureQuerySchema, removeClosures } from '@takeout/domain/hours/closures';
import { toListingDetail } from '@takeout/domain/listing/listing-responses';
import { getSoldOutDeadline } from '@takeout/domain/status/sold-out';
import { stopInputSchema } from '@takeout/domain/stops/schedule-stop';
import { upsertStop } from '@takeout/domain/stops/stop-rules';
import { copyWeek, weekCopyRequestSchema } from '@takeout/domain/stops/week-copy';
import { dateSchema } from '@takeout/domain/time/time-schemas';
import { createWriteHandler, getOwnListing, getVisibleListing } from './listing-access';
import { getIdParameter, type RouteContext, type Routes } from './router';

function getClosureRange({ params, query }: RouteContext) {
  return parseInput(closureQuerySchema.extend({ date: dateSchema }), { ...query, ...params });
}

export const scheduleRoutes: Routes = {
  'GET /listings/:id/stops': (context) => {
    const listing = getVisibleListing(context);
    const isOwner = listing.ownerId === context.user?.id;
    return { items: isOwner ? listing.stops : toListingDetail(listing, context.now).stops };
  },

  'POST /listings/:id/stops/copy': (context) => {
    const listing = getOwnListing(context);
    const { stops, ...counts } = copyWeek(listing.stops, {
      ...parseInput(weekCopyRequestSchema, context.body),
      now: context.now,
      createId: randomUUID,
    });
    context.state.listings.set(listing.id, { ...listing, stops });
    return counts;
  },

  'PUT /listings/:id/stops/:stopId': createWriteHandler((listing, context) => {
    const stop = {
      ...parseInput(stopInputSchema, context.body),
      id: getIdParameter(context, 'stopId'),
      listingId: listing.id,
    };
    return { stops: upsertStop(listing.stops, stop, context.now) };
  }),

  'DELETE /listings/:id/stops/:stopId': createWriteHandler(({ stops }, context) => ({
    stops: stops.filter(({ id }) => id !== getIdParameter(context, 'stopId')),
  })),

  'PUT /listings/:id/closures/:date': createWriteHandler(({ closures }, context) => ({
    closures: addClosures(closures, getClosureRange(context), context.now),
  })),

  'DELETE /listings/:id/closures/:date': createWriteHandler(({ closures }, context) => ({
    closures: removeClosures(closures, getClosureRange(context)),
  })),

  'PUT /listings/:id/sold-out': createWriteHandler((listing, { now }) => {
    const deadline = getSoldOutDeadline(listing, now);
    if (!deadline) throw new ApiError('not_open', `Listing ${listing.id} is not open`);
    return { soldOutUntil: deadline.toISOString() };
  }),

  'DELETE /listings/:id/sold-out': createWriteHandler(() => ({ soldOutUntil: null })),
};
