import { buildStop, buildTruck, getPointNorthOf, SHIBUYA } from '@takeout/domain/test/factories';
import { readPictureSet, SEED_PICTURE_DIRECTORY } from '@takeout/server/dev/seed/seed-pictures';
import { uploadPhoto } from '@takeout/server/test/support/listing-fixtures';
import type { Scene, SceneContext } from '../scene';

const KAMAKURA = { lat: 35.319, lng: 139.5504 };
const MARKET = getPointNorthOf(KAMAKURA, 200);

async function dragMap({ page, waitUntilIdle }: SceneContext): Promise<void> {
  await waitUntilIdle();
  await page.mouse.move(30, 330);
  await page.mouse.down();
  await page.mouse.move(50, 300, { steps: 5 });
  await page.mouse.up();
}

async function uploadCoverPhoto({ account }: SceneContext): Promise<void> {
  const { items } = (await account.get('/me/listings')).json();
  const pictureSet = await readPictureSet(SEED_PICTURE_DIRECTORY);
  await uploadPhoto(account, items[0].id, { image: pictureSet.get('curry')?.[0] });
}

const mapScenes: Scene[] = [
  { name: 'pins', isMain: true },
  {
    name: 'card',
    isMain: true,
    buildListings: () => [
      buildTruck({
        name: 'Curry Caravan',
        ecoBox: true,
        ecoPerk: '10% off',
        stops: [buildStop({ ...SHIBUYA, lng: SHIBUYA.lng + 0.0018, placeName: '駅前広場' })],
      }),
    ],
    prepare: uploadCoverPhoto,
    async run(context) {
      await dragMap(context);
      await context.page.getByAltText(/^Curry Caravan/).click();
    },
  },
  {
    name: 'one-coordinate',
    isMain: true,
    position: KAMAKURA,
    buildListings: () => [
      buildTruck({ stops: [buildStop(MARKET)] }),
      buildTruck({ name: 'たこ焼き はち', category: 'other', stops: [buildStop(MARKET)] }),
    ],
    run: ({ page, t }) => page.getByAltText(t('stackPin', { ns: 'map', count: 2 })).click(),
  },
  {
    name: 'list',
    run: ({ page }) => page.getByRole('button', { name: /as a list|リスト/ }).click(),
  },
  {
    name: 'filtered',
    async run({ page }) {
      await page.getByRole('button', { name: /^(Curry|カレー)$/ }).click();
    },
  },
  {
    name: 'filter-sheet',
    run: ({ page, t }) => page.getByRole('button', { name: t('title', { ns: 'filters' }) }).click(),
  },
  { name: 'loading', prepare: (app) => app.holdRequests('GET /listings') },
  { name: 'empty', isMain: true, position: KAMAKURA },
  { name: 'error', prepare: (app) => app.failRequests('GET /listings') },
  {
    name: 'offline',
    async run({ waitUntilIdle, setOffline }) {
      await waitUntilIdle();
      await setOffline(true);
    },
  },
  { name: 'denied', isMain: true, permission: 'denied' },
  { name: 'outside-japan', position: { lat: 51.5, lng: -0.12 } },
  {
    name: 'zoom-in',
    async run({ page, t, waitUntilIdle }) {
      await waitUntilIdle();
      await page.mouse.move(195, 460);
      for (let step = 0; step < 2; step++) {
        await page.mouse.wheel(0, 3000);
        await waitUntilIdle();
      }
      await page.getByRole('button', { name: t('searchThisArea', { ns: 'map' }) }).click();
    },
  },
];

export const scenes: Scene[] = mapScenes.map((scene) => ({ ...scene, route: 'Map' }));
