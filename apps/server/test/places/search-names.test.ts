import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { runAdminCommand } from '../support/run-admin-command';
import { createTestServer, type TestServer } from '../support/test-server';
import { HIROSHIMA, searchFullNames, searchPlaces, TOKYO, TOWNS_FILE } from './place-fixtures';

let testServer: TestServer;

beforeAll(async () => {
  testServer = await createTestServer();
  await runAdminCommand(testServer, 'import-towns', TOWNS_FILE);
});

afterAll(() => testServer.close());

describe('GET /places/search', () => {
  it.each(['渋谷', '渋谷駅', 'しぶや', 'シブヤ', 'ｼﾌﾞﾔ', 'shibuya', 'Shibuya Station', 'しぶ'])(
    'puts Shibuya first for %s',
    async (query) => {
      const [first] = await searchFullNames(testServer.guest, query);

      expect(first).toBe('東京都渋谷区渋谷駅');
    },
  );

  it.each([
    ['Tōkyō', '東京駅'],
    ['Tokyo', '東京駅'],
    ['toukyou', '東京駅'],
    ['Shimbashi', '新橋駅'],
    ['Shinbashi', '新橋駅'],
    ['市ヶ谷', '市ケ谷駅'],
    ['市ケ谷', '市ケ谷駅'],
    ['麹町', '麹町駅'],
    ['麴町', '麹町駅'],
    ['shibuya sta', '渋谷駅'],
    ['Shibuya-ku', '渋谷区'],
    ['新宿駅東口', '新宿駅'],
    ['Narita Airport', '成田空港駅'],
    ['佐貫駅', '龍ケ崎市駅'],
    ['Chuo-ku, Osaka', '大阪市中央区'],
    ['じんなん', '神南'],
    ['Jinnan 2-chome', '神南二丁目'],
  ])('finds %s as %s', async (query, expectedName) => {
    const [first] = await searchPlaces(testServer.guest, query, TOKYO);

    expect(first?.name).toBe(expectedName);
  });

  it.each([
    { origin: TOKYO, prefecture: '東京都' },
    { origin: HIROSHIMA, prefecture: '広島県' },
  ])(
    'puts the 府中 of $prefecture first when searched from there',
    async ({ origin, prefecture }) => {
      const [first] = await searchPlaces(testServer.guest, '府中', origin);

      expect(first?.city).toContain(prefecture);
    },
  );

  it('tells namesakes apart by their prefecture', async () => {
    const fullNames = await searchFullNames(testServer.guest, '府中市', TOKYO);

    expect(fullNames).toEqual(['東京都府中市', '広島県府中市']);
  });

  it.each(['広島県府中市', '府中市 広島', 'Fuchu City, Hiroshima'])(
    'prefers the prefecture named in %s to the nearer one',
    async (query) => {
      const [first] = await searchFullNames(testServer.guest, query, TOKYO);

      expect(first).toBe('広島県府中市');
    },
  );

  it('describes a place in Japanese and in Latin letters', async () => {
    const [first] = await searchPlaces(testServer.guest, '神南一丁目');

    expect(first).toEqual({
      name: '神南一丁目',
      city: '東京都渋谷区',
      country: 'Japan',
      lat: 35.663,
      lng: 139.7,
      placeType: 'town',
      romanizedName: 'Jinnan 1-chome',
      romanizedCity: 'Shibuya Ward, Tokyo',
    });
  });

  it('returns at most `limit` places', async () => {
    const response = await testServer.guest.get('/places/search', { q: '東', limit: '3' });

    expect(response.json().items).toHaveLength(3);
  });
});

describe.each(['/places/search', '/places/suggest'])('GET %s', (route) => {
  it.each(['%', '_', '\\', "'", '"', '🍱', '渋%', '-', 'nowhere land'])(
    'finds nothing for %s',
    async (q) => {
      const response = await testServer.guest.get(route, { q });

      expect(response.json()).toEqual({ items: [] });
    },
  );

  it.each([
    { q: '渋\0谷', code: 'invalid_characters' },
    { q: '　', code: 'required' },
    { q: 'あ'.repeat(201), code: 'too_long' },
  ])('refuses a query as $code', async ({ q, code }) => {
    const response = await testServer.guest.get(route, { q });

    expect(response.statusCode).toBe(400);
    expect(response.json().error.fields).toEqual({ q: code });
  });
});
