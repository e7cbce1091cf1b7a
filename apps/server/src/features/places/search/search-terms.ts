import { toAddressKey, toPlaceKey } from '@takeout/domain/places/place-key';
import { cleanAddress, splitAreaPrefixes, type AreaSplit } from '../gazetteer/area-prefixes';
import type { RankedPlace } from '../gazetteer/gazetteer-entry';

const MAX_NAME_KEY_LENGTH = 30;
const MAX_NAME_WORD_COUNT = 4;

/** Text between a city and a town that the town data omits or knows under an older name. */
const SKIPPABLE_PREFIXES = [
  // Kyoto's street directions, as in 寺町通御池上る上本能寺前町.
  /^.+(?:[上下](?:る|ル|がる|ガル)|[東西]入[るル]?)/,
  // A ward that was merged or renamed.
  /^\p{sc=Han}{1,2}区/u,
];

/** One reading of a query: a name to look for inside some areas. */
export interface SearchTerm {
  key: string;
  /** The starts of `key` that can be a whole name, with a house number or building after them. */
  prefixKeys: string[];
  /** Empty means anywhere. */
  areas: RankedPlace[];
  /** Whether a municipality is written out before the name, as in a postal address. */
  isAddress: boolean;
  /** Whether part of the query was skipped to arrive at this term. */
  isApproximate: boolean;
}

/** Turns "1-2-3 Jinnan, Shibuya" into "Shibuya Jinnan 1-2-3", and "府中 広島" into "広島 府中". */
function reverseAddressOrder(text: string): string {
  return text
    .split(text.includes(',') ? ',' : ' ')
    .map((part) => part.trim().replace(/^(\d[\d-]*(?:chome-?[\d-]*)?) (.+)$/i, '$2 $1'))
    .reverse()
    .join(' ');
}

/** Outside an area, only kanji end a name: too many words start with the kana of some town. */
function getPrefixKeys(key: string, { areas, rest }: AreaSplit): string[] {
  const characters = Array.from(key).slice(0, MAX_NAME_KEY_LENGTH);
  const nameEnd = areas.length > 0 ? /[^a-z]$/ : /.\p{sc=Han}$/u;
  const characterPrefixes = characters
    .map((_, index) => characters.slice(0, index + 1).join(''))
    .filter((prefix) => nameEnd.test(prefix));
  const words = rest.split(/[\s,、]+/).slice(0, MAX_NAME_WORD_COUNT);
  const wordPrefixes = words.map((_, index) => toPlaceKey(words.slice(0, index + 1).join(' ')));
  return [...new Set([...characterPrefixes, ...wordPrefixes])].filter(
    (prefix) => prefix !== '' && prefix !== key && key.startsWith(prefix),
  );
}

function toTerm(split: AreaSplit, isApproximate: boolean): SearchTerm {
  const key = toAddressKey(split.rest);
  const isAddress = /[市区町村]$/.test(split.areaText);
  return {
    key,
    prefixKeys: getPrefixKeys(key, split),
    areas: split.areas,
    isAddress,
    isApproximate,
  };
}

function toTerms(split: AreaSplit): SearchTerm[] {
  const term = toTerm(split, false);
  const approximateTerms = SKIPPABLE_PREFIXES.filter(
    (pattern) => term.isAddress && pattern.test(split.rest),
  ).map((pattern) => toTerm({ ...split, rest: split.rest.replace(pattern, '') }, true));
  return [term, ...approximateTerms];
}

/** Returns no terms for a query that has only punctuation or a postal code. */
export function getSearchTerms(query: string): SearchTerm[] {
  const text = cleanAddress(query);
  return [...new Set([text, reverseAddressOrder(text)])]
    .flatMap(splitAreaPrefixes)
    .flatMap(toTerms)
    .filter(({ key }) => key !== '');
}
