import { randomUUID } from 'node:crypto';
import { SHIBUYA } from '@takeout/domain/test/factories';
import { addDays, getJapanDate } from '@takeout/domain/time/japan-time';
import { afterAll, expect, it } from 'vitest';
import { getWrongCode } from '../auth/sign-in-requests';
import { extractCode } from '../support/fake-mailer';
import {
  createHttpClient,
  createSystemClockSession,
  type HttpClient,
} from '../support/http-client';
import { startServerProcess } from '../support/server-process';
import { startSmtpInbox } from '../support/smtp-inbox';
import { createTestDatabase } from '../support/test-database';

const inbox = await startSmtpInbox();
const { database, url, drop } = await createTestDatabase({ isMigrated: false });
const settings = { DATABASE_URL: url, SMTP_URL: inbox.smtpUrl };
const [first, second] = await Promise.all([
  startServerProcess(settings),
  startServerProcess(settings),
]);

afterAll(async () => {
  await Promise.all([first.stop(), second.stop(), inbox.close()]);
  await drop();
});

/** Sends five concurrent requests to each process, and returns the sorted statuses. */
async function sendToBoth(
  send: (sendRequest: HttpClient) => Promise<Response>,
  accessToken?: string,
) {
  const origins = [first, second].flatMap(({ origin }) => Array<string>(5).fill(origin));
  const responses = await Promise.all(
    origins.map((origin) => send(createHttpClient(origin, accessToken))),
  );
  return responses.map(({ status }) => status).sort();
}

function listMails(email: string) {
  return inbox.mails.filter(({ recipients }) => recipients.includes(email));
}

async function receiveCode(email: string) {
  await createHttpClient(first.origin)('POST', '/auth/code', { email });
  return extractCode(listMails(email)[0]?.text ?? '');
}

it('starts both processes at once on an empty database', async () => {
  const statuses = await sendToBoth((sendRequest) => sendRequest('GET', '/health'));

  expect(statuses).toEqual(Array(10).fill(200));
});

it('sends one mail for concurrent code requests', async () => {
  const email = 'one-mail@example.com';

  await sendToBoth((sendRequest) => sendRequest('POST', '/auth/code', { email }));

  expect(listMails(email)).toHaveLength(1);
});

it('accepts a code once', async () => {
  const email = 'single-use@example.com';
  const code = await receiveCode(email);

  const statuses = await sendToBoth((sendRequest) =>
    sendRequest('POST', '/auth/verify', { email, code }),
  );

  expect(statuses).toEqual([200, ...Array(9).fill(400)]);
});

it('allows five attempts per code in total', async () => {
  const email = 'attempts@example.com';
  const code = getWrongCode(await receiveCode(email));

  const statuses = await sendToBoth((sendRequest) =>
    sendRequest('POST', '/auth/verify', { email, code }),
  );

  expect(statuses).toEqual([...Array(5).fill(400), ...Array(5).fill(429)]);
});

it('accepts one of several overlapping stops', async () => {
  const { accessToken } = await createSystemClockSession(database);
  const truckPath = `/listings/${randomUUID()}`;
  await createHttpClient(first.origin, accessToken)('POST', truckPath, {
    name: 'Taco Van',
    type: 'truck',
  });
  const date = addDays(getJapanDate(new Date()), 2);
  const stop = { ...SHIBUYA, date, start: '11:00', end: '14:00', placeName: 'Station square' };

  const statuses = await sendToBoth(
    (sendRequest) => sendRequest('PUT', `${truckPath}/stops/${randomUUID()}`, stop),
    accessToken,
  );

  expect(statuses).toEqual([200, ...Array(9).fill(409)]);
});

it('reads in one process what the other has just written', async () => {
  const { accessToken } = await createSystemClockSession(database);
  const sendToWriter = createHttpClient(first.origin, accessToken);
  const sendToReader = createHttpClient(second.origin);
  const shopPath = `/listings/${randomUUID()}`;
  const nearbyPath = `/listings?lat=${SHIBUYA.lat}&lng=${SHIBUYA.lng}`;
  await sendToWriter('POST', shopPath, {
    ...SHIBUYA,
    name: 'Old',
    type: 'shop',
    category: 'bento',
  });
  await sendToWriter('PUT', `${shopPath}/menu/${randomUUID()}`, { name: 'Bento', priceYen: 500 });

  for (const name of ['First name', 'Second name']) {
    await sendToWriter('PATCH', shopPath, { name, status: 'published' });

    expect(await (await sendToReader('GET', nearbyPath)).json()).toMatchObject({
      items: [{ name }],
    });
  }
});
