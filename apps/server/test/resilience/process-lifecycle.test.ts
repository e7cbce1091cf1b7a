import { expect, it, onTestFinished } from 'vitest';
import { getClosedPort } from '../support/closed-port';
import { createSystemClockSession } from '../support/http-client';
import { startServerProcess } from '../support/server-process';
import { createTestDatabase } from '../support/test-database';

async function setUpDatabase() {
  const testDatabase = await createTestDatabase();
  onTestFinished(testDatabase.drop);
  return testDatabase;
}

async function setUpProcess(databaseUrl: string) {
  const smtpUrl = `smtp://127.0.0.1:${await getClosedPort()}`;
  const serverProcess = await startServerProcess({ DATABASE_URL: databaseUrl, SMTP_URL: smtpUrl });
  onTestFinished(async () => void (await serverProcess.stop()));
  return serverProcess;
}

it('exits with code 0 on SIGTERM', async () => {
  const { origin, stop } = await setUpProcess((await setUpDatabase()).url);
  await fetch(`${origin}/health`);

  expect(await stop('SIGTERM')).toBe(0);
});

it('deletes expired rows when it starts', async () => {
  const { database, url } = await setUpDatabase();
  await createSystemClockSession(database);
  await database
    .updateTable('sessions')
    .set({ expiresAt: new Date(0) })
    .execute();

  await setUpProcess(url);

  await expect.poll(() => database.selectFrom('sessions').select('id').execute()).toEqual([]);
});
