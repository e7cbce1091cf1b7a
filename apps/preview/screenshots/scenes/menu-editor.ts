import type { Listing } from '@takeout/domain/listing/listing';
import { buildMenuItem, buildShop } from '@takeout/domain/test/factories';
import { buildEmptyDraft, editListing, pressButtons } from '../editor-steps';
import type { Scene, SceneContext } from '../scene';

const ns = 'menu-editor';
const PASTED_MENU =
  'のり弁 ４５０円\n2色丼　￥600\n・唐揚げ(5個)…\\500\n日替わり 800円＋税\nKaraage bento 680';

function buildShopWithMenu(): Listing {
  return buildShop({
    menu: [
      buildMenuItem({ note: 'Five pieces, with rice and pickles' }),
      buildMenuItem({ name: '銀だらの西京焼きと炊き込みごはん御膳', priceYen: 1280 }),
      buildMenuItem({ name: 'Miso soup', priceYen: 120 }),
    ],
  });
}

function openMenu(app: SceneContext, ...buttonNames: string[]): Promise<void> {
  return pressButtons(app, app.t('menu.title', { ns }), ...buttonNames);
}

async function addItem(app: SceneContext, price: string): Promise<void> {
  const { page, t } = app;
  await openMenu(app, t('menu.addItem', { ns }));
  await page.getByLabel(t('menu.name', { ns }), { exact: true }).fill('のり弁');
  await page.getByLabel(t('menu.price', { ns })).fill(price);
  await pressButtons(app, t('menu.saveAndAddNext', { ns }));
}

export const scenes: Scene[] = [
  { name: 'empty', ...editListing(buildEmptyDraft), run: openMenu },
  { name: 'items', isMain: true, ...editListing(buildShopWithMenu), run: openMenu },
  { name: 'item-added', isMain: true, ...editListing(), run: (app) => addItem(app, '450') },
  { name: 'item-invalid', ...editListing(), run: (app) => addItem(app, '450円＋税') },
  {
    name: 'save-failed',
    ...editListing(),
    async run(app) {
      await app.failRequests('PUT /listings');
      await addItem(app, '450');
    },
  },
  {
    name: 'last-item-refused',
    ...editListing(),
    async run(app) {
      await openMenu(app, 'Karaage bento', app.t('menu.deleteItem', { ns }));
      await app.page
        .getByRole('alertdialog')
        .getByRole('button', { name: app.t('delete') })
        .click();
    },
  },
  {
    name: 'paste',
    isMain: true,
    ...editListing(),
    async run(app) {
      await openMenu(app, app.t('menu.paste', { ns }));
      await app.page.getByLabel(app.t('paste.text', { ns })).fill(PASTED_MENU);
    },
  },
  {
    name: 'reorder',
    isMain: true,
    ...editListing(buildShopWithMenu),
    run: (app) => openMenu(app, app.t('menu.reorder', { ns })),
  },
];
