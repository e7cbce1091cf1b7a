import type { Database } from '../../src/database/database';

/** The names of the tables in which any row contains `text`, as text or as bytes. */
export async function findTablesContaining({ pool }: Database, text: string) {
  const { rows: tables } = await pool.query<{ tablename: string }>(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename",
  );
  const tableNames = [];
  for (const { tablename } of tables) {
    const { rowCount } = await pool.query(
      `SELECT FROM ${tablename} AS entry
       WHERE strpos(entry::text, $1) > 0 OR strpos(entry::text, $2) > 0`,
      [text, Buffer.from(text).toString('hex')],
    );
    if (rowCount) tableNames.push(tablename);
  }
  return tableNames;
}
