import type pg from 'pg';

/**
 * Closes a connection that stays checked out of `pool` for `timeoutMs`, which rejects its query.
 * pg's `query_timeout` would return the connection to the pool instead, where a late BEGIN leaves
 * the writes of later requests uncommitted.
 */
export function limitConnectionUse(pool: pg.Pool, timeoutMs: number): void {
  const timers = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on('acquire', (client) => {
    const timer = setTimeout(() => void client.end(), timeoutMs);
    timers.set(client, timer);
  });
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
}
