import { buildShop } from '@takeout/domain/test/factories';
import { insertListings } from '@takeout/server/dev/insert-listings';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import {
  addMenuItem,
  createDraft,
  pressButton,
  publishFirstListing,
  signInAsOperator,
} from './support/operator-steps';
import { setUpBrowserTest } from './support/set-up-browser-test';

async function addPhoto(page: Page) {
  const create = { width: 2400, height: 1800, channels: 3, background: 'orange' } as const;
  const buffer = await sharp({ create }).jpeg().toBuffer();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Add photos'),
  ]);
  await fileChooser.setFiles({ name: 'bento.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Cover photo' }).waitFor();
}

it('takes a new operator from sign-in to a published shop with a photo that a guest finds', async () => {
  const { api, openApp } = await setUpBrowserTest();
  const { page } = await openApp({ width: 320, height: 640, fontScale: 2 });

  await signInAsOperator(page, api, 'owner@example.com');
  await createDraft(page, { name: 'Corner Bento', type: 'Shop', category: 'Bento' });
  await addPhoto(page);
  await pressButton(page, 'Address and pin');
  await pressButton(page, 'Use my current position');
  await expect
    .poll(() => page.getByLabel('Address', { exact: true }).inputValue())
    .toContain('渋谷');
  await pressButton(page, 'Save$');
  await addMenuItem(page, { name: 'Karaage bento', price: '６８０円' });
  await publishFirstListing(page);

  const guest = await openApp();
  const row = guest.page.getByRole('button', { name: /^Corner Bento/ });
  expect(await row.innerText()).toContain('¥680');
  const photo = row.locator('img[src*="/photos/"]');
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
});

it('shows "Sold out" to a diner on the next refresh', async () => {
  const { api, openApp } = await setUpBrowserTest();
  const account = await api.signIn();
  await insertListings(api.database, [buildShop({ ownerId: account.user.id })], api.clock.now());
  const operator = await openApp({ account, route: { name: 'OperatorDashboard' } });
  const diner = await openApp();
  const row = diner.page.getByRole('button', { name: /^Corner Bento/ });
  await row.getByText('until 20:00').waitFor();

  await pressButton(operator.page, 'Sold out');
  await operator.page.getByRole('button', { name: 'Undo' }).waitFor();
  await diner.launch();

  await expect.poll(() => row.innerText()).toContain('Sold out');
});
