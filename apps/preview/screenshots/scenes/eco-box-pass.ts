import { buildShop } from '@takeout/domain/test/factories';
import { getDemoListingId } from '@takeout/server/dev/seed/demo-listings';
import { buildLongTextShop } from '../long-text-listing';
import { openOwnListing } from '../own-listing-route';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'pass',
    isMain: true,
    route: { name: 'EcoBoxPass', params: { listingId: getDemoListingId('Corner Bento') } },
  },
  {
    name: 'long-text',
    buildListings: () => [buildLongTextShop()],
    prepare: openOwnListing('EcoBoxPass'),
  },
  { name: 'withdrawn', buildListings: () => [buildShop()], prepare: openOwnListing('EcoBoxPass') },
];
