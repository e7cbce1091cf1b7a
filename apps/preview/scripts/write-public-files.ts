import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Position, RailNetwork } from '../src/map/rail-network';

interface TrainLine {
  stations: { gid: number; name: { ja: string }; location: { lat: number; lng: number } }[];
}

const require = createRequire(import.meta.url);
const PUBLIC_DIRECTORY = new URL('../public/', import.meta.url);

function buildRailNetwork(): RailNetwork {
  const { lines } = require('japan-train-data') as { lines: TrainLine[] };
  // Each line lists a shared station separately, under one group id.
  const stations = new Map(
    lines.flatMap((line) => line.stations).map((station) => [station.gid, station]),
  );
  function getPosition(station: TrainLine['stations'][number]): Position {
    const { lat, lng } = (stations.get(station.gid) ?? station).location;
    return [lat, lng];
  }
  return {
    lines: lines.map((line) => line.stations.map(getPosition)),
    stations: [...stations.values()].map((station) => ({
      name: station.name.ja,
      position: getPosition(station),
    })),
  };
}

mkdirSync(PUBLIC_DIRECTORY, { recursive: true });
writeFileSync(new URL('rail-network.json', PUBLIC_DIRECTORY), JSON.stringify(buildRailNetwork()));
copyFileSync(
  require.resolve('sql.js/dist/sql-wasm-browser.wasm'),
  new URL('sqlite.wasm', PUBLIC_DIRECTORY),
);
