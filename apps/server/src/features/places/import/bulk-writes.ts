import { Readable } from 'node:stream';
import { sql } from 'kysely';
import type { Queryable } from '../../../database/database';
import type { PlaceTables } from '../../../database/tables/place-tables';

const BATCH_SIZE = 5000;

/**
 * Runs `write` in one transaction, so that searches see the previous rows until it has succeeded.
 * A second import of the same tables waits for it.
 */
export async function rewriteTables(
  database: Queryable,
  tableNames: (keyof PlaceTables)[],
  write: (transaction: Queryable) => Promise<void>,
): Promise<void> {
  const tables = sql.join(tableNames.map((tableName) => sql.table(tableName)));
  await database.transaction().execute(async (transaction) => {
    await sql`LOCK TABLE ${tables} IN EXCLUSIVE MODE`.execute(transaction);
    await write(transaction);
  });
  // Index-only scans need a current visibility map, and the planner needs the new row counts.
  await sql`VACUUM ANALYZE ${tables}`.execute(database);
}

async function* groupItems<Item, Row>(
  items: AsyncIterable<Item>,
  toRow: (item: Item) => Row,
): AsyncGenerator<Row[]> {
  const batch: Row[] = [];
  for await (const item of items) {
    batch.push(toRow(item));
    if (batch.length === BATCH_SIZE) yield batch.splice(0);
  }
  yield batch;
}

/** The stream reads ahead, so the next batch is prepared while the database writes this one. */
export function mapInBatches<Item, Row>(
  items: AsyncIterable<Item>,
  toRow: (item: Item) => Row,
): AsyncIterable<Row[]> {
  return Readable.from(groupItems(items, toRow), { highWaterMark: 2 });
}
