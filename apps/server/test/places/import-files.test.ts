import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { ImportReport } from '../../src/features/places/import/import-report';
import { runAdminCommand } from '../support/run-admin-command';
import { setUpTestServer } from '../support/set-up-test-server';
import { suggestPlaces, writeTemporaryFile } from './place-fixtures';

const HEADER = '名称,住所,緯度,経度';
const ROW = '燕楽,東京,35.68,139.76';
const CLEAN_FILE = `${HEADER}\n${ROW}\n`;
const EXPECTED_PLACES = [{ name: '燕楽', address: '東京', lat: 35.68, lng: 139.76 }];

/** CLEAN_FILE in Shift_JIS, which Node can decode but not encode. */
const SHIFT_JIS_FILE = Buffer.from(
  '96bc8fcc2c8f5a8f8a2c88dc93782c8c6f93780a898d8a792c938c8b9e2c33352e36382c3133392e37360a',
  'hex',
);

async function importFile(content: string | Uint8Array, fileName = 'a.csv', ...options: string[]) {
  const testServer = await setUpTestServer();
  const filePath = await writeTemporaryFile(fileName, content);
  await runAdminCommand(testServer, 'import-places', filePath, ...options);
  return suggestPlaces(testServer.guest, '燕楽');
}

describe('an import file', () => {
  it.each(
    Object.entries({
      'a byte order mark': `\uFEFF${CLEAN_FILE}`,
      'CRLF line ends': CLEAN_FILE.replaceAll('\n', '\r\n'),
      'another column order': '経度,ID,住所,緯度,名称\n139.76,1,東京,35.68,燕楽',
      'title rows': `飲食店一覧,,,\n令和8年7月現在\n${CLEAN_FILE}`,
      'blank rows': `\n,,,\n${HEADER}\n\n,,,\n${ROW}\n,,,\n`,
      'empty columns': `,${HEADER},,\n,${ROW},,`,
      'quoted and padded cells': `"名称", 住所 ,緯度,経度\n"燕楽\u3000", 東京 , 35.68 ,"139.76"`,
      'other header names': `店名,所在地_連結表記,Latitude,Longitude\n${ROW}`,
      'scientific notation': `${HEADER}\n燕楽,東京,3.568E+01,1.3976E+02`,
      'full-width digits': `${HEADER}\n燕楽,東京,３５．６８,１３９．７６`,
    }),
  )('imports with %s', async (_, content) => {
    expect(await importFile(content)).toEqual(EXPECTED_PLACES);
  });

  it('imports gzipped', async () => {
    expect(await importFile(gzipSync(CLEAN_FILE), 'a.csv.gz')).toEqual(EXPECTED_PLACES);
  });

  it('imports as Shift_JIS with --encoding', async () => {
    const places = await importFile(SHIFT_JIS_FILE, 'a.csv', '--encoding', 'shift_jis');

    expect(places).toEqual(EXPECTED_PLACES);
  });

  it('imports as the Unicode text that Excel saves', async () => {
    const content = Buffer.from(`\uFEFF${CLEAN_FILE.replaceAll(',', '\t')}`, 'utf16le');

    const places = await importFile(content, 'a.txt', '--encoding=utf-16le', '--delimiter=tab');

    expect(places).toEqual(EXPECTED_PLACES);
  });

  it.each([
    { cause: 'Shift_JIS text', content: SHIFT_JIS_FILE, message: /not utf-8 text.*--encoding/ },
    {
      cause: 'a missing column',
      content: '名称,住所,経度\n燕楽,東京,139',
      message: /line 1.*緯度/,
    },
    { cause: 'semicolons', content: CLEAN_FILE.replaceAll(',', ';'), message: /--delimiter/ },
    { cause: 'no content', content: '', message: /empty/ },
  ])('is refused with the cause for $cause', async ({ content, message }) => {
    await expect(importFile(content)).rejects.toThrow(message);
  });

  it('is refused when it is UTF-8 and --encoding says otherwise', async () => {
    const importing = importFile(CLEAN_FILE, 'a.csv', '--encoding', 'shift_jis');

    await expect(importing).rejects.toThrow('--encoding');
  });

  it('is refused when its gzip data is cut short', async () => {
    const importing = importFile(gzipSync(CLEAN_FILE).subarray(0, -10), 'a.csv.gz');

    await expect(importing).rejects.toThrow(/a\.csv\.gz: unexpected end of file/);
  });

  it('is refused when it does not exist', async () => {
    const importing = runAdminCommand(await setUpTestServer(), 'import-places', 'absent.csv');

    await expect(importing).rejects.toThrow(/absent\.csv: ENOENT/);
  });
});

it('prints the progress every 50,000 rows', () => {
  const lines: string[] = [];
  const report = new ImportReport((line) => lines.push(line));

  for (let rowCount = 0; rowCount < 120_000; rowCount++) report.addImportedRow();

  expect(lines).toEqual(['Read 50000 rows...', 'Read 100000 rows...']);
});
