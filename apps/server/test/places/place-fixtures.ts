import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Coordinates } from '@takeout/domain/geo/coordinates';
import type { Place, PlaceSuggestion } from '@takeout/domain/places/place';
import { onTestFinished } from 'vitest';
import type { TestClient } from '../support/test-client';

export const TOKYO = { lat: 35.681, lng: 139.767 };
export const HIROSHIMA = { lat: 34.398, lng: 132.475 };

export const TOWNS_FILE = path.join(import.meta.dirname, 'towns.csv');

const PLACES_HEADER = '名称,名称_カナ,住所,緯度,経度';

/** Writes a file that is removed when the current test finishes. */
export async function writeTemporaryFile(fileName: string, content: string | Uint8Array) {
  const directory = await mkdtemp(path.join(tmpdir(), 'takeout-import-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return filePath;
}

export function writePlacesFile(rows: string[], fileName = 'places.csv') {
  return writeTemporaryFile(fileName, [PLACES_HEADER, ...rows].join('\n'));
}

function toQuery(point?: Coordinates): Record<string, string> {
  return point ? { lat: String(point.lat), lng: String(point.lng) } : {};
}

export async function searchPlaces(client: TestClient, q: string, origin?: Coordinates) {
  const response = await client.get('/places/search', { q, ...toQuery(origin) });
  return response.json<{ items: Place[] }>().items;
}

/** The results as addresses, such as 東京都渋谷区渋谷駅. */
export async function searchFullNames(client: TestClient, q: string, origin?: Coordinates) {
  return (await searchPlaces(client, q, origin)).map(({ city, name }) => city + name);
}

export async function suggestPlaces(client: TestClient, q: string, origin?: Coordinates) {
  const response = await client.get('/places/suggest', { q, ...toQuery(origin) });
  return response.json<{ items: PlaceSuggestion[] }>().items;
}

export async function suggestNames(client: TestClient, q: string, origin?: Coordinates) {
  return (await suggestPlaces(client, q, origin)).map(({ name }) => name);
}

export async function lookUpAddress(client: TestClient, point: Coordinates) {
  return (await client.get('/places/reverse', toQuery(point))).json().address;
}
