import path from 'node:path';
import { toNameKey } from '@takeout/domain/places/place-key';
import type { Queryable } from '../../../database/database';
import { insertRows } from '../../../database/insert-rows';
import type {
  ImportedPlaceKeyTable,
  ImportedPlaceTable,
} from '../../../database/tables/place-tables';
import { mapInBatches, rewriteTables } from './bulk-writes';
import type { ImportReport } from './import-report';
import { PLACE_FORMAT, type PlaceRecord } from './place-format';
import type { CsvFile } from './read-csv';
import { readRecords } from './read-records';

const COMPANY_FORM = /^(?:株式会社|有限会社|合同会社|[(（][株有][)）]|[㈱㈲])/;

interface PlaceRows {
  placeRow: ImportedPlaceTable;
  keyRows: ImportedPlaceKeyTable[];
}

function toRows(
  { name, kana, address, lat, lng }: PlaceRecord,
  id: number,
  source: string,
): PlaceRows {
  // The first word is often a trade, as in "居酒屋 はなこ".
  const spellings = new Set([
    name,
    kana,
    name.replace(COMPANY_FORM, ''),
    name.replace(/^\S+ /, ''),
  ]);
  const keys = [...new Set([...spellings].map(toNameKey))].filter((key) => key !== '');
  return {
    placeRow: { id, source, name, address: address || null, lat, lng },
    keyRows: keys.map((key) => ({ key, placeId: id, lat, lng })),
  };
}

/** Deletes the places of `source`, or every place when it is null. */
async function deletePlaces(transaction: Queryable, source: string | null): Promise<void> {
  await transaction
    .with('deletedPlaces', (database) =>
      database
        .deleteFrom('importedPlaces')
        .$if(source !== null, (query) => query.where('source', '=', source))
        .returning('id'),
    )
    .deleteFrom('importedPlaceKeys')
    .using('deletedPlaces')
    .whereRef('placeId', '=', 'deletedPlaces.id')
    .execute();
}

async function getLastPlaceId(transaction: Queryable): Promise<number> {
  const { lastId } = await transaction
    .selectFrom('importedPlaces')
    .select(({ fn }) => fn.max<number | null>('id').as('lastId'))
    .executeTakeFirstOrThrow();
  return lastId ?? 0;
}

/** Replaces the places that came from a file of the same name, or all places with `replaceAll`. */
export function importPlaces(
  database: Queryable,
  file: CsvFile & { replaceAll?: boolean },
  report: ImportReport,
): Promise<void> {
  const source = path.basename(file.filePath, '.gz');
  return rewriteTables(database, ['importedPlaces', 'importedPlaceKeys'], async (transaction) => {
    await deletePlaces(transaction, file.replaceAll ? null : source);

    let lastId = await getLastPlaceId(transaction);
    const records = readRecords(file, PLACE_FORMAT, report);
    for await (const rows of mapInBatches(records, (record) => toRows(record, ++lastId, source))) {
      const placeRows = rows.map(({ placeRow }) => placeRow);
      const keyRows = rows.flatMap(({ keyRows }) => keyRows);
      await insertRows(transaction, 'importedPlaces', placeRows);
      await insertRows(transaction, 'importedPlaceKeys', keyRows);
    }
  });
}
