import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { toAddressKey } from '@takeout/domain/places/place-key';
import type { GazetteerEntry, RankedPlace } from './gazetteer-entry';

export interface KeyedPlace {
  key: string;
  place: RankedPlace;
}

/** The bundled prefectures, municipalities and stations. They are few enough to keep in memory. */
export interface Gazetteer {
  entries: GazetteerEntry[];
  /** The prefectures and municipalities that have exactly this key. */
  findAreas(key: string): RankedPlace[];
  /** Every key that has the first character of `key`, with its place. */
  findCandidates(key: string): KeyedPlace[];
}

function readEntries(fileName: string): GazetteerEntry[] {
  const filePath = createRequire(import.meta.url).resolve(`@takeout/server/data/${fileName}`);
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function addStationSuffixes(spelling: string): string[] {
  if (/^[A-Z][ -~·]*$/.test(spelling)) return [spelling, `${spelling} station`, `${spelling} eki`];
  const kanaSpellings = /^[\p{sc=Hiragana}ー]+$/u.test(spelling) ? [`${spelling}えき`] : [];
  return [spelling, `${spelling}駅`, ...kanaSpellings];
}

function toKeyedPlaces(place: GazetteerEntry): KeyedPlace[] {
  const spellings =
    place.placeType === 'station' ? place.spellings.flatMap(addStationSuffixes) : place.spellings;
  return [...new Set(spellings.map(toAddressKey))].map((key) => ({ key, place }));
}

function groupByKey(
  keyedPlaces: KeyedPlace[],
  getGroupKey: (key: string) => string,
): Map<string, KeyedPlace[]> {
  const groups = new Map<string, KeyedPlace[]>();
  for (const keyedPlace of keyedPlaces) {
    const groupKey = getGroupKey(keyedPlace.key);
    const group = groups.get(groupKey) ?? [];
    group.push(keyedPlace);
    groups.set(groupKey, group);
  }
  return groups;
}

function loadGazetteer(): Gazetteer {
  const areas = readEntries('areas.json');
  const stations = readEntries('stations.json');
  const keyedAreas = areas.flatMap(toKeyedPlaces);
  const areasByKey = groupByKey(keyedAreas, (key) => key);
  const placesByInitial = groupByKey([...keyedAreas, ...stations.flatMap(toKeyedPlaces)], (key) =>
    key.charAt(0),
  );
  return {
    entries: [...areas, ...stations],
    findAreas: (key) => (areasByKey.get(key) ?? []).map(({ place }) => place),
    findCandidates: (key) => placesByInitial.get(key.charAt(0)) ?? [],
  };
}

let gazetteer: Gazetteer | undefined;

/** Reads the data files on the first call. */
export function getGazetteer(): Gazetteer {
  return (gazetteer ??= loadGazetteer());
}
