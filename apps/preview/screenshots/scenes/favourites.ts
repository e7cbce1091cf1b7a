import { buildShop, buildStop, buildTruck } from '@takeout/domain/test/factories';
import { getDemoListingId } from '@takeout/server/dev/seed/demo-listings';
import { swipeLeft } from '../../harness/swipe-left';
import type { Scene, SceneContext } from '../scene';

const DEMO_NAMES = ['Daikan Burger', 'Spice Wagon', 'Corner Bento'];
const SIGNED_IN = { signIn: true, route: 'Favourites' } as const;

async function addDemoFavourites({ account }: SceneContext): Promise<void> {
  for (const name of DEMO_NAMES) await account.put(`/favourites/${getDemoListingId(name)}`);
}

async function addOwnFavourites({ account }: SceneContext): Promise<void> {
  const { items } = (await account.get('/me/listings')).json();
  for (const { id } of items) await account.put(`/favourites/${id}`);
}

/** Loads the favourites, applies `change`, and restarts the app. */
function restartAfter(change: (context: SceneContext) => Promise<unknown>): Scene['run'] {
  return async (context) => {
    await context.waitUntilIdle();
    await change(context);
    await context.launch({ route: 'Favourites' });
  };
}

export const scenes: Scene[] = [
  {
    name: 'list',
    isMain: true,
    ...SIGNED_IN,
    buildListings: () => [
      buildShop({ name: 'Dolce Nove', category: 'cafe_sweets' }),
      buildTruck({
        name: 'たこ焼き はち',
        category: 'washoku',
        stops: [buildStop({ date: '2027-01-14', placeName: '恵比寿 駅前広場' })],
      }),
    ],
    async prepare(context) {
      await addOwnFavourites(context);
      await addDemoFavourites(context);
    },
    run: restartAfter(async ({ account }) => {
      const { items } = (await account.get('/me/listings')).json();
      const shop = items.find(({ type }: { type: string }) => type === 'shop');
      await account.patch(`/listings/${shop.id}`, { status: 'hidden' });
    }),
  },
  {
    name: 'swipe',
    ...SIGNED_IN,
    prepare: addDemoFavourites,
    run: ({ page }) => swipeLeft(page.getByText('Spice Wagon')),
  },
  {
    name: 'offline',
    ...SIGNED_IN,
    prepare: addDemoFavourites,
    run: (app) => app.waitUntilIdle().then(() => app.setOffline(true)),
  },
  {
    name: 'refresh-failed',
    ...SIGNED_IN,
    prepare: addDemoFavourites,
    run: restartAfter((app) => app.failRequests('GET /favourites')),
  },
  {
    name: 'expired',
    isMain: true,
    ...SIGNED_IN,
    prepare: addDemoFavourites,
    run: restartAfter(({ account }) =>
      account.post('/auth/sign-out', { refreshToken: account.refreshToken }),
    ),
  },
  { name: 'guest', isMain: true, route: 'Favourites' },
  { name: 'empty', ...SIGNED_IN },
  { name: 'loading', ...SIGNED_IN, prepare: (app) => app.holdRequests('GET /favourites') },
  { name: 'error', ...SIGNED_IN, prepare: (app) => app.failRequests('GET /favourites') },
];
