import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

const CONNECTION_TIMEOUT_MS = 30_000;
const MAX_CONNECTION_COUNT = 10;

// By default pg parses a `date` as midnight in the time zone of the process.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);

/** The database or one of its transactions. Query functions take it as their first parameter. */
export type Queryable = Kysely<Tables>;

/** Kysely, plus its pool for what Kysely lacks: prepared statements. */
export class Database extends Kysely<Tables> {
  readonly pool: pg.Pool;

  constructor(pool: pg.Pool) {
    super({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
    this.pool = pool;
  }

  /** Kysely ends the pool only if it has run a query itself. */
  override destroy(): Promise<void> {
    return this.pool.end();
  }
}

/** Connects on the first query. Statements have no time limit unless `poolConfig` sets one. */
export function connectDatabase(databaseUrl: string, poolConfig: pg.PoolConfig = {}): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    max: MAX_CONNECTION_COUNT,
    keepAlive: true,
    ...poolConfig,
  });
  // An 'error' event with no listener ends the process. The pool replaces a lost connection,
  // and a query that was using it rejects.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new Database(pool);
}

export async function withDatabase<Result>(
  databaseUrl: string,
  callback: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = connectDatabase(databaseUrl);
  try {
    return await callback(database);
  } finally {
    await database.destroy();
  }
}
