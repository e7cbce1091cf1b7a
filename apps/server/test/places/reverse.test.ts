import { SHIBUYA } from '@takeout/domain/test/factories';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { getGazetteer } from '../../src/features/places/gazetteer/gazetteer';
import { runAdminCommand } from '../support/run-admin-command';
import { createTestServer, type TestServer } from '../support/test-server';
import { HIROSHIMA, lookUpAddress, searchFullNames, TOWNS_FILE } from './place-fixtures';

let testServer: TestServer;

beforeAll(async () => {
  testServer = await createTestServer();
  await runAdminCommand(testServer, 'import-towns', TOWNS_FILE);
});

afterAll(() => testServer.close());

describe('GET /places/reverse', () => {
  it('names the nearest town', async () => {
    expect(await lookUpAddress(testServer.guest, SHIBUYA)).toBe('東京都渋谷区渋谷二丁目');
  });

  it('names a chome rather than the centre of its town', async () => {
    const address = await lookUpAddress(testServer.guest, { lat: 35.6648, lng: 139.6982 });

    expect(address).toBe('東京都渋谷区神南一丁目');
  });

  it('names the municipality where no town was imported', async () => {
    expect(await lookUpAddress(testServer.guest, HIROSHIMA)).toBe('広島県広島市南区');
  });

  it('answers null far from any place', async () => {
    expect(await lookUpAddress(testServer.guest, { lat: 30, lng: 150 })).toBeNull();
  });

  it('refuses a request without a longitude', async () => {
    const response = await testServer.guest.get('/places/reverse', { lat: '35' });

    expect(response.statusCode).toBe(400);
    expect(response.json().error.fields).toHaveProperty('lng');
  });

  it('returns only names that a search puts first', async () => {
    const towns = await testServer.database.selectFrom('towns').select(['lat', 'lng']).execute();
    const point = fc.oneof(fc.constantFrom(...towns), fc.constantFrom(...getGazetteer().entries));

    await fc.assert(
      fc.asyncProperty(point, async ({ lat, lng }) => {
        const address = await lookUpAddress(testServer.guest, { lat, lng });
        const [first] = await searchFullNames(testServer.guest, address);
        expect(first).toBe(address);
      }),
    );
  });
});
