import { userPatchSchema } from '@takeout/domain/account/user';
import { parseInput } from '@takeout/domain/api/api-error';
import { isPubliclyVisible } from '@takeout/domain/listing/listing';
import { toListingDetail } from '@takeout/domain/listing/listing-responses';
import { getVisibleListing, listOwnListings } from './listing-access';
import { getIdParameter, requireUser, type Routes } from './router';
import { deleteListing } from './server-state';

export const accountRoutes: Routes = {
  'GET /me': requireUser,

  'PATCH /me': (context) =>
    Object.assign(requireUser(context), parseInput(userPatchSchema, context.body)),

  'DELETE /me': (context) => {
    const { state } = context;
    const user = requireUser(context);
    for (const listing of listOwnListings(context)) deleteListing(state, listing.id);
    state.favourites = state.favourites.filter(({ userId }) => userId !== user.id);
    state.users.delete(user.id);
  },

  'GET /me/listings': (context) => ({
    items: listOwnListings(context).map((listing) => toListingDetail(listing, context.now)),
  }),

  'GET /favourites': (context) => {
    const user = requireUser(context);
    const items = context.state.favourites
      .filter(({ userId }) => userId === user.id)
      .reverse()
      .map(({ listingId }) => {
        const listing = context.state.listings.get(listingId);
        return listing && isPubliclyVisible(listing)
          ? { ...toListingDetail(listing, context.now), isAvailable: true }
          : { id: listingId, isAvailable: false };
      });
    return { items };
  },

  'PUT /favourites/:id': (context) => {
    const { favourites } = context.state;
    const userId = requireUser(context).id;
    const listingId = getVisibleListing(context).id;
    if (!favourites.some((other) => other.userId === userId && other.listingId === listingId)) {
      favourites.push({ userId, listingId });
    }
  },

  'DELETE /favourites/:id': (context) => {
    const userId = requireUser(context).id;
    const listingId = getIdParameter(context);
    context.state.favourites = context.state.favourites.filter(
      (other) => other.userId !== userId || other.listingId !== listingId,
    );
  },
};
