import { ApiError, parseInput } from '@takeout/domain/api/api-error';
import {
  createDraftListing,
  listingCreateSchema,
  listingPatchSchema,
  MAX_LISTINGS_PER_ACCOUNT,
} from '@takeout/domain/listing/listing-input';
import { toListingDetail } from '@takeout/domain/listing/listing-responses';
import {
  menuItemInputSchema,
  menuPatchSchema,
  upsertMenuItems,
} from '@takeout/domain/listing/menu-item';
import { reportInputSchema } from '@takeout/domain/moderation/report';
import {
  createWriteHandler,
  getOwnListing,
  getVisibleListing,
  listOwnListings,
} from './listing-access';
import { getIdParameter, requireUser, type Routes } from './router';
import { deleteListing } from './server-state';

export const listingRoutes: Routes = {
  'GET /listings/:id': (context) => toListingDetail(getVisibleListing(context), context.now),

  'POST /listings/:id': (context) => {
    const { state, body, now } = context;
    const user = requireUser(context);
    const id = getIdParameter(context);
    const fields = parseInput(listingCreateSchema, body);
    const existing = state.listings.get(id);
    if (existing?.ownerId === user.id) return toListingDetail(existing, now);
    if (existing || state.deletedListingIds.has(id)) {
      throw new ApiError('id_conflict', `Listing id ${id} is taken`);
    }
    if (listOwnListings(context).length >= MAX_LISTINGS_PER_ACCOUNT) {
      throw new ApiError('limit_reached', `The limit is ${MAX_LISTINGS_PER_ACCOUNT} listings`);
    }
    const listing = createDraftListing({ id, ownerId: user.id }, fields, now);
    state.listings.set(id, listing);
    user.role = 'operator';
    return toListingDetail(listing, now);
  },

  'PATCH /listings/:id': createWriteHandler((_, { body }) => parseInput(listingPatchSchema, body)),

  'DELETE /listings/:id': (context) => {
    requireUser(context);
    if (context.state.deletedListingIds.has(getIdParameter(context))) return;
    deleteListing(context.state, getOwnListing(context).id);
  },

  'GET /listings/:id/menu': (context) => ({ items: getVisibleListing(context).menu }),

  'PATCH /listings/:id/menu': createWriteHandler((listing, { body }) => ({
    menu: upsertMenuItems(listing, parseInput(menuPatchSchema, body).items),
  })),

  'PUT /listings/:id/menu/:itemId': createWriteHandler((listing, context) => {
    const item = parseInput(menuItemInputSchema, context.body);
    return { menu: upsertMenuItems(listing, [{ ...item, id: getIdParameter(context, 'itemId') }]) };
  }),

  'DELETE /listings/:id/menu/:itemId': createWriteHandler(({ menu }, context) => ({
    menu: menu.filter(({ id }) => id !== getIdParameter(context, 'itemId')),
  })),

  'PUT /listings/:id/reports/:reportId': (context) => {
    context.state.reports.set(getIdParameter(context, 'reportId'), {
      ...parseInput(reportInputSchema, context.body),
      listingId: getVisibleListing(context).id,
    });
  },
};
