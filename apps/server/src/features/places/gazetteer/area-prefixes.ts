import { toPlaceKey } from '@takeout/domain/places/place-key';
import { getGazetteer } from './gazetteer';
import { isInsideAreas, type RankedPlace } from './gazetteer-entry';

const MIN_AREA_NAME_LENGTH = 2;
const MAX_AREA_NAME_LENGTH = 30;
const COUNTRY_AND_POSTAL_CODE =
  /^日本[、,\s]|[,\s]Japan$|〒|(?<![\d-])\d{3}[\p{Pd}−ー]?\d{4}(?![\d-])/giu;
const LEADING_SEPARATORS = /^[\s,、-]+/;
/** Characters that a key ignores, but that belong to what follows: 茨城県|つくば市, 森町|字駒ケ岳. */
const IGNORED_ENDING = /(?:[\s\p{P}字]|\p{sc=Han}[ヶケがガのノ之つツ])$/u;
const LATIN_PAIR = /^\p{sc=Latin}{2}/u;

/** A text divided into the area that it starts with and the rest. */
export interface AreaSplit {
  /** Every area of that name, since 府中市 and 中央区 are ambiguous. Empty for the whole text. */
  areas: RankedPlace[];
  areaText: string;
  rest: string;
}

/** Normalises widths, and removes the postal code and country of a pasted address. */
export function cleanAddress(text: string): string {
  return text
    .normalize('NFKC')
    .replace(COUNTRY_AND_POSTAL_CODE, ' ')
    .replace(LEADING_SEPARATORS, '')
    .trim();
}

function splitOnce(parent: AreaSplit): AreaSplit[] {
  const text = parent.rest;
  const splits: AreaSplit[] = [];
  const maxLength = Math.min(text.length, MAX_AREA_NAME_LENGTH);
  for (let length = maxLength; length >= MIN_AREA_NAME_LENGTH; length--) {
    const areaText = text.slice(0, length);
    const isInsideLatinWord = LATIN_PAIR.test(text.slice(length - 1));
    if (isInsideLatinWord || IGNORED_ENDING.test(areaText)) continue;
    const areas = getGazetteer()
      .findAreas(toPlaceKey(areaText))
      .filter((area) => isInsideAreas(area, parent.areas));
    // 横浜市 is not also 横浜 followed by 市.
    const isShorterSpelling = splits.some((split) =>
      split.areas.some((area) => areas.includes(area)),
    );
    if (areas.length === 0 || isShorterSpelling) continue;
    splits.push({ areas, areaText, rest: text.slice(length).replace(LEADING_SEPARATORS, '') });
  }
  return splits;
}

function splitRepeatedly(split: AreaSplit): AreaSplit[] {
  return [split, ...splitOnce(split).flatMap(splitRepeatedly)];
}

/** Returns the whole text, then the text after each of its leading prefecture, city and ward. */
export function splitAreaPrefixes(text: string): AreaSplit[] {
  return splitRepeatedly({ areas: [], areaText: '', rest: text });
}

/** Splits `address` after the last area that it names in full. */
export function splitAddress(address: string): AreaSplit {
  return splitAreaPrefixes(cleanAddress(address)).reduce((best, split) =>
    /[都道府県市区町村]$/.test(split.areaText) && split.rest.length < best.rest.length
      ? split
      : best,
  );
}
