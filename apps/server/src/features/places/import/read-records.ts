import { isInJapan, type Coordinates } from '@takeout/domain/geo/coordinates';
import { createTextSchema } from '@takeout/domain/text/text-schemas';
import { z } from 'zod';
import { readHeader, type Columns, type Header } from './csv-header';
import type { ImportReport } from './import-report';
import { readCsvRows, type CsvFile } from './read-csv';

const MAX_CELL_LENGTH = 200;

const REASONS_BY_ERROR_CODE: Record<string, string> = {
  required: 'is empty',
  invalid: 'is not a decimal number',
  too_long: `is longer than ${MAX_CELL_LENGTH} characters`,
  invalid_characters: 'has control characters',
};

export const textCellSchema = createTextSchema(MAX_CELL_LENGTH).overwrite((text) =>
  text.replace(/\s+/g, ' '),
);

export const requiredTextCellSchema = textCellSchema.min(1, 'required');

export const degreesCellSchema = z
  .string()
  .normalize('NFKC')
  .min(1, 'required')
  .regex(/^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i, 'invalid')
  .transform(Number);

export const COORDINATE_COLUMNS = {
  lat: { headers: ['緯度', 'lat', 'latitude'] },
  lng: { headers: ['経度', 'lng', 'lon', 'longitude'] },
} satisfies Columns;

export interface RecordFormat<FileRecord> {
  columns: Columns;
  /** Parses an object that has the keys of `columns`. */
  schema: z.ZodType<FileRecord>;
  /** Records with equal identities are duplicates. */
  getIdentity(record: FileRecord): string;
}

/** Returns the record, or the reason to skip the row. */
function parseRow<FileRecord extends Coordinates>(
  cells: string[],
  header: Header,
  { columns, schema }: RecordFormat<FileRecord>,
): FileRecord | string {
  // An unquoted comma shifts every later cell into the wrong column.
  if (cells.slice(header.cells.length).some(Boolean)) return 'more cells than the header';
  const fields = header.columnIndexes.map(([field, index]) => [field, cells[index] ?? '']);
  const { data: record, error } = schema.safeParse(Object.fromEntries(fields));
  if (!error) return isInJapan(record) ? record : 'the position is outside Japan';
  const { path, message } = error.issues[0] ?? { path: [], message: error.message };
  return `${columns[path.join()]?.headers[0]} ${REASONS_BY_ERROR_CODE[message] ?? message}`;
}

/** Streams the valid, distinct records of `file`. Throws at the end when there was none. */
export async function* readRecords<FileRecord extends Coordinates>(
  file: CsvFile,
  format: RecordFormat<FileRecord>,
  report: ImportReport,
): AsyncGenerator<FileRecord> {
  const rows = readCsvRows(file);
  const header = await readHeader(rows, format.columns);
  const identities = new Set<string>();
  for await (const { cells, lineNumber } of rows) {
    const record = parseRow(cells, header, format);
    if (typeof record === 'string') {
      report.addSkippedRow(record, lineNumber);
    } else if (identities.has(format.getIdentity(record))) {
      report.addSkippedRow('a duplicate of an earlier row', lineNumber);
    } else {
      identities.add(format.getIdentity(record));
      report.addImportedRow();
      yield record;
    }
  }
  if (report.importedCount === 0) {
    throw new Error(`The file has no usable row. ${report.formatSummary()}`);
  }
}
