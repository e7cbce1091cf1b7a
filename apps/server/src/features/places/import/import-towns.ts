import { toAddressKey } from '@takeout/domain/places/place-key';
import type { Queryable } from '../../../database/database';
import { insertRows } from '../../../database/insert-rows';
import type { TownKeyTable, TownTable } from '../../../database/tables/place-tables';
import { mapInBatches, rewriteTables } from './bulk-writes';
import type { ImportReport } from './import-report';
import type { CsvFile } from './read-csv';
import { readRecords } from './read-records';
import { TOWN_FORMAT } from './town-format';
import { toTowns, type Town } from './towns';

function toRows(town: Town, id: number): { townRow: TownTable; keyRows: TownKeyTable[] } {
  const { spellings, isSubdivision, ...columns } = town;
  const { city, lat, lng } = town;
  const keys = [...new Set(spellings.map(toAddressKey))].filter((key) => key !== '');
  return {
    townRow: { id, ...columns },
    keyRows: keys.map((key) => ({ key, townId: id, city, isSubdivision, lat, lng })),
  };
}

/** Replaces all towns with those of `file`. */
export function importTowns(
  database: Queryable,
  file: CsvFile,
  report: ImportReport,
): Promise<void> {
  return rewriteTables(database, ['towns', 'townKeys'], async (transaction) => {
    await transaction.deleteFrom('townKeys').execute();
    await transaction.deleteFrom('towns').execute();

    let lastId = 0;
    const towns = toTowns(readRecords(file, TOWN_FORMAT, report));
    for await (const rows of mapInBatches(towns, (town) => toRows(town, ++lastId))) {
      const townRows = rows.map(({ townRow }) => townRow);
      const keyRows = rows.flatMap(({ keyRows }) => keyRows);
      await insertRows(transaction, 'towns', townRows);
      await insertRows(transaction, 'townKeys', keyRows);
    }
  });
}
