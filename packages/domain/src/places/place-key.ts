import { normalizeSearchText } from '../text/search-text';
import { toKanjiNumeral } from './kanji-numeral';
import { foldCharacterVariants, foldRomaji } from './spelling-variants';

/** Latin accents such as macrons, and the selectors that choose a kanji's glyph. */
const IGNORED_MARK = /[\u0300-\u036f]|\p{Variation_Selector}/gu;
const PUNCTUATION = /[\p{Pd}−.,、。・･'’`()〈〉「」]/gu;
/** What separates the numbers of an address, as in 2-1, 2番地1, 2の1 and 2ー1. */
const NUMBER_SEPARATOR = /(?<=\d)(?:[\s\p{Pd}−ー,、のノ]|番地?|号)+(?=\d)/gu;
const LAST_NUMBER_COUNTER = /(?<=\d)(?:番地|番(?![町丁])|号(?!室))/g;
const CHOME_COUNTER = /(?<=\d)[\s-]*(?:丁目|ちょうめ|ch?ou?me)/g;
/** A number that is part of a name: 2丁目, 北5条, 3番町, 南11線, 31地割. */
const NAME_NUMBER = /(?<!\d)[1-9]\d?(?=丁|条|線|番町|番丁|地割|の町|区)/g;
/** The optional linking kana of 市ヶ谷, 霞が関, 三ノ宮 and 四ツ谷. */
const LINKING_KANA = /(?<=\p{sc=Han})[ゖけがゕの之つっ](?=\p{sc=Han}|$)/gu;
const AZA_PREFIX = /[大小]?字/g;
/** Stands for the separator between two numbers while punctuation is removed. */
const NUMBER_BOUNDARY = '/';

/** The search key of a business name. It ignores width, case, kana script, accents and punctuation. */
export function toNameKey(text: string): string {
  const unaccented = text.normalize('NFKD').replace(IGNORED_MARK, '');
  return foldCharacterVariants(normalizeSearchText(unaccented)).replace(PUNCTUATION, '');
}

/**
 * The search key of a place name or address. Beyond `toNameKey`, it ignores the ways to write a
 * name's numbers, its linking kana and its romaji. Numbers in names become kanji rather than the
 * reverse, so that the key of 四 is a prefix of the key of 四条.
 */
export function toPlaceKey(text: string): string {
  const numberedText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(CHOME_COUNTER, '丁目')
    .replace(NUMBER_SEPARATOR, NUMBER_BOUNDARY)
    .replace(LAST_NUMBER_COUNTER, '');
  const key = toNameKey(numberedText)
    .replace(NAME_NUMBER, (digits) => toKanjiNumeral(Number(digits)))
    // Sakai writes 三丁 where other cities write 三丁目.
    .replaceAll('丁目', '丁')
    .replace(AZA_PREFIX, '')
    .replace(LINKING_KANA, '');
  return foldRomaji(key);
}

/** A short first number that ends the key or precedes another number. */
const BARE_CHOME = new RegExp(`^(\\D+)(?<!丁)([1-9]\\d?)(?:${NUMBER_BOUNDARY}|$)`);

/** Like `toPlaceKey`, but reads the first number of 大手前2-1 as a chome. */
export function toAddressKey(text: string): string {
  return toPlaceKey(text).replace(
    BARE_CHOME,
    (_match, name: string, digits: string) => `${name}${toKanjiNumeral(Number(digits))}丁`,
  );
}
