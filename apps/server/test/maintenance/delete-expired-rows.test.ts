import { buildTruck } from '@takeout/domain/test/factories';
import { DAY_MS, MINUTE_MS } from '@takeout/domain/time/japan-time';
import { expect, it } from 'vitest';
import { deleteExpiredRows } from '../../src/features/maintenance/delete-expired-rows';
import { getWrongCode, receiveCode, verifyCode } from '../auth/sign-in-requests';
import { setUpListings } from '../support/set-up-listings';

it.each([
  ['accessTokens', 14 * MINUTE_MS, 15 * MINUTE_MS],
  ['signInCodes', 59 * MINUTE_MS, 60 * MINUTE_MS],
  ['signInFailures', DAY_MS - MINUTE_MS, DAY_MS],
  ['stops', 35 * DAY_MS, 36 * DAY_MS],
  ['sessions', 179 * DAY_MS, 180 * DAY_MS],
] as const)(
  'deletes a row of %s when it expires, and no sooner',
  async (table, validAgeMs, expiredAgeMs) => {
    const testServer = await setUpListings(buildTruck());
    const { database, clock } = testServer;
    await verifyCode(testServer, getWrongCode(await receiveCode(testServer)));

    const rowCounts = [];
    for (const ageMs of [validAgeMs, expiredAgeMs]) {
      await deleteExpiredRows(database, new Date(clock.now().getTime() + ageMs));
      rowCounts.push((await database.selectFrom(table).selectAll().execute()).length);
    }

    expect(rowCounts).toEqual([1, 0]);
  },
);
