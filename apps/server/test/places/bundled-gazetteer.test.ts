import { isInJapan } from '@takeout/domain/geo/coordinates';
import { describe, expect, it } from 'vitest';
import { getGazetteer } from '../../src/features/places/gazetteer/gazetteer';
import { findGazetteerMatches } from '../../src/features/places/search/gazetteer-matches';
import { getSearchTerms } from '../../src/features/places/search/search-terms';
import { setUpTestServer } from '../support/set-up-test-server';
import { searchFullNames, TOKYO } from './place-fixtures';

const MAJOR_STATION_IMPORTANCE = 18;
const SCRIPTS = { kana: /^[\p{sc=Hiragana}ー]+$/u, romaji: /^[A-Z][^\p{sc=Han}]+$/u };

const { entries } = getGazetteer();
const majorEntries = entries.filter(
  ({ placeType, importance }) => placeType !== 'station' || importance >= MAJOR_STATION_IMPORTANCE,
);

function isFoundBy(query: string, entry: object) {
  return getSearchTerms(query)
    .flatMap(findGazetteerMatches)
    .some(({ place, kind }) => place === entry && kind === 'exact');
}

describe('the bundled gazetteer', () => {
  it('has the 47 prefectures', () => {
    expect(entries.filter(({ placeType }) => placeType === 'prefecture')).toHaveLength(47);
  });

  it('has the 1,741 municipalities and the 171 wards of designated cities', () => {
    const municipalities = entries.filter(({ placeType }) => placeType === 'municipality');

    expect(municipalities).toHaveLength(1741 + 171);
  });

  it('positions every entry in Japan', () => {
    expect(entries.filter((entry) => !isInJapan(entry))).toEqual([]);
  });

  it('finds every area and major station by the name that it displays', () => {
    const missedEntries = majorEntries.filter((entry) => !isFoundBy(entry.name, entry));

    expect(missedEntries).toEqual([]);
  });

  it.each(Object.entries(SCRIPTS))('finds every area and major station in %s', (_, pattern) => {
    const missedEntries = majorEntries.filter((entry) => {
      const spelling = entry.spellings.find((text) => pattern.test(text));
      return !spelling || !isFoundBy(spelling, entry);
    });

    expect(missedEntries).toEqual([]);
  });

  it.each([
    ['北海道札幌市清田区', ['札幌市清田区', 'きよたく', 'Kiyota-ku']],
    ['福岡県北九州市', ['北九州', 'きたきゅうしゅう', 'Kitakyushu']],
    ['東京都青ヶ島村', ['青ケ島', 'あおがしま', 'Aogashima']],
    ['沖縄県八重山郡竹富町', ['竹富町', 'たけとみちょう', 'Taketomi Town']],
    ['福岡県北九州市小倉北区小倉駅', ['小倉駅', 'こくらえき', 'Kokura Station']],
  ])('puts %s first in each script with nothing imported', async (expected, queries) => {
    const { guest } = await setUpTestServer();

    const results = await Promise.all(queries.map((query) => searchFullNames(guest, query, TOKYO)));

    expect(results.map(([first]) => first)).toEqual([expected, expected, expected]);
  });
});
