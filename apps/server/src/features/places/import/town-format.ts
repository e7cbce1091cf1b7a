import { z } from 'zod';
import {
  COORDINATE_COLUMNS,
  degreesCellSchema,
  requiredTextCellSchema,
  textCellSchema,
  type RecordFormat,
} from './read-records';

const townRecordSchema = z.object({
  prefecture: requiredTextCellSchema,
  municipality: requiredTextCellSchema,
  name: requiredTextCellSchema,
  kana: textCellSchema,
  romaji: textCellSchema,
  koaza: textCellSchema,
  lat: degreesCellSchema,
  lng: degreesCellSchema,
});

export type TownRecord = z.infer<typeof townRecordSchema>;

/** Where a municipality has no towns, the file has this name and the koaza takes the town's role. */
const NO_TOWN_NAME = '（大字なし）';

function promoteKoaza(record: TownRecord): TownRecord {
  if (record.name !== NO_TOWN_NAME) return record;
  return { ...record, name: record.koaza, kana: '', romaji: '', koaza: '' };
}

/** Geolonia's latest.csv. A chome is part of `name`, and ends `kana` and `romaji` as a number. */
export const TOWN_FORMAT: RecordFormat<TownRecord> = {
  columns: {
    prefecture: { headers: ['都道府県名'] },
    municipality: { headers: ['市区町村名'] },
    name: { headers: ['大字町丁目名'] },
    kana: { headers: ['大字町丁目名カナ'], isOptional: true },
    romaji: { headers: ['大字町丁目名ローマ字'], isOptional: true },
    koaza: { headers: ['小字・通称名'], isOptional: true },
    ...COORDINATE_COLUMNS,
  },
  schema: townRecordSchema
    .transform(promoteKoaza)
    .refine(({ name }) => name !== '', { path: ['koaza'], error: 'required' }),
  getIdentity: ({ prefecture, municipality, name, koaza }) =>
    [prefecture, municipality, name, koaza].join(),
};
