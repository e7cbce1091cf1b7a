import { MINUTE_MS } from '@takeout/domain/time/japan-time';
import type { FastifyInstance } from 'fastify';
import { withDatabase } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import { deleteExpiredRows } from './delete-expired-rows';

const CLEANUP_INTERVAL_MS = 60 * MINUTE_MS;

/** Deletes expired rows when the server starts to listen, and then every hour until it closes. */
export function scheduleCleanup(server: FastifyInstance, { clock, config }: Dependencies): void {
  let timer: NodeJS.Timeout | undefined;

  /** Uses connections of its own, because the statement timeout of the API would cancel it. */
  function startCleanup(): void {
    withDatabase(config.databaseUrl, (database) => deleteExpiredRows(database, clock.now())).catch(
      (error: unknown) => server.log.warn({ err: error }, 'Deleting expired rows failed'),
    );
  }

  server.addHook('onListen', async () => {
    startCleanup();
    timer = setInterval(startCleanup, CLEANUP_INTERVAL_MS);
  });
  server.addHook('onClose', async () => clearInterval(timer));
}
