import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { runAdminCommand } from '../support/run-admin-command';
import { setUpTestServer } from '../support/set-up-test-server';
import { searchFullNames, searchPlaces, TOWNS_FILE, writeTemporaryFile } from './place-fixtures';

const HEADER = '都道府県名,市区町村名,大字町丁目名,緯度,経度';

async function setUpTowns() {
  const testServer = await setUpTestServer();
  const output = await runAdminCommand(testServer, 'import-towns', TOWNS_FILE);
  const listTowns = () =>
    testServer.database.selectFrom('towns').selectAll().orderBy('id').execute();
  return { ...testServer, output, listTowns };
}

describe('import-towns', () => {
  it('prints how many rows it imported', async () => {
    const { output } = await setUpTowns();

    expect(output).toBe('Imported 16 rows and skipped 0.');
  });

  it('positions a town that is listed only by chome at their mean', async () => {
    const { guest } = await setUpTowns();

    const [town] = await searchPlaces(guest, '渋谷区神南');

    expect(town).toMatchObject({
      name: '神南',
      romanizedName: 'Jinnan',
      lat: 35.665,
      lng: 139.698,
    });
  });

  it('changes nothing when repeated', async () => {
    const testServer = await setUpTowns();
    const expectedTowns = await testServer.listTowns();

    await runAdminCommand(testServer, 'import-towns', TOWNS_FILE);

    expect(await testServer.listTowns()).toEqual(expectedTowns);
  });

  it('replaces the previous towns', async () => {
    const testServer = await setUpTowns();
    const filePath = await writeTemporaryFile(
      'new.csv',
      `${HEADER}\n東京都,渋谷区,松濤,35.66,139.69`,
    );

    await runAdminCommand(testServer, 'import-towns', filePath);

    expect(await searchFullNames(testServer.guest, '松濤')).toEqual(['東京都渋谷区松濤']);
    expect(await searchFullNames(testServer.guest, '神南')).toEqual([]);
  });

  it('keeps the previous towns when the file breaks after thousands of rows', async () => {
    const testServer = await setUpTowns();
    const expectedTowns = await testServer.listTowns();
    const rows = Array.from({ length: 20_000 }, (_, index) => `東京都,港区,町${index},35.6,139.7`);
    const filePath = await writeTemporaryFile('new.csv', [HEADER, ...rows, '"東京'].join('\n'));

    const importing = runAdminCommand(testServer, 'import-towns', filePath);

    await expect(importing).rejects.toThrow('Quote Not Closed');
    expect(await testServer.listTowns()).toEqual(expectedTowns);
  });

  it('leaves one copy after two imports at once', async () => {
    const testServer = await setUpTowns();
    const expectedTowns = await testServer.listTowns();
    const copyPath = await writeTemporaryFile('copy.csv', await readFile(TOWNS_FILE));

    await Promise.all(
      [TOWNS_FILE, copyPath].map((file) => runAdminCommand(testServer, 'import-towns', file)),
    );

    expect(await testServer.listTowns()).toEqual(expectedTowns);
  });
});
