import { buildShop } from '@takeout/domain/test/factories';
import { expect, it } from 'vitest';
import { deleteUser } from '../../src/features/account/user-queries';
import { receiveCode, verifyCode } from '../auth/sign-in-requests';
import { listNearbyNames } from '../support/listing-fixtures';
import { runAdminCommand } from '../support/run-admin-command';
import { setUpListings } from '../support/set-up-listings';
import { findTablesContaining } from '../support/table-contents';
import type { TestServer } from '../support/test-server';

async function setUpBannedOwner(identifier: 'id' | 'email' = 'id') {
  const testServer = await setUpListings(buildShop(), buildShop());
  await runAdminCommand(testServer, 'ban-user', testServer.owner.user[identifier]);
  return testServer;
}

async function signInByMail(testServer: TestServer, email: string) {
  return verifyCode(testServer, await receiveCode(testServer, { email }), { email });
}

it.each(['id', 'email'] as const)(
  'suspends the listings of a user banned by %s',
  async (identifier) => {
    const { guest } = await setUpBannedOwner(identifier);

    expect(await listNearbyNames(guest)).toEqual([]);
  },
);

it('revokes the sessions of a banned user', async () => {
  const { owner } = await setUpBannedOwner();

  const response = await owner.post('/auth/refresh', { refreshToken: owner.refreshToken });

  expect(response.statusCode).toBe(401);
});

it("keeps other users' sessions", async () => {
  const testServer = await setUpListings();
  const diner = await testServer.signIn();

  await runAdminCommand(testServer, 'ban-user', testServer.owner.user.id);

  expect((await diner.get('/me')).statusCode).toBe(200);
});

it('refuses the sign-in of a banned address', async () => {
  const testServer = await setUpBannedOwner();

  const response = await signInByMail(testServer, testServer.owner.user.email);

  expect(response.json().error.code).toBe('account_banned');
});

it('keeps the ban, but not the address, after the account is deleted', async () => {
  const testServer = await setUpBannedOwner();
  const { id, email } = testServer.owner.user;
  await deleteUser(testServer.database, id);

  const response = await signInByMail(testServer, email);

  expect(response.json().error.code).toBe('account_banned');
  expect(await findTablesContaining(testServer.database, email)).toEqual([]);
});

it('lets an unbanned address sign in', async () => {
  const testServer = await setUpBannedOwner();
  const { email } = testServer.owner.user;

  await runAdminCommand(testServer, 'unban-user', email);

  expect((await signInByMail(testServer, email)).statusCode).toBe(200);
});

it.each([
  ['ban-user', 'No user has the id or address unknown@example.com'],
  ['unban-user', 'The address unknown@example.com is not banned'],
])('names the unknown address given to %s', async (commandName, expectedMessage) => {
  const command = runAdminCommand(await setUpListings(), commandName, 'unknown@example.com');

  await expect(command).rejects.toThrow(expectedMessage);
});
