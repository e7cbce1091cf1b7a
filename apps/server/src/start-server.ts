import { systemClock } from '@takeout/domain/time/clock';
import type { FastifyInstance } from 'fastify';
import { buildServer } from './build-server';
import type { Config } from './config';
import { limitConnectionUse } from './database/connection-timeout';
import { connectDatabase } from './database/database';
import { scheduleCleanup } from './features/maintenance/schedule-cleanup';
import { closeOnSignal } from './http/graceful-shutdown';
import type { LoggerOptions } from './http/logging';
import { createSmtpMailer } from './mail/smtp-mailer';
import { prepareDatabase } from './prepare-database';
import { SetupError } from './setup-error';

const API_POOL_CONFIG = {
  connectionTimeoutMillis: 3000,
  statement_timeout: 5000,
  // Frees the locks of a server process that has stopped answering.
  idle_in_transaction_session_timeout: 30_000,
  // A connection keeps its prepared statements between bursts of requests.
  idleTimeoutMillis: 300_000,
};
/** For a database that has stopped answering. Under the app's 8 s request timeout. */
const CONNECTION_USE_TIMEOUT_MS = 6000;

/** Prepares the database and builds the server with its real dependencies. */
export async function createServer(
  config: Config,
  logger: LoggerOptions,
): Promise<FastifyInstance> {
  await prepareDatabase(config.databaseUrl);
  const database = connectDatabase(config.databaseUrl, API_POOL_CONFIG);
  limitConnectionUse(database.pool, CONNECTION_USE_TIMEOUT_MS);
  const dependencies = { database, mailer: createSmtpMailer(config), clock: systemClock, config };
  const server = buildServer(dependencies, logger);
  scheduleCleanup(server, dependencies);
  server.addHook('onClose', () => database.destroy());
  return server;
}

/** Listens until the process receives SIGINT or SIGTERM. */
export async function startServer(server: FastifyInstance, { host, port }: Config): Promise<void> {
  await server.ready();
  await server.listen({ host, port }).catch((error: Error) => {
    throw new SetupError(`Cannot listen on HOST ${host} and PORT ${port}: ${error.message}`);
  });
  closeOnSignal(server);
}
