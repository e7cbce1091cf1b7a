import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { Queryable } from './database';
import type { Tables } from './tables';

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/**
 * An expression that yields `rows`, which all have the same keys, with the row type of `table`. They
 * travel as one JSON parameter, which is faster than VALUES and has no limit of 65,535 parameters.
 */
export function toRecordSet<Row extends object>(
  table: keyof Tables,
  rows: Row[],
): RawBuilder<unknown> {
  const keys = Object.keys(rows[0] ?? {}).map((key) => ({ key, column: toSnakeCase(key) }));
  const records = rows.map((row) => {
    const record: Record<string, unknown> = {};
    for (const { key, column } of keys) record[column] = row[key as keyof Row];
    return record;
  });
  return sql`json_populate_recordset(NULL::${sql.table(table)}, ${JSON.stringify(records)})`;
}

export async function insertRows<Table extends keyof Tables>(
  database: Queryable,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  if (!rows[0]) return;
  const columns = sql.join(Object.keys(rows[0]).map((key) => sql.ref(key)));
  await sql`
    INSERT INTO ${sql.table(table)} (${columns}) SELECT ${columns} FROM ${toRecordSet(table, rows)}
  `.execute(database);
}
