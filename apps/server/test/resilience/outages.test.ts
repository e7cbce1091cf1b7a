import { buildShop } from '@takeout/domain/test/factories';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { buildServer } from '../../src/build-server';
import { connectDatabase, withDatabase } from '../../src/database/database';
import { createSmtpMailer } from '../../src/mail/smtp-mailer';
import { prepareDatabase } from '../../src/prepare-database';
import { requestCode } from '../auth/sign-in-requests';
import { getClosedPort } from '../support/closed-port';
import { addOwnedListings, getNearby } from '../support/listing-fixtures';
import { setUpTestServer } from '../support/set-up-test-server';
import { createTestClient } from '../support/test-client';

async function getUnreachableDatabaseUrl() {
  return `postgres://postgres@127.0.0.1:${await getClosedPort()}/takeout`;
}

it('names DATABASE_URL when the database is unreachable at start', async () => {
  await expect(prepareDatabase(await getUnreachableDatabaseUrl())).rejects.toThrow('DATABASE_URL');
});

it('answers 503, and not 401, while the database is unreachable', async () => {
  const { dependencies, signIn } = await setUpTestServer();
  const { accessToken } = await signIn();
  const database = connectDatabase(await getUnreachableDatabaseUrl());
  onTestFinished(() => database.destroy());
  const diner = createTestClient(buildServer({ ...dependencies, database }), accessToken);

  const response = await diner.get('/me');

  expect([response.statusCode, response.json().error.code]).toEqual([503, 'service_unavailable']);
});

it('recovers after the database ends its connections', async () => {
  const { guest, config } = await setUpTestServer();
  await guest.get('/health');

  await withDatabase(config.databaseUrl, (database) =>
    sql`
      SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
      WHERE datname = current_database() AND pid <> pg_backend_pid()
    `.execute(database),
  );

  await expect.poll(async () => (await guest.get('/health')).statusCode).toBe(200);
});

it('fails only sign-in while the mail server is down', async () => {
  const smtpUrl = `smtp://127.0.0.1:${await getClosedPort()}`;
  const mailer = createSmtpMailer({ smtpUrl, mailFrom: 'no-reply@takeout.example' });
  const testServer = await setUpTestServer({ mailer });
  const shop = buildShop();
  const owner = await addOwnedListings(testServer, [shop]);

  const responses = [
    await requestCode(testServer),
    await getNearby(testServer.guest),
    await owner.post('/auth/refresh', { refreshToken: owner.refreshToken }),
    await owner.patch(`/listings/${shop.id}`, { name: 'Renamed' }),
  ];

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([503, 200, 200, 200]);
});
