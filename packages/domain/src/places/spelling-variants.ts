/** Each pair is an old or variant character followed by its common form. */
const CHARACTER_PAIRS =
  '麴麹 﨑崎 嵜崎 碕崎 髙高 澤沢 濱浜 濵浜 邊辺 邉辺 嶋島 嶌島 龍竜 檜桧 櫻桜 國国 條条 惠恵 萬万 ' +
  '藪薮 籠篭 竈釜 竃釜 曾曽 檮梼 諫諌 鶯鴬 鰺鯵 廣広 眞真 德徳 淵渕 舘館 冨富 峯峰 埜野 栁柳 壺壷 ' +
  '蘆芦 攝摂 齋斎 齊斉 瀧滝 圓円 寶宝 與与 榮栄 驛駅 莊荘 繩縄 鹽塩 穗穂 靱靭 頸頚 螢蛍 餠餅 堯尭 ' +
  '槇槙 祗祇 𠮷吉 ぢじ づず ゐい ゑえ';

const COMMON_CHARACTERS = new Map(
  CHARACTER_PAIRS.split(' ').map((pair) => Array.from(pair) as [string, string]),
);

const VARIANT_CHARACTER = new RegExp(`[${[...COMMON_CHARACTERS.keys()].join('')}]`, 'gu');

/** Applied in order. They turn Kunrei and keyboard spellings into Hepburn with short vowels. */
const ROMAJI_REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/sy|s(?=i)/g, 'sh'],
  [/ty|t(?=i)/g, 'ch'],
  [/t(?=u)/g, 'ts'],
  [/(?<![sco])hu/g, 'fu'],
  [/[zj]y|[zd](?=i)/g, 'j'],
  [/dz?u/g, 'zu'],
  [/cch/g, 'tch'],
  [/m+(?=[bpm])/g, 'n'],
  [/nn+/g, 'n'],
  [/o(?:[ou]|h(?![aiueoy]))+/g, 'o'],
  [/uu+/g, 'u'],
  [/ii+/g, 'i'],
];

/** Maps variant kanji, and kana that sound alike, to one form. Expects hiragana. */
export function foldCharacterVariants(text: string): string {
  return text.replace(VARIANT_CHARACTER, (variant) => COMMON_CHARACTERS.get(variant) ?? variant);
}

/** Gives "toukyou" and "tokyo", or "shimbashi" and "sinbasi", one spelling. Expects lower case. */
export function foldRomaji(text: string): string {
  return ROMAJI_REPLACEMENTS.reduce(
    (folded, [pattern, replacement]) => folded.replace(pattern, replacement),
    text,
  );
}
