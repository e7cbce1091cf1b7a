import { buildShop, getPointNorthOf, SHIBUYA } from '@takeout/domain/test/factories';
import { addOwnedListings } from '@takeout/server/test/support/listing-fixtures';
import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';
import { swipeLeft } from '../harness/swipe-left';
import { setUpBrowserTest } from './support/set-up-browser-test';

function buildShops(shopCount: number) {
  return Array.from({ length: shopCount }, (_, index) =>
    buildShop({ name: `Shop ${index}`, ...getPointNorthOf(SHIBUYA, 100 + index * 10) }),
  );
}

/** The top and bottom edges of the rows in the viewport, from the top down. */
async function listRowEdges(page: Page) {
  const boxes = await page
    .getByTestId('listing-row')
    .evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().toJSON()));
  return boxes
    .filter(({ bottom }) => bottom > 0)
    .map(({ top, bottom }) => ({ top: Math.round(top), bottom: Math.round(bottom) }))
    .sort((left, right) => left.top - right.top);
}

it('stores a favourite that was added offline in PostgreSQL after reconnecting', async () => {
  const { api, openApp } = await setUpBrowserTest();
  const shop = buildShop({ name: 'Corner Bento' });
  await addOwnedListings(api, [shop]);
  const account = await api.signIn();
  const { page, setOffline, launch } = await openApp({ account });
  const listRows = () =>
    api.database.selectFrom('favourites').select(['userId', 'listingId']).execute();
  await page.getByText('Corner Bento').waitFor();

  await setOffline(true);
  await page.getByRole('button', { name: 'Save Corner Bento to favourites' }).click();
  await launch({ route: 'Favourites' });
  await page.getByText('Offline, showing saved data').waitFor();
  await page.getByText('Corner Bento').waitFor();
  expect(await listRows()).toEqual([]);
  await setOffline(false);

  await expect.poll(listRows).toEqual([{ userId: account.user.id, listingId: shop.id }]);
});

it('leaves no gap after three favourites are removed by swiping', async () => {
  const { api, openApp } = await setUpBrowserTest();
  const shops = buildShops(5);
  await addOwnedListings(api, shops);
  const account = await api.signIn();
  for (const { id } of shops) await account.put(`/favourites/${id}`);
  const { page } = await openApp({ account, route: 'Favourites' });
  await page.getByText('Shop 0').waitFor();
  const [firstRow, secondRow] = await listRowEdges(page);

  for (const name of ['Shop 4', 'Shop 2', 'Shop 1']) {
    await swipeLeft(page.getByText(name));
    const row = page.getByTestId('favourite-row').filter({ hasText: name });
    await row.getByText('Remove').click();
    await row.waitFor({ state: 'detached' });
  }

  await expect.poll(() => listRowEdges(page)).toEqual([firstRow, secondRow]);
  expect(secondRow.top).toBe(firstRow.bottom);
});

it('shows the only row that a filter leaves after scrolling far down', async () => {
  const { api, openApp } = await setUpBrowserTest();
  const ecoShop = buildShop({ name: 'Eco Deli', ecoBox: true, ecoPerk: '10% off' });
  await addOwnedListings(api, [ecoShop, ...buildShops(45)]);
  const { page } = await openApp();
  await page.getByText('Eco Deli').hover();
  await page.mouse.wheel(0, 4000);
  await page.getByText('Shop 36').waitFor();

  await page.getByRole('button', { name: 'Eco box only' }).click();

  await expect.poll(() => listRowEdges(page)).toHaveLength(1);
  const box = await page.getByText('Eco Deli').boundingBox();
  expect(box?.y).toBeGreaterThan(0);
  expect(box?.y).toBeLessThan(400);
});
