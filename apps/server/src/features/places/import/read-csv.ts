import { createReadStream } from 'node:fs';
import { Duplex, pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { parse, type Info } from 'csv-parse';

export interface CsvFile {
  /** A path that ends in ".gz" is decompressed. */
  filePath: string;
  /** A label of the WHATWG Encoding Standard, such as "utf-8" or "shift_jis". */
  encoding: string;
  delimiter: string;
}

export interface CsvRow {
  cells: string[];
  lineNumber: number;
}

/** What csv-parse yields with its `info` option. */
interface ParsedRecord {
  record: string[];
  info: Info;
}

const MAX_ROW_BYTE_COUNT = 1_000_000;

export const ENCODING_HINT =
  'Pass its encoding with --encoding: shift_jis for a CSV saved by Japanese Excel, otherwise utf-8.';

function createDecoder(encoding: string): Duplex {
  const decoder = new TextDecoder(encoding, { fatal: true });
  return Duplex.from(async function* decodeChunks(chunks: AsyncIterable<Buffer>) {
    for await (const chunk of chunks) yield decoder.decode(chunk, { stream: true });
    yield decoder.decode();
  });
}

function describeReadError(error: unknown, encoding: string): string {
  const { code, message } = error as NodeJS.ErrnoException;
  return code === 'ERR_ENCODING_INVALID_ENCODED_DATA'
    ? `The file is not ${encoding} text. ${ENCODING_HINT}`
    : message;
}

/** Streams the rows that have any content. Cells are trimmed. */
export async function* readCsvRows(file: CsvFile): AsyncGenerator<CsvRow> {
  const { filePath, encoding, delimiter } = file;
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    info: true,
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: MAX_ROW_BYTE_COUNT,
  });
  try {
    const decoder = createDecoder(encoding);
    const decompressors = filePath.endsWith('.gz') ? [createGunzip()] : [];
    // A failure of any stage destroys the parser, which the loop then throws.
    pipeline([createReadStream(filePath), ...decompressors, decoder, parser], () => undefined);
    for await (const { record, info } of parser as AsyncIterable<ParsedRecord>) {
      const cells = record.map((cell) => cell.trim());
      if (cells.some((cell) => cell !== '')) yield { cells, lineNumber: info.lines };
    }
  } catch (error) {
    throw new Error(`Cannot read ${filePath}: ${describeReadError(error, encoding)}`, {
      cause: error,
    });
  }
}
