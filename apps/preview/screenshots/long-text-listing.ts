import type { Listing } from '@takeout/domain/listing/listing';
import { buildDailyHours, buildMenuItem, buildShop, SUNDAY } from '@takeout/domain/test/factories';

/** A shop without a photo whose texts are near their limits. */
export function buildLongTextShop(): Listing {
  return buildShop({
    name: '炭火焼きと土鍋ごはんのお弁当 ふくろう食堂 渋谷スクランブル交差点前テイクアウト専門店',
    category: 'washoku',
    description: '朝5時から仕込む、炭火焼きのお弁当です。\nWe also speak a little English.',
    address: '東京都渋谷区道玄坂二丁目99-99 ふくろうビルディング地下1階 フードホール内 B-12区画',
    phone: '03-0000-0000',
    ecoBox: true,
    ecoPerk:
      '容器をお持ちの方はご飯大盛り無料、さらに日替わりの小鉢を1品サービスします（平日のみ）',
    hours: { ...buildDailyHours(['10:30', '14:00'], ['17:00', '01:00']), [SUNDAY]: [] },
    closedOnHolidays: true,
    closures: ['2027-01-20', '2027-01-21', '2027-01-22', '2027-02-03'],
    menu: Array.from({ length: 14 }, (_, index) =>
      buildMenuItem({
        name: `銀だらの西京焼きと季節の炊き込みごはん御膳 ${index + 1}`,
        priceYen: 12_800,
      }),
    ),
  });
}
