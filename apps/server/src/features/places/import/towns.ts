import type { Coordinates } from '@takeout/domain/geo/coordinates';
import type { TownTable } from '../../../database/tables/place-tables';
import { splitAddress } from '../gazetteer/area-prefixes';
import { getFullName } from '../gazetteer/gazetteer-entry';
import type { TownRecord } from './town-format';

const CHOME_SUFFIX = /(?<=.)[一二三四五六七八九十]+丁目?$/;
const NUMBER_SUFFIX = / ?(\d+)$/;

export interface Town extends Omit<TownTable, 'id'> {
  spellings: string[];
  isSubdivision: boolean;
}

type City = Pick<Town, 'city' | 'romanizedCity'>;

/** Uses the bundled spelling (須惠町 for 須恵町), because searches compare `city` with it. */
function resolveCity(cityText: string): City {
  const { areas, rest } = splitAddress(cityText);
  const [area] = areas;
  if (!area) return { city: cityText, romanizedCity: null };
  const romanizedCity = [area.romanizedName, area.romanizedCity].filter(Boolean).join(', ');
  return { city: getFullName(area) + rest, romanizedCity };
}

/** Turns "ASAHIGAOKA 1" into "Asahigaoka 1-chome". */
function formatRomaji(romaji: string): string | null {
  const words = romaji.toLowerCase().replace(/\b[a-z]/g, (initial) => initial.toUpperCase());
  return words.replace(NUMBER_SUFFIX, ' $1-chome') || null;
}

function toTown({ name, kana, romaji, koaza, lat, lng }: TownRecord, city: City): Town {
  return {
    city: city.city,
    romanizedCity: city.romanizedCity,
    name: name + koaza,
    // The readings are those of the town, without its koaza.
    romanizedName: koaza ? null : formatRomaji(romaji),
    spellings: koaza ? [name + koaza, koaza] : [name, kana, romaji],
    lat,
    lng,
    isSubdivision: koaza !== '' || CHOME_SUFFIX.test(name),
    isDerived: false,
  };
}

/** The town of which `record` is a koaza or a chome. */
function toParentRecord(record: TownRecord): TownRecord {
  return {
    ...record,
    name: record.name.replace(CHOME_SUFFIX, ''),
    kana: record.kana.replace(NUMBER_SUFFIX, ''),
    romaji: record.romaji.replace(NUMBER_SUFFIX, ''),
    koaza: '',
  };
}

function getMeanPosition(positions: Coordinates[]): Coordinates {
  const getMean = (axis: keyof Coordinates): number =>
    Number((positions.reduce((sum, point) => sum + point[axis], 0) / positions.length).toFixed(6));
  return { lat: getMean('lat'), lng: getMean('lng') };
}

/** Yields a town for each record, then each town that the file lists only by its subdivisions. */
export async function* toTowns(records: AsyncIterable<TownRecord>): AsyncGenerator<Town> {
  const cities = new Map<string, City>();
  const listedNames = new Set<string>();
  const parents = new Map<string, { town: Town; positions: Coordinates[] }>();

  for await (const record of records) {
    const cityText = record.prefecture + record.municipality;
    const city = cities.get(cityText) ?? resolveCity(cityText);
    cities.set(cityText, city);

    const town = toTown(record, city);
    if (town.isSubdivision) {
      const parentTown = toTown(toParentRecord(record), city);
      const parent = parents.get(getFullName(parentTown)) ?? { town: parentTown, positions: [] };
      parent.positions.push({ lat: town.lat, lng: town.lng });
      parents.set(getFullName(parentTown), parent);
    } else {
      listedNames.add(getFullName(town));
    }
    yield town;
  }

  for (const [fullName, { town, positions }] of parents) {
    if (!listedNames.has(fullName)) {
      yield { ...town, ...getMeanPosition(positions), isDerived: true };
    }
  }
}
