import { buildShop } from '@takeout/domain/test/factories';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/set-up-test-server';
import { openListingPage, openPage } from './page-requests';

const NOT_FOUND_TITLE = 'This listing isn’t available';

it.each([{ status: 'draft' }, { status: 'hidden' }, { isSuspended: true }] as const)(
  'answers a 404 page that discloses nothing for a listing with %o',
  async (fields) => {
    const { response, getText } = await openListingPage(buildShop(fields));

    expect(response.statusCode).toBe(404);
    expect(getText('h1')).toBe(NOT_FOUND_TITLE);
    expect(response.body).not.toContain('Corner Bento');
  },
);

it.each([crypto.randomUUID(), 'cut-short', '', 'a/b'])(
  'answers a 404 page for /l/%s',
  async (path) => {
    const { guest } = await setUpTestServer();

    const { response, getText } = await openPage(guest, { url: `/l/${path}?lang=en` });

    expect(response.statusCode).toBe(404);
    expect(getText('h1')).toBe(NOT_FOUND_TITLE);
  },
);

it('answers any other refusal with a page that offers a retry', async () => {
  const { guest } = await setUpTestServer({ config: { rateLimitPerMinute: 1 } });
  await guest.get('/terms');

  const { response, getLinkUrl } = await openPage(guest, { url: '/terms?lang=en' });

  expect(response.statusCode).toBe(429);
  expect(getLinkUrl('Try again')).toBe('?lang=en');
});
