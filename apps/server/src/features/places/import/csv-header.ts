import { toNameKey } from '@takeout/domain/places/place-key';
import { ENCODING_HINT, type CsvRow } from './read-csv';

const MAX_TITLE_ROW_COUNT = 20;

export interface Column {
  /** Accepted header texts, in order of preference. Messages use the first. */
  headers: [string, ...string[]];
  isOptional?: boolean;
}

export type Columns = Record<string, Column>;

export interface Header {
  /** By the keys of `Columns`. An absent optional column has index -1. */
  columnIndexes: [field: string, index: number][];
  cells: string[];
}

function toHeaderKey(text: string): string {
  return toNameKey(text).replaceAll('_', '');
}

function findColumnIndex({ headers }: Column, cells: string[]): number {
  const cellKeys = cells.map(toHeaderKey);
  const indexes = headers.map((header) => cellKeys.indexOf(toHeaderKey(header)));
  return indexes.find((index) => index >= 0) ?? -1;
}

function findMissingColumns(columns: Columns, cells: string[]): Column[] {
  return Object.values(columns).filter(
    (column) => !column.isOptional && findColumnIndex(column, cells) < 0,
  );
}

function createHeaderError(columns: Columns, rows: CsvRow[]): Error {
  const countMissing = ({ cells }: CsvRow): number => findMissingColumns(columns, cells).length;
  const [closestRow] = rows.toSorted((left, right) => countMissing(left) - countMissing(right));
  if (!closestRow) return new Error('The file is empty.');

  const missingColumns = findMissingColumns(columns, closestRow.cells);
  if (missingColumns.length === findMissingColumns(columns, []).length) {
    const names = missingColumns.map(({ headers }) => headers[0]).join(', ');
    return new Error(
      `The file has no header row with the columns ${names}. If it does have one: ${ENCODING_HINT} ` +
        'If commas do not separate its columns, pass --delimiter.',
    );
  }
  const descriptions = missingColumns.map(({ headers }) => headers.join(' / ')).join('; ');
  return new Error(`The header on line ${closestRow.lineNumber} lacks a column: ${descriptions}`);
}

/** Consumes `rows` up to and including the first row that names every required column. */
export async function readHeader(rows: AsyncIterator<CsvRow>, columns: Columns): Promise<Header> {
  const titleRows: CsvRow[] = [];
  while (titleRows.length <= MAX_TITLE_ROW_COUNT) {
    const { done, value: row } = await rows.next();
    if (done) break;
    if (findMissingColumns(columns, row.cells).length === 0) {
      const columnIndexes = Object.entries(columns).map(([field, column]): [string, number] => [
        field,
        findColumnIndex(column, row.cells),
      ]);
      return { columnIndexes, cells: row.cells };
    }
    titleRows.push(row);
  }
  throw createHeaderError(columns, titleRows);
}
