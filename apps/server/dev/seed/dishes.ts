import type { Locale } from '@takeout/domain/account/user';
import type { Category } from '@takeout/domain/listing/category';

export interface Dish {
  name: Record<Locale, string>;
  priceYen: number;
  note?: Record<Locale, string>;
}

/** The last dish of each category is a side, which never leads a menu. */
// prettier-ignore
export const DISHES: Record<Category, Dish[]> = {
  bento: [
    { name: { ja: '唐揚げ弁当', en: 'Karaage bento' }, priceYen: 680, note: { ja: '5個入り、漬物付き', en: 'Five pieces, with pickles' } },
    { name: { ja: 'のり弁', en: 'Nori bento' }, priceYen: 520 },
    { name: { ja: '焼き鮭弁当', en: 'Grilled salmon bento' }, priceYen: 780, note: { ja: '売り切れ次第終了', en: 'Until sold out' } },
    { name: { ja: 'チキン南蛮弁当', en: 'Chicken nanban bento' }, priceYen: 760 },
    { name: { ja: '幕の内弁当', en: 'Makunouchi bento' }, priceYen: 980 },
    { name: { ja: '豚汁', en: 'Pork miso soup' }, priceYen: 220 },
  ],
  curry: [
    { name: { ja: 'バターチキンカレー', en: 'Butter chicken curry' }, priceYen: 850, note: { ja: '辛さ控えめ', en: 'Mild' } },
    { name: { ja: '2種あいがけ', en: 'Two-curry plate' }, priceYen: 1000 },
    { name: { ja: 'キーマカレー', en: 'Keema curry' }, priceYen: 880, note: { ja: '温玉付き', en: 'With a soft egg' } },
    { name: { ja: '豆と野菜のカレー', en: 'Dal and vegetables' }, priceYen: 800, note: { ja: 'ヴィーガン対応', en: 'Vegan' } },
    { name: { ja: 'カツカレー', en: 'Katsu curry' }, priceYen: 1100 },
    { name: { ja: 'マンゴーラッシー', en: 'Mango lassi' }, priceYen: 350 },
  ],
  ramen: [
    { name: { ja: '醤油らーめん', en: 'Shoyu ramen' }, priceYen: 950, note: { ja: '麺とスープは別容器', en: 'Noodles and soup packed apart' } },
    { name: { ja: '味噌らーめん', en: 'Miso ramen' }, priceYen: 1000 },
    { name: { ja: 'つけ麺', en: 'Tsukemen' }, priceYen: 1050, note: { ja: '大盛り無料', en: 'Large size at no charge' } },
    { name: { ja: '油そば', en: 'Abura soba' }, priceYen: 850 },
    { name: { ja: '鶏白湯らーめん', en: 'Chicken paitan ramen' }, priceYen: 1080 },
    { name: { ja: 'チャーシュー丼', en: 'Chashu rice bowl' }, priceYen: 450 },
  ],
  sushi: [
    { name: { ja: 'ちらし寿司', en: 'Chirashi box' }, priceYen: 1200 },
    { name: { ja: 'にぎり10貫', en: 'Ten nigiri' }, priceYen: 1680, note: { ja: 'わさび抜きもできます', en: 'Wasabi on request' } },
    { name: { ja: '鉄火丼', en: 'Tuna bowl' }, priceYen: 1300 },
    { name: { ja: 'サーモンいくら丼', en: 'Salmon and roe bowl' }, priceYen: 1450 },
    { name: { ja: '助六', en: 'Inari and rolls' }, priceYen: 580 },
    { name: { ja: 'あら汁', en: 'Fish soup' }, priceYen: 250 },
  ],
  washoku: [
    { name: { ja: '親子丼', en: 'Oyakodon' }, priceYen: 820 },
    { name: { ja: 'さば味噌煮定食', en: 'Miso mackerel set' }, priceYen: 950, note: { ja: '小鉢2品付き', en: 'With two sides' } },
    { name: { ja: '海老天丼', en: 'Shrimp tendon' }, priceYen: 1100 },
    { name: { ja: 'おにぎり2個セット', en: 'Two rice balls' }, priceYen: 420, note: { ja: '具は日替わり', en: 'Fillings change daily' } },
    { name: { ja: 'おでん盛り合わせ', en: 'Oden selection' }, priceYen: 690 },
    { name: { ja: 'だし巻き玉子', en: 'Rolled omelette' }, priceYen: 380 },
  ],
  burger: [
    { name: { ja: 'チーズバーガー', en: 'Cheeseburger' }, priceYen: 980 },
    { name: { ja: 'アボカドバーガー', en: 'Avocado burger' }, priceYen: 1180 },
    { name: { ja: 'てりやきバーガー', en: 'Teriyaki burger' }, priceYen: 920, note: { ja: '国産牛100%', en: 'All Japanese beef' } },
    { name: { ja: 'ベジバーガー', en: 'Veggie burger' }, priceYen: 950, note: { ja: '大豆パティ', en: 'Soy patty' } },
    { name: { ja: 'チリドッグ', en: 'Chilli dog' }, priceYen: 680 },
    { name: { ja: 'フライドポテト', en: 'Fries' }, priceYen: 380 },
  ],
  pizza: [
    { name: { ja: 'マルゲリータ', en: 'Margherita' }, priceYen: 1300, note: { ja: '直径25cm', en: '25 cm' } },
    { name: { ja: 'クアトロフォルマッジ', en: 'Quattro formaggi' }, priceYen: 1650, note: { ja: 'はちみつ付き', en: 'With honey' } },
    { name: { ja: 'マリナーラ', en: 'Marinara' }, priceYen: 1000 },
    { name: { ja: 'しらすと大葉のピッツァ', en: 'Whitebait and shiso pizza' }, priceYen: 1500 },
    { name: { ja: 'ディアボラ', en: 'Diavola' }, priceYen: 1550 },
    { name: { ja: 'グリーンサラダ', en: 'Green salad' }, priceYen: 480 },
  ],
  chinese: [
    { name: { ja: '麻婆豆腐丼', en: 'Mapo tofu bowl' }, priceYen: 780, note: { ja: '辛さを選べます', en: 'Choose your heat' } },
    { name: { ja: '焼き餃子(6個)', en: 'Six gyoza' }, priceYen: 420 },
    { name: { ja: '五目チャーハン', en: 'Mixed fried rice' }, priceYen: 750 },
    { name: { ja: '油淋鶏弁当', en: 'Youlinji bento' }, priceYen: 850 },
    { name: { ja: '小籠包(4個)', en: 'Four soup dumplings' }, priceYen: 560 },
    { name: { ja: '杏仁豆腐', en: 'Almond jelly' }, priceYen: 280 },
  ],
  korean: [
    { name: { ja: 'ビビンバ', en: 'Bibimbap' }, priceYen: 880 },
    { name: { ja: 'ヤンニョムチキン', en: 'Yangnyeom chicken' }, priceYen: 920, note: { ja: '甘辛ソース', en: 'Sweet and spicy' } },
    { name: { ja: 'キンパ', en: 'Gimbap' }, priceYen: 650 },
    { name: { ja: 'プルコギ丼', en: 'Bulgogi bowl' }, priceYen: 980 },
    { name: { ja: '海鮮チヂミ', en: 'Seafood pancake' }, priceYen: 850 },
    { name: { ja: '自家製キムチ', en: 'House kimchi' }, priceYen: 350 },
  ],
  western: [
    { name: { ja: 'デミグラスハンバーグ', en: 'Hamburg steak' }, priceYen: 1050, note: { ja: 'ライス付き', en: 'With rice' } },
    { name: { ja: 'オムライス', en: 'Omurice' }, priceYen: 900 },
    { name: { ja: 'ナポリタン', en: 'Napolitan spaghetti' }, priceYen: 820 },
    { name: { ja: 'ローストビーフ丼', en: 'Roast beef bowl' }, priceYen: 1200, note: { ja: '1日20食限定', en: 'Twenty a day' } },
    { name: { ja: 'エビフライ弁当', en: 'Fried shrimp bento' }, priceYen: 1100 },
    { name: { ja: 'コーンスープ', en: 'Corn soup' }, priceYen: 300 },
  ],
  cafe_sweets: [
    { name: { ja: 'ティラミス', en: 'Tiramisu' }, priceYen: 560 },
    { name: { ja: 'いちごのショートケーキ', en: 'Strawberry shortcake' }, priceYen: 620, note: { ja: '保冷剤をお付けします', en: 'Packed with ice' } },
    { name: { ja: 'たまごサンド', en: 'Egg sandwich' }, priceYen: 520 },
    { name: { ja: '固めプリン', en: 'Custard pudding' }, priceYen: 420 },
    { name: { ja: 'ドーナツ', en: 'Doughnut' }, priceYen: 280 },
    { name: { ja: 'カフェラテ', en: 'Caffè latte' }, priceYen: 500 },
  ],
  other: [
    { name: { ja: 'たこ焼き(8個)', en: 'Eight takoyaki' }, priceYen: 600, note: { ja: 'ソースか塩を選べます', en: 'Sauce or salt' } },
    { name: { ja: 'タコライス', en: 'Taco rice' }, priceYen: 850 },
    { name: { ja: 'ガパオライス', en: 'Gapao rice' }, priceYen: 880 },
    { name: { ja: 'ケバブサンド', en: 'Kebab sandwich' }, priceYen: 700 },
    { name: { ja: 'ファラフェルラップ', en: 'Falafel wrap' }, priceYen: 820, note: { ja: 'ヴィーガン対応', en: 'Vegan' } },
    { name: { ja: 'レモネード', en: 'Lemonade' }, priceYen: 400 },
  ],
};
