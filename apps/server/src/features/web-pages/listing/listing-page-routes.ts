import { idSchema } from '@takeout/domain/api/common-schemas';
import { createListingNotFoundError } from '@takeout/domain/listing/listing-access';
import { toListingDetail } from '@takeout/domain/listing/listing-responses';
import { handleNotFound } from '../../../http/error-handler';
import type { RoutePlugin } from '../../../http/route-plugin';
import { loadReadableListing } from '../../listings/load-listings';
import { sendPage } from '../layout/page';
import { getRequestLocale } from '../request-locale';
import { buildListingPage } from './listing-page';

export const listingPageRoutes: RoutePlugin = async (server, { database, clock, config }) => {
  // A link that was cut short or extended in a chat gets the 404 page too.
  server.setNotFoundHandler(handleNotFound);

  server.get<{ Params: { listingId: string } }>(
    '/:listingId',
    { schema: { hide: true } },
    async (request, reply) => {
      const { data: listingId } = idSchema.safeParse(request.params.listingId);
      if (!listingId) throw createListingNotFoundError(request.params.listingId);
      const now = clock.now();
      const listing = toListingDetail(await loadReadableListing(database, listingId, null), now);
      const view = { listing, now, locale: getRequestLocale(request) };
      return sendPage(reply, buildListingPage(view, config.publicUrl));
    },
  );
};
