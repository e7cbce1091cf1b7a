import { expect, it } from 'vitest';
import {
  addMenuItem,
  createDraft,
  pressButton,
  publishFirstListing,
  signInAsOperator,
} from './support/operator-steps';
import { setUpBrowserTest } from './support/set-up-browser-test';

it('takes a new operator from sign-in to a published truck that a guest finds on the map', async () => {
  const { api, openApp } = await setUpBrowserTest();
  const { page } = await openApp({ width: 320, height: 640, fontScale: 2 });

  await signInAsOperator(page, api, 'driver@example.com');
  await createDraft(page, { name: 'Spice Wagon', type: 'Truck', category: 'Curry' });
  await pressButton(page, 'Schedule');
  await pressButton(page, 'Add stop');
  for (const name of ['Wed 13 Jan', 'Thu 14 Jan', 'Fri 15 Jan', 'Sat 16 Jan']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await pressButton(page, 'Search for a place');
  await page.getByRole('searchbox').fill('えびす');
  await pressButton(page, 'Ebisu Station.*Shibuya');
  await pressButton(page, 'Save 5 stops');
  await page.getByRole('button', { name: 'Copy to next week' }).waitFor();
  await pressButton(page, 'Back');
  await addMenuItem(page, { name: 'Butter chicken', price: '850' });
  await publishFirstListing(page);

  const guest = await openApp({ route: 'Map' });
  await guest.page.getByAltText(/^Spice Wagon, Curry, Truck, Open/).click();
  await guest.page.getByRole('button', { name: /At Ebisu Station/ }).click();
  await expect.poll(() => guest.page.getByRole('img', { name: /^\w+ \d+ Jan$/ }).count()).toBe(5);
});
