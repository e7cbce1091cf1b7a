import { MAX_PHOTO_COUNT } from '@takeout/domain/listing/photo';
import { buildShop, buildTruck } from '@takeout/domain/test/factories';
import { readPictureSet, SEED_PICTURE_DIRECTORY } from '@takeout/server/dev/seed/seed-pictures';
import { buildEmptyDraft, editListing, pressButtons } from '../editor-steps';
import { buildLongTextShop } from '../long-text-listing';
import type { Scene, SceneContext } from '../scene';

const ns = 'listing-editor';

async function addPhotos(app: SceneContext): Promise<void> {
  const pictures = (await readPictureSet(SEED_PICTURE_DIRECTORY)).get('bento') ?? [];
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    pressButtons(app, app.t('photos.add', { ns })),
  ]);
  await fileChooser.setFiles(
    pictures.slice(0, 3).map((buffer) => ({ name: 'photo', mimeType: 'image/webp', buffer })),
  );
  await app.page
    .getByText(app.t('photos.count', { ns, photoCount: 3, limit: MAX_PHOTO_COUNT }))
    .waitFor();
}

function pressPublish(app: SceneContext): Promise<void> {
  return app.page
    .getByRole('button', { name: app.t('overview.publish', { ns }), exact: true })
    .click();
}

export const scenes: Scene[] = [
  { name: 'new', isMain: true, signIn: true, route: { name: 'ListingEditor' } },
  { name: 'draft', isMain: true, ...editListing(buildEmptyDraft) },
  {
    name: 'published',
    isMain: true,
    ...editListing(() =>
      buildShop({
        phone: '03-0000-0000',
        address: '渋谷区道玄坂2丁目',
        ecoBox: true,
        ecoPerk: '10% off',
      }),
    ),
    run: addPhotos,
  },
  {
    name: 'publish-blocked',
    ...editListing(() => ({ ...buildEmptyDraft(), ecoBox: true })),
    run: pressPublish,
  },
  {
    name: 'terms',
    isMain: true,
    ...editListing(() => buildShop({ status: 'draft' })),
    run: pressPublish,
  },
  { name: 'truck-suspended', ...editListing(() => buildTruck({ isSuspended: true })) },
  { name: 'long-text', height: 1100, ...editListing(buildLongTextShop) },
  {
    name: 'offline',
    ...editListing(buildEmptyDraft),
    async run(app) {
      await app.waitUntilIdle();
      await app.setOffline(true);
    },
  },
  {
    name: 'restored',
    signIn: true,
    route: { name: 'ListingEditor' },
    async run({ page, t, launch, waitUntilIdle }) {
      await page
        .getByLabel(t('basics.name', { ns: 'listing-sections' }), { exact: true })
        .fill('Naan Stand');
      await waitUntilIdle();
      await launch({ route: { name: 'ListingEditor' } });
    },
  },
  {
    name: 'photos-uploading',
    ...editListing(),
    async run(app) {
      await app.holdRequests('PUT /listings');
      await addPhotos(app);
    },
  },
  {
    name: 'photos-failed',
    ...editListing(),
    async run(app) {
      await app.failRequests('PUT /listings');
      await addPhotos(app);
    },
  },
  {
    name: 'photo-sheet',
    ...editListing(),
    async run(app) {
      await addPhotos(app);
      await pressButtons(app, app.t('photos.numbered', { ns, position: 2 }));
    },
  },
  {
    name: 'delete',
    ...editListing(),
    run: (app) => pressButtons(app, app.t('delete.action', { ns })),
  },
];
