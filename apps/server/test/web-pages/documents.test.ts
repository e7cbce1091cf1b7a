import { afterAll, beforeAll, expect, it } from 'vitest';
import { createTestServer, type TestServer } from '../support/test-server';
import { openPage } from './page-requests';

let testServer: TestServer;

beforeAll(async () => {
  testServer = await createTestServer();
});

afterAll(() => testServer.close());

it.each([
  ['/terms?lang=en', 'Terms of use'],
  ['/terms?lang=ja', '利用規約'],
  ['/privacy?lang=en', 'Privacy policy'],
  ['/privacy?lang=ja', 'プライバシーポリシー'],
  ['/support?lang=en', 'Support'],
  ['/support?lang=ja', 'お問い合わせ'],
])('serves %s with the support address', async (url, expectedTitle) => {
  const page = await openPage(testServer.guest, { url });

  expect(page.getText('h1')).toBe(expectedTitle);
  expect(page.getLinkUrl('support@takeout.example')).toBe('mailto:support@takeout.example');
});

it.each([
  { query: '', acceptLanguage: 'en-GB,en;q=0.9,ja;q=0.8', expectedLocale: 'en' },
  { query: '', acceptLanguage: 'ja-JP,en;q=0.9', expectedLocale: 'ja' },
  { query: '', acceptLanguage: 'fr-FR', expectedLocale: 'en' },
  { query: '', acceptLanguage: '*', expectedLocale: 'ja' },
  { query: '?lang=en', acceptLanguage: 'ja', expectedLocale: 'en' },
  { query: '?lang=de', acceptLanguage: 'ja', expectedLocale: 'ja' },
])(
  'chooses $expectedLocale for the query $query and Accept-Language $acceptLanguage',
  async ({ query, acceptLanguage, expectedLocale }) => {
    const headers = { 'accept-language': acceptLanguage };

    const { select } = await openPage(testServer.guest, { url: `/terms${query}`, headers });

    expect(select('html').attr('lang')).toBe(expectedLocale);
  },
);

it('keeps the chosen language in the links to other pages', async () => {
  const page = await openPage(testServer.guest, { url: '/privacy?lang=en' });

  expect(page.getLinkUrl('Delete account')).toBe('/account/delete?lang=en');
});
