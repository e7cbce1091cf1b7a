import type { Listing } from '@takeout/domain/listing/listing';
import { buildShop } from '@takeout/domain/test/factories';
import { openOwnListing } from './own-listing-route';
import type { Scene, SceneContext } from './scene';

/** The part of a scene that opens the editor on the listing that `buildListing` returns. */
export function editListing(buildListing: () => Listing = buildShop): Partial<Scene> {
  return {
    signIn: true,
    buildListings: () => [buildListing()],
    prepare: openOwnListing('ListingEditor'),
  };
}

export function buildEmptyDraft(): Listing {
  return buildShop({ status: 'draft', lat: null, lng: null, hours: {}, menu: [] });
}

/** Presses, in order, the first button whose name contains each of `names`. */
export async function pressButtons({ page }: SceneContext, ...names: string[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name }).first().click();
}
