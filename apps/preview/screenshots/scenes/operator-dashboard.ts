import { buildShop, buildStop, buildTruck } from '@takeout/domain/test/factories';
import { DEMO_OPERATOR_EMAIL } from '@takeout/server/dev/seed/demo-listings';
import { buildLongTextShop } from '../long-text-listing';
import type { Scene, SceneContext } from '../scene';

const dashboard = { signIn: true, route: { name: 'OperatorDashboard' } } as const;

function pressSoldOut({ page, t }: SceneContext): Promise<void> {
  const name = t('apply.soldOut', { ns: 'operator-dashboard' });
  return page.getByRole('button', { name, exact: true }).click();
}

export const scenes: Scene[] = [
  { ...dashboard, name: 'listings', isMain: true, signIn: DEMO_OPERATOR_EMAIL },
  { ...dashboard, name: 'empty', isMain: true },
  {
    ...dashboard,
    name: 'sold-out',
    isMain: true,
    buildListings: () => [
      buildTruck({ stops: [buildStop(), buildStop({ date: '2027-01-16' })] }),
      buildShop({ name: 'Spice House Ebisu', category: 'curry', status: 'hidden' }),
      buildShop({ name: 'Naan Stand', status: 'draft', lat: null, lng: null, menu: [] }),
    ],
    run: pressSoldOut,
  },
  {
    ...dashboard,
    name: 'closed-and-suspended',
    buildListings: () => [
      { ...buildLongTextShop(), closures: ['2027-01-12'] },
      buildTruck({ stops: [buildStop({ isCancelled: true })] }),
      buildShop({ isSuspended: true }),
    ],
    height: 1200,
  },
  {
    ...dashboard,
    name: 'not-confirmed',
    buildListings: () => [buildShop()],
    prepare: (app) => app.failRequests('PUT /listings'),
    run: pressSoldOut,
  },
  {
    ...dashboard,
    name: 'offline',
    buildListings: () => [buildShop()],
    async run(app) {
      await app.waitUntilIdle();
      await app.setOffline(true);
    },
  },
  { ...dashboard, name: 'loading', prepare: (app) => app.holdRequests('GET /me/listings') },
  { ...dashboard, name: 'error', prepare: (app) => app.failRequests('GET /me/listings') },
  { name: 'signed-out', route: dashboard.route },
];
