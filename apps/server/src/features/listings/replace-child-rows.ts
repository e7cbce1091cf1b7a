import { sql } from 'kysely';
import type { Queryable } from '../../database/database';
import { toRecordSet } from '../../database/insert-rows';
import type { Tables } from '../../database/tables';

type ChildTable = {
  [Table in keyof Tables]: Tables[Table] extends { listingId: string } ? Table : never;
}[keyof Tables];

/**
 * Makes `rows` the rows of a locked listing in `table`. It leaves the equal rows alone, which spares
 * their indexes. Rows are compared as text, in which two null columns are equal.
 */
export async function replaceChildRows<Table extends ChildTable>(
  transaction: Queryable,
  table: Table,
  listingId: string,
  rows: Tables[Table][],
): Promise<void> {
  const storedRows = sql`${sql.table(table)} AS stored WHERE listing_id = ${listingId}`;
  const nextRows = sql`${toRecordSet(table, rows)} AS next_row`;
  await sql`
    DELETE FROM ${storedRows} AND stored::text NOT IN (SELECT next_row::text FROM ${nextRows})
  `.execute(transaction);
  await sql`
    INSERT INTO ${sql.table(table)}
    SELECT * FROM ${nextRows} WHERE next_row::text NOT IN (SELECT stored::text FROM ${storedRows})
  `.execute(transaction);
}
