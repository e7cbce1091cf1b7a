import { buildShop } from '@takeout/domain/test/factories';
import { insertListings } from '@takeout/server/dev/insert-listings';
import { expect, it } from 'vitest';
import { pressButton } from './support/operator-steps';
import { setUpBrowserTest } from './support/set-up-browser-test';

it('scrolls to the perk error, far below the top of a small screen, when publishing', async () => {
  const { api, openApp } = await setUpBrowserTest();
  const account = await api.signIn();
  const draft = buildShop({ ownerId: account.user.id, status: 'draft', ecoBox: true });
  await insertListings(api.database, [draft], api.clock.now());
  const route = { name: 'ListingEditor', params: { listingId: draft.id } } as const;
  const { page } = await openApp({ account, route, width: 320, height: 640 });

  await pressButton(page, 'Publish');

  const error = page.getByText('Enter a perk, or turn the eco box off.');
  const footer = await page.getByRole('button', { name: 'Publish' }).boundingBox();
  await expect.poll(async () => (await error.boundingBox())?.y).toBeLessThan(footer?.y ?? 0);
});
