import pg from 'pg';
import { createConnectionError } from '../src/setup-error';

const CONNECTION_TIMEOUT_MS = 10_000;

/** The URL of another database on the same PostgreSQL server. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Connects to the `postgres` database of the server, from which others are created and dropped. */
export async function withMaintenanceClient<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw createConnectionError(databaseUrl, error);
  });
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(client: pg.Client, databaseName: string): Promise<boolean> {
  const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  return rowCount === 1;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await withMaintenanceClient(databaseUrl, async (client) => {
    if (await hasDatabase(client, databaseName)) return;
    await client.query(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  });
}
