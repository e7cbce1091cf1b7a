import { buildShop, getPointNorthOf, SHIBUYA } from '@takeout/domain/test/factories';
import { addOwnedListings } from '@takeout/server/test/support/listing-fixtures';
import { expect, it } from 'vitest';
import { setUpBrowserTest } from './support/set-up-browser-test';

it('takes a diner from onboarding to the eco box pass', async () => {
  const { api, openApp } = await setUpBrowserTest();
  await addOwnedListings(api, [
    buildShop({ name: 'Plain Curry', ...getPointNorthOf(SHIBUYA, 200) }),
    buildShop({
      name: 'Green Bento',
      ecoBox: true,
      ecoPerk: '10% off',
      ...getPointNorthOf(SHIBUYA, 400),
    }),
  ]);
  const { page } = await openApp({ isFirstLaunch: true });

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText('Plain Curry').waitFor();
  await page.getByRole('button', { name: 'Eco box only' }).click();
  await page.getByText('Plain Curry').waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: /^Green Bento.*400 m/ }).click();
  await page.getByRole('button', { name: 'Show pass' }).click();

  const ticketText = await page.getByTestId('pass-ticket').innerText();
  expect(ticketText).toMatch(/Green Bento\s+10% off\s+2027年1月12日\(火\)/);
});
