import { afterAll, beforeAll, expect, it } from 'vitest';
import { runAdminCommand } from '../support/run-admin-command';
import { createTestServer, type TestServer } from '../support/test-server';
import { searchFullNames, TOWNS_FILE } from './place-fixtures';

let testServer: TestServer;

beforeAll(async () => {
  testServer = await createTestServer();
  await runAdminCommand(testServer, 'import-towns', TOWNS_FILE);
});

afterAll(() => testServer.close());

async function resolveAddress(address: string) {
  return (await searchFullNames(testServer.guest, address))[0];
}

it.each([
  '大阪市中央区大手前二丁目',
  '大阪市中央区大手前2丁目',
  '大阪市中央区大手前２－１',
  '大阪府　大阪市 中央区 大手前 2-1-22',
  '大阪府,大阪市,中央区,大手前2丁目',
  '〒540-0008 大阪府大阪市中央区大手前2丁目1番22号',
  '〒５４００００８大阪市中央区大手前2-1',
  '日本、〒540-0008 大阪府大阪市中央区大手前２丁目１',
  '大阪市中央区大手前2-1 さくらビル1号室',
  '大手前2-1',
  '2-1-22 Otemae, Chuo-ku, Osaka 540-0008, Japan',
])('resolves %s to the second chome of Otemae', async (address) => {
  expect(await resolveAddress(address)).toBe('大阪府大阪市中央区大手前二丁目');
});

it.each(['大阪市中央区大手前 さくらビル２０５号室', '大阪市中央区大手前 さくらビル２号室'])(
  'does not read the room number of %s as a chome',
  async (address) => {
    expect(await resolveAddress(address)).toBe('大阪府大阪市中央区大手前');
  },
);

it.each([
  ['札幌市中央区北1条西2丁目1', '北海道札幌市中央区北一条西二丁目'],
  ['堺市堺区南瓦町3丁1番', '大阪府堺市堺区南瓦町三丁'],
  ['京都市中京区寺町通御池上る上本能寺前町488', '京都府京都市中京区上本能寺前町'],
  ['長野県山ノ内町平穏2202', '長野県下高井郡山ノ内町大字平穏'],
  ['下高井郡山ノ内町大字平穏字渋2202', '長野県下高井郡山ノ内町大字平穏渋'],
  ['山ノ内町渋2202', '長野県下高井郡山ノ内町大字平穏渋'],
  ['松川村中村76', '長野県北安曇郡松川村中村'],
  ['茨城県つくば市研究学園5-19', '茨城県つくば市研究学園五丁目'],
  ['鎌ケ谷市大字初富928', '千葉県鎌ケ谷市初富'],
  ['鎌ケ谷市初富928', '千葉県鎌ケ谷市初富'],
  ['浜松市中央区鍛冶町100', '静岡県浜松市中区鍛冶町'],
])('resolves the regional form %s', async (address, expected) => {
  expect(await resolveAddress(address)).toBe(expected);
});

it('prefers a town to the station of the same name when a number follows', async () => {
  expect(await resolveAddress('渋谷区恵比寿1000')).toBe('東京都渋谷区恵比寿');
});

it('falls back to the municipality when the town is unknown', async () => {
  expect(await resolveAddress('東京都渋谷区松濤1-2-3')).toBe('東京都渋谷区');
});

it('completes a partly typed town within the named municipality only', async () => {
  const fullNames = await searchFullNames(testServer.guest, '福山市神南');

  expect(fullNames).toEqual(['広島県福山市神南']);
});
