import { sql, type Insertable } from 'kysely';
import type { Queryable } from './database';
import type { Tables } from './tables';

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/**
 * Inserts rows that all have the same keys. They travel as one JSON parameter, which is faster
 * than VALUES and is not subject to the limit of 65,535 parameters.
 */
export async function insertRows<Table extends keyof Tables, Row extends Insertable<Tables[Table]>>(
  database: Queryable,
  table: Table,
  rows: Row[],
): Promise<void> {
  if (!rows[0]) return;
  const keys = Object.keys(rows[0]).map((key) => ({ key, column: toSnakeCase(key) }));
  const records = rows.map((row) => {
    const record: Record<string, unknown> = {};
    for (const { key, column } of keys) record[column] = row[key as keyof Row];
    return record;
  });
  const columns = sql.join(keys.map(({ key }) => sql.ref(key)));
  await sql`
    INSERT INTO ${sql.table(table)} (${columns})
    SELECT ${columns}
    FROM json_populate_recordset(NULL::${sql.table(table)}, ${JSON.stringify(records)})
  `.execute(database);
}
