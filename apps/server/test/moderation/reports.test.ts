import { randomUUID } from 'node:crypto';
import { buildShop } from '@takeout/domain/test/factories';
import { DAY_MS } from '@takeout/domain/time/japan-time';
import { expect, it } from 'vitest';
import { MAX_REPORTS_PER_HOUR } from '../../src/features/moderation/report-routes';
import { runAdminCommand } from '../support/run-admin-command';
import { setUpListings } from '../support/set-up-listings';

const shop = buildShop({ name: 'Corner Bento' });
const REPORT_URL = `/listings/${shop.id}/reports/${randomUUID()}`;

it("lists a guest's report with the ids that the other commands take", async () => {
  const testServer = await setUpListings(shop);

  await testServer.guest.put(REPORT_URL, { reason: 'closed_down', comment: 'Gone\nsince May' });

  expect((await runAdminCommand(testServer, 'list-reports')).split('\n')).toEqual([
    '2027-01-12 12:00 JST  closed_down',
    `  listing  ${shop.id} "Corner Bento"`,
    `  owner    ${testServer.owner.user.id}`,
    '  comment  "Gone\\nsince May"',
    'Reports in the last 30 days: 1',
  ]);
});

it('stores a repeated report once', async () => {
  const testServer = await setUpListings(shop);
  await testServer.guest.put(REPORT_URL, { reason: 'other' });

  const response = await testServer.guest.put(REPORT_URL, { reason: 'other' });

  expect(response.statusCode).toBe(204);
  expect(await runAdminCommand(testServer, 'list-reports')).toMatch(/: 1$/);
});

it('omits the reports from before --days', async () => {
  const testServer = await setUpListings(shop);
  await testServer.guest.put(REPORT_URL, { reason: 'other' });
  testServer.clock.advance(8 * DAY_MS);

  const output = await runAdminCommand(testServer, 'list-reports', '--days', '7');

  expect(output).toBe('Reports in the last 7 days: 0');
});

it('names the field of an unknown reason', async () => {
  const { guest } = await setUpListings(shop);

  const response = await guest.put(REPORT_URL, { reason: 'spam' });

  expect(response.json().error.fields).toEqual({ reason: 'required' });
});

it('refuses a report of a hidden listing', async () => {
  const { guest } = await setUpListings({ ...shop, status: 'hidden' });

  const response = await guest.put(REPORT_URL, { reason: 'other' });

  expect(response.json().error.code).toBe('listing_not_found');
});

it.each([
  ['the same IP', '192.0.2.1', 429],
  ['another IP', '192.0.2.2', 204],
])('after 30 reports answers one from %s (%s) with %i', async (_, ip, expectedStatus) => {
  const { guest } = await setUpListings(shop);
  const sendReport = (remoteAddress) =>
    guest.sendRequest({
      method: 'PUT',
      url: `/listings/${shop.id}/reports/${randomUUID()}`,
      payload: { reason: 'other' },
      remoteAddress,
    });
  for (let index = 0; index < MAX_REPORTS_PER_HOUR; index++) await sendReport('192.0.2.1');

  const response = await sendReport(ip);

  expect(response.statusCode).toBe(expectedStatus);
});
