import type { Scene, SceneContext } from '../scene';
import { scrollDown } from '../scroll-down';

const KAMAKURA = { lat: 35.319, lng: 139.5505 };
const LONDON = { lat: 51.5074, lng: -0.1278 };

async function searchForDish({ page, t }: SceneContext, text: string): Promise<void> {
  await page.getByRole('button', { name: t('search.label', { ns: 'nearby' }) }).click();
  const response = page.waitForResponse(/\/listings\?.*q=/);
  await page.getByRole('searchbox').fill(text);
  await response;
}

export const scenes: Scene[] = [
  { name: 'list', isMain: true },
  { name: 'scrolled', run: (app) => scrollDown(app, 900) },
  {
    name: 'filtered',
    async run({ page, t, language }) {
      await page
        .getByRole('button', { name: language === 'ja' ? 'カレー' : 'Curry', exact: true })
        .click();
      await page
        .getByRole('button', { name: t('trucksOnly', { ns: 'filters' }), exact: true })
        .click();
    },
  },
  {
    name: 'dish-search',
    run: (app) => searchForDish(app, app.language === 'ja' ? 'からあげ' : 'chicken'),
  },
  { name: 'dish-search-empty', run: (app) => searchForDish(app, 'haggis') },
  {
    name: 'radius',
    run: ({ page, t }) =>
      page.getByRole('button', { name: t('radius', { ns: 'filters' }) }).click(),
  },
  { name: 'loading', prepare: (app) => app.holdRequests('GET /listings') },
  { name: 'empty', isMain: true, position: KAMAKURA },
  {
    name: 'empty-filtered',
    position: KAMAKURA,
    run: ({ page, t }) =>
      page.getByRole('button', { name: t('openNow', { ns: 'filters' }) }).click(),
  },
  { name: 'error', prepare: (app) => app.failRequests('GET /listings') },
  {
    name: 'refresh-failed',
    async run(app) {
      await app.waitUntilIdle();
      await app.failRequests('GET /listings');
      await app.launch();
    },
  },
  {
    name: 'offline',
    async run(app) {
      await app.waitUntilIdle();
      await app.setOffline(true);
    },
  },
  { name: 'location-denied', isMain: true, permission: 'denied' },
  { name: 'locating', position: null },
  {
    name: 'no-fix',
    position: null,
    run: ({ page, t }) => page.getByText(t('location.no_fix.title', { ns: 'nearby' })).waitFor(),
  },
  { name: 'outside-japan', position: LONDON },
];
