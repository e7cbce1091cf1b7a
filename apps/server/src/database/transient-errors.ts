import pg from 'pg';

/** SQLSTATE prefixes: connection, rollback such as a deadlock, resources, shutdown or timeout. */
const TRANSIENT_SQL_STATE = /^(08|40|53|57)/;

const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

/** pg raises these as plain errors, with no code. */
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** Whether the query failed because the database is down or overloaded, so that a retry can help. */
export function isTransientDatabaseError(error: NodeJS.ErrnoException): boolean {
  const code = error.code ?? '';
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQL_STATE.test(code);
  return NETWORK_ERROR_CODES.has(code) || CONNECTION_ERROR_MESSAGE.test(error.message);
}
