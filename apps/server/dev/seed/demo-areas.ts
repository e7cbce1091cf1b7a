import type { Locale } from '@takeout/domain/account/user';
import type { Coordinates } from '@takeout/domain/geo/coordinates';

/** Neighbourhood centres. Addresses end at the chome, so that none names a real building. */
export const DEMO_AREAS = {
  dogenzaka: { address: '東京都渋谷区道玄坂2丁目', lat: 35.6594, lng: 139.6975 },
  udagawa: { address: '東京都渋谷区宇田川町', lat: 35.6622, lng: 139.6972 },
  jinnan: { address: '東京都渋谷区神南1丁目', lat: 35.6638, lng: 139.7003 },
  miyamasu: { address: '東京都渋谷区渋谷2丁目', lat: 35.6598, lng: 139.7078 },
  sakuragaoka: { address: '東京都渋谷区桜丘町', lat: 35.6543, lng: 139.7004 },
  shinsen: { address: '東京都渋谷区神泉町', lat: 35.6563, lng: 139.6922 },
  tomigaya: { address: '東京都渋谷区富ヶ谷1丁目', lat: 35.6673, lng: 139.6905 },
  jingumae: { address: '東京都渋谷区神宮前4丁目', lat: 35.6682, lng: 139.7092 },
  daikanyama: { address: '東京都渋谷区代官山町', lat: 35.6502, lng: 139.7042 },
  ebisu: { address: '東京都渋谷区恵比寿1丁目', lat: 35.6465, lng: 139.7135 },
  nakameguro: { address: '東京都目黒区上目黒2丁目', lat: 35.6425, lng: 139.6975 },
  aoyama: { address: '東京都港区南青山5丁目', lat: 35.6625, lng: 139.7135 },
  ikejiri: { address: '東京都世田谷区池尻2丁目', lat: 35.6482, lng: 139.6815 },
  yoyogi: { address: '東京都渋谷区代々木1丁目', lat: 35.6822, lng: 139.7012 },
  shimokitazawa: { address: '東京都世田谷区北沢2丁目', lat: 35.6618, lng: 139.6672 },
  jiyugaoka: { address: '東京都目黒区自由が丘1丁目', lat: 35.6092, lng: 139.6705 },
} satisfies Record<string, Coordinates & { address: string }>;

export type DemoArea = keyof typeof DEMO_AREAS;

export const DEMO_STOP_LOCATIONS: (Coordinates & { name: Record<Locale, string> })[] = [
  { name: { ja: '宮下公園', en: 'Miyashita Park' }, lat: 35.6618, lng: 139.7019 },
  { name: { ja: '恵比寿 駅前広場', en: 'Ebisu station square' }, lat: 35.6471, lng: 139.7093 },
  { name: { ja: '青山 ビル前', en: 'Aoyama office plaza' }, lat: 35.6624, lng: 139.7089 },
  { name: { ja: '代々木公園', en: 'Yoyogi Park' }, lat: 35.6688, lng: 139.6961 },
  { name: { ja: '目黒川沿い', en: 'Meguro riverside' }, lat: 35.6462, lng: 139.6968 },
];
