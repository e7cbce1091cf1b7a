import { readFileSync } from 'node:fs';
import { toNameKey } from '@takeout/domain/places/place-key';

const ENTRY = /^(?<name>\S+) \[(?<reading>\S+)\] \/(?<senses>.+)$/;
/** The tags of a sense, such as "(st)" for a station or "(p,s)" for a place and surname. */
const PLACE_OR_STATION_TAG = /\((\w+,)*(p|st)(,\w+)*\)/;

/** Kana readings by the key of the written name. A station's name ends in 駅. */
export type NameDictionary = Map<string, string[]>;

/** Keeps linking kana apart, because they decide the reading: 青野原 is not 青ノ原. */
export function toDictionaryKey(name: string): string {
  return toNameKey(name).replaceAll('ゖ', 'け');
}

/** Reads the place and station entries of ENAMDICT. */
export function readNameDictionary(filePath: string): NameDictionary {
  const dictionary: NameDictionary = new Map();
  for (const line of new TextDecoder('euc-jp').decode(readFileSync(filePath)).split('\n')) {
    const { name, reading, senses } = ENTRY.exec(line)?.groups ?? {};
    if (!name || !reading || !PLACE_OR_STATION_TAG.test(senses ?? '')) continue;
    const key = toDictionaryKey(name);
    dictionary.set(key, [...new Set([...(dictionary.get(key) ?? []), reading])]);
  }
  return dictionary;
}
