import { buildShop } from '@takeout/domain/test/factories';
import { describe, expect, it } from 'vitest';
import { runAdminCommand } from '../support/run-admin-command';
import { setUpListings } from '../support/set-up-listings';
import { setUpTestServer } from '../support/set-up-test-server';
import { HIROSHIMA, suggestNames, suggestPlaces, TOKYO, writePlacesFile } from './place-fixtures';

async function setUpPlaces(...rows: string[]) {
  const testServer = await setUpTestServer();
  await runAdminCommand(testServer, 'import-places', await writePlacesFile(rows));
  return testServer;
}

describe('GET /places/suggest', () => {
  it('suggests a bundled station with nothing imported', async () => {
    const { guest } = await setUpTestServer();

    const [first] = await suggestPlaces(guest, 'ebisu', TOKYO);

    expect(first).toMatchObject({ name: '恵比寿駅', address: '東京都渋谷区' });
  });

  it.each([
    ['one character', '燕楽亭,,', '燕'],
    ['its reading', '燕楽亭,エンラクテイ,', 'えんらく'],
    ['its name without the company form', '株式会社燕楽亭,,', '燕楽'],
    ['its second word', '中華料理　燕楽亭,,', '燕楽'],
  ])('finds an imported place by %s', async (_, cells, query) => {
    const { guest } = await setUpPlaces(`${cells},35.68,139.76`);

    const [first] = await suggestNames(guest, query, TOKYO);

    expect(first).toContain('燕楽亭');
  });

  it('puts the nearest place first', async () => {
    const { guest } = await setUpPlaces(
      '燕楽亭 東京店,,,35.68,139.76',
      '燕楽亭 広島店,,,34.39,132.47',
    );

    expect(await suggestNames(guest, '燕楽', HIROSHIMA)).toEqual([
      '燕楽亭 広島店',
      '燕楽亭 東京店',
    ]);
  });

  it('suggests a shop once when it is both published and imported', async () => {
    const testServer = await setUpListings(buildShop({ name: '燕楽亭', ...TOKYO }));
    const filePath = await writePlacesFile([`燕楽亭,,,${TOKYO.lat},${TOKYO.lng}`]);
    await runAdminCommand(testServer, 'import-places', filePath);

    expect(await suggestNames(testServer.guest, '燕楽', TOKYO)).toEqual(['燕楽亭']);
  });
});
