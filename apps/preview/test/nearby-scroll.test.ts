import { buildShop, getPointNorthOf, SHIBUYA } from '@takeout/domain/test/factories';
import { addOwnedListings } from '@takeout/server/test/support/listing-fixtures';
import { expect, it } from 'vitest';
import { setUpBrowserTest } from './support/set-up-browser-test';

const SHOP_COUNT = 40;
const VIEWPORT_HEIGHT = 844;

it('returns to the nearest row when a filter changes far down the list', async () => {
  const { api, openApp } = await setUpBrowserTest();
  const shops = Array.from({ length: SHOP_COUNT }, (_, index) =>
    buildShop({ name: `Shop ${index + 1}`, ...getPointNorthOf(SHIBUYA, 10 * (index + 1)) }),
  );
  await addOwnedListings(api, shops);
  const { page } = await openApp({ height: VIEWPORT_HEIGHT });
  const firstRow = page.getByText('Shop 1', { exact: true });
  await firstRow.hover();
  await page.mouse.wheel(0, 10_000);
  await page.getByText(`Shop ${SHOP_COUNT}`, { exact: true }).waitFor();

  // Every shop is open, so the list keeps its length and cannot return by shrinking.
  await page.getByRole('button', { name: 'Open now' }).click();

  async function isFirstRowInViewport() {
    const box = await firstRow.boundingBox();
    return box !== null && box.y > 0 && box.y < VIEWPORT_HEIGHT;
  }
  await expect.poll(isFirstRowInViewport, { timeout: 30_000 }).toBe(true);
});
