import { createReadStream } from 'node:fs';
import { createGunzip } from 'node:zlib';
import { isInJapan } from '@takeout/domain/geo/coordinates';
import { parse } from 'csv-parse';
import type { SourcePlace } from './synthetic-listings';

export async function readSourcePlaces(filePath: string): Promise<SourcePlace[]> {
  const places: SourcePlace[] = [];
  const rows = createReadStream(filePath)
    .pipe(createGunzip())
    .pipe(parse({ bom: true, columns: true }));
  for await (const row of rows) {
    const place = {
      name: row['名称'],
      address: row['住所'],
      lat: Number(row['緯度']),
      lng: Number(row['経度']),
    };
    if (isInJapan(place)) places.push(place);
  }
  return places;
}
