import { buildDailyHours, buildShop, SATURDAY, SUNDAY } from '@takeout/domain/test/factories';
import { buildEmptyDraft, editListing, pressButtons } from '../editor-steps';
import { buildLongTextShop } from '../long-text-listing';
import type { Scene, SceneContext } from '../scene';

const ns = 'listing-sections';

async function searchAddress(app: SceneContext, address: string): Promise<void> {
  const { page, t } = app;
  await pressButtons(app, t('location.title', { ns }));
  await page.getByLabel(t('location.address', { ns }), { exact: true }).fill(address);
  await pressButtons(app, t('location.search', { ns }));
}

export const scenes: Scene[] = [
  {
    name: 'name-suggestions',
    signIn: true,
    route: { name: 'ListingEditor' },
    run: ({ page, t }) => page.getByLabel(t('basics.name', { ns }), { exact: true }).fill('Corner'),
  },
  {
    name: 'basics-invalid',
    isMain: true,
    ...editListing(),
    async run(app) {
      const { page, t } = app;
      await pressButtons(app, t('basics.title', { ns }));
      await page.getByLabel(t('basics.phone', { ns })).fill('0000');
      await pressButtons(app, t('save'));
    },
  },
  {
    name: 'location-empty',
    ...editListing(buildEmptyDraft),
    run: (app) => pressButtons(app, app.t('location.title', { ns })),
  },
  {
    name: 'location-geocoded',
    isMain: true,
    ...editListing(buildEmptyDraft),
    run: (app) => searchAddress(app, '東京都渋谷区'),
  },
  {
    name: 'location-unavailable',
    ...editListing(buildEmptyDraft),
    async run(app) {
      await app.failRequests('GET /places');
      await searchAddress(app, '渋谷区道玄坂2-1');
    },
  },
  {
    name: 'hours',
    isMain: true,
    height: 1000,
    ...editListing(() =>
      buildShop({
        hours: {
          ...buildDailyHours(['11:00', '14:00'], ['18:00', '01:00']),
          [SATURDAY]: [{ open: '11:00', close: '15:00' }],
          [SUNDAY]: [],
        },
      }),
    ),
    run: (app) => pressButtons(app, app.t('hours.title', { ns })),
  },
  {
    name: 'hours-overlap',
    ...editListing(() => buildShop({ hours: buildDailyHours(['18:00', '24:00']) })),
    run: (app) =>
      pressButtons(app, app.t('hours.title', { ns }), app.t('hours.addInterval', { ns })),
  },
  {
    name: 'closures',
    isMain: true,
    ...editListing(buildLongTextShop),
    run: (app) => pressButtons(app, app.t('closures.title', { ns })),
  },
];
