import type { Category } from '@takeout/domain/listing/category';
import type { DemoArea } from './demo-areas';
import type { HoursPattern } from './hours-patterns';

/** A fictional business. One with a Latin name gets its menu and stops in English. */
export interface DemoBusiness {
  name: string;
  category: Category;
  description: string;
  ecoPerk?: string;
}

export interface DemoShop extends DemoBusiness {
  area: DemoArea;
  hours: HoursPattern;
}

// prettier-ignore
export const DEMO_SHOPS: DemoShop[] = [
  { name: 'Corner Bento', category: 'bento', area: 'dogenzaka', hours: 'lunchAndDinner', description: 'Rice cooked every morning, and karaage fried to order.', ecoPerk: 'Free miso soup' },
  { name: '弁当 ひなた', category: 'bento', area: 'miyamasu', hours: 'weekdayLunch', description: '野菜たっぷりの日替わり弁当。お電話での取り置きもできます。', ecoPerk: 'ご飯大盛り無料' },
  { name: 'まんぷく亭', category: 'bento', area: 'shinsen', hours: 'allDay', description: '24時間、いつでも炊きたてをご用意しています。' },
  { name: 'おかずや こまち', category: 'bento', area: 'tomigaya', hours: 'daytimeExceptTuesday', description: '手づくりのお惣菜を、1品から量り売りします。', ecoPerk: 'お惣菜1品サービス' },
  { name: 'わっぱ日和', category: 'bento', area: 'ebisu', hours: 'morning', description: '出勤前に買える、朝だけのお弁当屋です。' },
  { name: 'Lunchbox Lane', category: 'bento', area: 'yoyogi', hours: 'weekdayLunch', description: 'Quick weekday lunches with brown or white rice.' },
  { name: 'カリー 月の匙', category: 'curry', area: 'sakuragaoka', hours: 'daytime', description: '毎朝挽くスパイスで、小麦粉を使わずに仕上げます。', ecoPerk: '50円引き' },
  { name: 'Cardamom House', category: 'curry', area: 'jingumae', hours: 'lunchAndDinner', description: 'South Indian home cooking, with a vegan curry every day.' },
  { name: '欧風カレー 灯台', category: 'curry', area: 'ikejiri', hours: 'daytimeExceptTuesday', description: '3日かけて煮込んだ、濃厚な欧風カレーです。' },
  { name: 'スパイス研究室', category: 'curry', area: 'shimokitazawa', hours: 'daytime', description: '週替わりのあいがけが人気です。', ecoPerk: 'トッピング1つ無料' },
  { name: '麺屋 こはく', category: 'ramen', area: 'udagawa', hours: 'morning', description: '澄んだ鶏だしの朝らーめん。ご自宅で温め直せます。' },
  { name: 'らーめん 北灯', category: 'ramen', area: 'dogenzaka', hours: 'lateNight', description: '深夜2時まで営業。3種の味噌を合わせています。' },
  { name: 'つけ麺 波紋', category: 'ramen', area: 'ebisu', hours: 'daytime', description: '太麺と濃厚魚介のつけ汁。お鍋の持ち込み歓迎です。', ecoPerk: '味玉サービス' },
  { name: '油そば 雷雲', category: 'ramen', area: 'miyamasu', hours: 'daytime', description: '汁なしなので、オフィスでも食べやすい一杯です。' },
  { name: 'Noodle Harbour', category: 'ramen', area: 'nakameguro', hours: 'evening', description: 'Creamy chicken broth, sealed so that it will not spill.' },
  { name: 'Sushi Minato', category: 'sushi', area: 'jinnan', hours: 'evening', description: 'Fish bought at the market this morning.' },
  { name: '鮨 しおさい', category: 'sushi', area: 'daikanyama', hours: 'lunchAndDinner', description: '赤酢のシャリで握る江戸前の折詰です。', ecoPerk: 'あら汁サービス' },
  { name: '海鮮丼 大漁旗', category: 'sushi', area: 'sakuragaoka', hours: 'daytime', description: '丼からあふれる海鮮が自慢です。' },
  { name: '巻きもの つばめ', category: 'sushi', area: 'aoyama', hours: 'cafe', description: '手土産にも喜ばれる、ひと口サイズの巻き寿司。' },
  { name: 'ごはん処 いろり', category: 'washoku', area: 'shinsen', hours: 'lunchAndDinner', description: '一番だしと土鍋ごはんの、ほっとする和食です。', ecoPerk: '小鉢1品サービス' },
  { name: '魚と米 なぎ', category: 'washoku', area: 'tomigaya', hours: 'daytime', description: '炭火で焼いた魚の定食を持ち帰れます。' },
  { name: '天丼 金波', category: 'washoku', area: 'udagawa', hours: 'daytime', description: 'ごま油で揚げたての天ぷらをのせます。' },
  { name: 'おむすび 穂の香', category: 'washoku', area: 'jinnan', hours: 'cafe', description: '注文を受けてから、ふんわり握ります。', ecoPerk: '20円引き' },
  { name: 'おでん 宵待', category: 'washoku', area: 'nakameguro', hours: 'evening', description: '関西風のだしで炊いた、季節のおでん。', ecoPerk: 'お好きな具を1つサービス' },
  { name: 'Daikan Burger', category: 'burger', area: 'daikanyama', hours: 'daytime', description: 'Hand-chopped patties on buns baked next door.', ecoPerk: '10% off' },
  { name: 'バーガー 坂の上', category: 'burger', area: 'dogenzaka', hours: 'daytime', description: '鉄板で香ばしく焼く、肉厚のパティ。' },
  { name: 'Patty Yard', category: 'burger', area: 'jingumae', hours: 'lateNight', description: 'Smash burgers until two in the morning.' },
  { name: 'Green Bun', category: 'burger', area: 'shimokitazawa', hours: 'cafe', description: 'Half of the menu is plant-based.', ecoPerk: 'Free fries' },
  { name: 'Forno Piccolo', category: 'pizza', area: 'sakuragaoka', hours: 'daytime', description: 'Ninety seconds in a wood-fired oven.', ecoPerk: '¥100 off' },
  { name: 'ピッツェリア 薪火', category: 'pizza', area: 'ebisu', hours: 'lunchAndDinner', description: '48時間ねかせた生地を薪窯で焼きます。' },
  { name: 'Slice Stop', category: 'pizza', area: 'udagawa', hours: 'lateNight', description: 'Whole pies and big slices to eat as you walk.' },
  { name: '窯焼き ひだまり', category: 'pizza', area: 'jiyugaoka', hours: 'daytimeExceptTuesday', description: '国産小麦と旬の野菜のピッツァです。' },
  { name: '中華 紅灯', category: 'chinese', area: 'miyamasu', hours: 'lunchAndDinner', description: '花椒の効いた四川の味をご家庭で。' },
  { name: '餃子の福々', category: 'chinese', area: 'ikejiri', hours: 'daytime', description: '皮から手づくり。生餃子の販売もしています。', ecoPerk: '餃子1個増量' },
  { name: '炒飯 一番星', category: 'chinese', area: 'shinsen', hours: 'lateNight', description: '強火で仕上げる、ぱらぱらのチャーハン。' },
  { name: 'Steam Basket', category: 'chinese', area: 'aoyama', hours: 'weekdayLunch', description: 'Dumplings folded by hand and steamed to order.' },
  { name: 'ソウルの台所', category: 'korean', area: 'udagawa', hours: 'daytime', description: 'ナムルもキムチも、すべて自家製です。', ecoPerk: 'キムチ小鉢サービス' },
  { name: 'Crispy Seoul', category: 'korean', area: 'jingumae', hours: 'daytime', description: 'Twice-fried chicken in four sauces.' },
  { name: 'キンパ日和', category: 'korean', area: 'yoyogi', hours: 'cafe', description: '具だくさんのキンパを、巻きたてで。' },
  { name: '洋食 こもれび', category: 'western', area: 'tomigaya', hours: 'lunchAndDinner', description: '継ぎ足しのデミグラスが自慢の洋食店です。' },
  { name: 'キッチン たまご色', category: 'western', area: 'jinnan', hours: 'daytimeExceptTuesday', description: '卵を3つ使った、昔ながらのオムライス。', ecoPerk: 'スープサービス' },
  { name: 'Trattoria Vento', category: 'western', area: 'nakameguro', hours: 'unlisted', description: 'A small kitchen. Please call before you come.' },
  { name: 'グリル 並木道', category: 'western', area: 'aoyama', hours: 'weekdayLunch', description: '低温でじっくり火を入れたローストビーフ。' },
  { name: 'Dolce Nove', category: 'cafe_sweets', area: 'daikanyama', hours: 'daytimeExceptTuesday', description: 'Nine Italian sweets, made in small batches.' },
  { name: '菓子工房 いちご堂', category: 'cafe_sweets', area: 'jinnan', hours: 'daytime', description: '季節の果物を使ったケーキが並びます。', ecoPerk: '焼き菓子を1つプレゼント' },
  { name: '喫茶 あさつゆ', category: 'cafe_sweets', area: 'miyamasu', hours: 'cafe', description: '自家焙煎のコーヒーと、厚焼きたまごのサンド。', ecoPerk: 'ドリンク30円引き' },
  { name: 'プリン舎', category: 'cafe_sweets', area: 'ikejiri', hours: 'cafe', description: 'ほろ苦いカラメルの、固めのプリン専門店。' },
  { name: 'Ring Ring Doughnuts', category: 'cafe_sweets', area: 'jiyugaoka', hours: 'cafe', description: 'Fresh from the fryer every hour.' },
  { name: '粉もん まるまる', category: 'other', area: 'dogenzaka', hours: 'daytime', description: 'だしの効いた、外はカリッと中はとろりのたこ焼き。' },
  { name: '島ごはん 南風', category: 'other', area: 'shimokitazawa', hours: 'daytime', description: '沖縄の食堂の味をそのままに。', ecoPerk: '50円引き' },
];

// prettier-ignore
export const DEMO_TRUCKS: DemoBusiness[] = [
  { name: 'Spice Wagon', category: 'curry', description: 'A yellow van with two curries a day.', ecoPerk: 'Free lassi' },
  { name: 'たこ焼き はち', category: 'other', description: '大玉のたこ焼きを、焼きたてでお渡しします。' },
  { name: 'からあげ号', category: 'bento', description: 'にんにく醤油の唐揚げを揚げたてで。', ecoPerk: '唐揚げ1個増量' },
  { name: 'Pizza Ruota', category: 'pizza', description: 'A stone oven on four wheels.' },
  { name: '旅するコーヒー', category: 'cafe_sweets', description: 'ハンドドリップと焼き菓子の移動カフェです。', ecoPerk: 'マイカップで50円引き' },
  { name: 'Rolling Patty', category: 'burger', description: 'Grilled in front of you in five minutes.' },
  { name: 'ガパオ屋台 バジル', category: 'other', description: '生のホーリーバジルを使っています。' },
  { name: 'ビビンバス', category: 'korean', description: '8種のナムルをのせたビビンバが看板です。', ecoPerk: '目玉焼きサービス' },
  { name: '走る洋食屋', category: 'western', description: 'オフィス街へ、できたての洋食を届けます。' },
  { name: '点心カー 湯気', category: 'chinese', description: 'せいろで蒸したての点心をどうぞ。' },
];
