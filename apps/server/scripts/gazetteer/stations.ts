import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { getDistanceMeters } from '@takeout/domain/geo/distance';
import { toPlaceKey } from '@takeout/domain/places/place-key';
import trainData, { type StationRecord } from 'japan-train-data';
import { findFullNameByPostalCode } from './areas';
import { NEW_STATIONS, RENAMED_STATIONS } from './station-updates';

/** Records of one name that are closer than this are platforms of one station. */
const MAX_PLATFORM_DISTANCE_METERS = 1000;

export interface Station extends Coordinates {
  /** The current name first, then subtitles and former names. None ends in 駅. */
  names: [string, ...string[]];
  lineCount: number;
  /** The full name of the municipality. */
  city: string;
}

type UnlocatedStation = Omit<Station, 'city'> & { city: string | undefined };

/** Splits a subtitle off, as in 明治神宮前〈原宿〉. */
function parseNames(recordName: string): Station['names'] {
  const [name = '', ...subtitles] = recordName.normalize('NFKC').split(/[(〈)〉]/);
  const shortName = name.replace(/駅$/, '');
  const formerNames: Station['names'] = [shortName, ...subtitles.filter((text) => text.length > 1)];
  const currentName = RENAMED_STATIONS[shortName];
  return currentName ? [currentName, ...formerNames] : formerNames;
}

/** The names in a record can be outdated or incomplete, and a postal code can span a border. */
function findCity({ location }: StationRecord, areaNames: Set<string>): string | undefined {
  const { postalCode, administrativeArea1, locality1, ward } = location;
  const areaName = [administrativeArea1.ja, locality1.ja, ward.ja].join('');
  const namedCity = locality1.ja && areaNames.has(areaName) ? areaName : undefined;
  const postalCity = findFullNameByPostalCode(postalCode.ja ?? '');
  return postalCity?.startsWith(namedCity ?? '') ? postalCity : namedCity;
}

function mergeRecords(records: StationRecord[], areaNames: Set<string>): UnlocatedStation[] {
  const stationsByKey = new Map<string, UnlocatedStation[]>();
  for (const record of records) {
    const { name, location } = record;
    const names = parseNames(name.ja);
    const key = toPlaceKey(names[0]);
    const namesakes = stationsByKey.get(key) ?? [];
    const city = findCity(record, areaNames);
    const station = namesakes.find(
      (namesake) => getDistanceMeters(namesake, location) < MAX_PLATFORM_DISTANCE_METERS,
    );
    if (station) {
      station.lineCount += 1;
      station.city ??= city;
      station.names.push(...names.filter((text) => !station.names.includes(text)));
    } else {
      const { lat, lng } = location;
      stationsByKey.set(key, [...namesakes, { names, lat, lng, lineCount: 1, city }]);
    }
  }
  return [...stationsByKey.values()].flat();
}

function findNearest(stations: Station[], origin: Coordinates): Station {
  return stations.reduce((nearest, station) =>
    getDistanceMeters(origin, station) < getDistanceMeters(origin, nearest) ? station : nearest,
  );
}

/** A station whose records name no municipality takes that of the nearest other station. */
export function listStations(areaNames: Set<string>): Station[] {
  // The package repeats a line's records for each prefecture that the line passes through.
  const records = new Map(trainData.stations.map((record) => [record.id, record]));
  const stations = mergeRecords([...records.values()], areaNames);
  const locatedStations = stations.filter((station): station is Station => Boolean(station.city));
  const currentNames = new Set(stations.map(({ names }) => names[0]));
  return [
    ...stations.map(({ names: [name, ...otherNames], ...station }): Station => ({
      ...station,
      // 明治神宮前〈原宿〉 must not compete with 原宿 itself.
      names: [name, ...otherNames.filter((otherName) => !currentNames.has(otherName))],
      city: station.city ?? findNearest(locatedStations, station).city,
    })),
    ...NEW_STATIONS,
  ];
}
