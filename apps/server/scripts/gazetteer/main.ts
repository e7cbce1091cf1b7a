import { writeFileSync } from 'node:fs';
import { Command } from 'commander';
import type { GazetteerEntry } from '../../src/features/places/gazetteer/gazetteer-entry';
import { toAreaEntry } from './area-entries';
import { getRomanizedPath } from './area-names';
import { getFullName, listAreas } from './areas';
import { readNameDictionary } from './name-dictionary';
import { toStationEntry } from './station-entries';
import { listStations } from './stations';

const OUTPUT_DIRECTORY = new URL('../../data/', import.meta.url);
/** Five decimals are about one metre. */
const COORDINATE_DECIMAL_COUNT = 5;

function roundNumbers(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(COORDINATE_DECIMAL_COUNT)) : value;
}

/** Writes one entry per line, so that a regenerated file has a readable diff. */
function writeEntries(fileName: string, entries: GazetteerEntry[]): void {
  const lines = entries.map((entry) => JSON.stringify(entry, roundNumbers));
  writeFileSync(new URL(fileName, OUTPUT_DIRECTORY), `[\n${lines.join(',\n')}\n]\n`);
  console.log(`Wrote ${entries.length} entries to data/${fileName}`);
}

function generateGazetteer(enamdictPath: string): void {
  const dictionary = readNameDictionary(enamdictPath);
  const areas = listAreas();
  const areasByFullName = new Map(areas.map((area) => [getFullName(area), area]));
  const stations = listStations(new Set(areasByFullName.keys()));

  const stationEntries = stations.map((station) => {
    const area = areasByFullName.get(station.city);
    if (!area) throw new Error(`Station ${station.names[0]} has an unknown city: ${station.city}`);
    return toStationEntry(station, getRomanizedPath(area), dictionary);
  });
  const areaEntries = areas.map((area) => toAreaEntry(area, areas, stations));
  writeEntries('areas.json', areaEntries);
  writeEntries('stations.json', stationEntries);
}

new Command('npm run generate-gazetteer --')
  .description('Regenerate data/areas.json and data/stations.json')
  .argument('<enamdict-path>', 'the ENAMDICT file, in EUC-JP')
  .action(generateGazetteer)
  .parse();
