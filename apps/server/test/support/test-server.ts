import { randomUUID } from 'node:crypto';
import { loadDevConfig } from '../../dev/dev-config';
import { buildServer } from '../../src/build-server';
import type { Config } from '../../src/config';
import { findOrCreateUser } from '../../src/features/account/user-queries';
import { createSession } from '../../src/features/auth/sessions';
import type { LoggerOptions } from '../../src/http/logging';
import type { Mailer } from '../../src/mail/mailer';
import { createFakeClock } from './fake-clock';
import { createFakeMailer } from './fake-mailer';
import { createTestClient } from './test-client';
import { createTestDatabase } from './test-database';

export interface TestServerOptions {
  now?: Date;
  config?: Partial<Config>;
  /** Replaces the fake mailer. */
  mailer?: Mailer;
  /** By default only the cause of a 500 is printed. */
  logger?: LoggerOptions;
}

function buildTestConfig(overrides: Partial<Config> = {}): Config {
  return {
    ...loadDevConfig(),
    publicUrl: 'https://takeout.example',
    supportEmail: 'support@takeout.example',
    host: '127.0.0.1',
    port: 0,
    trustProxy: undefined,
    rateLimitPerMinute: 1_000_000,
    ...overrides,
  };
}

/** The real server on a throwaway database, with a fake clock and mailer. The caller closes it. */
export async function createTestServer(options: TestServerOptions = {}) {
  const { database, url, drop } = await createTestDatabase();
  const clock = createFakeClock(options.now);
  const mailer = createFakeMailer();
  const config = buildTestConfig({ databaseUrl: url, ...options.config });
  const dependencies = { database, clock, config, mailer: options.mailer ?? mailer };
  const server = buildServer(dependencies, options.logger ?? { level: 'error' });

  /** Starts a session without a mail. Its access token expires by the fake clock, like any other. */
  async function signIn(email = `${randomUUID()}@example.com`) {
    const user = await findOrCreateUser(database, email, clock.now());
    const tokens = await createSession(database, user.id, clock.now());
    return { ...createTestClient(server, tokens.accessToken), ...tokens, user };
  }

  return {
    server,
    dependencies,
    database,
    clock,
    mailer,
    config,
    guest: createTestClient(server),
    signIn,
    /** Listens on loopback and returns the origin. */
    listen: () => server.listen({ host: config.host, port: config.port }),
    async close() {
      await server.close();
      await drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
export type SignedInClient = Awaited<ReturnType<TestServer['signIn']>>;
