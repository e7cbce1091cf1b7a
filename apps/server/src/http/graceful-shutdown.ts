import type { FastifyInstance } from 'fastify';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Refuses new connections and waits for the requests in progress, for at most `timeoutMs`. */
export async function closeGracefully(
  server: FastifyInstance,
  timeoutMs = SHUTDOWN_TIMEOUT_MS,
): Promise<void> {
  // Node closes idle keep-alive connections once, and misses those that become idle afterwards.
  const idleTimer = setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.server.closeAllConnections(), timeoutMs);
  await server.close();
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

export function closeOnSignal(server: FastifyInstance): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      server.log.info({ signal }, 'Shutting down');
      void closeGracefully(server);
    });
  }
}
