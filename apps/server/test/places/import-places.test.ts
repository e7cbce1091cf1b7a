import { describe, expect, it } from 'vitest';
import { runAdminCommand } from '../support/run-admin-command';
import { setUpTestServer } from '../support/set-up-test-server';
import { suggestNames, writePlacesFile } from './place-fixtures';

async function setUpImport() {
  const testServer = await setUpTestServer();
  return {
    listNames: () => suggestNames(testServer.guest, '燕楽'),
    async importRows(fileName: string, rows: string[], ...options: string[]) {
      const filePath = await writePlacesFile(rows, fileName);
      return runAdminCommand(testServer, 'import-places', filePath, ...options);
    },
  };
}

const createRow = (name: string) => `${name},,東京都,35.68,139.76`;

describe('import-places', () => {
  it('replaces the places of an earlier file of the same name', async () => {
    const { importRows, listNames } = await setUpImport();
    await importRows('tokyo.csv', [createRow('燕楽亭')]);

    await importRows('tokyo.csv', [createRow('燕楽食堂')]);

    expect(await listNames()).toEqual(['燕楽食堂']);
  });

  it('keeps the places of other files', async () => {
    const { importRows, listNames } = await setUpImport();
    await importRows('tokyo.csv', [createRow('燕楽亭')]);

    await importRows('osaka.csv', [createRow('燕楽食堂')]);

    expect(await listNames()).toEqual(['燕楽亭', '燕楽食堂']);
  });

  it('removes the places of other files with --replace-all', async () => {
    const { importRows, listNames } = await setUpImport();
    await importRows('tokyo.csv', [createRow('燕楽亭')]);

    await importRows('osaka.csv', [createRow('燕楽食堂')], '--replace-all');

    expect(await listNames()).toEqual(['燕楽食堂']);
  });

  it.each([
    [',,東京都,35.68,139.76', '名称 is empty'],
    ['燕楽食堂,,東京都,,', '緯度 is empty'],
    ['燕楽食堂,,東京都,35.68,139度', '経度 is not a decimal number'],
    ['燕楽食堂,,東京都,139.76,35.68', 'the position is outside Japan'],
    ['燕楽\0食堂,,東京都,35.68,139.76', '名称 has control characters'],
    [createRow('燕'.repeat(201)), '名称 is longer than 200 characters'],
    ['燕楽,食堂,,東京都,35.68,139.76', 'more cells than the header'],
    [createRow('燕楽亭'), 'a duplicate of an earlier row'],
  ])('skips a row and says why (%#)', async (row, reason) => {
    const { importRows } = await setUpImport();

    const output = await importRows('tokyo.csv', [createRow('燕楽亭'), row]);

    expect(output).toBe(`Imported 1 rows and skipped 1.\n  1 skipped: ${reason} (first on line 3)`);
  });

  it('keeps the previous places when the file has no usable row', async () => {
    const { importRows, listNames } = await setUpImport();
    await importRows('tokyo.csv', [createRow('燕楽亭')]);

    const importing = importRows('tokyo.csv', ['燕楽食堂,,東京都,,']);

    await expect(importing).rejects.toThrow(/no usable row.*緯度 is empty/s);
    expect(await listNames()).toEqual(['燕楽亭']);
  });
});
