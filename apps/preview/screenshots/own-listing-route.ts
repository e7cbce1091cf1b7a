import type { LaunchOptions } from '../harness/app-page';
import type { SceneContext } from './scene';

/** Returns a `prepare` step that starts the app on the first listing from `buildListings`. */
export function openOwnListing(
  name: 'ListingDetail' | 'EcoBoxPass' | 'ListingEditor',
): (context: SceneContext) => Promise<LaunchOptions> {
  return async ({ account }) => {
    const { items } = (await account.get('/me/listings')).json();
    return { route: { name, params: { listingId: items[0].id } } };
  };
}
