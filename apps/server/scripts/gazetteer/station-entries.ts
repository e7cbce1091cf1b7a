import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { isKana, toHiragana } from 'wanakana';
import type { GazetteerEntry } from '../../src/features/places/gazetteer/gazetteer-entry';
import { toDictionaryKey, type NameDictionary } from './name-dictionary';
import { romanize } from './romanize';
import type { Station } from './stations';

interface ReadingRow {
  name: string;
  prefecture: string;
  reading: string;
  romanizedName: string;
}

interface Reading {
  kana: string;
  romaji: string;
}

const READING_ROWS = parse<ReadingRow>(
  readFileSync(new URL('station-readings.csv', import.meta.url)),
  { columns: true, comment: '#' },
);

const PREFIX_READINGS: Record<string, string> = {
  新: 'しん',
  東: 'ひがし',
  西: 'にし',
  南: 'みなみ',
  北: 'きた',
};

/** Puts a hyphen between a prefix and the name of another station, as in Shin-Osaka. */
function separatePrefix(name: string, kana: string, dictionary: NameDictionary): string {
  const prefix = PREFIX_READINGS[name.charAt(0)];
  if (!prefix || !kana.startsWith(prefix) || name.length < 3) return kana;
  const rest = kana.slice(prefix.length);
  const isStationName = dictionary
    .get(toDictionaryKey(`${name.slice(1)}駅`))
    ?.includes(`${rest}えき`);
  return isStationName ? `${prefix}-${rest}` : kana;
}

/** Returns several readings when the dictionary does not tell which is this station's. */
function findReadings(name: string, city: string, dictionary: NameDictionary): Reading[] {
  const row = READING_ROWS.findLast(
    (candidate) => candidate.name === name && city.startsWith(candidate.prefecture),
  );
  if (row) {
    const romaji = row.romanizedName || romanize(row.reading, name);
    return [{ kana: row.reading.replaceAll('-', ''), romaji }];
  }
  const kanaReadings = isKana(name)
    ? [name]
    : (dictionary.get(toDictionaryKey(`${name}駅`))?.map((kana) => kana.replace(/えき$/, '')) ??
      dictionary.get(toDictionaryKey(name)) ??
      []);
  return kanaReadings.map((kana) => ({
    kana,
    romaji: romanize(separatePrefix(name, kana, dictionary), name),
  }));
}

/** A halt has 10 points, and each doubling of the lines adds 8. */
function getImportance({ lineCount }: Station): number {
  return Math.round(10 + 8 * Math.log2(lineCount));
}

export function toStationEntry(
  station: Station,
  romanizedCity: string,
  dictionary: NameDictionary,
): GazetteerEntry {
  const { names, city, lat, lng } = station;
  const readingsByName = names.map((name) => findReadings(name, city, dictionary));
  const [reading, otherReading] = readingsByName[0] ?? [];
  const spellings = readingsByName
    .flat()
    .flatMap(({ kana, romaji }) => [toHiragana(kana, { convertLongVowelMark: false }), romaji]);
  return {
    placeType: 'station',
    name: `${names[0]}駅`,
    city,
    romanizedName: reading && !otherReading ? `${reading.romaji} Station` : null,
    romanizedCity,
    lat,
    lng,
    importance: getImportance(station),
    spellings: [...new Set([...names, ...spellings])],
  };
}
